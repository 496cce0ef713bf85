import { createSignedInDevice } from '@dev/testing/device';
import { buildContact, buildDncEntry, buildMember } from '@dev/testing/records';

import vectors from '../../../test-vectors/dnc-check.json';
import { getContact } from '../contactQueries';
import { deleteContact, setContactDnc, updateContact } from '../contacts';
import type { ServiceContext } from '../context';
import { addDncNumber, removeDncNumber, searchDncEntries } from '../dncList';

const PHONE = '+15125550142';
const OTHER_PHONE = '+15125550143';
const teammate = buildMember({ name: 'Chloé Martin' });

async function listPhones({ database }: ServiceContext, query = '') {
  const entries = await searchDncEntries(database.db, query, 10);
  return entries.map((entry) => entry.phone).sort();
}

test.each(vectors)('the check gives isBlocked=$isBlocked for $name', async (vector) => {
  const contact = buildContact(vector.contact);
  const dncEntry = vector.listedPhones.map((phone) => buildDncEntry({ phone }));
  const { db } = await createSignedInDevice({ records: { contact: [contact], dncEntry } });

  expect((await getContact(db, contact.id)).isBlocked).toBe(vector.isBlocked);
});

test('an opt-out survives a number edit and the deletion of its contact', async () => {
  const contact = buildContact({ phones: [PHONE] });
  const { session } = await createSignedInDevice({ records: { contact: [contact] } });
  await setContactDnc(session, { contactId: contact.id, isBlocked: true });

  await updateContact(session, { contactId: contact.id, fields: { phones: [OTHER_PHONE] } });
  await deleteContact(session, contact.id);

  expect(await listPhones(session)).toEqual([PHONE, OTHER_PHONE]);
});

test.each(['(512) 555-0142', '0142', 'PIDIO', 'chloe', 'maya alvarez'])(
  'a search for %s finds the entry',
  async (query) => {
    const { session } = await createSignedInDevice({
      records: {
        member: [teammate],
        contact: [buildContact({ firstName: 'Maya', lastName: 'Alvarez', phones: [PHONE] })],
        dncEntry: [
          buildDncEntry({ phone: PHONE, reason: 'Lo pidió', addedBy: teammate.id }),
          buildDncEntry({ phone: OTHER_PHONE }),
        ],
      },
    });

    expect(await listPhones(session, query)).toEqual([PHONE]);
  },
);

test('a number that is added twice has one entry', async () => {
  const { session } = await createSignedInDevice();

  await addDncNumber(session, { phone: '512.555.0142', reason: '' });
  await addDncNumber(session, { phone: '(512) 555-0142', reason: '' });

  expect(await listPhones(session)).toEqual([PHONE]);
});

test('a read-only organization can add a number', async () => {
  const { session } = await createSignedInDevice({ organization: { billingStatus: 'past_due' } });

  await addDncNumber(session, { phone: PHONE, reason: '' });

  expect(await listPhones(session)).toEqual([PHONE]);
});

test.each([
  ['rep', [PHONE]],
  ['manager', []],
] as const)(
  'a %s who removes a number that a teammate also listed leaves %j',
  async (role, expected) => {
    const dncEntry = [buildDncEntry(), buildDncEntry({ addedBy: teammate.id })];
    const { session } = await createSignedInDevice({ member: { role }, records: { dncEntry } });

    await removeDncNumber(session, PHONE);

    expect(await listPhones(session)).toEqual(expected);
  },
);

test.each([
  [[PHONE], true],
  [[PHONE, OTHER_PHONE], false],
])("removing %j of a contact's two numbers leaves dnc=%s", async (removedPhones, expected) => {
  const contact = buildContact({ phones: [PHONE, OTHER_PHONE], dnc: true });
  const dncEntry = [buildDncEntry({ phone: PHONE }), buildDncEntry({ phone: OTHER_PHONE })];
  const { session, db } = await createSignedInDevice({ records: { contact: [contact], dncEntry } });

  for (const phone of removedPhones) await removeDncNumber(session, phone);

  expect((await getContact(db, contact.id)).dnc).toBe(expected);
});
