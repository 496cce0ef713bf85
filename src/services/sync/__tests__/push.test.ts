import { contactEntity, syncOps } from '@/db/schema';
import { createSignedInDevice } from '@dev/testing/device';
import { HttpError } from '@dev/testing/inMemoryApi';
import { buildContact } from '@dev/testing/records';

import { addNote } from '../../activities';
import { findContact } from '../../contactQueries';
import { setContactDnc, updateContact } from '../../contacts';
import { commitAction } from '../action';
import { discardFailedAction, listFailedActions, retryFailedAction } from '../failedOps';
import { pushPendingOps } from '../push';
import { countQueuedActions, listOps } from '../queue';

const contact = buildContact({ city: 'Austin' });
let api, db, session;

beforeEach(async () => {
  ({ api, db, session } = await createSignedInDevice({ records: { contact: [contact] } }));
});

function editCity(city) {
  return updateContact(session, { contactId: contact.id, fields: { city } });
}

function importContact() {
  return commitAction(session, (action) =>
    action.createRecord(contactEntity, {
      firstName: 'Noah',
      lastName: 'Fischer',
      ownerId: session.memberId,
      importId: session.createId(),
      createdAt: action.now,
    }),
  );
}

async function pushAsDuplicate() {
  api.interceptOp = (op) =>
    op.entity === 'contact'
      ? { status: 409, code: 'duplicate_contact' }
      : { status: 404, code: 'reference_not_found' };
  await pushPendingOps(session);
  api.interceptOp = () => undefined;
}

async function rejectWorkedDuplicate() {
  const contactId = await importContact();
  await addNote(session, { contactId, note: 'Wants a quote' });
  await pushAsDuplicate();
  const [failedImport] = await listFailedActions(db, 10);
  return { contactId, actionId: failedImport.id };
}

test('rule 3: ops leave in insertion order', async () => {
  for (const city of ['Waco', 'Plano', 'Dallas']) await editCity(city);

  await pushPendingOps(session);

  expect(api.receivedOps.flatMap((op) => op.payload.city ?? [])).toEqual([
    'Waco',
    'Plano',
    'Dallas',
  ]);
});

test('rule 3: a long queue leaves in batches of at most 1,000', async () => {
  await commitAction(session, (action) => {
    for (let index = 0; index < 1001; index += 1) action.logActivity({ type: 'note' });
  });
  const request = jest.spyOn(session.api, 'request');

  await pushPendingOps(session);

  expect(request.mock.calls.map(([, , options]) => options.body.ops.length)).toEqual([1000, 1]);
});

test("rule 4: a rejected edit restores the server's row", async () => {
  await editCity('Waco');
  api.interceptOp = (op) =>
    op.entity === 'contact' ? { status: 403, code: 'forbidden', record: contact } : undefined;

  await pushPendingOps(session);

  expect(await findContact(db, contact.id)).toMatchObject({ city: 'Austin' });
  expect(await listOps(db)).toMatchObject([{ status: 'failed', errorCode: 'forbidden' }]);
});

test.each([
  [401, 'unauthorized'],
  [402, 'read_only'],
  [408, 'bad_request'],
  [429, 'rate_limited'],
])('rule 4: a %d for the whole request leaves the ops pending', async (status, code) => {
  await editCity('Waco');
  api.requestError = new HttpError(status, code);

  await Promise.allSettled([pushPendingOps(session)]);

  expect(await countQueuedActions(db)).toEqual({ pending: 1, failed: 0 });
});

test('rule 4: an op is sent regardless of its attempt count', async () => {
  await editCity('Waco');
  await db.update(syncOps).set({ attempts: 100_000 });

  await pushPendingOps(session);

  expect(api.getRecords('contact')).toMatchObject([{ city: 'Waco' }]);
});

test('an opt-out overtakes the queue of a read-only organization', async () => {
  await editCity('Waco');
  await setContactDnc(session, { contactId: contact.id, isBlocked: true });
  const acceptedOps = [];
  api.setRoute('POST /sync/ops', ({ body: { ops } }) => {
    if (ops.some((op) => op.entity !== 'dncEntry')) throw new HttpError(402, 'read_only');
    acceptedOps.push(...ops);
    return { results: ops.map(() => ({ status: 200, code: 'applied' })) };
  });

  await pushPendingOps(session);

  expect(acceptedOps).toMatchObject([
    { entity: 'dncEntry', payload: { phone: contact.phones[0] } },
  ]);
});

test('an unworked duplicate is discarded without a failed change', async () => {
  const contactId = await importContact();

  await pushAsDuplicate();

  expect(await findContact(db, contactId)).toBeNull();
  expect(await listOps(db)).toEqual([]);
});

test('a worked duplicate waits among the failed changes with its work', async () => {
  await rejectWorkedDuplicate();

  expect(await countQueuedActions(db)).toEqual({ pending: 0, failed: 2 });
});

test('Retry keeps a worked duplicate as a separate contact, with its work', async () => {
  const { contactId, actionId } = await rejectWorkedDuplicate();

  await retryFailedAction(session, actionId);
  await pushPendingOps(session);

  expect(api.getRecords('contact')).toContainEqual(
    expect.objectContaining({ id: contactId, importId: null }),
  );
  expect(api.getRecords('activity')).toMatchObject([
    { contactId, meta: { note: 'Wants a quote' } },
  ]);
});

test('Discard removes a rejected record and the ops that depend on it', async () => {
  const { contactId, actionId } = await rejectWorkedDuplicate();

  await discardFailedAction(session, actionId);

  expect(await findContact(db, contactId)).toBeNull();
  expect(await listOps(db)).toEqual([]);
});
