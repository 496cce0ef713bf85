import { resolvePeriod } from '../periods';

test.each([
  ['today', 'America/Chicago', '2026-03-09', '2026-03-09'],
  ['today', 'Asia/Tokyo', '2026-03-10', '2026-03-10'],
  ['week', 'America/Chicago', '2026-03-03', '2026-03-09'],
  ['month', 'America/Chicago', '2026-02-08', '2026-03-09'],
] as const)('%s in %s runs from %s to %s', (preset, timeZone, startDate, endDate) => {
  const now = new Date('2026-03-10T04:30:00Z');

  expect(resolvePeriod(preset, timeZone, now)).toEqual({ startDate, endDate });
});
