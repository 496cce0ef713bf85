import { calculateNextPageSize } from '../pageSize';

test.each([
  { durationMs: 0, expectedSize: 5000 },
  { durationMs: 1000, expectedSize: 1500 },
  { durationMs: 12_000, expectedSize: 125 },
  { durationMs: 60_000, expectedSize: 50 },
])(
  'a page of 500 that took $durationMs ms is followed by one of $expectedSize',
  ({ durationMs, expectedSize }) => {
    expect(calculateNextPageSize(500, durationMs)).toBe(expectedSize);
  },
);
