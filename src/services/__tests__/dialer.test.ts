import type { HandOffResult } from '@/gateways/dialer';
import { buildLead } from '@dev/testing/campaigns';
import { CAMPAIGN_ID, createCampaignDevice, logCall } from '@dev/testing/dialer';
import type { InMemoryApi } from '@dev/testing/inMemoryApi';
import { buildDncEntry } from '@dev/testing/records';

import { logCallOutcome } from '../callOutcomes';
import { createPendingCall, findPendingCall, placeCall } from '../calls';
import { getCampaign, getCampaignSummary } from '../campaignQueries';
import { findDialerView, skipContact } from '../dialer';
import { pullChanges } from '../sync/pull';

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

    expect(await getCampaign(db, CAMPAIGN_ID)).toMatchObject({ status: 'completed', cursor: 2 });
  });

  test('cannot be dialed from an outdated screen', async () => {
    const { session, api } = await createCampaignDevice({ cursor: 1 });
    changeContact(api);
    await pullChanges(session);

    await expect(
      createPendingCall(session, { contactId: 'lead-2', campaignId: CAMPAIGN_ID }),
    ).rejects.toMatchObject({ code });
  });
});

test('a deleted list and template do not break a campaign', async () => {
  const { session, db } = await createCampaignDevice({
    listId: 'deleted-list',
    answerTemplateId: 'deleted-template',
  });

  await logCall(session, 'lead-1');

  expect(await findDialerView(db, CAMPAIGN_ID)).toMatchObject({
    contact: { id: 'lead-2' },
    lastCall: { offeredTemplate: null },
  });
});

test('a second call to the previous contact does not advance the queue', async () => {
  const { session, db } = await createCampaignDevice();
  await logCall(session, 'lead-1', { outcome: 'no_answer' });
  const call = await createPendingCall(session, {
    contactId: 'lead-1',
    campaignId: CAMPAIGN_ID,
    isRetry: true,
  });

  await logCallOutcome(session, { callId: call.id, outcome: 'connected', note: '' });

  expect((await getCampaign(db, CAMPAIGN_ID)).cursor).toBe(1);
});

test('an outdated screen cannot dial the previous contact again', async () => {
  const { session } = await createCampaignDevice();
  await logCall(session, 'lead-1');

  await expect(
    createPendingCall(session, { contactId: 'lead-1', campaignId: CAMPAIGN_ID }),
  ).rejects.toMatchObject({ code: 'contact_not_next' });
});

test.each<[HandOffResult, object | null]>([
  ['returned', expect.objectContaining({ returnedAt: expect.any(String) })],
  ['unconfirmed', expect.objectContaining({ returnedAt: null })],
  ['canceled', null],
])('the pending call reflects a hand-off that is %s', async (result, expectedCall) => {
  const { session, db } = await createCampaignDevice();

  await placeCall(session, { placeCall: async () => result }, { contactId: 'lead-1' });

  expect(await findPendingCall(db)).toEqual(expectedCall);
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
  await placeCall(session, dialer, { contactId: 'lead-1', campaignId: CAMPAIGN_ID });
  await logCallOutcome(session, {
    callId: (await findPendingCall(db))!.id,
    outcome: 'connected',
    note: '',
  });
  await logCall(session, 'lead-2', { outcome: 'busy' });
  await skipContact(session, { campaignId: CAMPAIGN_ID, contactId: 'lead-3' });

  expect(await getCampaignSummary(db, CAMPAIGN_ID)).toEqual({
    outcomeCounts: { connected: 1, busy: 1 },
    callCount: 2,
    connectRate: 0.5,
    durationSeconds: 90,
    skippedCount: 1,
    unreachedCount: 2,
  });
});
