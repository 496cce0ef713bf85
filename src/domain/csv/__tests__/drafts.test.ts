import { parseCsvTable } from '@dev/testing/csv';

import { buildContactDrafts, buildContactDraftsInChunks } from '../drafts';
import { inferColumnMapping } from '../mapping';

function buildDraft(cellsByHeader: Record<string, string>) {
  const row = { Name: 'Maya Alvarez', ...cellsByHeader };
  const table = { headers: Object.keys(row), rows: [Object.values(row)] };
  return buildContactDrafts(table, inferColumnMapping(table), 'US').drafts[0];
}

test.each([' ::: ', ' / ', ';', ', ', '\n', ' or '])('splits a phone cell at %j', (separator) => {
  const draft = buildDraft({ Phone: `415-555-0111${separator}415-555-0112` });

  expect(draft?.phones).toEqual(['+14155550111', '+14155550112']);
});

test.each([
  ['+49 30 / 23125012', ['+493023125012']],
  ['1.41556E+10', ['1.41556E+10']],
  ['4,479E+11', ['4,479E+11']],
  ['N/A', []],
  ['415-555-0111; Fax: 415-555-0112', ['+14155550111']],
])('reads the phone cell %s as %j', (cell, expectedPhones) => {
  expect(buildDraft({ Phone: cell })?.phones).toEqual(expectedPhones);
});

test('omits a number whose label column says fax', () => {
  const draft = buildDraft({
    'Phone 1 - Label': 'Work Fax ::: Mobile',
    'Phone 1 - Value': '415-555-0111 ::: 415-555-0112',
  });

  expect(draft?.phones).toEqual(['+14155550112']);
});

test('keeps an extension in the notes', () => {
  const draft = buildDraft({ Phone: '415-555-0111, ext. 12', Notes: 'VIP' });

  expect(draft).toMatchObject({ phones: ['+14155550111'], notes: 'VIP\n415-555-0111, ext. 12' });
});

test.each([
  ['maya@example.com ::: m@example.org', 'maya@example.com', 'm@example.org'],
  ['Maya <maya@example.com>', 'maya@example.com', ''],
  ['maya at example', null, 'maya at example'],
  ['n/a', null, ''],
])('reads the email cell %s', (cell, email, notes) => {
  expect(buildDraft({ Email: cell })).toMatchObject({ email, notes });
});

test.each([
  ['Maya', 'Maya', ''],
  ['Maya J Alvarez', 'Maya J', 'Alvarez'],
  ['Alvarez, Maya', 'Maya', 'Alvarez'],
  ['Dr. Noah van der Berg', 'Noah', 'van der Berg'],
  ['Noah Fischer, Jr.', 'Noah', 'Fischer, Jr.'],
  ['田中　太郎', '太郎', '田中'],
])('splits the full name %s', (name, firstName, lastName) => {
  expect(buildDraft({ Name: name })).toMatchObject({ firstName, lastName });
});

test.each([
  ['1', true],
  ['TRUE', true],
  ['yes', true],
  ['x', true],
  ['0', false],
  ['no', false],
  ['FALSCH', false],
  ['', false],
])('reads the DNC cell %j as %s', (cell, expectedDnc) => {
  expect(buildDraft({ DNC: cell })?.dnc).toBe(expectedDnc);
});

test.each<[Record<string, string>, string]>([
  [
    { Street: '12 Austin St', 'Address 2': 'Apt 4', City: 'Austin', State: 'TX', Zip: '78701' },
    '12 Austin St, Apt 4, Austin, TX 78701',
  ],
  [
    {
      'Address 1 - Formatted': '1 Elm St\nWaco, TX',
      'Address 1 - Street': '1 Elm St',
      'Address 1 - Region': 'TX',
    },
    '1 Elm St, Waco, TX',
  ],
  [
    { 'Work Street': '', 'Work State': 'CA', 'Home Street': '1 Elm St', 'Home State': 'TX' },
    '1 Elm St, TX',
  ],
])('joins the address columns %j', (cells, expectedAddress) => {
  expect(buildDraft(cells)?.address).toBe(expectedAddress);
});

test('splits tags and omits system groups', () => {
  expect(buildDraft({ Labels: '* myContacts ::: Auto;Home' })?.tags).toEqual(['Auto', 'Home']);
});

test('labels another column that is mapped to the notes', () => {
  const table = parseCsvTable('Name,Job Title\nMaya,Owner');

  const { drafts } = buildContactDrafts(table, ['fullName', 'notes'], 'US');

  expect(drafts[0]?.notes).toBe('Job Title: Owner');
});

test('reports a row without a name and a row with an overlong value', () => {
  const table = parseCsvTable(`Name,City\n ,Austin\n${'M'.repeat(256)},Waco`);

  expect(buildContactDrafts(table, ['fullName', 'city'], 'US').invalidRows).toEqual([
    { rowIndex: 0, reason: 'missing_name' },
    { rowIndex: 1, reason: 'too_long' },
  ]);
});

test('reports progress and table-wide row indexes across chunks', async () => {
  const table = parseCsvTable(`Name,City${'\nMaya,Austin'.repeat(299)}\n,Waco`);
  const onProgress = jest.fn();

  const { invalidRows } = await buildContactDraftsInChunks(table, ['fullName'], 'US', onProgress);

  expect(onProgress.mock.calls).toEqual([[250], [300]]);
  expect(invalidRows).toEqual([{ rowIndex: 299, reason: 'missing_name' }]);
});
