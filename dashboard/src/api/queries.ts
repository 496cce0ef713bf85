import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiSchemas } from '@/domain/apiTypes';
import type { Period } from '@/domain/periods';

import { api } from './client';

/** Keeps showing the previous result while a changed `key` loads. */
export function useApiQuery<Data>(
  key: unknown[],
  fetchData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey: key, queryFn: fetchData, placeholderData: keepPreviousData });
}

export function useActivityReport(
  query: Period & { repId?: string },
): UseQueryResult<ApiSchemas['ActivityReport']> {
  return useApiQuery(['activityReport', query], () =>
    api.request('get', '/reports/activity', { query }),
  );
}

export function useFinanceReport(query: Period): UseQueryResult<ApiSchemas['FinanceReport']> {
  return useApiQuery(['financeReport', query], () =>
    api.request('get', '/reports/finance', { query }),
  );
}
