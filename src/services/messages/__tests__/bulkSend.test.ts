import { AppError } from '@/domain/errors';
import { createSignedInDevice } from '@dev/testing/device';
import { buildBulkFixture } from '@dev/testing/messages';
import { buildContact, buildDncEntry, buildSyncedFields } from '@dev/testing/records';

import { deleteContact, setContactDnc } from '../../contacts';
import { pushPendingOps } from '../../sync/push';
import { previewBulkSend } from '../bulkPreview';
import { findBulkProgress, listBulkRecipients } from '../bulkQueries';
import { retryFailedRecipients, setBulkSendStatus, startBulkSend } from '../bulkSends';
import { sendNextText } from '../bulkTexts';

const EMAIL_TEMPLATE = { channel: 'email', subject: 'For {{firstName}}' };
const ana = buildContact({
  firstName: 'Ana',
  phones: ['+15125550101'],
  email: 'ana@a.example',
  city: 'Waco',
});
const ben = buildContact({ firstName: 'Ben', phones: ['+15125550102'], email: 'Ben@b.example' });

async function createSender(contacts, templateFields, { records: otherRecords, ...options } = {}) {
  const { records, selection } = buildBulkFixture(contacts, templateFields);
  const composeText = jest.fn().mockResolvedValue('sent');
  const device = await createSignedInDevice({
    ...options,
    records: { ...records, ...otherRecords },
    gateways: { sms: { isAvailable: async () => true, composeText } },
  });
  return { ...device, composeText, selection };
}

async function startBulkText() {
  const sender = await createSender([ana, ben]);
  const bulkSendId = await startBulkSend(sender.session, sender.selection);
  return { ...sender, bulkSend: await findBulkProgress(sender.db, bulkSendId) };
}

function getBodies(composeText) {
  return composeText.mock.calls.map(([draft]) => draft.body);
}

test('a text preview counts exclusions, empty fields and the largest segment count', async () => {
  const contacts = [
    ana,
    ben,
    buildContact({ firstName: 'Cy', phones: ben.phones }),
    buildContact({ firstName: 'Di', phones: [] }),
    buildContact({ firstName: 'Ed', phones: ['+15125550105'] }),
    buildContact({ firstName: 'Яна', phones: ['+15125550106'] }),
  ];
  const { db, session, selection } = await createSender(
    contacts,
    { body: `{{firstName}}{{city}}${'a'.repeat(700)}` },
    { records: { dncEntry: [buildDncEntry({ phone: '+15125550105' })] } },
  );

  const preview = await previewBulkSend(db, session.memberId, selection);

  expect(preview).toMatchObject({ recipientCount: 2, incompleteCount: 1, maxSegmentCount: 5 });
  expect(preview.exclusionCounts).toEqual({
    duplicate: 1,
    no_number: 1,
    do_not_call: 1,
    text_too_long: 1,
  });
});

test('an email preview excludes unsubscribed and Do-Not-Call contacts', async () => {
  const contacts = [ana, ben, buildContact(), buildContact({ email: 'cy@c.example', dnc: true })];
  const { db, session, selection } = await createSender(contacts, EMAIL_TEMPLATE, {
    records: { emailOptOut: [{ ...buildSyncedFields(), email: 'ben@b.example' }] },
  });

  const preview = await previewBulkSend(db, session.memberId, selection);

  expect(preview.exclusionCounts).toEqual({ unsubscribed: 1, no_email: 1, do_not_call: 1 });
});

test('bulk email is refused without a postal address', async () => {
  const { session, selection } = await createSender([ana], EMAIL_TEMPLATE, {
    organization: { postalAddress: '' },
  });

  await expect(startBulkSend(session, selection)).rejects.toMatchObject({
    code: 'no_postal_address',
  });
});

test('bulk email is activated only after the server has every message', async () => {
  const { session, api, selection } = await createSender([ana, ben], EMAIL_TEMPLATE);

  await startBulkSend(session, selection);
  await pushPendingOps(session);

  expect(api.receivedOps.map((op) => op.payload)).toMatchObject([
    { status: 'paused' },
    { recipient: 'ana@a.example', subject: 'For Ana' },
    { recipient: 'ben@b.example', subject: 'For Ben' },
    { status: 'active' },
  ]);
});

test.each([
  ['do_not_call', (session) => setContactDnc(session, { contactId: ana.id, isBlocked: true })],
  ['contact_unavailable', (session) => deleteContact(session, ana.id)],
])('a later change skips the recipient as %s', async (reason, changeContact) => {
  const { session, db, bulkSend, composeText } = await startBulkText();
  await changeContact(session);

  await sendNextText(session, bulkSend);

  expect(getBodies(composeText)).toEqual(['Hi Ben']);
  expect(await listBulkRecipients(db, bulkSend, 1)).toMatchObject([{ status: 'skipped', reason }]);
});

test('concurrent calls never text a recipient twice', async () => {
  const { session, bulkSend, composeText } = await startBulkText();

  await Promise.all([sendNextText(session, bulkSend), sendNextText(session, bulkSend)]);

  expect(getBodies(composeText).filter((body) => body === 'Hi Ana')).toHaveLength(1);
});

test('retry repeats only the text that was not sent', async () => {
  const { session, db, bulkSend, composeText } = await startBulkText();
  composeText.mockRejectedValueOnce(new AppError('text_not_sent', 'No signal'));
  await Promise.allSettled([sendNextText(session, bulkSend)]);
  await sendNextText(session, bulkSend);

  await retryFailedRecipients(session, bulkSend);
  await sendNextText(session, bulkSend);

  expect(getBodies(composeText)).toEqual(['Hi Ana', 'Hi Ben', 'Hi Ana']);
  expect(await findBulkProgress(db, bulkSend.id)).toMatchObject({ counts: { sent: 2, queued: 0 } });
});

test('a canceled bulk text opens no further composer', async () => {
  const { session, bulkSend, composeText } = await startBulkText();
  await sendNextText(session, bulkSend);

  await setBulkSendStatus(session, { bulkSend, status: 'canceled' });
  await sendNextText(session, bulkSend);

  expect(getBodies(composeText)).toEqual(['Hi Ana']);
});
