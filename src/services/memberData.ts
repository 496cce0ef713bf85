// Each member who signs in on the phone has their own database and media directory.
import { LocalDatabase } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import type { Gateways } from '@/gateways';

import { listUnsentRecords, type UnsentRecord } from './unsentRecords';

export function getDatabaseFileName(memberId: string): string {
  return `${memberId}.db`;
}

export async function openMemberDatabase(
  gateways: Gateways,
  memberId: string,
): Promise<LocalDatabase> {
  const connection = await gateways.database.openDatabase(getDatabaseFileName(memberId));
  const database = new LocalDatabase(connection);
  try {
    await migrateDatabase(database);
  } catch (error) {
    // expo-sqlite counts open references, and refuses to delete a database that has any.
    await database.close();
    throw error;
  }
  return database;
}

/** The database of `memberId` must be closed. */
export async function readUnsentRecords(
  gateways: Gateways,
  memberId: string,
): Promise<UnsentRecord[]> {
  const database = await openMemberDatabase(gateways, memberId);
  return listUnsentRecords(database.db).finally(() => database.close());
}

/** The database of `memberId` must be closed. */
export async function deleteMemberData(gateways: Gateways, memberId: string): Promise<void> {
  await gateways.media.storage.deleteDirectory(memberId);
  await gateways.database.deleteDatabase(getDatabaseFileName(memberId));
}
