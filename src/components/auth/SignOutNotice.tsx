import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '@/stores/session';

import { Notice } from '../common';

export function SignOutNotice(): ReactNode {
  const { t } = useTranslation();
  const signOutReason = useSessionStore((state) => state.signOutReason);
  if (signOutReason === 'access_removed') {
    return (
      <Notice
        tone="error"
        title={t('errors.access_removed')}
        message={t('auth.accessRemovedMessage')}
      />
    );
  }
  return signOutReason && <Notice tone="info" message={t('errors.unauthorized')} />;
}
