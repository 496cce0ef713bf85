import { sql } from 'drizzle-orm';

import type { LocalDatabase } from './database';
import bundledMigrations from './migrations/bundle.json';
import { syncState } from './schema';

/** Applies the migrations after `PRAGMA user_version`, in one transaction. */
export async function migrateDatabase(
  database: LocalDatabase,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  await database.runTransaction(async (db) => {
    const [appliedCount] = await db.get<[number]>(sql`PRAGMA user_version`);
    if (appliedCount >= migrations.length) return;
    for (const statement of migrations.slice(appliedCount).flat()) {
      // A deferred index is absent if the previous release was closed during a full download.
      await db.run(sql.raw(statement.replace(/^DROP INDEX `/, 'DROP INDEX IF EXISTS `')));
    }
    // Only a full download fills new synced tables and columns.
    await db.update(syncState).set({ cursor: '' });
    await db.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
