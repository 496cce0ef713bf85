import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushMessage } from '@/gateways/push';
import { subscribeToPushMessages } from '@/services/pushMessages';

import { showToast } from './toast';
import { useSession } from './useSession';

const LIST_PATHS = { leads_assigned: '/contacts', invoice_paid: '/invoices' } as const;

export function usePushMessages(): void {
  const { t } = useTranslation();
  const session = useSession();
  const showMessage = useEffectEvent(({ kind, recordId, recordCount }: PushMessage) => {
    const listPath = LIST_PATHS[kind];
    showToast('info', t(`pushMessages.${kind}`, { count: recordCount }), {
      label: t('pushMessages.view'),
      onPress: () => router.navigate(recordId ? `${listPath}/${recordId}` : listPath),
    });
  });

  useEffect(() => subscribeToPushMessages(session, (message) => showMessage(message)), [session]);
}
