import { eq } from 'drizzle-orm';

import { replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { getEntity } from '@/db/entities';
import { type Activity, contacts, type SyncOp, syncOps } from '@/db/schema';
import { groupByKey } from '@/domain/collections';
import type { ContactIdentity } from '@/domain/contacts';

import type { ServiceContext } from '../context';
import { applyChanges } from './localRows';
import {
  getReferencedIds,
  includeDependentOps,
  listOps,
  matchOps,
  replayPendingOps,
} from './queue';

export interface FailedAction {
  id: string;
  /** The first rejected op. The action's other failed ops usually depend on it. */
  op: SyncOp;
  activity: Partial<Activity> | null;
  contact: ContactIdentity | null;
}

export async function listFailedActions(db: Db, limit: number): Promise<FailedAction[]> {
  const opsByAction = groupByKey(await listOps(db, 'failed'), (op) => op.actionId);
  const failedActions: FailedAction[] = [];
  for (const [id, [op]] of [...opsByAction].slice(0, limit)) {
    if (!op) continue;
    const contactId = typeof op.payload.contactId === 'string' ? op.payload.contactId : op.recordId;
    const contact = await db.select().from(contacts).where(eq(contacts.id, contactId)).get();
    const activity = op.entity === 'activity' && op.isCreate ? op.payload : null;
    failedActions.push({ id, op, activity, contact: contact ?? null });
  }
  return failedActions;
}

export async function retryFailedAction(context: ServiceContext, actionId: string): Promise<void> {
  await context.database.runTransaction(async (db) => {
    const failedOps = await listOps(db, 'failed');
    const actionOps = failedOps.filter((op) => op.actionId === actionId);
    const retriedOps = includeDependentOps(failedOps, actionOps).map(buildRetriedOp);
    await replaceRows(db, syncOps, retriedOps);
    await replayPendingOps(
      db,
      retriedOps.map((op) => op.recordId),
    );
  });
  context.requestSync();
}

export function discardFailedAction(context: ServiceContext, actionId: string): Promise<void> {
  return context.database.runTransaction(async (db) => {
    const queue = await listOps(db);
    const actionOps = queue.filter((op) => op.actionId === actionId && op.status === 'failed');
    await discardOps(db, queue, actionOps);
  });
}

export function isExpectedRejection(op: SyncOp): boolean {
  return op.isCreate && op.errorCode === getEntity(op.entity).expectedRejection?.code;
}

/** Discards each of `rejectedOps` whose record no other user action depends on. */
export async function discardUnusedRecords(db: Db, rejectedOps: SyncOp[]): Promise<void> {
  if (rejectedOps.length === 0) return;
  const queue = await listOps(db);
  const unusedOps = new Map<unknown, SyncOp>(rejectedOps.map((op) => [op.recordId, op]));
  for (const op of queue) {
    for (const id of getReferencedIds(op)) {
      if (unusedOps.get(id)?.actionId !== op.actionId) unusedOps.delete(id);
    }
  }
  await discardOps(db, queue, [...unusedOps.values()]);
}

function buildRetriedOp(op: SyncOp): SyncOp {
  const overrides = isExpectedRejection(op)
    ? getEntity(op.entity).expectedRejection?.retryPayload
    : {};
  return { ...op, status: 'pending', errorCode: null, payload: { ...op.payload, ...overrides } };
}

async function discardOps(db: Db, queue: SyncOp[], rootOps: SyncOp[]): Promise<void> {
  const ops = includeDependentOps(queue, rootOps);
  const createOps = ops.filter((op) => op.isCreate);
  const discardedIds = new Set(createOps.map((op) => op.recordId));
  // A pending edit of a surviving record stays queued, so that its rejection restores the row.
  const discardedOps = ops.filter((op) => op.status === 'failed' || discardedIds.has(op.recordId));
  await db.delete(syncOps).where(matchOps(discardedOps));
  await applyChanges(
    db,
    createOps.map((op) => ({ ...op, op: 'delete' })),
  );
}
