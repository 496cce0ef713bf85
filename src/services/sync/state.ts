import type { Db } from '@/db/database';
import { type SyncState, syncState } from '@/db/schema';

const INITIAL_STATE: SyncState = {
  id: 1,
  cursor: '',
  epoch: null,
  isDownloadComplete: false,
  clockOffsetMs: 0,
  lastSyncedAt: null,
};

export async function getSyncState(db: Db): Promise<SyncState> {
  return (await db.select().from(syncState).get()) ?? INITIAL_STATE;
}

/** Returns the device time corrected by its offset from the server at the latest pull. */
export async function getCorrectedTimeMs(db: Db): Promise<number> {
  const { clockOffsetMs } = await getSyncState(db);
  return Date.now() + clockOffsetMs;
}
