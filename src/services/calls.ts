import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { contactEntity, type PendingCall, pendingCalls } from '@/db/schema';
import type { Outcome } from '@/domain/apiTypes';
import { getDisplayName } from '@/domain/contacts';
import { AppError } from '@/domain/errors';
import { isCallable } from '@/domain/phoneNumbers';
import type { DialerGateway } from '@/gateways/dialer';

import { findContact, getContact } from './contactQueries';
import type { ServiceContext } from './context';
import { addDncEntries, addOptOut, requireCompleteDncList } from './dnc';
import { commitAction } from './sync/action';
import { getCorrectedTimeMs } from './sync/state';

export interface CallRequest {
  contactId: string;
  /** Defaults to the contact's first callable number. */
  phone?: string;
}

export interface CallResult {
  outcome: Outcome;
  note: string;
  isOptOut?: boolean;
}

export async function findPendingCall(db: Db): Promise<PendingCall | null> {
  return (await db.select().from(pendingCalls).get()) ?? null;
}

/** Returns the time spent away from the app, or null if the app was killed during the call. */
export function getDurationSeconds({ startedAt, returnedAt }: PendingCall): number | null {
  return returnedAt ? Math.max(differenceInSeconds(returnedAt, startedAt), 0) : null;
}

/** Stores the pending call, hands it to the dialer and resolves when the user returns. */
export async function placeCall(
  context: ServiceContext,
  dialer: DialerGateway,
  request: CallRequest,
): Promise<void> {
  const call = await createPendingCall(context, request);
  if (!call) throw new AppError('do_not_call', `contactId=${request.contactId} is blocked`);
  try {
    await dialer.placeCall(call.phone);
  } catch {
    await discardPendingCall(context);
    throw new AppError('call_not_placed', `The dialer rejected callId=${call.id}`);
  }
  await context.database.runTransaction(async (db) => {
    const returnedAt = new Date(await getCorrectedTimeMs(db)).toISOString();
    await db.update(pendingCalls).set({ returnedAt }).where(eq(pendingCalls.id, call.id));
  });
}

/** Logs the pending call. Without one, as on a double tap, it has no effect. */
export function logCallOutcome(
  context: ServiceContext,
  { outcome, note, isOptOut }: CallResult,
): Promise<void> {
  return commitAction(
    context,
    async (action) => {
      const [call] = await action.db.delete(pendingCalls).returning();
      if (!call) return;
      const { contactId, phone, startedAt } = call;
      const meta = { phone, note, durationSeconds: getDurationSeconds(call) };
      action.logActivity({ type: 'call', contactId, outcome, at: startedAt, meta }, call.id);
      const contact = await findContact(action.db, contactId);
      if (contact) {
        action.setDerivedFields(contactEntity, contact, {
          lastOutcome: outcome,
          lastCalledAt: startedAt,
        });
      }
      if (isOptOut) await (contact ? addOptOut(action, contact) : addDncEntries(action, [phone]));
    },
    { isAllowedWhenReadOnly: true },
  );
}

export async function discardPendingCall(context: ServiceContext): Promise<void> {
  await context.database.runTransaction((db) => db.delete(pendingCalls));
}

/** Returns null, after logging the blocked attempt, for a contact on the Do-Not-Call list. */
function createPendingCall(
  context: ServiceContext,
  request: CallRequest,
): Promise<PendingCall | null> {
  return commitAction(context, async (action) => {
    await requireCompleteDncList(action.db);
    const contact = await getContact(action.db, request.contactId);
    if (contact.isBlocked) {
      action.logActivity({ type: 'call', contactId: contact.id, meta: { blocked: true } });
      return null;
    }
    const callablePhones = contact.phones.filter(isCallable);
    const phone = callablePhones.find((candidate) => !request.phone || candidate === request.phone);
    if (!phone)
      throw new AppError('not_callable', `contactId=${contact.id} has no callable number`);
    if (await findPendingCall(action.db)) {
      throw new AppError('call_pending', 'The previous call has no outcome');
    }
    const call = {
      id: context.createId(),
      contactId: contact.id,
      contactName: getDisplayName(contact, action.account.organization.country),
      phone,
      startedAt: action.now,
      returnedAt: null,
    };
    await action.db.insert(pendingCalls).values(call);
    return call;
  });
}
