import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { correctCallOutcome, findLoggedCall } from '@/services/callOutcomes';
import { setCorrectedCall } from '@/stores/call';

import { Notice } from '../common';
import { OutcomeSheet } from './OutcomeSheet';

export function CorrectionSheet({ callId }: { callId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const { data: call } = useLocalQuery(['loggedCall', callId], (db) => findLoggedCall(db, callId));
  const closeSheet = (): void => setCorrectedCall(null);
  const correctOutcome = useAction(correctCallOutcome, {
    successMessage: t('dialer.corrected'),
    onSuccess: closeSheet,
  });
  if (!call) return null;
  const { outcome, meta } = call.activity;
  return (
    <OutcomeSheet
      isOpen
      title={t('dialer.correctionTitle')}
      contactId={call.contact.id}
      contactName={formatContactName(call.contact)}
      detail={outcome ? t(`outcomes.${outcome}`) : undefined}
      initialNote={String(meta.note ?? '')}
      onSubmit={(result) => correctOutcome.run({ ...result, callId })}
      onClose={closeSheet}
    >
      {meta.optOut ? <Notice tone="warning" message={t('dialer.optOutCorrection')} /> : null}
    </OutcomeSheet>
  );
}
