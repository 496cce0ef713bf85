import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { AppState, type AppStateStatus, PermissionsAndroid, Platform } from 'react-native';

import type { DialerGateway, HandOffResult } from '../dialer';

// The app can be active for a moment between a system prompt and the call screen.
const FOREGROUND_TIMEOUT_MS = 3000;
// Android's call intent pauses the app briefly before the call screen opens.
const MIN_CALL_DURATION_MS = 2000;

export const deviceDialer: DialerGateway = {
  async placeCall(phone) {
    const url = `tel:${phone}`;
    // The permission dialog changes AppState too, so it must close before tracking starts.
    const canDialDirectly = Platform.OS === 'android' && (await requestCallPermission());
    return trackHandOff(() => (canDialDirectly ? dialDirectly(url) : openURL(url)));
  },
};

async function requestCallPermission(): Promise<boolean> {
  const status = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CALL_PHONE);
  return status === PermissionsAndroid.RESULTS.GRANTED;
}

function dialDirectly(url: string): Promise<unknown> {
  // The launcher rejects while an earlier activity has not reported its result.
  return startActivityAsync('android.intent.action.CALL', { data: url }).catch(() => openURL(url));
}

function trackHandOff(openDialer: () => Promise<unknown>): Promise<HandOffResult> {
  return new Promise((resolve, reject) => {
    let wasPrompted = false;
    let backgroundTimeMs: number | null = null;
    let timer = setTimeout(finishHandOff, FOREGROUND_TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', handleStateChange);

    function stopTracking(): void {
      clearTimeout(timer);
      subscription.remove();
    }

    function finishHandOff(): void {
      stopTracking();
      resolve(backgroundTimeMs === null ? 'unconfirmed' : 'returned');
    }

    function handleStateChange(state: AppStateStatus): void {
      clearTimeout(timer);
      if (state === 'inactive') wasPrompted = true;
      if (state === 'background') backgroundTimeMs ??= Date.now();
      if (state !== 'active') return;
      const elapsedMs = backgroundTimeMs === null ? 0 : Date.now() - backgroundTimeMs;
      if (elapsedMs >= MIN_CALL_DURATION_MS) finishHandOff();
      else timer = setTimeout(finishHandOff, FOREGROUND_TIMEOUT_MS);
    }

    openDialer().catch((error: unknown) => {
      stopTracking();
      // iOS reports a declined prompt as a failure to open the URL.
      if (wasPrompted) resolve('canceled');
      else reject(error);
    });
  });
}
