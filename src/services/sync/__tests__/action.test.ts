import { activities, contactEntity, syncState } from '@/db/schema';
import { createSignedInDevice } from '@dev/testing/device';
import { buildContact } from '@dev/testing/records';

import { getContact } from '../../contactQueries';
import { updateContact } from '../../contacts';
import { commitAction } from '../action';
import { countQueuedActions, listOps } from '../queue';

const contact = buildContact({ city: 'Austin' });
const cityEdit = { contactId: contact.id, fields: { firstName: contact.firstName, city: 'Waco' } };

function createDeviceWithContact(contactFields = {}, organization = {}) {
  return createSignedInDevice({
    organization,
    records: { contact: [{ ...contact, ...contactFields }] },
  });
}

test('rule 1: a failure while queueing rolls back the row and its activity', async () => {
  const { session, db } = await createDeviceWithContact();
  await db.run('DROP TABLE syncOps');

  await expect(updateContact(session, cityEdit)).rejects.toThrow('syncOps');

  expect(await getContact(db, contact.id)).toMatchObject({ city: 'Austin' });
  expect(await db.select().from(activities)).toEqual([]);
});

test('rule 1: a rollback does not discard a concurrent action', async () => {
  const { session, db } = await createDeviceWithContact();
  const failingAction = commitAction(session, async (action) => {
    action.deleteRecord(contactEntity, await getContact(action.db, contact.id));
    throw new Error('callback failed');
  });

  await Promise.allSettled([failingAction, updateContact(session, cityEdit)]);

  expect(await getContact(db, contact.id)).toMatchObject({ city: 'Waco' });
});

test('rule 2: an op holds only the changed fields', async () => {
  const { session, db } = await createDeviceWithContact();

  await updateContact(session, cityEdit);

  const [op] = await listOps(db);
  expect(op.payload).toEqual({ city: 'Waco' });
});

test('rule 2: updatedAt uses the server-corrected clock', async () => {
  const { session, db } = await createDeviceWithContact();
  await db.update(syncState).set({ clockOffsetMs: 3_600_000 });
  jest.useFakeTimers({ now: new Date('2027-03-01T10:00:00Z') });

  await updateContact(session, cityEdit);

  const [op] = await listOps(db);
  expect(op.updatedAt).toBe('2027-03-01T11:00:00.000Z');
});

test("rule 2: updatedAt exceeds the row's when the clock is behind", async () => {
  const { session, db } = await createDeviceWithContact({ updatedAt: '2100-01-01T00:00:00.000Z' });

  await updateContact(session, cityEdit);

  const [op] = await listOps(db);
  expect(op.updatedAt).toBe('2100-01-01T00:00:00.001Z');
});

test('rule 2: the pending count counts actions, not ops', async () => {
  const { session, db } = await createDeviceWithContact();

  await updateContact(session, cityEdit);

  expect(await listOps(db)).toHaveLength(2);
  expect(await countQueuedActions(db)).toEqual({ pending: 1, failed: 0 });
});

test.each(['trial', 'past_due', 'canceled'])(
  'an edit is refused after the trial with billingStatus %s',
  async (billingStatus) => {
    const { session } = await createDeviceWithContact({}, { billingStatus });

    await expect(updateContact(session, cityEdit)).rejects.toMatchObject({ code: 'read_only' });
  },
);
