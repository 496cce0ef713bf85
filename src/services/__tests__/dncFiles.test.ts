import { dncEntries } from '@/db/schema';
import { parseCsvRows } from '@/domain/csv/rows';
import { findNumberColumns } from '@/domain/dncImport';
import { createSignedInDevice } from '@dev/testing/device';
import { buildDncEntry } from '@dev/testing/records';

import { buildDncCsv, importDncNumbers } from '../dncFiles';

const PHONE = '+15125550142';
const HEADERS = ['Phone', 'Reason', 'Added by', 'Added on'];

function buildCells(texts: string[]) {
  return texts.map((text, index) => ({ rowNumber: index + 1, text }));
}

test('an import skips listed and repeated numbers, and reports invalid ones', async () => {
  const dncEntry = [buildDncEntry({ phone: PHONE, addedBy: 'rep-1' })];
  const { session } = await createSignedInDevice({ records: { dncEntry } });
  const cells = buildCells(['5125550142', '5125550143', '512-555-0143', '555']);

  expect(await importDncNumbers(session, { cells, reason: 'Registry' })).toEqual({
    addedCount: 1,
    skippedCount: 2,
    invalidCells: [{ rowNumber: 4, text: '555' }],
  });
});

test('an import of 50,001 numbers is refused', async () => {
  const { session } = await createSignedInDevice();
  const cells = buildCells(Array(50_001).fill(PHONE));

  await expect(importDncNumbers(session, { cells, reason: '' })).rejects.toMatchObject({
    code: 'dnc_too_many_numbers',
  });
});

test('an export has the reason, author and date, and escapes formulas', async () => {
  const dncEntry = [buildDncEntry({ phone: PHONE, reason: '=1+1' })];
  const { session } = await createSignedInDevice({ records: { dncEntry } });

  expect(await buildDncCsv(session, HEADERS)).toContain(
    `"'+15125550142","'=1+1",Sam Rivera,2020-01-06T09:00:00.000Z`,
  );
});

test('an export imports into another organization', async () => {
  const dncEntry = [buildDncEntry({ phone: PHONE }), buildDncEntry({ phone: '+442079460321' })];
  const source = await createSignedInDevice({ records: { dncEntry } });
  const { session, db } = await createSignedInDevice();

  const rows = parseCsvRows(await buildDncCsv(source.session, HEADERS));
  const cells = findNumberColumns(rows, 'US').flatMap((column) => column.cells);
  await importDncNumbers(session, { cells, reason: '' });

  expect(await db.select().from(dncEntries).orderBy(dncEntries.phone)).toMatchObject([
    { phone: PHONE },
    { phone: '+442079460321' },
  ]);
});
