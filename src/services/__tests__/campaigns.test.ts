import { campaigns } from '@/db/schema';
import type { CampaignDetails } from '@/domain/campaignForm';
import { OUTCOMES } from '@/domain/contacts';
import { buildCampaign, buildLead } from '@dev/testing/campaigns';
import { createSignedInDevice } from '@dev/testing/device';
import { buildDncEntry } from '@dev/testing/records';

import { getCampaign } from '../campaignQueries';
import { saveCampaign, startCampaign } from '../campaigns';

const DETAILS: CampaignDetails = {
  name: 'Renewals',
  mode: 'sweep',
  listId: null,
  sourceCampaignId: null,
  answerTemplateId: null,
  noAnswerTemplateId: null,
  callScript: '',
};

test('starting counts the excluded contacts by reason', async () => {
  const contact = [
    buildLead(1),
    buildLead(2, { dnc: true }),
    buildLead(3),
    buildLead(4, { phones: ['4.479E+11'] }),
    buildLead(5, { ownerId: 'rep-1' }),
  ];
  const dncEntry = [buildDncEntry({ phone: '+15125550103' })];
  const { session, db } = await createSignedInDevice({ records: { contact, dncEntry } });

  const [campaignId] = await startCampaign(session, { details: DETAILS });

  expect(await getCampaign(db, campaignId!)).toMatchObject({
    status: 'active',
    queue: ['lead-1'],
    exclusionCounts: { dnc: 2, not_callable: 1, other_owner: 1 },
  });
});

test('Prospecting queues only uncalled, no-answer and callback contacts', async () => {
  const contact = [null, ...OUTCOMES].map((lastOutcome, index) =>
    buildLead(index, { id: lastOutcome ?? 'uncalled', lastOutcome }),
  );
  const { session, db } = await createSignedInDevice({ records: { contact } });

  const [campaignId] = await startCampaign(session, {
    details: { ...DETAILS, mode: 'prospecting' },
  });

  expect(await getCampaign(db, campaignId!)).toMatchObject({
    queue: ['uncalled', 'no_answer', 'callback'],
    exclusionCounts: { already_contacted: 5 },
  });
});

test('a team start replaces the draft with one campaign for each owner', async () => {
  const contact = ['rep-1', 'rep-2', 'rep-1'].map((ownerId, index) =>
    buildLead(index + 1, { ownerId }),
  );
  const { session, db } = await createSignedInDevice({ records: { contact } });
  const campaignId = await saveCampaign(session, { details: DETAILS });

  await startCampaign(session, { campaignId, details: DETAILS, isForTeam: true });

  expect(await db.select().from(campaigns).orderBy(campaigns.ownerId)).toMatchObject([
    { ownerId: 'rep-1', status: 'active', queue: ['lead-1', 'lead-3'] },
    { ownerId: 'rep-2', status: 'active', queue: ['lead-2'] },
  ]);
});

test('a follow-up campaign queues the contacts that were not reached', async () => {
  const lastCalledAt = '2020-02-01T09:00:00.000Z';
  const queuedContacts = [
    buildLead(1, { lastOutcome: 'connected', lastCalledAt }),
    buildLead(2, { lastOutcome: 'voicemail', lastCalledAt }),
    buildLead(3),
    buildLead(4, { lastOutcome: 'connected', lastCalledAt: '2019-01-01T09:00:00.000Z' }),
    buildLead(5, { lastOutcome: 'wrong_number', lastCalledAt }),
  ];
  const source = buildCampaign(queuedContacts, {
    status: 'completed',
    startedAt: '2020-01-06T09:00:00.000Z',
  });
  const { session, db } = await createSignedInDevice({
    records: { contact: [...queuedContacts, buildLead(6)], campaign: [source] },
  });

  const [campaignId] = await startCampaign(session, {
    details: { ...DETAILS, sourceCampaignId: source.id },
  });

  expect((await getCampaign(db, campaignId!)).queue).toEqual(['lead-2', 'lead-3', 'lead-4']);
});

test.each([
  ['queue_empty', {}],
  ['audience_deleted', { listId: 'deleted-list' }],
])('a start that fails with %s writes nothing', async (code, fields) => {
  const { session, db } = await createSignedInDevice({
    records: { contact: [buildLead(1, { dnc: true })] },
  });

  await expect(
    startCampaign(session, { details: { ...DETAILS, ...fields } }),
  ).rejects.toMatchObject({ code });

  expect(await db.$count(campaigns)).toBe(0);
});

test('a started campaign cannot take a second snapshot', async () => {
  const { session } = await createSignedInDevice({ records: { contact: [buildLead(1)] } });
  const [campaignId] = await startCampaign(session, { details: DETAILS });

  await expect(startCampaign(session, { campaignId, details: DETAILS })).rejects.toMatchObject({
    code: 'campaign_started',
  });
});
