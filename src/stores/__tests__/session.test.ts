import { contacts, paymentEntity } from '@/db/schema';
import { setContactDnc } from '@/services/contacts';
import { addDncEntries } from '@/services/dnc';
import type { Session } from '@/services/session';
import { commitAction } from '@/services/sync/action';
import { countQueuedActions } from '@/services/sync/queue';
import { createDevice, type TestDevice } from '@dev/testing/device';
import { HttpError, VALID_CODE } from '@dev/testing/inMemoryApi';
import { buildContact } from '@dev/testing/records';

import { useFormerSessionsStore } from '../formerSessions';
import { deleteAccount, endMembership, signIn, signOut, useSessionStore } from '../session';

const CONTACT = buildContact({ phones: ['+15125550142'] });

let device: TestDevice;
let session: Session;

async function signInAsRep() {
  await signIn(device.gateways, { email: 'Sam@acme.example', code: VALID_CODE });
  return { ...(useSessionStore.getState().session as Session), requestSync: () => undefined };
}

function recordCash(amountMinor: number) {
  return commitAction(session, (action) =>
    action.createRecord(paymentEntity, {
      invoiceId: 'invoice-1',
      amountMinor,
      method: 'cash',
      at: action.now,
    }),
  );
}

function getUnsentRecords() {
  return useFormerSessionsStore.getState().unsentRecords;
}

beforeEach(async () => {
  device = createDevice({ member: { role: 'rep' }, records: { contact: [CONTACT] } });
  session = await signInAsRep();
  await session.syncEngine.syncNow();
});

test('the end of a membership deletes the records, the queue and the credentials', async () => {
  await recordCash(5000);

  await endMembership();

  expect(await device.gateways.tokenStorage.loadCredentials()).toBeNull();
  const { db } = (await signInAsRep()).database;
  expect(await db.select().from(contacts)).toEqual([]);
  expect(await countQueuedActions(db)).toEqual({ pending: 0, failed: 0 });
});

test('only unsent payments are kept', async () => {
  await recordCash(1000);
  await session.syncEngine.syncNow();
  await recordCash(5000);

  await endMembership();

  expect(getUnsentRecords()).toMatchObject([{ payment: { amountMinor: 5000, method: 'cash' } }]);
});

test('each unsent opt-out is kept once', async () => {
  await setContactDnc(session, { contactId: CONTACT.id, isBlocked: true });
  await commitAction(session, (action) => addDncEntries(action, ['+15125550199']));

  await endMembership();

  expect(getUnsentRecords().map(({ details }) => details.filter(Boolean))).toEqual([
    ['Maya Alvarez', '+15125550142'],
    ['+15125550199'],
  ]);
});

test('a rep who is removed while signed out gets the list at the refused sign-in', async () => {
  await recordCash(5000);
  await signOut();
  device.api.requestError = new HttpError(403, 'access_removed');

  await expect(signInAsRep()).rejects.toMatchObject({ code: 'access_removed' });

  expect(getUnsentRecords()).toMatchObject([{ payment: { amountMinor: 5000 } }]);
});

test('account deletion sends queued changes first', async () => {
  device.api.setRoute('POST /account/deletion', () => null);
  await recordCash(5000);

  await deleteAccount(session, null);

  expect(device.api.getRecords('payment')).toMatchObject([{ amountMinor: 5000 }]);
  expect(useSessionStore.getState()).toEqual({ session: null, signOutReason: 'account_deleted' });
});

test('a refused account deletion keeps the session', async () => {
  const refusal = new HttpError(409, 'confirmation_required');
  device.api.setRoute('POST /account/deletion', () => Promise.reject(refusal));

  await expect(deleteAccount(session, null)).rejects.toMatchObject({ code: refusal.code });

  expect(useSessionStore.getState().session).not.toBeNull();
});
