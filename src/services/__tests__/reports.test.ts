import { createSignedInDevice } from '@dev/testing/device';

import { findCachedReport, saveCachedReport } from '../reports';

function buildReport(cacheKey: string, fetchedAtMs: number) {
  const period = { startDate: '2026-03-02', endDate: '2026-03-08' };
  return {
    cacheKey,
    period,
    data: { fetchedAtMs },
    fetchedAt: new Date(fetchedAtMs).toISOString(),
  };
}

test('the latest request stays cached, whichever response arrives last', async () => {
  const { session, db } = await createSignedInDevice();

  for (const fetchedAtMs of [1, 3, 2]) {
    await saveCachedReport(session.database, buildReport('week', fetchedAtMs));
  }

  expect(await findCachedReport(db, 'week')).toEqual(buildReport('week', 3));
});

test('the 31st report evicts the oldest', async () => {
  const { session, db } = await createSignedInDevice();

  for (let index = 0; index < 31; index += 1) {
    await saveCachedReport(session.database, buildReport(`report${index}`, index));
  }

  expect(await findCachedReport(db, 'report0')).toBeNull();
  expect(await findCachedReport(db, 'report1')).not.toBeNull();
});
