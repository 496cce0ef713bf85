import { create } from 'zustand';

import { resetOnSessionChange } from './session';

export interface FinishedCall {
  campaignId: string | null;
  contactId: string;
  hasCountdown: boolean;
}

interface CallState {
  /** Whether the pending call's outcome sheet is closed. After a restart it opens. */
  isSheetHidden: boolean;
  /** The latest outcome logged since the dialer gained focus. */
  finishedCall: FinishedCall | null;
  /** The logged call whose outcome is being corrected. */
  correctedCallId: string | null;
}

export const useCallStore = create<CallState>(() => ({
  isSheetHidden: false,
  finishedCall: null,
  correctedCallId: null,
}));

resetOnSessionChange(useCallStore);

export function showOutcomeSheet(): void {
  useCallStore.setState({ isSheetHidden: false });
}

export function hideOutcomeSheet(): void {
  useCallStore.setState({ isSheetHidden: true });
}

export function setFinishedCall(finishedCall: FinishedCall | null): void {
  useCallStore.setState({ finishedCall });
}

export function cancelCountdown(): void {
  const { finishedCall } = useCallStore.getState();
  setFinishedCall(finishedCall && { ...finishedCall, hasCountdown: false });
}

export function setCorrectedCall(correctedCallId: string | null): void {
  useCallStore.setState({ correctedCallId });
}
