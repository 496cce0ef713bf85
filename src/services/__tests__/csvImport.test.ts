import { contacts, dncEntries, syncOps } from '@/db/schema';
import { readImportTable } from '@/domain/csv/file';
import { NEW_LIST_ID } from '@/domain/csv/importForm';
import { inferColumnMapping } from '@/domain/csv/mapping';
import { formatRejectedRowsCsv } from '@/domain/csv/report';
import { createSignedInDevice } from '@dev/testing/device';
import { buildContact, buildDncEntry } from '@dev/testing/records';

import { searchContacts } from '../contactQueries';
import { deleteContact } from '../contacts';
import { buildContactsCsv } from '../csvExport';
import { type CsvImportInput, getImportReport, importCsvTable } from '../csvImport';
import type { Session } from '../session';
import { pushPendingOps } from '../sync/push';

async function importText(session: Session, text: string, options?: Partial<CsvImportInput>) {
  const table = readImportTable(text);
  const csvImport = await importCsvTable(session, {
    fileName: 'leads.csv',
    table,
    mapping: inferColumnMapping(table),
    stage: 'lead',
    listId: null,
    listName: 'Trade show',
    ...options,
  });
  return { csvImport, report: await getImportReport(session.database.db, csvImport) };
}

test('skips another spelling of a number, within a file and on a second import', async () => {
  const { session } = await createSignedInDevice();
  const text = 'Name,Phone\nMaya,415.555.0111\nMia,(415) 555-0111';

  const firstImport = await importText(session, text);
  const secondImport = await importText(session, text);

  expect(firstImport.report).toMatchObject({ importedCount: 1, skippedCount: 1 });
  expect(secondImport.report).toMatchObject({ importedCount: 0, skippedCount: 2 });
});

test("matches numbers in the organization's country", async () => {
  const { session, db } = await createSignedInDevice({ organization: { country: 'IN' } });

  await importText(session, 'Name,Phone\nAsha,919812345678\nAsha Rao,+91 98123 45678');

  expect(await db.select().from(contacts)).toMatchObject([{ phones: ['+919812345678'] }]);
});

test.each(['Maya@Example.com', 'Élise@example.com'])('matches %s in any case', async (email) => {
  const { session } = await createSignedInDevice({
    records: { contact: [buildContact({ email })] },
  });

  const { report } = await importText(session, `Name,Email\nMia,${email.toLowerCase()}`);

  expect(report.rejectedRows).toMatchObject([{ rowNumber: 2, reason: 'duplicate_email' }]);
});

test('saves numbers in scientific notation as not callable, without matching them', async () => {
  const { session } = await createSignedInDevice();

  const { report } = await importText(session, 'Name,Phone\nMaya,1.41556E+10\nNoah,1.41556E+10');

  expect(report).toMatchObject({ importedCount: 2, uncallableCount: 2 });
});

test('adds a skipped duplicate to the list', async () => {
  const { session, db } = await createSignedInDevice({ records: { contact: [buildContact()] } });
  const text = 'Name,Phone\nMia,512-555-0142\nNoah,415-555-0111';

  const { csvImport } = await importText(session, text, { listId: NEW_LIST_ID });

  const members = await searchContacts(db, { listId: csvImport.listId }, 10);
  expect(members.map((contact) => contact.firstName)).toEqual(['Maya', 'Noah']);
});

test.each([
  ['an existing contact', [buildContact({ email: 'maya@example.com' })], ''],
  ['an earlier row', [], 'Maya,maya@example.com,512-555-0142,no\n'],
])('applies the opt-out of a skipped row to %s', async (_, contact, earlierRows) => {
  const { session, db } = await createSignedInDevice({ records: { contact } });

  await importText(
    session,
    `Name,Email,Phone,DNC\n${earlierRows}Maya,maya@example.com,415-555-0111,yes`,
  );

  const entries = await db.select().from(dncEntries).orderBy(dncEntries.phone);
  expect(entries.map((entry) => entry.phone)).toEqual(['+14155550111', '+15125550142']);
  expect(await db.select().from(contacts)).toMatchObject([{ dnc: true }]);
});

test.each([false, true])('keeps an opt-out on re-import, after deletion: %s', async (isDeleted) => {
  const { session, db } = await createSignedInDevice();
  const { csvImport } = await importText(session, 'Name,Phone,DNC\nMaya,415-555-0111,1');
  if (isDeleted) await deleteContact(session, csvImport.results[0]?.contactId ?? '');

  await importText(session, 'Name,Phone,DNC\nMaya,415-555-0111,');

  expect(await searchContacts(db, {}, 10)).toMatchObject([{ isBlocked: true }]);
});

test('counts a contact that the server rejects as skipped', async () => {
  const { session, api, db } = await createSignedInDevice();
  const { csvImport } = await importText(
    session,
    'Name,Phone\nMaya,415-555-0111\nNoah,415-555-0112',
  );
  api.interceptOp = ({ recordId }) =>
    recordId === csvImport.results[0]?.contactId
      ? { status: 409, code: 'duplicate_contact' }
      : undefined;

  await pushPendingOps(session);

  expect(await getImportReport(db, csvImport)).toMatchObject({
    importedCount: 1,
    isSynced: true,
    rejectedRows: [{ name: 'Maya', reason: 'duplicate_in_organization' }],
  });
});

test('writes nothing for a file without a name column', async () => {
  const { session, db } = await createSignedInDevice();

  const result = importText(session, 'Phone,City\n415-555-0111,Austin', { listId: NEW_LIST_ID });

  await expect(result).rejects.toMatchObject({ code: 'csv_no_name_column' });
  expect(await db.select().from(syncOps)).toEqual([]);
});

test('writes nothing if the commit is interrupted', async () => {
  const { session, db } = await createSignedInDevice();
  await db.run(
    "CREATE TRIGGER fail BEFORE INSERT ON syncOps BEGIN SELECT RAISE(ABORT, 'full'); END",
  );

  await expect(importText(session, 'Name\nMaya\nNoah')).rejects.toThrow();

  expect(await db.select().from(contacts)).toEqual([]);
});

test('imports the rejected rows once they are fixed', async () => {
  const { session } = await createSignedInDevice();
  const { csvImport, report } = await importText(session, 'Name,Phone\n,+14155550111');
  const rejectedCsv = formatRejectedRowsCsv(csvImport.table, report.rejectedRows, {
    reasonHeader: 'Reason',
    describeReason: () => 'No name',
  });

  const secondImport = await importText(session, rejectedCsv.replace('\n', '\nMaya'));

  expect(secondImport.csvImport.drafts).toMatchObject([
    { firstName: 'Maya', phones: ['+14155550111'], notes: '' },
  ]);
});

test.each([
  { firstName: 'Chloé', lastName: '田中', notes: '=1+1', stage: 'client' as const },
  { firstName: '', lastName: '', phones: ['+442079460321', '+14155550111', '1.41556E+10'] },
  { firstName: 'Mary Ann', lastName: '', tags: ['auto', 'new lead'], dnc: true },
  { address: '600 Congress Ave', city: 'Austin', company: 'Smith, "Jones"', notes: 'Two\nlines' },
])('imports its own export of %j unchanged', async (fields) => {
  const source = await createSignedInDevice({ records: { contact: [buildContact(fields)] } });
  const target = await createSignedInDevice();

  await importText(target.session, await buildContactsCsv(source.db, {}));

  expect(await target.db.select().from(contacts)).toMatchObject([fields]);
});

test('exports a contact whose number is listed as Do Not Call', async () => {
  const { db } = await createSignedInDevice({
    records: { contact: [buildContact()], dncEntry: [buildDncEntry()] },
  });

  expect(await buildContactsCsv(db, {})).toMatch(/,yes$/);
});
