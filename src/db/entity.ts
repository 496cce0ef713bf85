import { type SQLiteColumn, type SQLiteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName, OpPayload } from '@/domain/apiTypes';

/** Columns of every synced table. Timestamps are stored as `Date.toISOString()` text. */
export const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
};

export type SyncedTable = SQLiteTable & { id: SQLiteColumn; updatedAt: SQLiteColumn };

export interface SyncedRow {
  id: string;
  updatedAt: string;
}

export interface Entity<
  Name extends EntityName = EntityName,
  Table extends SyncedTable = SyncedTable,
> {
  entityName: Name;
  table: Table;
  /** The column that the server sets to the id of the member who creates the record. */
  authorColumn?: string;
  /** Computes columns that exist only on the phone, on every write of a row. */
  deriveColumns?(row: Table['$inferSelect']): object;
  /** A full download builds the table's indexes at its end. Queries scan the table until then. */
  defersIndexes?: boolean;
  /** Rows stay in place while a full download replaces them. */
  isRetainedOnReset?: boolean;
  /** The server accepts upserts while the organization is read-only. */
  isExemptFromReadOnly?: boolean;
  /** Its ops make the server send mail, so they are not repeated after a database restore. */
  sendsMail?: boolean;
  /**
   * A rejection of a created record that is discarded automatically, unless a later action depends
   * on the record. Retry then merges `retryPayload` into the op.
   */
  expectedRejection?: { code: string; retryPayload: OpPayload<Name> };
}

/** Declares a synced entity. Exporting the result from `schema/` registers it. */
export function defineEntity<Name extends EntityName, Table extends SyncedTable>(
  entity: Entity<Name, Table>,
): Entity<Name, Table> {
  return entity;
}
