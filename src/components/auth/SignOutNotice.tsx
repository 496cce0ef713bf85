import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '@/stores/session';

import { Notice } from '../common';
import { UnsentRecordsNotice } from './UnsentRecordsNotice';

export function SignOutNotice(): ReactNode {
  const { t } = useTranslation();
  const reason = useSessionStore((state) => state.signOutReason);
  return (
    <>
      {reason === 'access_removed' && (
        <Notice
          tone="error"
          title={t('errors.access_removed')}
          message={t('auth.accessRemovedMessage')}
        />
      )}
      {reason === 'account_deleted' && (
        <Notice tone="success" message={t('accountDeletion.deleted')} />
      )}
      {reason === 'unauthorized' && <Notice tone="info" message={t('errors.unauthorized')} />}
      <UnsentRecordsNotice />
    </>
  );
}
