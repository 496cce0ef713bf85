import { activities, dncEntries, tasks } from '@/db/schema';
import { buildLead } from '@dev/testing/campaigns';
import { CAMPAIGN_ID, createCampaignDevice, logCall } from '@dev/testing/dialer';

import { correctCallOutcome, logCallOutcome } from '../callOutcomes';
import { createPendingCall } from '../calls';
import { getCampaign } from '../campaignQueries';
import { getContact } from '../contactQueries';
import { pullChanges } from '../sync/pull';

const CALLBACK_TASK = { title: 'Call back', dueAt: '2030-01-07T15:00:00.000Z' };

test('a double tap logs one outcome and advances once', async () => {
  const { session, db } = await createCampaignDevice();
  const { id: callId } = await createPendingCall(session, {
    contactId: 'lead-1',
    campaignId: CAMPAIGN_ID,
  });

  await Promise.all([
    logCallOutcome(session, { callId, outcome: 'busy', note: '' }),
    logCallOutcome(session, { callId, outcome: 'voicemail', note: '' }),
  ]);

  expect(await db.select().from(activities)).toMatchObject([
    { outcome: 'busy', campaignId: CAMPAIGN_ID },
  ]);
  expect((await getCampaign(db, CAMPAIGN_ID)).cursor).toBe(1);
});

test('a callback creates a task with a reminder', async () => {
  const { session, db } = await createCampaignDevice();

  await logCall(session, 'lead-1', { outcome: 'callback', task: CALLBACK_TASK });

  expect(await db.select().from(tasks)).toMatchObject([
    { ...CALLBACK_TASK, contactId: 'lead-1', remindMinutesBefore: 0 },
  ]);
});

test.each([
  ['a callback', { outcome: 'callback', task: CALLBACK_TASK }, tasks],
  ['an opt-out', { outcome: 'not_interested', isOptOut: true }, dncEntries],
] as const)('correcting %s removes the record that it created', async (_, result, table) => {
  const { session, db } = await createCampaignDevice();
  const callId = await logCall(session, 'lead-1', result);

  await correctCallOutcome(session, { callId, outcome: 'busy', note: '' });

  expect(await db.$count(table)).toBe(0);
  expect(await getContact(db, 'lead-1')).toMatchObject({ lastOutcome: 'busy', isBlocked: false });
});

test('an opt-out lists the dialed number even if the contact no longer has it', async () => {
  const { session, db, api } = await createCampaignDevice();
  const { id: callId } = await createPendingCall(session, { contactId: 'lead-1' });
  api.saveRecord('contact', buildLead(1, { phones: [] }));
  await pullChanges(session);

  await logCallOutcome(session, { callId, outcome: 'not_interested', isOptOut: true, note: '' });

  expect(await db.select().from(dncEntries)).toMatchObject([{ phone: '+15125550101' }]);
});
