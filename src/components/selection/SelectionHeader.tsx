import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BULK_CONTACTS } from '@/domain/contacts';
import type { ContactSelection } from '@/hooks/useContactSelection';

import { Header, HeaderButton } from '../common';

export function SelectionHeader({
  selection,
  children,
}: {
  selection: ContactSelection;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const count = selection.selectedIds?.size ?? 0;
  return (
    <Header
      title={t('selection.count', { count })}
      subtitle={count === MAX_BULK_CONTACTS ? t('selection.limitReached') : undefined}
      hasBackButton={false}
      actions={
        <>
          <HeaderButton
            icon="checkmark-done"
            label={t('selection.selectAll')}
            onPress={selection.selectAll}
          />
          <HeaderButton icon="close" label={t('selection.stop')} onPress={selection.endSelection} />
        </>
      }
    >
      {children}
    </Header>
  );
}
