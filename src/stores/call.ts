import { create } from 'zustand';

import { resetOnSessionChange } from './session';

interface CallState {
  /** Whether the pending call's outcome sheet is closed. After a restart it opens. */
  isSheetHidden: boolean;
  /** Set by an outcome after which the campaign's next contact is dialed automatically. */
  countdown: { campaignId: string; previousContactId: string } | null;
  /** The logged call whose outcome is being corrected. */
  correctedCallId: string | null;
}

export const useCallStore = create<CallState>(() => ({
  isSheetHidden: false,
  countdown: null,
  correctedCallId: null,
}));

resetOnSessionChange(useCallStore);

export function showOutcomeSheet(): void {
  useCallStore.setState({ isSheetHidden: false });
}

export function hideOutcomeSheet(): void {
  useCallStore.setState({ isSheetHidden: true });
}

export function startCountdown(campaignId: string, previousContactId: string): void {
  useCallStore.setState({ countdown: { campaignId, previousContactId } });
}

export function cancelCountdown(): void {
  useCallStore.setState({ countdown: null });
}

export function setCorrectedCall(correctedCallId: string | null): void {
  useCallStore.setState({ correctedCallId });
}
