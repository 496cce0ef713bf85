import { eq } from 'drizzle-orm';

import type { Db } from '@/db/database';
import {
  activities,
  type Activity,
  activityEntity,
  type Contact,
  contactEntity,
  pendingCalls,
  taskEntity,
  tasks,
} from '@/db/schema';
import type { ActivityMeta, Outcome, Stage } from '@/domain/apiTypes';
import { AppError } from '@/domain/errors';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';

import { getDurationSeconds } from './calls';
import { findCampaign } from './campaignQueries';
import { applyDialerEvent } from './campaigns';
import { findContact } from './contactQueries';
import { applyContactEdit } from './contacts';
import type { ServiceContext } from './context';
import { addDncEntries, addOptOut, removeOptOut } from './dnc';
import { type Action, commitAction } from './sync/action';
import { addTask } from './tasks';

export interface CallResult {
  outcome: Outcome;
  note: string;
  isOptOut?: boolean;
  stage?: Stage;
  /** A callback or follow-up, which gets a reminder at its due time. */
  task?: { title: string; dueAt: string };
}

export type OutcomeRequest = CallResult & { callId: string };

/** Logs a pending call and advances its campaign. A repeated request has no effect and returns null. */
export function logCallOutcome(
  context: ServiceContext,
  { callId, ...result }: OutcomeRequest,
): Promise<{ hasCountdown: boolean } | null> {
  return commitAction(
    context,
    async (action) => {
      const [call] = await action.db
        .delete(pendingCalls)
        .where(eq(pendingCalls.id, callId))
        .returning();
      if (!call) return null;
      const { contactId, campaignId, phone, startedAt: at } = call;
      const { outcome, stage, isOptOut } = result;
      const contact = await findContact(action.db, contactId);
      const meta = {
        phone,
        durationSeconds: getDurationSeconds(call),
        ...(call.isOutsideHours && { outsideCallingHours: true }),
        ...(await applyCallResult(action, { contact, phone, at }, result)),
      };
      action.logActivity({ type: 'call', contactId, campaignId, outcome, at, meta }, callId);
      const campaign = await findCampaign(action.db, campaignId);
      const event = { type: 'logOutcome', contactId, stage, isOptOut } as const;
      const state = campaign && (await applyDialerEvent(action, campaign, event));
      return { hasCountdown: state?.hasCountdown ?? false };
    },
    { isAllowedWhenReadOnly: true },
  );
}

/** Replaces a logged outcome, and reverts the opt-out or callback task that it created. */
export function correctCallOutcome(
  context: ServiceContext,
  { callId, ...result }: OutcomeRequest,
): Promise<void> {
  return commitAction(context, async (action) => {
    const call = await findLoggedCall(action.db, callId);
    if (!call) throw new AppError('record_not_found', `callId=${callId} was not found`);
    const { activity, contact } = call;
    const { optOut, callbackTaskId, ...retainedMeta } = activity.meta;
    if (optOut && !result.isOptOut) await removeOptOut(action, contact);
    if (callbackTaskId) await deleteOpenTask(action, String(callbackTaskId));
    const resultMeta = await applyCallResult(
      action,
      { contact, phone: String(retainedMeta.phone), at: activity.at },
      result,
    );
    action.updateRecord(activityEntity, activity, {
      outcome: result.outcome,
      meta: { ...retainedMeta, ...resultMeta },
    });
  });
}

export async function findLoggedCall(
  db: Db,
  callId: string,
): Promise<{ activity: Activity; contact: Contact } | null> {
  const activity = await db.select().from(activities).where(eq(activities.id, callId)).get();
  const contact = activity?.contactId ? await findContact(db, activity.contactId) : null;
  return activity && contact ? { activity, contact } : null;
}

/** Writes the effects of `result` on other records, and returns the activity meta that lists them. */
async function applyCallResult(
  action: Action,
  { contact, phone, at }: { contact: Contact | null; phone: string; at: string },
  { outcome, note, isOptOut, stage, task }: CallResult,
): Promise<ActivityMeta> {
  if (contact && at >= (contact.lastCalledAt ?? at)) {
    action.setDerivedFields(contactEntity, contact, { lastOutcome: outcome, lastCalledAt: at });
  }
  if (contact && stage) await applyContactEdit(action, contact, { stage });
  if (isOptOut && contact) await addOptOut(action, contact);
  // A sync can remove the contact, or the dialed number from it, before the outcome is logged.
  if (isOptOut && !contact?.phones.includes(phone)) await addDncEntries(action, [phone]);
  const taskId =
    task &&
    addTask(action, {
      title: [...task.title].slice(0, MAX_SHORT_TEXT_LENGTH).join(''),
      contactId: contact?.id ?? null,
      dueAt: task.dueAt,
      remindMinutesBefore: 0,
    });
  return {
    note,
    ...(isOptOut && { optOut: true }),
    ...(taskId && outcome === 'callback' && { callbackTaskId: taskId }),
  };
}

async function deleteOpenTask(action: Action, taskId: string): Promise<void> {
  const task = await action.db.select().from(tasks).where(eq(tasks.id, taskId)).get();
  if (task && !task.done) action.deleteRecord(taskEntity, task);
}
