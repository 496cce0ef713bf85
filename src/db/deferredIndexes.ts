// A full download drops the indexes of large tables and builds them once at its end, because each
// page of rows in random key order would otherwise rewrite most pages of every index.
import { sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';
import { ENTITIES } from './entities';

const DEFERRED_INDEXES = ENTITIES.filter((entity) => entity.defersIndexes)
  .flatMap((entity) => getTableConfig(entity.table).indexes)
  .map((index) => index.config)
  .filter((config) => !config.unique && !config.where);

export async function dropDeferredIndexes(db: Db): Promise<void> {
  for (const { name } of DEFERRED_INDEXES) {
    await db.run(sql`DROP INDEX IF EXISTS ${sql.identifier(name)}`);
  }
}

export async function createDeferredIndexes(db: Db): Promise<void> {
  for (const { name, table, columns } of DEFERRED_INDEXES) {
    const columnNames = (columns as SQLiteColumn[]).map((column) => sql.identifier(column.name));
    await db.run(
      sql`CREATE INDEX IF NOT EXISTS ${sql.identifier(name)} ON ${table} ${columnNames}`,
    );
  }
}
