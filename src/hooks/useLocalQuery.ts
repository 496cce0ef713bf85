import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { Db, TrackedResult } from '@/db/database';

import { useSession } from './useSession';

const LOCAL_QUERY_KEY = 'local';
const PAGE_SIZE = 40;

function selectData<Data>(result: TrackedResult<Data>): Data {
  return result.data;
}

/** Refetches the local queries that read any of `writtenTableNames`. */
export async function refetchLocalQueries(
  queryClient: QueryClient,
  writtenTableNames: string[],
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [LOCAL_QUERY_KEY] });
  await Promise.all(
    queries.map(async (query) => {
      // The tables of a first fetch are known only after it has finished.
      if (!query.state.data) await Promise.allSettled([query.promise]);
      const result = query.state.data as TrackedResult<unknown> | undefined;
      if (result && !writtenTableNames.some((name) => result.sqlText.includes(name))) return;
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }),
  );
}

/** Reads from SQLite, and again when its tables change. `key` must list the inputs of `read`. */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: (db: Db) => Promise<Data>,
  { keepsPreviousData = false }: { keepsPreviousData?: boolean } = {},
): UseQueryResult<Data> {
  const { database } = useSession();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => database.runTrackedQuery(read),
    select: selectData,
    staleTime: Infinity,
    // A remounted form must not take its default values from an outdated cache entry.
    gcTime: 0,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export interface PagedQuery<Row> {
  query: UseQueryResult<Row[]>;
  loadMore(): void;
}

/** A local query whose `limit` grows as a list scrolls. Spread the result into `<RecordList>`. */
export function usePagedLocalQuery<Row>(
  key: QueryKey,
  read: (db: Db, limit: number) => Promise<Row[]>,
): PagedQuery<Row> {
  const serializedKey = JSON.stringify(key);
  const [page, setPage] = useState({ serializedKey, limit: PAGE_SIZE });
  const limit = page.serializedKey === serializedKey ? page.limit : PAGE_SIZE;
  const query = useLocalQuery([...key, limit], (db) => read(db, limit), {
    keepsPreviousData: true,
  });

  function loadMore(): void {
    if (query.data?.length === limit) setPage({ serializedKey, limit: limit * 2 });
  }

  return { query, loadMore };
}
