import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Session } from '@/services/session';

import { useSession } from './useSession';

export const SERVER_QUERY_KEY = 'server';

/** Reads from the API on mount and after each `useAction` with `refetchesServerQueries`. */
export function useServerQuery<Data>(
  key: QueryKey,
  fetchData: (session: Session) => Promise<Data>,
  { getRefetchIntervalMs }: { getRefetchIntervalMs?(data: Data | undefined): number | false } = {},
): UseQueryResult<Data> {
  const session = useSession();
  return useQuery({
    queryKey: [SERVER_QUERY_KEY, ...key],
    queryFn: () => fetchData(session),
    refetchInterval: (query) => getRefetchIntervalMs?.(query.state.data) ?? false,
  });
}
