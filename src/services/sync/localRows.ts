// Writes server records and local ops to the synced tables.
import { getTableColumns } from 'drizzle-orm';

import { matchAny, replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { getEntity } from '@/db/entities';
import type { Entity, SyncedRow } from '@/db/entity';
import type { SyncOp } from '@/db/schema';
import { groupByKey } from '@/domain/collections';

export type RowChange = Pick<
  SyncOp,
  'entity' | 'recordId' | 'op' | 'isCreate' | 'payload' | 'updatedAt'
>;

/** Mutates `rows` by adding their derived columns, since copies would slow a full download. */
export function saveRows(db: Db, entity: Entity, rows: object[]): Promise<void> {
  for (const row of rows as Record<string, unknown>[]) {
    Object.assign(row, entity.deriveColumns?.(row));
  }
  return replaceRows(db, entity.table, rows);
}

export async function deleteRows(db: Db, { table }: Entity, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await db.delete(table).where(matchAny(table.id, ids));
}

/** Applies `changes` in order. An edit of a row that no longer exists has no effect. */
export async function applyChanges(db: Db, changes: readonly RowChange[]): Promise<void> {
  for (const [entityName, entityChanges] of groupByKey(changes, (change) => change.entity)) {
    await applyEntityChanges(db, getEntity(entityName), entityChanges);
  }
}

async function applyEntityChanges(db: Db, entity: Entity, changes: RowChange[]): Promise<void> {
  const recordIds = changes.map((change) => change.recordId);
  const rows = await loadRows(db, entity, recordIds);
  const defaults = getColumnDefaults(entity);
  const deletedIds: string[] = [];
  for (const { recordId, op, isCreate, payload, updatedAt } of changes) {
    const row = rows.get(recordId) ?? (isCreate ? defaults : null);
    if (op === 'delete') {
      rows.delete(recordId);
      deletedIds.push(recordId);
    } else if (row) {
      // A replayed op can be older than the pulled row, whose time the next edit must exceed.
      const rowTime = rows.get(recordId)?.updatedAt ?? updatedAt;
      const latestTime = rowTime > updatedAt ? rowTime : updatedAt;
      rows.set(recordId, { ...row, ...payload, id: recordId, updatedAt: latestTime });
    }
  }
  await saveRows(db, entity, [...rows.values()]);
  await deleteRows(db, entity, deletedIds);
}

async function loadRows(db: Db, { table }: Entity, ids: string[]): Promise<Map<string, SyncedRow>> {
  const rows: object[] = await db.select().from(table).where(matchAny(table.id, ids));
  return new Map((rows as SyncedRow[]).map((row) => [row.id, row]));
}

function getColumnDefaults({ table }: Entity): Record<string, unknown> {
  const columns = Object.values(getTableColumns(table));
  return Object.fromEntries(columns.map((column) => [column.name, column.default ?? null]));
}
