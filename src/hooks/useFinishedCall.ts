import { useFocusEffect, useIsFocused } from 'expo-router';

import { type FinishedCall, setFinishedCall, useCallStore } from '@/stores/call';

function clearFinishedCall(): void {
  setFinishedCall(null);
}

/** Ignores outcomes logged on other screens, so that opening the dialer never starts a call. */
export function useFinishedCall(campaignId: string): FinishedCall | null {
  const isFocused = useIsFocused();
  const finishedCall = useCallStore((state) => state.finishedCall);
  useFocusEffect(clearFinishedCall);
  return isFocused && finishedCall?.campaignId === campaignId ? finishedCall : null;
}
