import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactList } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countListMembers } from '@/services/lists';

import type { Option } from '../common';

/** The content of a `Text`. A count scans the contacts, so only a rendered row requests one. */
export function ListSize({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useLocalQuery(['listSize', listId], (db) => countListMembers(db, listId)).data;
  return count === undefined ? '…' : t('contacts.count', { count });
}

export function buildListOption({ id, name }: ContactList): Option<string> {
  return { value: id, label: name, detail: <ListSize listId={id} /> };
}
