import { millisecondsInDay } from 'date-fns/constants';

import { migrateDatabase } from '@/db/migrate';
import bundledMigrations from '@/db/migrations/bundle.json';
import { contacts, invoiceEmailEntity, sentOps, syncOps } from '@/db/schema';
import { createSignedInDevice } from '@dev/testing/device';
import { HttpError } from '@dev/testing/inMemoryApi';
import { buildContact } from '@dev/testing/records';

import { addNote } from '../../activities';
import { requireSuccessfulSync } from '../../session';
import { commitAction } from '../action';

const NEXT_MIGRATION = ['ALTER TABLE contacts ADD nickname text'];
const contact = buildContact();
let api, db, session;

beforeEach(async () => {
  ({ api, db, session } = await createSignedInDevice({ records: { contact: [contact] } }));
  await writeNote('Acknowledged');
  await requireSuccessfulSync(session);
});

function writeNote(note) {
  return addNote(session, { contactId: contact.id, note });
}

/** Refuses the phone's epoch as a restored server does, and returns the ops that then arrive. */
async function syncWithRestoredServer() {
  const receivedOps = [];
  api.setRoute('POST /sync/ops', ({ body: { epoch, ops } }) => {
    if (epoch) throw new HttpError(409, 'database_restored');
    receivedOps.push(...ops);
    return { results: ops.map(() => ({ status: 200, code: 'applied' })) };
  });
  await writeNote('Queued');
  await requireSuccessfulSync(session);
  return receivedOps;
}

function getNotes(ops) {
  return ops.map((op) => op.payload.meta.note);
}

function readTables() {
  return Promise.all([contacts, syncOps, sentOps].map((table) => db.select().from(table)));
}

describe('after a database restore', () => {
  test('rule 7: acknowledged ops are sent again, ahead of queued ones', async () => {
    expect(getNotes(await syncWithRestoredServer())).toEqual(['Acknowledged', 'Queued']);
  });

  test('ops that were acknowledged over 7 days before a later push are not sent', async () => {
    await db.update(sentOps).set({ sentAtMs: Date.now() - 8 * millisecondsInDay });
    await writeNote('Recent');
    await requireSuccessfulSync(session);

    expect(getNotes(await syncWithRestoredServer())).toEqual(['Recent', 'Queued']);
  });

  test('an op that mails a customer is not repeated', async () => {
    await commitAction(session, (action) =>
      action.createRecord(invoiceEmailEntity, {
        invoiceId: 'invoice-id',
        contactId: contact.id,
        recipient: 'maya@customer.example',
        language: 'en',
        createdAt: action.now,
      }),
    );
    await requireSuccessfulSync(session);

    const receivedOps = await syncWithRestoredServer();

    expect(receivedOps.map((op) => op.entity)).toEqual(['activity', 'activity']);
  });

  test('a phone that was upgraded meanwhile still sends its acknowledged ops', async () => {
    await migrateDatabase(session.database, [...bundledMigrations, NEXT_MIGRATION]);

    expect(getNotes(await syncWithRestoredServer())).toEqual(['Acknowledged', 'Queued']);
  });
});

describe('an upgrade', () => {
  beforeEach(() => writeNote('Unsent'));

  test('rule 5: keeps rows, queued ops and acknowledged ops', async () => {
    const expectedTables = await readTables();

    await migrateDatabase(session.database, [...bundledMigrations, NEXT_MIGRATION]);

    expect(await readTables()).toEqual(expectedTables);
  });

  test('rule 5: is followed by a push of the queued ops', async () => {
    await migrateDatabase(session.database, [...bundledMigrations, NEXT_MIGRATION]);

    await requireSuccessfulSync(session);

    expect(getNotes(api.receivedOps)).toEqual(['Acknowledged', 'Unsent']);
  });

  test('that fails partway changes nothing', async () => {
    const expectedTables = await readTables();
    const migrations = [...bundledMigrations, ['DELETE FROM syncOps'], ['DROP TABLE missing']];

    await expect(migrateDatabase(session.database, migrations)).rejects.toThrow('missing');

    expect(await readTables()).toEqual(expectedTables);
  });
});
