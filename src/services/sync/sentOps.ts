// Recovers the work that the server loses when it is restored from a backup.
import { millisecondsInDay } from 'date-fns/constants';
import { getTableColumns, lt, sql } from 'drizzle-orm';

import { replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { getEntity } from '@/db/entities';
import { sentOps, type SyncOp, syncOps, syncState } from '@/db/schema';

import { listOps, matchOps } from './queue';
import { getCorrectedTimeMs } from './state';

const RETENTION_MS = 7 * millisecondsInDay;

/** Copies `acceptedOps` from the queue, so it must run before they are deleted there. */
export async function retainSentOps(db: Db, acceptedOps: SyncOp[]): Promise<void> {
  const sentAtMs = await getCorrectedTimeMs(db);
  const { attempts, status, errorCode, ...opColumns } = getTableColumns(syncOps);
  const retainedRows = db
    .select({ ...opColumns, sequence: sql`NULL`.as('next'), sentAtMs: sql`${sentAtMs}`.as('now') })
    .from(syncOps)
    .where(matchOps(acceptedOps.filter((op) => !getEntity(op.entity).sendsMail)))
    .orderBy(syncOps.sequence);
  await db.delete(sentOps).where(lt(sentOps.sentAtMs, sentAtMs - RETENTION_MS));
  await db.insert(sentOps).select(retainedRows);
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
