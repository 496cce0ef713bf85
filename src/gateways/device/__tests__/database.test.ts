import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

test('a statement that fails is still finalized', async () => {
  const statement = {
    executeForRawResultAsync: jest.fn().mockRejectedValue(new Error('SQLITE_FULL')),
    finalizeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({
    execAsync: jest.fn(),
    prepareAsync: async () => statement,
  });
  const connection = await sqliteDatabase.openDatabase('member.db');

  await expect(connection.execute('VACUUM', [])).rejects.toThrow('SQLITE_FULL');

  expect(statement.finalizeAsync).toHaveBeenCalled();
});
