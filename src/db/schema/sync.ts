import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName } from '@/domain/apiTypes';

const opColumns = {
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  actionId: text().notNull(),
  entity: text().$type<EntityName>().notNull(),
  recordId: text().notNull(),
  op: text({ enum: ['upsert', 'delete'] }).notNull(),
  isCreate: integer({ mode: 'boolean' }).notNull(),
  payload: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  updatedAt: text().notNull(),
};

export const syncOps = sqliteTable(
  'syncOps',
  {
    ...opColumns,
    attempts: integer().notNull().default(0),
    status: text({ enum: ['pending', 'failed'] })
      .notNull()
      .default('pending'),
    errorCode: text(),
  },
  (table) => [index('syncOpsByStatus').on(table.status)],
);

/** Recently accepted ops, which are sent again if the server is restored from a backup. */
export const sentOps = sqliteTable(
  'sentOps',
  { ...opColumns, sentAtMs: integer().notNull() },
  (table) => [index('sentOpsByTime').on(table.sentAtMs)],
);

/** One row, with id 1. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  cursor: text().notNull(),
  /** The server's epoch at the latest pull. Unlike `cursor`, it survives a migration. */
  epoch: text(),
  isDownloadComplete: integer({ mode: 'boolean' }).notNull(),
  clockOffsetMs: integer().notNull(),
  lastSyncedAt: text(),
});

export type SyncOp = typeof syncOps.$inferSelect;
export type NewSyncOp = typeof syncOps.$inferInsert;
export type SyncState = typeof syncState.$inferSelect;
