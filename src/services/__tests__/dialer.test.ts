import { activities, dncEntries, tasks } from '@/db/schema';
import type { ApiRecord } from '@/domain/apiTypes';
import type { HandOffResult } from '@/gateways/dialer';
import { buildCampaign, buildLead } from '@dev/testing/campaigns';
import { createSignedInDevice, type DeviceOptions } from '@dev/testing/device';
import type { InMemoryApi } from '@dev/testing/inMemoryApi';
import { buildDncEntry } from '@dev/testing/records';

import { deferOutsideHours } from '../callingHours';
import { type CallResult, correctCallOutcome, logCallOutcome } from '../callOutcomes';
import { createPendingCall, findPendingCall, placeCall } from '../calls';
import { getCampaign, getCampaignSummary } from '../campaignQueries';
import { getContact } from '../contactQueries';
import { findDialerView, skipContact } from '../dialer';
import type { Session } from '../session';
import { pullChanges } from '../sync/pull';

const campaignId = 'campaign-1';
const CALLBACK_TASK = { title: 'Call back', dueAt: '2030-01-07T15:00:00.000Z' };

function createCampaignDevice(
  fields: Partial<ApiRecord<'campaign'>> = {},
  contact = [buildLead(1), buildLead(2)],
  organization: DeviceOptions['organization'] = {},
) {
  const campaign = [buildCampaign(contact, { id: campaignId, ...fields })];
  return createSignedInDevice({ organization, records: { contact, campaign } });
}

async function logCall(session: Session, contactId: string, result: Partial<CallResult> = {}) {
  const call = await createPendingCall(session, {
    contactId,
    campaignId,
    isAllowedOutsideHours: true,
  });
  await logCallOutcome(session, { callId: call.id, outcome: 'connected', note: '', ...result });
  return call.id;
}

test('a double tap logs one outcome and advances once', async () => {
  const { session, db } = await createCampaignDevice();
  const { id: callId } = await createPendingCall(session, { contactId: 'lead-1', campaignId });

  await Promise.all([
    logCallOutcome(session, { callId, outcome: 'busy', note: '' }),
    logCallOutcome(session, { callId, outcome: 'voicemail', note: '' }),
  ]);

  expect(await db.select().from(activities)).toMatchObject([{ outcome: 'busy', campaignId }]);
  expect((await getCampaign(db, campaignId)).cursor).toBe(1);
});

describe.each<[string, (api: InMemoryApi) => void]>([
  ['record_not_found', (api) => api.removeRecord('contact', 'lead-2')],
  ['assigned_to_teammate', (api) => api.saveRecord('contact', buildLead(2, { ownerId: 'rep-1' }))],
  ['do_not_call', (api) => api.saveRecord('dncEntry', buildDncEntry({ phone: '+15125550102' }))],
])('a queued contact that becomes %s', (code, changeContact) => {
  test('is skipped, and the campaign completes', async () => {
    const { session, db, api } = await createCampaignDevice();
    changeContact(api);
    await pullChanges(session);

    await logCall(session, 'lead-1');

    expect(await getCampaign(db, campaignId)).toMatchObject({ status: 'completed', cursor: 2 });
  });

  test('cannot be dialed from an outdated screen', async () => {
    const { session, api } = await createCampaignDevice({ cursor: 1 });
    changeContact(api);
    await pullChanges(session);

    await expect(
      createPendingCall(session, { contactId: 'lead-2', campaignId }),
    ).rejects.toMatchObject({ code });
  });
});

test('a deleted list and template do not break a campaign', async () => {
  const { session, db } = await createCampaignDevice({
    listId: 'deleted-list',
    answerTemplateId: 'deleted-template',
  });

  await logCall(session, 'lead-1');

  expect(await findDialerView(db, campaignId)).toMatchObject({
    contact: { id: 'lead-2' },
    lastCall: { offeredTemplate: null },
  });
});

test('a second call to the previous contact does not advance the queue', async () => {
  const { session, db } = await createCampaignDevice();
  await logCall(session, 'lead-1', { outcome: 'no_answer' });
  const call = await createPendingCall(session, { contactId: 'lead-1', campaignId, isRetry: true });

  await logCallOutcome(session, { callId: call.id, outcome: 'connected', note: '' });

  expect((await getCampaign(db, campaignId)).cursor).toBe(1);
});

test('an outdated screen cannot dial the previous contact again', async () => {
  const { session } = await createCampaignDevice();
  await logCall(session, 'lead-1');

  await expect(
    createPendingCall(session, { contactId: 'lead-1', campaignId }),
  ).rejects.toMatchObject({ code: 'contact_not_next' });
});

test.each<[HandOffResult, object | null]>([
  ['returned', expect.objectContaining({ returnedAt: expect.any(String) })],
  ['unconfirmed', expect.objectContaining({ returnedAt: null })],
  ['cancelled', null],
])('the pending call reflects a hand-off that is %s', async (result, expectedCall) => {
  const { session, db } = await createCampaignDevice();

  await placeCall(session, { placeCall: async () => result }, { contactId: 'lead-1' });

  expect(await findPendingCall(db)).toEqual(expectedCall);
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

test('the summary totals outcomes, call time and skipped contacts', async () => {
  const { session, db } = await createCampaignDevice({}, [
    buildLead(1),
    buildLead(2),
    buildLead(3),
  ]);
  jest.useFakeTimers();
  const dialer = {
    placeCall: () => jest.advanceTimersByTimeAsync(90_000).then(() => 'returned' as const),
  };
  await placeCall(session, dialer, { contactId: 'lead-1', campaignId });
  await logCallOutcome(session, {
    callId: (await findPendingCall(db))!.id,
    outcome: 'connected',
    note: '',
  });
  await logCall(session, 'lead-2', { outcome: 'busy' });
  await skipContact(session, { campaignId, contactId: 'lead-3' });

  expect(await getCampaignSummary(db, campaignId)).toEqual({
    outcomeCounts: { connected: 1, busy: 1 },
    callCount: 2,
    connectRate: 0.5,
    durationSeconds: 90,
    skippedCount: 1,
    unreachedCount: 2,
  });
});

describe('at 07:00 for the first contact and 10:00 for the second', () => {
  async function createMorningDevice() {
    const contacts = [
      buildLead(1, { timeZones: ['America/Los_Angeles'] }),
      buildLead(2, { timeZones: ['America/New_York'] }),
    ];
    const device = await createCampaignDevice({}, contacts, {
      callingStartMinute: 480,
      callingEndMinute: 1260,
    });
    jest.useFakeTimers({ now: new Date('2027-01-08T10:00-05:00') });
    return device;
  }

  test('a call to the first is refused', async () => {
    const { session } = await createMorningDevice();

    await expect(
      createPendingCall(session, { contactId: 'lead-1', campaignId }),
    ).rejects.toMatchObject({ code: 'outside_calling_hours' });
  });

  test('deferring moves the first to the end', async () => {
    const { session, db } = await createMorningDevice();

    await deferOutsideHours(session, campaignId);

    expect((await getCampaign(db, campaignId)).queue).toEqual(['lead-2', 'lead-1']);
  });

  test('calling the first anyway is recorded on the call', async () => {
    const { session, db } = await createMorningDevice();

    await logCall(session, 'lead-1');

    expect(await db.select().from(activities)).toMatchObject([
      { meta: { outsideCallingHours: true } },
    ]);
  });
});
