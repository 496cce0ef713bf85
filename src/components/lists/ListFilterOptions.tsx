import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactLists } from '@/hooks/useLists';

import { type ChoiceProps, OptionList } from '../common';

export function ListFilterOptions(props: Omit<ChoiceProps<string | null>, 'options'>): ReactNode {
  const { t } = useTranslation();
  const { data: lists = [] } = useContactLists();
  const listOptions = lists.map(({ id, name, kind, contactCount }) => ({
    value: id,
    label: name,
    detail: `${t(`listKinds.${kind}`)} · ${t('contacts.count', { count: contactCount })}`,
  }));
  return (
    <OptionList<string | null>
      {...props}
      options={[{ value: null, label: t('contacts.allContacts') }, ...listOptions]}
    />
  );
}
