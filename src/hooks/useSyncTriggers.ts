import { useEffect } from 'react';
import { AppState } from 'react-native';

import { endMembership, signOut } from '@/stores/session';

import { useSession } from './useSession';

/** Syncs on reconnection, foreground and socket events, and signs out if the token is refused. */
export function useSyncTriggers(): void {
  const { gateways, syncEngine, token, requestSync } = useSession();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') requestSync();
    });
    const cleanupFunctions = [
      () => appStateSubscription.remove(),
      gateways.network.subscribeToConnectivity((isOnline) => syncEngine.setOnline(isOnline)),
      gateways.realtime.subscribeToEvent('connect', requestSync),
      gateways.realtime.subscribeToEvent('changed', requestSync),
      gateways.realtime.connect(token),
      syncEngine.statusStore.subscribe(({ errorCode }) => {
        if (errorCode === 'unauthorized') void signOut(errorCode);
        if (errorCode === 'access_removed') void endMembership();
      }),
    ];
    return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
  }, [gateways, syncEngine, token, requestSync]);
}
