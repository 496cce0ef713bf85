// Set-based statements that bind one JSON parameter regardless of the row count.
import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

export function matchAny(column: SQLWrapper, values: Iterable<string | number>): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify([...values])}))`;
}

/** Inserts `rows`, replacing any row with the same primary key. Absent columns get defaults. */
export async function replaceRows(
  db: Db,
  table: SQLiteTable,
  rows: readonly object[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.values(getTableColumns(table));
  const tuples = (rows as Record<string, unknown>[]).map((row) =>
    columns.map((column) => (row[column.name] === undefined ? column.default : row[column.name])),
  );
  const names = columns.map((column) => `"${column.name}"`).join(', ');
  const values = columns.map((_, index) => `value ->> '$[${index}]'`).join(', ');
  // Without MATERIALIZED, json_each serializes the whole tuple again for each column.
  await db.run(
    sql`INSERT OR REPLACE INTO ${table} (${sql.raw(names)})
        WITH tuples AS MATERIALIZED (
          SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(tuples)})
        )
        SELECT ${sql.raw(values)} FROM tuples`,
  );
}
