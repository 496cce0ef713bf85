import { eq } from 'drizzle-orm';

import { replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { createDeferredIndexes, dropDeferredIndexes } from '@/db/deferredIndexes';
import { ENTITIES } from '@/db/entities';
import { type SyncState, syncState } from '@/db/schema';
import type { PullResponse } from '@/domain/apiTypes';

import { applyChanges, deleteRows, saveRows } from './localRows';
import { calculateNextPageSize, INITIAL_PAGE_SIZE } from './pageSize';
import type { SyncContext } from './push';
import { listOps, replayPendingOps } from './queue';
import { getSyncState } from './state';
import type { ApiClient } from '../api/client';

// A smaller change in the measured offset is network latency, and would reorder recent actions.
const CLOCK_TOLERANCE_MS = 2000;
// The `updatedAt` of a retained row that the current full download has not yet replaced.
const STALE_ROW_TIME = new Date(0).toISOString();

export interface DownloadProgress {
  receivedCount: number;
  totalCount: number;
}

interface PullOptions {
  /** By default, the size adapts to the speed of the connection. */
  pageSize?: number;
  /** Called after each page of a full download that has more pages. */
  onProgress?(progress: DownloadProgress): void;
}

type Page = PullResponse & { clockOffsetMs: number; nextPageSize: number };

export async function pullChanges(
  { database, api }: SyncContext,
  { pageSize, onProgress }: PullOptions = {},
): Promise<void> {
  let page = await fetchPage(api, await getSyncState(database.db), pageSize ?? INITIAL_PAGE_SIZE);
  const { totalCount } = page;
  let receivedCount = 0;
  for (;;) {
    const currentPage = page;
    // The next page downloads while this one is written.
    const [nextPage, rowCount] = await Promise.all([
      page.hasMore ? fetchPage(api, page, pageSize ?? page.nextPageSize) : null,
      database.runTransaction((db) => applyPage(db, currentPage)),
    ]);
    if (!nextPage) return;
    receivedCount += rowCount;
    if (totalCount) onProgress?.({ receivedCount, totalCount });
    page = nextPage;
  }
}

async function fetchPage(
  api: ApiClient,
  { cursor, epoch }: Pick<SyncState, 'cursor' | 'epoch'>,
  limit: number,
): Promise<Page> {
  const query = { since: cursor, epoch: epoch ?? undefined, limit };
  const startTime = performance.now();
  const page = await api.request('get', '/sync', { query });
  return {
    ...page,
    clockOffsetMs: Date.parse(page.serverTime) - Date.now(),
    nextPageSize: calculateNextPageSize(limit, performance.now() - startTime),
  };
}

/** Writes the page, the replay of pending ops and the cursor. Returns the page's row count. */
async function applyPage(db: Db, page: Page): Promise<number> {
  if (page.isReset) await beginFullDownload(db);
  const savedIds: string[] = [];
  let removedCount = 0;
  for (const entity of ENTITIES) {
    const records = page.records[entity.entityName] ?? [];
    const removedIds = page.removedIds[entity.entityName] ?? [];
    await saveRows(db, entity, records);
    await deleteRows(db, entity, removedIds);
    for (const record of records) savedIds.push(record.id);
    removedCount += removedIds.length;
  }
  await replayPendingOps(db, savedIds);
  const previousState = await getSyncState(db);
  const isFullDownload = page.isReset || !previousState.isDownloadComplete;
  if (isFullDownload && !page.hasMore) await finishFullDownload(db);
  await replaceRows(db, syncState, [buildSyncState(previousState, page)]);
  return savedIds.length + removedCount;
}

/** Empties the synced tables, except for records that exist only in the queue. */
async function beginFullDownload(db: Db): Promise<void> {
  await dropDeferredIndexes(db);
  for (const { table, isRetainedOnReset } of ENTITIES) {
    if (isRetainedOnReset) await db.update(table).set({ updatedAt: STALE_ROW_TIME });
    else await db.delete(table);
  }
  const queue = await listOps(db);
  const unsentIds = new Set(queue.filter((op) => op.isCreate).map((op) => op.recordId));
  await applyChanges(
    db,
    queue.filter((op) => unsentIds.has(op.recordId)),
  );
}

async function finishFullDownload(db: Db): Promise<void> {
  await createDeferredIndexes(db);
  for (const { table, isRetainedOnReset } of ENTITIES) {
    if (isRetainedOnReset) await db.delete(table).where(eq(table.updatedAt, STALE_ROW_TIME));
  }
}

function buildSyncState(previous: SyncState, page: Page): SyncState {
  const hasClockMoved = Math.abs(page.clockOffsetMs - previous.clockOffsetMs) > CLOCK_TOLERANCE_MS;
  return {
    id: previous.id,
    cursor: page.cursor,
    epoch: page.epoch,
    isDownloadComplete: !page.hasMore || (previous.isDownloadComplete && !page.isReset),
    clockOffsetMs: hasClockMoved ? page.clockOffsetMs : previous.clockOffsetMs,
    lastSyncedAt: page.hasMore ? previous.lastSyncedAt : new Date().toISOString(),
  };
}
