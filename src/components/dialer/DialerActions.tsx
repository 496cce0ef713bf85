import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { createPendingCall } from '@/services/calls';
import type { DialerView } from '@/services/dialer';
import { cancelCountdown, showOutcomeSheet } from '@/stores/call';

import { DialerToolbar } from './DialerToolbar';

interface DialerActionsProps {
  view: DialerView;
  contactId: string;
  hasOtherNumber: boolean;
  onSendTemplate(): void;
  onNextNumber(): void;
}

export function DialerActions({
  view,
  contactId,
  hasOtherNumber,
  onSendTemplate,
  onNextNumber,
}: DialerActionsProps): ReactNode {
  const { t } = useTranslation();
  const createCall = useAction(createPendingCall);

  function openOutcomeSheet(): void {
    cancelCountdown();
    showOutcomeSheet();
    if (view.pendingCall) return;
    createCall.run({ contactId, campaignId: view.campaign.id, isAllowedOutsideHours: true });
  }

  return (
    <DialerToolbar
      actions={[
        { label: t('dialer.message'), icon: 'chatbubble-outline', onPress: onSendTemplate },
        {
          label: t('dialer.nextNumber'),
          icon: 'swap-horizontal-outline',
          isDisabled: !hasOtherNumber || view.pendingCall !== null,
          onPress: onNextNumber,
        },
        { label: t('dialer.logCall'), icon: 'create-outline', onPress: openOutcomeSheet },
        {
          label: t('contacts.details'),
          icon: 'person-outline',
          onPress: () => router.push(`/contacts/${contactId}`),
        },
      ]}
    />
  );
}
