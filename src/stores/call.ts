import { create } from 'zustand';

import { resetOnSessionChange } from './session';

interface CallState {
  /** Whether the pending call's outcome sheet is closed. After a restart it opens. */
  isSheetHidden: boolean;
  /** The campaign whose next contact is dialed after a countdown. */
  countdownCampaignId: string | null;
  /** The logged call whose outcome is being corrected. */
  correctedCallId: string | null;
}

export const useCallStore = create<CallState>(() => ({
  isSheetHidden: false,
  countdownCampaignId: null,
  correctedCallId: null,
}));

resetOnSessionChange(useCallStore);

export function showOutcomeSheet(): void {
  useCallStore.setState({ isSheetHidden: false });
}

export function hideOutcomeSheet(): void {
  useCallStore.setState({ isSheetHidden: true });
}

export function setCountdownCampaign(countdownCampaignId: string | null): void {
  useCallStore.setState({ countdownCampaignId });
}

export function cancelCountdown(): void {
  setCountdownCampaign(null);
}

export function setCorrectedCall(correctedCallId: string | null): void {
  useCallStore.setState({ correctedCallId });
}
