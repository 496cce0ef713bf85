import { useState } from 'react';
import { useStore } from 'zustand';

import type { SyncState } from '@/db/schema';
import type { SyncStatus } from '@/services/sync/engine';
import { countQueuedActions, type QueueCounts } from '@/services/sync/queue';
import { getSyncState } from '@/services/sync/state';

import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useSession().syncEngine.statusStore, select);
}

/** True if the device has no connection, or the latest sync could not reach the server. */
export function useIsOffline(): boolean {
  return useSyncStatus((status) => !status.isOnline || status.errorCode === 'network');
}

export function useQueueCounts(): QueueCounts {
  return useLocalQuery(['queueCounts'], countQueuedActions).data ?? { pending: 0, failed: 0 };
}

export function useSyncState(): SyncState | undefined {
  return useLocalQuery(['syncState'], getSyncState).data;
}

/** True while a full download is in progress, when an empty table does not mean "no data". */
export function useIsDownloading(): boolean {
  const canSync = useSyncStatus((status) => status.isOnline && status.errorCode === null);
  const { data: isComplete } = useLocalQuery(
    ['isDownloadComplete'],
    async (db) => (await getSyncState(db)).isDownloadComplete,
  );
  return canSync && isComplete === false;
}

export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const { syncEngine } = useSession();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void syncEngine.syncNow().then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
