import { useSearchParams } from 'react-router';

type UrlParams = Partial<Record<string, string>>;

/** Returns the query string's values, and a function that merges changes into it. */
export function useUrlParams(): [UrlParams, (changes: UrlParams) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function updateParams(changes: UrlParams): void {
    // `searchParams` is outdated if an earlier update has not rendered yet.
    const params = { ...Object.fromEntries(new URLSearchParams(location.search)), ...changes };
    const entries = Object.entries(params).filter((entry): entry is [string, string] =>
      Boolean(entry[1]),
    );
    setSearchParams(entries, { replace: true, flushSync: true });
  }

  return [Object.fromEntries(searchParams), updateParams];
}
