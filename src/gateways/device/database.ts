import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { CONNECTION_PRAGMAS, type DatabaseGateway } from '../database';

export const sqliteDatabase: DatabaseGateway = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    await database.execAsync(CONNECTION_PRAGMAS);
    return {
      async execute(statement, params) {
        const prepared = await database.prepareAsync(statement);
        try {
          const result = await prepared.executeForRawResultAsync<Record<string, unknown>>(params);
          return await result.getAllAsync();
        } finally {
          await prepared.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: deleteDatabaseAsync,
};
