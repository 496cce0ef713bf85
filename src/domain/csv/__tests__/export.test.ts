import * as fc from 'fast-check';

import { buildCsvFileName } from '../export';
import { formatCsv, parseCsvRows } from '../rows';

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('escapes the formula %j', (cell) => {
  expect(formatCsv([[cell]])).toBe(`\uFEFF"'${cell}"`);
});

test('reads back any cells that it writes', () => {
  const cell = fc.string({ unit: fc.constantFrom(...`'"=+-@,;|\t\n aé田`) });
  const header = ['Name', 'Notes'];

  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell)), (rows) => {
      expect(parseCsvRows(formatCsv([header, ...rows]))).toEqual([header, ...rows]);
    }),
  );
});

test('removes path characters from a file name', () => {
  expect(buildCsvFileName('../Q1: Chloé/leads', '2027-01-08')).toBe(
    'Q1-Chloé-leads-2027-01-08.csv',
  );
});
