import {
  type CallRequest,
  findPendingCall,
  type PendingCallWithMode,
  placeCall,
} from '@/services/calls';
import type { Session } from '@/services/session';
import { cancelCountdown, hideOutcomeSheet, showOutcomeSheet } from '@/stores/call';

import { type ActionHandle, useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

/** Calls a contact. The outcome sheet opens when the user returns. */
export function usePlaceCall(): ActionHandle<CallRequest> {
  return useAction(runCall);
}

export function usePendingCall(): PendingCallWithMode | null {
  return useLocalQuery(['pendingCall'], findPendingCall).data ?? null;
}

export async function runCall(session: Session, request: CallRequest): Promise<void> {
  cancelCountdown();
  hideOutcomeSheet();
  try {
    const result = await placeCall(session, session.gateways.dialer, request);
    if (result === 'returned') showOutcomeSheet();
  } catch (error) {
    // An earlier call that still awaits its outcome blocks this one.
    showOutcomeSheet();
    throw error;
  }
}
