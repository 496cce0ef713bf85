import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseGateway } from '@/gateways/database';

/** Loading uses real timers, so await this before a test enables fake ones. */
export const sqlJsModule = initSqlJs();

/** Real SQLite in memory. A file's content survives closing it, as it does on the phone. */
export function createSqlJsDatabase(): DatabaseGateway {
  const files = new Map<string, Database>();
  return {
    async openDatabase(fileName) {
      const database = files.get(fileName) ?? new (await sqlJsModule).Database();
      files.set(fileName, database);
      return {
        execute: async (statement, params) => database.exec(statement, params)[0]?.values ?? [],
        close: async () => undefined,
      };
    },
    deleteDatabase: async (fileName) => void files.delete(fileName),
  };
}
