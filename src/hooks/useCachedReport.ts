import { type Period, type PeriodSelection, resolvePeriod } from '@/domain/periods';
import { type CachedReport, findCachedReport, saveCachedReport } from '@/services/reports';
import type { Session } from '@/services/session';
import { getCorrectedTimeMs } from '@/services/sync/state';

import { useCurrentTime } from './useCurrentTime';
import { useLocalQuery } from './useLocalQuery';
import { useServerQuery } from './useServerQuery';
import { useAccount } from './useSession';
import { useSyncStatus } from './useSync';

export interface ReportQuery<Data> {
  report: CachedReport<Data> | null;
  /** The failure of the latest request. `report` is then the last successful response. */
  error: Error | null;
  refetch(): void;
}

export function usePeriod(selection: PeriodSelection): Period {
  return resolvePeriod(selection, useAccount().organization.timeZone, useCurrentTime());
}

/**
 * Returns the phone's copy of a server report, and requests a new one on mount and after each
 * sync. `key` must list the inputs of `fetchData` other than the period.
 */
export function useCachedReport<Data>(
  key: (string | null)[],
  selection: PeriodSelection,
  fetchData: (session: Session, period: Period) => Promise<Data>,
): ReportQuery<Data> {
  const period = usePeriod(selection);
  // A preset is keyed by name, so yesterday's report remains available offline.
  const cacheKey = JSON.stringify([...key, selection]);
  const cycleCount = useSyncStatus((status) => status.completedCycleCount);
  const cache = useLocalQuery(['report', cacheKey], (db) => findCachedReport<Data>(db, cacheKey));
  const request = useServerQuery(['report', cacheKey, period, cycleCount], async (session) => {
    const fetchedAt = new Date(await getCorrectedTimeMs(session.database.db)).toISOString();
    const data = await fetchData(session, period);
    await saveCachedReport(session.database, { cacheKey, period, data, fetchedAt });
    return fetchedAt;
  });
  return { report: cache.data ?? null, error: request.error, refetch: request.refetch };
}
