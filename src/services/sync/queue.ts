// Reads of the op queue.
import { and, countDistinct, eq, type SQL } from 'drizzle-orm';

import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import { type SyncOp, syncOps } from '@/db/schema';

import { applyChanges } from './localRows';

export type QueueCounts = Record<SyncOp['status'], number>;

/** Counts user actions, each of which can have several ops. */
export async function countQueuedActions(db: Db): Promise<QueueCounts> {
  const rows = await db
    .select({ status: syncOps.status, actionCount: countDistinct(syncOps.actionId) })
    .from(syncOps)
    .groupBy(syncOps.status);
  const counts = { pending: 0, failed: 0 };
  for (const { status, actionCount } of rows) counts[status] = actionCount;
  return counts;
}

export function listOps(db: Db, status?: SyncOp['status']): Promise<SyncOp[]> {
  return db
    .select()
    .from(syncOps)
    .where(status && eq(syncOps.status, status))
    .orderBy(syncOps.sequence);
}

export function matchOps(ops: SyncOp[]): SQL {
  const sequences = ops.map((op) => op.sequence);
  return matchAny(syncOps.sequence, sequences);
}

/** Reapplies unsent edits to rows that were just overwritten with the server's version. */
export async function replayPendingOps(db: Db, recordIds: string[]): Promise<void> {
  if (recordIds.length === 0) return;
  const ops = await db
    .select()
    .from(syncOps)
    .where(and(eq(syncOps.status, 'pending'), matchAny(syncOps.recordId, recordIds)))
    .orderBy(syncOps.sequence);
  await applyChanges(db, ops);
}

/** Returns `rootOps` and the ops of `queue` that depend, transitively, on a record they create. */
export function includeDependentOps(queue: SyncOp[], rootOps: SyncOp[]): SyncOp[] {
  const rootOpIds = new Set(rootOps.map((op) => op.id));
  const createdIds = new Set<unknown>();
  return queue.filter((op) => {
    const isIncluded =
      rootOpIds.has(op.id) || getReferencedIds(op).some((id) => createdIds.has(id));
    if (isIncluded && op.isCreate) createdIds.add(op.recordId);
    return isIncluded;
  });
}

/** Returns every value of `op` that can be the id of a record it depends on. */
export function getReferencedIds(op: SyncOp): unknown[] {
  return [op.recordId, ...Object.values(op.payload)];
}
