import type { AddressBookEntry } from '@/domain/addressBook';
import { setPermissionDenied } from '@dev/deviceStore';
import { buildEntry, fakeAddressBook, useAddressBookStore } from '@dev/gateways/addressBook';
import { createSignedInDevice } from '@dev/testing/device';
import { buildContact } from '@dev/testing/records';

import { importEntries, saveContactToPhone, unlinkEntry } from '../addressBook';
import { hasUnsyncedContactEdits, syncAddressBook } from '../addressBookSync';
import { getContact, searchContacts } from '../contactQueries';
import { deleteContact, updateContact } from '../contacts';
import { listOps } from '../sync/queue';

const contact = buildContact({ company: 'Alvarez Roofing', phones: ['+15125550142'] });
const contactId = contact.id;
const maya = buildEntry('entry-maya', {
  firstName: 'Maya',
  lastName: 'Alvarez',
  phones: ['(512) 555-0142'],
});
const ben = buildEntry('entry-ben', { firstName: 'Ben', phones: ['415.555.0111'] });

function setEntries(...entries: AddressBookEntry[]) {
  useAddressBookStore.setState({ entries });
}

function createDevice(...entries: AddressBookEntry[]) {
  setEntries(...entries);
  return createSignedInDevice({ records: { contact: [contact] } });
}

async function createLinkedDevice() {
  const device = await createDevice(maya);
  await saveContactToPhone(device.session, contactId);
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('only the selected entries are imported', async () => {
  const { session, db } = await createDevice(ben, buildEntry('entry-dad', { firstName: 'Dad' }));

  await importEntries(session, { entryIds: new Set([ben.id]), stage: 'client' });

  expect(await searchContacts(db, { stage: 'client' }, 10)).toMatchObject([
    { firstName: 'Ben', phones: ['+14155550111'] },
  ]);
});

test('the first duplicate of a contact is linked and the second is skipped', async () => {
  const { session } = await createDevice(maya, { ...maya, id: 'entry-copy' });

  const entryIds = new Set([maya.id, 'entry-copy']);
  const result = await importEntries(session, { entryIds, stage: 'lead' });

  expect(result).toEqual({ createdCount: 0, linkedCount: 1, skippedCount: 1 });
});

test('a new link fills the empty fields of both sides', async () => {
  const { session, db } = await createDevice({ ...maya, email: 'maya@roofing.example' });

  await importEntries(session, { entryIds: new Set([maya.id]), stage: 'lead' });

  expect((await getContact(db, contactId)).email).toBe('maya@roofing.example');
  expect(await fakeAddressBook.listEntries()).toMatchObject([{ company: 'Alvarez Roofing' }]);
});

test("an entry's id never reaches the server", async () => {
  const { session, db } = await createDevice(ben);

  await importEntries(session, { entryIds: new Set([ben.id]), stage: 'lead' });

  const queueJson = JSON.stringify(await listOps(db));
  expect(queueJson).toContain('+14155550111');
  expect(queueJson).not.toContain(ben.id);
});

test('a contact that is saved to the phone twice has one entry', async () => {
  const { session } = await createDevice();

  await saveContactToPhone(session, contactId);
  await saveContactToPhone(session, contactId);

  expect(await fakeAddressBook.listEntries()).toMatchObject([{ phones: ['+15125550142'] }]);
});

test('edits to different fields are exchanged', async () => {
  const { session, db } = await createLinkedDevice();
  setEntries({ ...maya, phones: ['512 555 0143'] });
  await updateContact(session, { contactId, fields: { lastName: 'Chen' } });

  await syncAddressBook(session);

  expect((await getContact(db, contactId)).phones).toEqual(['+15125550143']);
  expect(await fakeAddressBook.listEntries()).toMatchObject([{ lastName: 'Chen' }]);
});

test('a second sync writes nothing', async () => {
  const { session, db } = await createLinkedDevice();
  setEntries({ ...maya, lastName: 'Chen' });
  await syncAddressBook(session);
  const recordWrite = jest.fn();
  session.database.subscribeToCommits(recordWrite);
  jest.spyOn(fakeAddressBook, 'updateEntry').mockImplementation(recordWrite);

  await syncAddressBook(session);

  expect(recordWrite).not.toHaveBeenCalled();
  expect(await hasUnsyncedContactEdits(db)).toBe(false);
});

test('an entry that limited access hides resumes syncing when it is shared again', async () => {
  const { session, db } = await createLinkedDevice();
  setEntries();
  await syncAddressBook(session);

  setEntries({ ...maya, lastName: 'Chen' });
  await syncAddressBook(session);

  expect((await getContact(db, contactId)).lastName).toBe('Chen');
});

test('an entry that limited access hides is not created again', async () => {
  const { session } = await createLinkedDevice();
  setEntries();
  jest.spyOn(fakeAddressBook, 'requestPermission').mockResolvedValue('limited');

  await expect(saveContactToPhone(session, contactId)).rejects.toMatchObject({
    code: 'address_book_entry_hidden',
  });
});

test('deleting a contact retains its entry', async () => {
  const { session } = await createLinkedDevice();

  await deleteContact(session, contactId);
  await syncAddressBook(session);

  expect(await fakeAddressBook.listEntries()).toMatchObject([{ id: maya.id }]);
});

test('an id that now identifies another person is not synced', async () => {
  const { session, db } = await createLinkedDevice();
  setEntries({ ...ben, id: maya.id });

  await syncAddressBook(session);

  expect(await getContact(db, contactId)).toMatchObject({
    firstName: 'Maya',
    phones: contact.phones,
  });
});

test('an unlinked entry receives no edits', async () => {
  const { session } = await createLinkedDevice();
  await unlinkEntry(session, maya.id);
  await updateContact(session, { contactId, fields: { lastName: 'Chen' } });

  await syncAddressBook(session);

  expect(await fakeAddressBook.listEntries()).toMatchObject([{ lastName: 'Alvarez' }]);
});

test('a refused update is counted, and the next sync applies it', async () => {
  const { session } = await createLinkedDevice();
  await updateContact(session, { contactId, fields: { lastName: 'Chen' } });
  jest.spyOn(fakeAddressBook, 'updateEntry').mockRejectedValueOnce(new Error('Read-only account'));

  const failedCounts = [await syncAddressBook(session), await syncAddressBook(session)];

  expect(failedCounts).toEqual([1, 0]);
  expect(await fakeAddressBook.listEntries()).toMatchObject([{ lastName: 'Chen' }]);
});

test('saving to the phone without permission is refused', async () => {
  const { session } = await createDevice();
  setPermissionDenied('contacts', true);

  await expect(saveContactToPhone(session, contactId)).rejects.toMatchObject({
    code: 'address_book_denied',
  });
});
