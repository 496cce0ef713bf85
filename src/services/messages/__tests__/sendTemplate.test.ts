import { activities, emailMessages } from '@/db/schema';
import { createSignedInDevice } from '@dev/testing/device';
import { buildTemplate } from '@dev/testing/messages';
import { buildContact, buildDncEntry } from '@dev/testing/records';

import { sendMessage, sendTemplate } from '..';
import { storeMediaFile } from '../../mediaFiles';
import { logInterruptedTexts } from '../composer';

async function createSender({ contactFields = {}, templateFields = {}, records = {} } = {}) {
  const contact = buildContact({ email: 'maya@northwind.example', ...contactFields });
  const template = buildTemplate(templateFields);
  const composeText = jest.fn().mockResolvedValue('sent');
  const device = await createSignedInDevice({
    records: { contact: [contact], template: [template], ...records },
    gateways: { sms: { isAvailable: async () => true, composeText } },
  });
  return { ...device, composeText, request: { contactId: contact.id, templateId: template.id } };
}

async function sendFile({ session, request }, sizeBytes) {
  const file = {
    uri: 'file:///quote.pdf',
    name: 'Quote.pdf',
    mimeType: 'application/pdf',
    sizeBytes,
  };
  const attachment = await storeMediaFile({ ...session, createId: () => 'asset' }, file);
  const message = { channel: 'mms', subject: null, body: 'Here it is', attachment };
  await sendMessage(session, { contactId: request.contactId, message });
}

test.each([
  ['sent', [{ type: 'sms', meta: { event: 'textSent', note: 'Hi Maya' } }]],
  ['handed_off', [{ type: 'sms', meta: { event: 'textHandedOff' } }]],
  ['canceled', []],
])('the composer result %s decides the activity', async (result, expectedActivities) => {
  const { session, db, composeText, request } = await createSender();
  composeText.mockResolvedValue(result);

  await sendTemplate(session, request);

  expect(composeText).toHaveBeenCalledWith({ phone: '+15125550142', body: 'Hi Maya' });
  expect(await db.select().from(activities)).toMatchObject(expectedActivities);
});

test('a text is logged once if the app is killed in the composer', async () => {
  const { session, db, composeText, request } = await createSender();
  await new Promise((resolve) => {
    composeText.mockImplementation(() => new Promise(() => resolve(null)));
    void sendTemplate(session, request);
  });

  await logInterruptedTexts(session);
  await logInterruptedTexts(session);

  expect(await db.select().from(activities)).toMatchObject([
    { contactId: request.contactId, meta: { event: 'textHandedOff', note: 'Hi Maya' } },
  ]);
});

test.each([
  ['was discarded', async () => 'canceled'],
  ['failed', () => Promise.reject(new Error('No signal'))],
])('a text that %s is not logged at the next start', async (_, closeComposer) => {
  const { session, db, composeText, request } = await createSender();
  composeText.mockImplementation(closeComposer);
  await Promise.allSettled([sendTemplate(session, request)]);

  await logInterruptedTexts(session);

  expect(await db.select().from(activities)).toEqual([]);
});

test('a text to a Do-Not-Call number is blocked and logged', async () => {
  const { session, db, composeText, request } = await createSender({
    records: { dncEntry: [buildDncEntry()] },
  });

  await expect(sendTemplate(session, request)).rejects.toMatchObject({ code: 'do_not_call' });

  expect(composeText).not.toHaveBeenCalled();
  expect(await db.select().from(activities)).toMatchObject([{ meta: { blocked: true } }]);
});

test.each([
  ['no_number', { phones: ['12'] }, {}],
  ['no_email', { email: null }, { channel: 'email' }],
  ['text_too_long', { firstName: 'Мая' }, { body: `{{firstName}}${'a'.repeat(700)}` }],
])('a send is refused with %s', async (code, contactFields, templateFields) => {
  const { session, request } = await createSender({ contactFields, templateFields });

  await expect(sendTemplate(session, request)).rejects.toMatchObject({ code });
});

test('an email is merged and queued with its activity', async () => {
  const { session, db, request } = await createSender({
    templateFields: { channel: 'email', subject: 'For {{fullName}}' },
  });

  await sendTemplate(session, request);

  const [activity] = await db.select().from(activities);
  expect(await db.select().from(emailMessages)).toMatchObject([
    { subject: 'For Maya Alvarez', body: 'Hi Maya', activityId: activity.id },
  ]);
});

test('a file within the MMS limit is attached', async () => {
  const sender = await createSender();

  await sendFile(sender, 600 * 1024);

  expect(sender.composeText.mock.calls).toMatchObject([[{ attachment: { name: 'Quote.pdf' } }]]);
  expect(await sender.db.select().from(activities)).toMatchObject([{ type: 'media_sent' }]);
});

test('a file over the MMS limit is sent as a link', async () => {
  const sender = await createSender();
  sender.api.setRoute('GET /media/asset/link', () => ({ url: 'https://acme.example/m/1' }));

  await sendFile(sender, 600 * 1024 + 1);

  expect(sender.composeText).toHaveBeenCalledWith({
    phone: '+15125550142',
    body: 'Here it is\nhttps://acme.example/m/1',
  });
});
