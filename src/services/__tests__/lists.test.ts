import { sql } from 'drizzle-orm';

import { contacts } from '@/db/schema';
import { EMPTY_CRITERIA, type ListCriteria } from '@/domain/lists';
import { createSignedInDevice } from '@dev/testing/device';
import { buildContact } from '@dev/testing/records';

import { searchContacts } from '../contactQueries';
import { updateContact } from '../contacts';
import { buildCriteriaFilter, listCities, listTags } from '../listCriteria';
import {
  addListMembers,
  countListMembers,
  createList,
  deleteList,
  findContactList,
  listContactLists,
  updateList,
} from '../lists';
import type { Session } from '../session';
import { commitAction } from '../sync/action';

const OTHER_REP_ID = '00000000-0000-4000-8000-000000000002';
const LEAD_CRITERIA: ListCriteria = { ...EMPTY_CRITERIA, stages: ['lead'] };

// The organization's time zone is America/Chicago, where January 4 ends at 06:00 UTC.
const ana = buildContact({
  firstName: 'Ana',
  city: 'São Paulo',
  tags: ['Auto', 'home'],
  createdAt: '2027-01-05T05:59:59.999Z',
});
const ben = buildContact({
  firstName: 'Ben',
  city: ' sao paulo',
  tags: ['automotive'],
  lastOutcome: 'callback',
  createdAt: '2027-01-05T06:00:00.000Z',
});
const cho = buildContact({
  firstName: 'Cho',
  stage: 'client',
  city: "Coeur d'Alene",
  tags: ['home', '50% "off"'],
  lastOutcome: 'connected',
  ownerId: OTHER_REP_ID,
});

function createDeviceWithContacts() {
  return createSignedInDevice({ records: { contact: [ana, ben, cho] } });
}

async function listMemberNames({ database }: Session, listId: string) {
  return (await searchContacts(database.db, { listId }, 10)).map((contact) => contact.firstName);
}

test.each<[Partial<ListCriteria>, string[]]>([
  [{}, ['Ana', 'Ben', 'Cho']],
  [{ stages: ['client', 'prospect'] }, ['Cho']],
  [{ tags: ['auto'] }, ['Ana']],
  [{ tags: ['automotive', '50% "off"'] }, ['Ben', 'Cho']],
  [{ tags: ['%', 'off'] }, []],
  [{ cities: ['SAO PAULO'] }, ['Ana', 'Ben']],
  [{ cities: ["Coeur d'Alene"] }, ['Cho']],
  [{ outcomes: ['not_called', 'callback'] }, ['Ana', 'Ben']],
  [{ ownerIds: [OTHER_REP_ID] }, ['Cho']],
  [{ createdAfter: '2027-01-04' }, ['Ben']],
  [{ stages: ['lead'], tags: ['home'] }, ['Ana']],
])('criteria %j select %j', async (fields, expectedNames) => {
  const { session } = await createDeviceWithContacts();
  const criteria = { ...EMPTY_CRITERIA, ...fields };

  const listId = await createList(session, { name: 'List', kind: 'dynamic', criteria });

  expect(await listMemberNames(session, listId)).toEqual(expectedNames);
});

test('tags and cities are offered once each, most frequent first', async () => {
  const contact = [ana, ben, buildContact({ city: 'São Paulo', tags: ['home', 'auto'] })];
  const { db } = await createSignedInDevice({ records: { contact } });

  expect(await listTags(db)).toEqual(['home', 'Auto', 'automotive']);
  expect(await listCities(db)).toEqual(['São Paulo']);
});

test('a count with every criterion reads only the covering index', async () => {
  const { db } = await createDeviceWithContacts();
  const filter = await buildCriteriaFilter(db, {
    stages: ['lead'],
    tags: ['auto'],
    cities: ['Austin'],
    outcomes: ['busy'],
    ownerIds: [OTHER_REP_ID],
    createdAfter: '2027-01-04',
  });

  const plan = await db.values(
    sql`EXPLAIN QUERY PLAN SELECT count(*) FROM ${contacts} WHERE ${filter}`,
  );

  expect(String(plan)).toContain('COVERING INDEX contactsByCriteria');
});

test.each([
  ['dynamic', ['Ben']],
  ['static', ['Ana', 'Ben']],
] as const)('after a member stops matching, a %s list has %j', async (kind, expectedNames) => {
  const { session } = await createDeviceWithContacts();
  const listId = await createList(session, { name: 'Leads', kind, criteria: LEAD_CRITERIA });

  await updateContact(session, { contactId: ana.id, fields: { stage: 'client' } });

  expect(await listMemberNames(session, listId)).toEqual(expectedNames);
});

test('editing the criteria changes the members', async () => {
  const { session, db } = await createDeviceWithContacts();
  const values = { name: 'List', kind: 'dynamic', criteria: EMPTY_CRITERIA } as const;
  const list = (await findContactList(db, await createList(session, values)))!;

  await updateList(session, { list, values: { ...values, criteria: LEAD_CRITERIA } });

  expect(await countListMembers(db, list.id)).toBe(2);
});

test.each(['dynamic', 'static'] as const)('a deleted %s list selects no contact', async (kind) => {
  const { session, db } = await createDeviceWithContacts();
  const listId = await createList(session, { name: 'All', kind, criteria: EMPTY_CRITERIA });

  await deleteList(session, (await findContactList(db, listId))!);

  expect(await listMemberNames(session, listId)).toEqual([]);
});

test('a dynamic list refuses added members', async () => {
  const { session } = await createDeviceWithContacts();
  const listId = await createList(session, {
    name: 'Leads',
    kind: 'dynamic',
    criteria: LEAD_CRITERIA,
  });

  const addition = commitAction(session, (action) => addListMembers(action, listId, [cho.id]));

  await expect(addition).rejects.toMatchObject({ code: 'list_is_dynamic' });
});

test('a snapshot of more than 5,000 contacts is refused and saves nothing', async () => {
  const contact = Array.from({ length: 5001 }, () => buildContact());
  const { session, db } = await createSignedInDevice({ records: { contact } });

  const creation = createList(session, { name: 'All', kind: 'static', criteria: EMPTY_CRITERIA });

  await expect(creation).rejects.toMatchObject({ code: 'snapshot_too_large' });
  expect(await listContactLists(db)).toEqual([]);
});
