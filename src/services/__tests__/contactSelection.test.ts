import { activities, listMemberships } from '@/db/schema';
import { createSignedInDevice } from '@dev/testing/device';
import { buildContact, buildSyncedFields, MEMBER_ID, PAST_TIMESTAMP } from '@dev/testing/records';

import { getContact } from '../contactQueries';
import {
  addContactsToList,
  addContactTags,
  removeContactsFromList,
  removeContactTags,
  setContactsStage,
} from '../contactSelection';
import { countListMembers } from '../lists';
import { countQueuedActions } from '../sync/queue';

const lead = buildContact({ stage: 'lead', tags: ['VIP', 'home'] });
const client = buildContact({ stage: 'client', tags: [] });
const contactIds = [lead.id, client.id];
const list = {
  ...buildSyncedFields(),
  name: 'Renewals',
  kind: 'static',
  criteria: null,
  createdBy: MEMBER_ID,
  createdAt: PAST_TIMESTAMP,
} as const;

function createDeviceWithList(memberIds: string[] = []) {
  const listMembership = memberIds.map((contactId) => ({
    ...buildSyncedFields(),
    listId: list.id,
    contactId,
  }));
  return createSignedInDevice({
    records: { contact: [lead, client], contactList: [list], listMembership },
  });
}

test('a stage change logs an activity only for the contacts that move', async () => {
  const { session, db } = await createDeviceWithList();

  await setContactsStage(session, { contactIds, stage: 'client' });

  expect(await db.select().from(activities)).toMatchObject([
    { type: 'stage_change', contactId: lead.id, meta: { from: 'lead', to: 'client' } },
  ]);
});

test('an edit of several contacts counts as one pending change', async () => {
  const { session, db } = await createDeviceWithList();

  await setContactsStage(session, { contactIds, stage: 'prospect' });

  expect(await countQueuedActions(db)).toEqual({ pending: 1, failed: 0 });
});

test('adding tags keeps the existing ones and their spelling', async () => {
  const { session, db } = await createDeviceWithList();

  await addContactTags(session, { contactIds, tags: ['vip', 'auto'] });

  expect((await getContact(db, lead.id)).tags).toEqual(['VIP', 'home', 'auto']);
  expect((await getContact(db, client.id)).tags).toEqual(['vip', 'auto']);
});

test('removing a tag ignores its case', async () => {
  const { session, db } = await createDeviceWithList();

  await removeContactTags(session, { contactIds, tags: ['vip'] });

  expect((await getContact(db, lead.id)).tags).toEqual(['home']);
});

test('no contact is tagged if one would exceed the tag limit', async () => {
  const { session, db } = await createDeviceWithList();
  const tags = Array.from({ length: 49 }, (_, index) => `tag ${index}`);

  const edit = addContactTags(session, { contactIds, tags });

  await expect(edit).rejects.toMatchObject({ code: 'too_many_tags' });
  expect((await getContact(db, client.id)).tags).toEqual([]);
});

test('adding to a list skips its current members', async () => {
  const { session, db } = await createDeviceWithList([lead.id]);

  await addContactsToList(session, { contactIds, list });

  expect(await db.select().from(listMemberships)).toHaveLength(2);
});

test('removal covers a contact that two devices added', async () => {
  const { session, db } = await createDeviceWithList([lead.id, lead.id, client.id]);

  await removeContactsFromList(session, { contactIds: [lead.id], list });

  expect(await countListMembers(db, list.id)).toBe(1);
});
