export const INITIAL_PAGE_SIZE = 500;

const MIN_PAGE_SIZE = 50;
// The server's limit.
const MAX_PAGE_SIZE = 5000;
// A fifth of the request timeout, which leaves room for the connection to degrade.
const TARGET_DURATION_MS = 3000;

/** Scales `pageSize` by the `durationMs` of its request, since larger pages are faster to store. */
export function calculateNextPageSize(pageSize: number, durationMs: number): number {
  const scaledSize = Math.round((pageSize * TARGET_DURATION_MS) / durationMs);
  return Math.min(Math.max(scaledSize, MIN_PAGE_SIZE), MAX_PAGE_SIZE);
}
