import { useEffect, useState } from 'react';
import { io } from 'socket.io-client';

import { queryClient } from './client';

const MIN_REFETCH_INTERVAL_MS = 500;

/** Refetches the visible data when the organization changes. Returns whether the socket is open. */
export function useLiveUpdates(): boolean {
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    const socket = io({ transports: ['websocket'] });
    const requestRefetch = createRefetchScheduler();
    socket.on('changed', requestRefetch);
    socket.on('connect', requestRefetch);
    socket.on('connect', () => setIsConnected(true));
    socket.on('connect_error', () => setIsConnected(false));
    return () => void socket.disconnect();
  }, []);

  return isConnected;
}

/** Requests that arrive during a refetch share one further refetch. */
function createRefetchScheduler(): () => Promise<void> {
  let isRequested = false;
  let isRunning = false;
  return async function requestRefetch() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await queryClient.invalidateQueries();
      await new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS));
    }
    isRunning = false;
  };
}
