import { desc, eq, lte, notInArray } from 'drizzle-orm';

import type { Db, LocalDatabase } from '@/db/database';
import { cachedReports } from '@/db/schema';
import type { Period } from '@/domain/periods';
import type { ActivityReport } from '@/domain/reports';

import type { ServiceContext } from './context';

const MAX_CACHED_REPORTS = 30;

export interface CachedReport<Data> {
  cacheKey: string;
  period: Period;
  data: Data;
  fetchedAt: string;
}

/** A `repId` of null requests every member whom the caller may see. */
export function fetchActivityReport(
  { api }: Pick<ServiceContext, 'api'>,
  period: Period,
  repId: string | null,
): Promise<ActivityReport> {
  return api.request('get', '/reports/activity', { query: { ...period, repId } });
}

export async function findCachedReport<Data>(
  db: Db,
  cacheKey: string,
): Promise<CachedReport<Data> | null> {
  const query = db.select().from(cachedReports).where(eq(cachedReports.cacheKey, cacheKey));
  return ((await query.get()) as CachedReport<Data> | undefined) ?? null;
}

/** Stores `report` unless a later one has the same key, and evicts the oldest reports. */
export function saveCachedReport(
  database: LocalDatabase,
  report: CachedReport<unknown>,
): Promise<void> {
  const { cacheKey, fetchedAt } = cachedReports;
  return database.runTransaction(async (db) => {
    await db
      .insert(cachedReports)
      .values(report)
      .onConflictDoUpdate({
        target: cacheKey,
        set: report,
        setWhere: lte(fetchedAt, report.fetchedAt),
      });
    const retainedKeys = db
      .select({ cacheKey })
      .from(cachedReports)
      .orderBy(desc(fetchedAt))
      .limit(MAX_CACHED_REPORTS);
    await db.delete(cachedReports).where(notInArray(cacheKey, retainedKeys));
  });
}
