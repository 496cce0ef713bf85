import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isStageRequired } from '@/domain/dialer';
import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useGateways } from '@/hooks/useGateways';
import { logCallOutcome } from '@/services/callOutcomes';
import { discardPendingCall, getDurationSeconds, type PendingCallWithMode } from '@/services/calls';
import { hideOutcomeSheet, setCorrectedCall, setFinishedCall, useCallStore } from '@/stores/call';

import { Button } from '../common';
import { OutcomeSheet } from './OutcomeSheet';

export function PendingCallSheet({ call }: { call: PendingCallWithMode }): ReactNode {
  const { t } = useTranslation();
  const { formatApproximateDuration } = useFormat();
  const { system } = useGateways();
  const isHidden = useCallStore((state) => state.isSheetHidden);
  const discardCall = useAction(discardPendingCall);
  const logOutcome = useAction(logCallOutcome, {
    onSuccess(result) {
      if (!result) return;
      system.playSuccessHaptic();
      setFinishedCall({ ...result, campaignId: call.campaignId, contactId: call.contactId });
      if (call.campaignId) return;
      showToast('success', t('dialer.logged'), {
        label: t('dialer.change'),
        onPress: () => setCorrectedCall(call.id),
      });
    },
  });
  const durationSeconds = getDurationSeconds(call);
  return (
    <OutcomeSheet
      isOpen={!isHidden}
      title={t('dialer.outcomeTitle')}
      contactId={call.contactId}
      contactName={call.contactName}
      detail={durationSeconds === null ? undefined : formatApproximateDuration(durationSeconds)}
      isStageRequired={isStageRequired(call.mode)}
      onSubmit={(result) => logOutcome.run({ ...result, callId: call.id })}
      onClose={hideOutcomeSheet}
    >
      <Button
        variant="link"
        label={t('dialer.notPlaced')}
        onPress={() => discardCall.run(call.id)}
      />
    </OutcomeSheet>
  );
}
