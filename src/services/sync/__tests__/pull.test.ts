import { sql } from 'drizzle-orm';

import { migrateDatabase } from '@/db/migrate';
import bundledMigrations from '@/db/migrations/bundle.json';
import { members, syncState } from '@/db/schema';
import { createSignedInDevice } from '@dev/testing/device';
import { buildContact, buildDncEntry, buildMember } from '@dev/testing/records';

import { listMembers } from '../../account';
import { findContact } from '../../contactQueries';
import { createContact, updateContact } from '../../contacts';
import { pullChanges } from '../pull';
import { getSyncState } from '../state';

const contact = buildContact({ city: 'Austin' });
let api, db, session;

beforeEach(async () => {
  ({ api, db, session } = await createSignedInDevice({ records: { contact: [contact] } }));
});

test('rule 3: pending edits are replayed over a pulled row', async () => {
  await updateContact(session, { contactId: contact.id, fields: { city: 'Waco' } });
  api.saveRecord('contact', { ...contact, company: 'Atlas Homes' });

  await pullChanges(session);

  expect(await findContact(db, contact.id)).toMatchObject({ city: 'Waco', company: 'Atlas Homes' });
});

test('rule 3: a page that fails to commit changes neither rows nor cursor', async () => {
  const { cursor } = await getSyncState(db);
  api.saveRecord('contact', { ...contact, city: 'Waco' });
  api.saveRecord('dncEntry', buildDncEntry({ phone: null }));

  await expect(pullChanges(session)).rejects.toThrow('dncEntries');

  expect(await findContact(db, contact.id)).toMatchObject({ city: 'Austin' });
  expect(await getSyncState(db)).toMatchObject({ cursor });
});

test('a pending edit does not restore a removed record', async () => {
  await updateContact(session, { contactId: contact.id, fields: { city: 'Waco' } });
  api.removeRecord('contact', contact.id);

  await pullChanges(session);

  expect(await findContact(db, contact.id)).toBeNull();
});

test('rule 7: a full download keeps records that exist only in the queue', async () => {
  const contactId = await createContact(session, { firstName: 'Noah', lastName: '', phones: [] });
  await db.update(syncState).set({ cursor: '' });

  await pullChanges(session);

  expect(await findContact(db, contactId)).toMatchObject({ firstName: 'Noah' });
});

test('a full download reports its progress', async () => {
  await db.update(syncState).set({ cursor: '' });
  const onProgress = jest.fn();

  await pullChanges(session, { pageSize: 1, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { receivedCount: 1, totalCount: 3 },
    { receivedCount: 2, totalCount: 3 },
  ]);
});

test('a full download removes a member whom the server no longer has', async () => {
  await db.insert(members).values(buildMember({ id: 'lost-member-id' }));
  await db.update(syncState).set({ cursor: '' });

  await pullChanges(session, { pageSize: 1 });

  expect(await listMembers(db)).toMatchObject([{ id: session.memberId }]);
});

test("rule 2: replaying an older op keeps the pulled row's time", async () => {
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  await updateContact(session, { contactId: contact.id, fields: { city: 'Waco' } });
  api.saveRecord('contact', { ...contact, updatedAt });

  await pullChanges(session);

  expect(await findContact(db, contact.id)).toMatchObject({ updatedAt });
});

describe('after an interrupted full download', () => {
  let expectedColumns;

  function readIndexColumns() {
    return db.all(sql`
      SELECT indexes.name, columns.name
      FROM pragma_index_list('contacts') AS indexes, pragma_index_info(indexes.name) AS columns
      ORDER BY indexes.name, columns.seqno`);
  }

  beforeEach(async () => {
    expectedColumns = await readIndexColumns();
    await db.update(syncState).set({ cursor: '' });
    const onProgress = () => {
      throw new Error('Interrupted');
    };
    await expect(pullChanges(session, { pageSize: 1, onProgress })).rejects.toThrow('Interrupted');
  });

  test('the next pull rebuilds the deferred indexes', async () => {
    await pullChanges(session);

    expect(await readIndexColumns()).toEqual(expectedColumns);
  });

  test('a migration can drop a deferred index', async () => {
    const migrations = [...bundledMigrations, ['DROP INDEX `contactsByStage`;']];

    await migrateDatabase(session.database, migrations);

    expect(await db.get(sql`PRAGMA user_version`)).toEqual([migrations.length]);
  });
});
