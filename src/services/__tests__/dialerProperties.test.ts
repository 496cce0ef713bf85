import fc from 'fast-check';

import { activities } from '@/db/schema';
import type { Outcome } from '@/domain/apiTypes';
import { DIAL_MODES, type DialMode } from '@/domain/campaigns';
import { OUTCOMES } from '@/domain/contacts';
import { AppError } from '@/domain/errors';
import { buildCampaign, buildLead } from '@dev/testing/campaigns';
import { createSignedInDevice } from '@dev/testing/device';
import { buildDncEntry } from '@dev/testing/records';

import { logCallOutcome } from '../callOutcomes';
import { placeCall } from '../calls';
import { buildCampaignCallFilter } from '../campaignQueries';
import { setCampaignPaused } from '../campaigns';
import { findDialerView, skipContact } from '../dialer';
import { loadSession } from '../session';
import { pullChanges } from '../sync/pull';

const campaignId = 'campaign-1';
// The last contact shares the first one's number, so an opt-out of either must block both.
const CONTACTS = [
  ...[1, 2, 3, 4, 5].map((position) => buildLead(position)),
  buildLead(6, { phones: buildLead(1).phones }),
];

type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Drives the real services, and records independently what was dialed, skipped and opted out. */
async function createSimulation(mode: DialMode) {
  const campaign = [buildCampaign(CONTACTS, { id: campaignId, mode })];
  const device = await createSignedInDevice({ records: { contact: CONTACTS, campaign } });
  let { session } = device;
  let view = (await findDialerView(device.db, campaignId))!;
  const dials: { phone: string; wasBlocked: boolean }[] = [];
  const blockedPhones = new Set<string>();
  const skippedIds = new Set<string | undefined>();

  async function refreshView() {
    view = (await findDialerView(session.database.db, campaignId))!;
  }

  async function recordDial(phone: string) {
    dials.push({ phone, wasBlocked: blockedPhones.has(phone) });
    return 'unconfirmed' as const;
  }

  return {
    dials,
    blockedPhones,
    skippedIds,
    getStatus: () => view.campaign.status,
    listLoggedCalls: () =>
      session.database.db.select().from(activities).where(buildCampaignCallFilter(campaignId)),
    async dialContact() {
      if (!view.contact) return;
      await placeCall(
        session,
        { placeCall: recordDial },
        { contactId: view.contact.id, campaignId },
      ).catch((error: unknown) => expect(error).toBeInstanceOf(AppError));
      await refreshView();
    },
    async tapOutcomeTwice(outcome: Outcome, isOptOut = false) {
      if (!view.pendingCall) return;
      if (isOptOut) blockedPhones.add(view.pendingCall.phone);
      const request = {
        callId: view.pendingCall.id,
        outcome,
        isOptOut,
        note: '',
        stage: 'lead',
      } as const;
      await Promise.all([logCallOutcome(session, request), logCallOutcome(session, request)]);
      await refreshView();
    },
    async tapSkipTwice() {
      if (view.pendingCall) return;
      const request = { campaignId, contactId: view.contact?.id };
      skippedIds.add(request.contactId);
      await Promise.all([skipContact(session, request), skipContact(session, request)]);
      await refreshView();
    },
    async setPaused(isPaused: boolean) {
      await setCampaignPaused(session, { campaignId, isPaused });
      await refreshView();
    },
    async restartApp() {
      session = { ...(await loadSession(device.gateways))!, requestSync: () => undefined };
      await refreshView();
    },
    /** Leaves the view outdated, so the next dial can target the blocked contact. */
    async receiveOptOut(phone: string) {
      blockedPhones.add(phone);
      device.api.saveRecord('dncEntry', buildDncEntry({ phone }));
      await pullChanges(session);
    },
  };
}

function buildStep(name: string, runStep: (simulation: Simulation) => Promise<void>) {
  return { runStep, [fc.toStringMethod]: () => name };
}

const DIAL_STEP = buildStep('dial', (simulation) => simulation.dialContact());
const OUTCOME_STEPS = [
  ...OUTCOMES.map((outcome) =>
    buildStep(outcome, (simulation) => simulation.tapOutcomeTwice(outcome)),
  ),
  buildStep('do not call', (simulation) => simulation.tapOutcomeTwice('not_interested', true)),
];
const CONTROL_STEPS = [
  buildStep('skip', (simulation) => simulation.tapSkipTwice()),
  buildStep('pause', (simulation) => simulation.setPaused(true)),
  buildStep('resume', (simulation) => simulation.setPaused(false)),
  buildStep('restart', (simulation) => simulation.restartApp()),
];
const OPT_OUT_STEPS = CONTACTS.map(({ id, phones }) =>
  buildStep(`opt out ${id}`, (simulation) => simulation.receiveOptOut(phones![0]!)),
);

const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.constant(DIAL_STEP) },
    { weight: 3, arbitrary: fc.constantFrom(...OUTCOME_STEPS) },
    { weight: 3, arbitrary: fc.constantFrom(...CONTROL_STEPS) },
    { weight: 1, arbitrary: fc.constantFrom(...OPT_OUT_STEPS) },
  ),
  { maxLength: 30, size: 'max' },
);

async function finishCampaign(simulation: Simulation) {
  for (
    let index = 0;
    index <= CONTACTS.length && simulation.getStatus() !== 'completed';
    index += 1
  ) {
    await simulation.setPaused(false);
    await simulation.dialContact();
    await simulation.tapOutcomeTwice('busy');
  }
  await simulation.tapOutcomeTwice('busy');
}

test('no sequence of steps dials a blocked number, loses a contact or logs a call twice', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...DIAL_MODES),
    stepsArbitrary,
    async (mode, steps) => {
      const simulation = await createSimulation(mode);

      for (const { runStep } of steps) await runStep(simulation);
      await finishCampaign(simulation);

      const { dials, skippedIds, blockedPhones } = simulation;
      const calledIds = (await simulation.listLoggedCalls()).map((call) => call.contactId);
      const lostContacts = CONTACTS.filter(
        ({ id, phones }) =>
          !calledIds.includes(id) && !skippedIds.has(id) && !blockedPhones.has(phones![0]!),
      );
      expect(dials.filter((dial) => dial.wasBlocked)).toEqual([]);
      expect(lostContacts).toEqual([]);
      expect(calledIds).toEqual([...new Set(calledIds)]);
      expect(calledIds).toHaveLength(dials.length);
      expect(simulation.getStatus()).toBe('completed');
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 25 });
});
