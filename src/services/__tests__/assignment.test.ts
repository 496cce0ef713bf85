import type { ApiSchemas } from '@/domain/apiTypes';
import { createSignedInDevice, type DeviceOptions } from '@dev/testing/device';
import { buildContact, MEMBER_ID } from '@dev/testing/records';

import { postAssignment } from '../api/assignments';
import { assignContacts } from '../assignment';
import { updateContact } from '../contacts';

async function createManagerDevice(options?: DeviceOptions) {
  const device = await createSignedInDevice(options);
  const requests: { contactIds: string[]; precedingOpCount: number }[] = [];
  device.api.setRoute('POST /team/assignments', ({ body }) => {
    const { contactIds }: ApiSchemas['AssignmentRequest'] = body;
    requests.push({ contactIds, precedingOpCount: device.api.receivedOps.length });
    return { assignedCount: contactIds.length, skippedCount: 0 };
  });
  return { ...device, requests };
}

test('a filter selects contacts by stage and owner', async () => {
  const lead = buildContact();
  const contacts = [lead, buildContact({ stage: 'client' }), buildContact({ ownerId: 'rep-2' })];
  const { session, requests } = await createManagerDevice({ records: { contact: contacts } });

  await assignContacts(session, {
    source: { stage: 'lead', ownerId: MEMBER_ID },
    repIds: ['rep-1'],
  });

  expect(requests).toMatchObject([{ contactIds: [lead.id] }]);
});

test('queued edits reach the server before the assignment', async () => {
  const contact = buildContact();
  const { session, requests } = await createManagerDevice({ records: { contact: [contact] } });
  await updateContact(session, { contactId: contact.id, fields: { company: 'Northwind' } });

  await assignContacts(session, { source: [contact.id], repIds: ['rep-1'] });

  expect(requests[0]?.precedingOpCount).toBeGreaterThan(0);
});

test('a large assignment is sent in multiples of the rep count', async () => {
  const { session, requests } = await createManagerDevice();
  const contactIds = Array.from({ length: 6000 }, (_, index) => `contact-${index}`);

  const result = await postAssignment(session.api, contactIds, ['rep-1', 'rep-2', 'rep-3']);

  expect(requests.map((request) => request.contactIds.length)).toEqual([4998, 1002]);
  expect(result.assignedCount).toBe(6000);
});
