import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingCall } from '@/db/schema';
import { MAX_LONG_TEXT_LENGTH } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import {
  discardPendingCall,
  findPendingCall,
  getDurationSeconds,
  logCallOutcome,
} from '@/services/calls';
import { useCallStore } from '@/stores/call';

import { Avatar, Button, Sheet, TextInput } from '../common';
import { OutcomeGrid } from './OutcomeGrid';

/** Asks for the outcome of the pending call, on any screen and after a restart. */
export function OutcomeSheet(): ReactNode {
  const { data: call } = useLocalQuery(['pendingCall'], findPendingCall);
  return call && <PendingCallSheet key={call.id} call={call} />;
}

function PendingCallSheet({ call }: { call: PendingCall }): ReactNode {
  const { t } = useTranslation();
  const { formatApproximateDuration } = useFormat();
  const isOpen = useCallStore((state) => !state.isCallActive && !state.isSheetDismissed);
  const [note, setNote] = useState('');
  const logOutcome = useAction(logCallOutcome);
  const discardCall = useAction(discardPendingCall);
  const durationSeconds = getDurationSeconds(call);
  const duration = durationSeconds !== null && formatApproximateDuration(durationSeconds);
  return (
    <Sheet
      title={t('dialer.outcomeTitle')}
      subtitle={[call.contactName, duration].filter(Boolean).join(' · ')}
      leading={<Avatar recordId={call.contactId} name={call.contactName} />}
      isOpen={isOpen}
      onClose={() => useCallStore.setState({ isSheetDismissed: true })}
    >
      <TextInput
        aria-label={t('contacts.addNote')}
        placeholder={t('contacts.addNote')}
        icon="create-outline"
        defaultValue={note}
        onChangeText={setNote}
        maxLength={MAX_LONG_TEXT_LENGTH}
      />
      <OutcomeGrid
        onSelect={(outcome) => logOutcome.run({ outcome, note: note.trim() })}
        onOptOut={() =>
          logOutcome.run({ outcome: 'not_interested', note: note.trim(), isOptOut: true })
        }
      />
      <Button variant="link" label={t('dialer.notPlaced')} onPress={discardCall.run} />
    </Sheet>
  );
}
