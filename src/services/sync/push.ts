import { and, eq, type SQL, sql } from 'drizzle-orm';

import { matchAny, replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { ENTITIES, getEntity } from '@/db/entities';
import { type SyncOp, syncOps } from '@/db/schema';
import type { OpBody, OpResult } from '@/domain/apiTypes';
import { groupByKey } from '@/domain/collections';
import { getErrorCode } from '@/domain/errors';

import type { ServiceContext } from '../context';
import { discardUnusedRecords, isExpectedRejection } from './failedOps';
import { saveRows } from './localRows';
import { matchOps, replayPendingOps } from './queue';
import { retainSentOps } from './sentOps';
import { getSyncState } from './state';

const MAX_BATCH_SIZE = 1000;
// Keeps a request within the 15 s timeout on a slow uplink.
const MAX_BATCH_PAYLOAD_LENGTH = 250_000;

export type SyncContext = Pick<ServiceContext, 'database' | 'api'>;

/** Sends pending ops in insertion order. In a read-only organization, only exempt ops leave. */
export async function pushPendingOps(context: SyncContext): Promise<void> {
  try {
    await pushMatchingOps(context);
  } catch (error) {
    if (getErrorCode(error) !== 'read_only') throw error;
    const exemptEntities = ENTITIES.filter((entity) => entity.isExemptFromReadOnly);
    const exemptNames = exemptEntities.map((entity) => entity.entityName);
    await pushMatchingOps(
      context,
      and(eq(syncOps.op, 'upsert'), matchAny(syncOps.entity, exemptNames)),
    );
  }
}

async function pushMatchingOps({ database, api }: SyncContext, filter?: SQL): Promise<void> {
  for (;;) {
    const ops = await selectBatch(database.db, filter);
    if (ops.length === 0) return;
    await database.db
      .update(syncOps)
      .set({ attempts: sql`${syncOps.attempts} + 1` })
      .where(matchOps(ops));
    const { epoch } = await getSyncState(database.db);
    const { results } = await api.request('post', '/sync/ops', {
      body: { epoch, ops: ops.map(buildOpBody) },
    });
    await database.runTransaction((db) => applyResults(db, ops, results));
  }
}

async function selectBatch(db: Db, filter?: SQL): Promise<SyncOp[]> {
  const ops = await db
    .select()
    .from(syncOps)
    .where(and(eq(syncOps.status, 'pending'), filter))
    .orderBy(syncOps.sequence)
    .limit(MAX_BATCH_SIZE);
  // Each failed attempt shrinks the batch, so that it eventually fits a very slow connection.
  const batchSize = Math.ceil(MAX_BATCH_SIZE / ((ops[0]?.attempts ?? 0) + 1));
  const batch: SyncOp[] = [];
  let payloadLength = 0;
  for (const op of ops.slice(0, batchSize)) {
    batch.push(op);
    payloadLength += JSON.stringify(op.payload).length;
    if (payloadLength > MAX_BATCH_PAYLOAD_LENGTH) break;
  }
  return batch;
}

function buildOpBody({ id, entity, recordId, op, payload, updatedAt }: SyncOp): OpBody {
  // The author is stored for replay only. The server takes it from the token.
  const { authorColumn } = getEntity(entity);
  const writablePayload = authorColumn ? { ...payload, [authorColumn]: undefined } : payload;
  return { id, entity, recordId, op, payload: writablePayload, updatedAt } as OpBody;
}

async function applyResults(db: Db, ops: SyncOp[], results: OpResult[]): Promise<void> {
  const opResults = ops.map((op, index) => {
    const result = results[index];
    if (!result) throw new Error(`results.length=${results.length} for ops.length=${ops.length}`);
    return { op, ...result };
  });
  const failedOps = opResults
    .filter(({ status }) => status >= 400)
    .map(({ op, code }): SyncOp => ({ ...op, status: 'failed', errorCode: code }));
  const acceptedOps = opResults.filter(({ status }) => status < 400).map(({ op }) => op);
  await retainSentOps(db, acceptedOps);
  await db.delete(syncOps).where(matchOps(ops));
  await replaceRows(db, syncOps, failedOps);

  const corrections = opResults.flatMap(({ op, record }) => (record ? [{ op, record }] : []));
  for (const [entityName, group] of groupByKey(corrections, ({ op }) => op.entity)) {
    await saveRows(
      db,
      getEntity(entityName),
      group.map(({ record }) => record),
    );
  }
  await replayPendingOps(
    db,
    corrections.map(({ op }) => op.recordId),
  );
  await discardUnusedRecords(db, failedOps.filter(isExpectedRejection));
}
