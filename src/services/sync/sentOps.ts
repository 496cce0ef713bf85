// Recovers the work that the server loses when it is restored from a backup.
import { millisecondsInDay } from 'date-fns/constants';
import { lt } from 'drizzle-orm';

import { replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { getEntity } from '@/db/entities';
import { sentOps, type SyncOp, syncOps, syncState } from '@/db/schema';

import { listOps } from './queue';
import { getCorrectedTimeMs } from './state';

const RETENTION_MS = 7 * millisecondsInDay;

export async function retainSentOps(db: Db, acceptedOps: SyncOp[]): Promise<void> {
  const sentAtMs = await getCorrectedTimeMs(db);
  const rows = acceptedOps
    .filter((op) => !getEntity(op.entity).sendsMail)
    .map((op) => ({ ...op, sequence: null, sentAtMs }));
  await db.delete(sentOps).where(lt(sentOps.sentAtMs, sentAtMs - RETENTION_MS));
  await replaceRows(db, sentOps, rows);
}

/** Moves the retained ops to the front of the queue. The server skips those in its backup. */
export async function requeueSentOps(db: Db): Promise<void> {
  const retainedOps = await db.select().from(sentOps).orderBy(sentOps.sequence);
  const queue = [...retainedOps, ...(await listOps(db))].map((op) => ({ ...op, sequence: null }));
  await db.delete(sentOps);
  await db.delete(syncOps);
  await replaceRows(db, syncOps, queue);
  await db.update(syncState).set({ cursor: '', epoch: null });
}
