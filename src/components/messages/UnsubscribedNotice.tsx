import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { isUnsubscribed } from '@/services/messages/emails';

import { Notice } from '../common';

export function UnsubscribedNotice({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(['isUnsubscribed', email], (db) => isUnsubscribed(db, email));
  return query.data && <Notice tone="warning" message={t('messages.unsubscribedWarning')} />;
}
