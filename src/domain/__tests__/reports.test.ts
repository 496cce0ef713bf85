import translations from '../../i18n/locales/en.json';
import { buildActivitySlices, buildOutcomeSlices, sumCounts } from '../reports';

const EMPTY_REPORT = { outcomeCounts: {}, activityCounts: {}, reps: [] };

test('outcome slices are contiguous and in a fixed order', () => {
  const slices = buildOutcomeSlices({ ...EMPTY_REPORT, outcomeCounts: { busy: 1, connected: 3 } });

  expect(slices).toEqual([
    { key: 'connected', count: 3, share: 0.75, offset: 0 },
    { key: 'busy', count: 1, share: 0.25, offset: 0.75 },
  ]);
});

test('an empty report has no slices', () => {
  expect(buildOutcomeSlices(EMPTY_REPORT)).toEqual([]);
});

test('every activity type is counted in exactly one slice', () => {
  const types = Object.keys(translations.activityTypes);
  const activityCounts = Object.fromEntries(types.map((type, index) => [type, 2 ** index]));

  const slices = buildActivitySlices({ ...EMPTY_REPORT, activityCounts });

  expect(sumCounts(slices)).toBe(2 ** types.length - 1);
});
