import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq, getTableColumns } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { campaigns, type Contact, type PendingCall, pendingCalls } from '@/db/schema';
import { isWithinCallingHours } from '@/domain/callingHours';
import type { DialMode } from '@/domain/campaigns';
import { getDisplayName } from '@/domain/contacts';
import type { DialerState } from '@/domain/dialer';
import { AppError } from '@/domain/errors';
import { isCallable } from '@/domain/phoneNumbers';
import type { DialerGateway, HandOffResult } from '@/gateways/dialer';

import { getCampaign } from './campaignQueries';
import { applyDialerEvent } from './campaigns';
import { getContact } from './contactQueries';
import type { ServiceContext } from './context';
import { requireCompleteDncList } from './dnc';
import { type Action, commitAction } from './sync/action';
import { getCorrectedTimeMs } from './sync/state';

export interface CallRequest {
  contactId: string;
  /** Defaults to the contact's first callable number. */
  phone?: string;
  campaignId?: string;
  /** Without it, a campaign call to anyone but the contact at the cursor is refused. */
  isRetry?: boolean;
  /** Without it, a campaign call outside calling hours is refused. */
  isAllowedOutsideHours?: boolean;
}

/** `mode` is null for a call outside a campaign. */
export type PendingCallWithMode = PendingCall & { mode: DialMode | null };

export async function findPendingCall(db: Db): Promise<PendingCallWithMode | null> {
  const call = await db
    .select({ ...getTableColumns(pendingCalls), mode: campaigns.mode })
    .from(pendingCalls)
    .leftJoin(campaigns, eq(campaigns.id, pendingCalls.campaignId))
    .get();
  return call ?? null;
}

/** Returns the time spent away from the app, or null if the return was not observed. */
export function getDurationSeconds({ startedAt, returnedAt }: PendingCall): number | null {
  return returnedAt ? Math.max(differenceInSeconds(returnedAt, startedAt), 0) : null;
}

/** Stores the pending call, hands it to the dialer and resolves when the hand-off ends. */
export async function placeCall(
  context: ServiceContext,
  dialer: DialerGateway,
  request: CallRequest,
): Promise<HandOffResult> {
  const call = await createPendingCall(context, request);
  const result = await dialer.placeCall(call.phone).catch(async () => {
    await discardPendingCall(context, call.id);
    throw new AppError('call_not_placed', `The dialer rejected callId=${call.id}`);
  });
  if (result === 'canceled') await discardPendingCall(context, call.id);
  if (result === 'returned') await saveReturnTime(context, call.id);
  return result;
}

/** Checks that the contact may be called, and stores the call without dialing it. */
export async function createPendingCall(
  context: ServiceContext,
  request: CallRequest,
): Promise<PendingCall> {
  const storedCall = await commitAction(context, async (action) => {
    await requireCompleteDncList(action.db);
    const contact = await getContact(action.db, request.contactId);
    if (contact.isBlocked) {
      // Throwing here would roll the activity back.
      action.logActivity({ type: 'call', contactId: contact.id, meta: { blocked: true } });
      return null;
    }
    const previousCall = await findPendingCall(action.db);
    if (previousCall)
      throw new AppError('call_pending', `callId=${previousCall.id} has no outcome`);
    const call = { ...buildCallFields(action, contact, request), id: context.createId() };
    if (request.campaignId) {
      const { queue, cursor } = await prepareCampaign(action, request.campaignId, contact);
      if (queue[cursor] !== contact.id && !request.isRetry) {
        throw new AppError(
          'contact_not_next',
          `contactId=${contact.id} is not at cursor=${cursor}`,
        );
      }
      if (call.isOutsideHours && !request.isAllowedOutsideHours) {
        throw new AppError(
          'outside_calling_hours',
          `contactId=${contact.id} is outside calling hours`,
        );
      }
    }
    await action.db.insert(pendingCalls).values(call);
    return call;
  });
  if (!storedCall) throw new AppError('do_not_call', `contactId=${request.contactId} is blocked`);
  return storedCall;
}

export async function discardPendingCall(
  { database }: ServiceContext,
  callId: string,
): Promise<void> {
  await database.runTransaction((db) => db.delete(pendingCalls).where(eq(pendingCalls.id, callId)));
}

function saveReturnTime({ database }: ServiceContext, callId: string): Promise<void> {
  return database.runTransaction(async (db) => {
    const returnedAt = new Date(await getCorrectedTimeMs(db)).toISOString();
    await db.update(pendingCalls).set({ returnedAt }).where(eq(pendingCalls.id, callId));
  });
}

function buildCallFields(
  { account: { organization }, now }: Action,
  contact: Contact,
  request: CallRequest,
): Omit<PendingCall, 'id'> {
  const callablePhones = contact.phones.filter(isCallable);
  const phone = callablePhones.find((candidate) => !request.phone || candidate === request.phone);
  if (!phone) throw new AppError('not_callable', `contactId=${contact.id} has no callable number`);
  return {
    contactId: contact.id,
    contactName: getDisplayName(contact, organization.country),
    campaignId: request.campaignId ?? null,
    phone,
    isOutsideHours: !isWithinCallingHours(organization, contact.timeZones, new Date(now)),
    startedAt: now,
    returnedAt: null,
  };
}

/** Checks status and ownership, and stores the cursor past any contacts that were excluded. */
async function prepareCampaign(
  action: Action,
  campaignId: string,
  contact: Contact,
): Promise<DialerState> {
  const campaign = await getCampaign(action.db, campaignId);
  const memberId = action.account.member.id;
  if (campaign.status === 'draft' || campaign.status === 'paused') {
    throw new AppError(
      'campaign_inactive',
      `campaignId=${campaignId} has status=${campaign.status}`,
    );
  }
  if (campaign.ownerId !== memberId || contact.ownerId !== memberId) {
    throw new AppError(
      'assigned_to_teammate',
      `memberId=${memberId} does not own campaignId=${campaignId} and contactId=${contact.id}`,
    );
  }
  return applyDialerEvent(action, campaign, { type: 'skip', contactIds: [] });
}
