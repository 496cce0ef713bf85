import { and, desc, eq, gte, inArray } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { activities, type Activity, type Campaign, type Template } from '@/db/schema';
import type { Outcome } from '@/domain/apiTypes';
import { getOfferedTemplateId, getRetryPhone } from '@/domain/dialer';

import { findPendingCall, type PendingCallWithMode } from './calls';
import { buildCampaignCallFilter, findCampaign, getCampaign } from './campaignQueries';
import { listLeadingExcludedIds } from './campaignQueue';
import { applyDialerEvent } from './campaigns';
import { type ContactWithStatus, findContact } from './contactQueries';
import type { ServiceContext } from './context';
import { commitAction } from './sync/action';
import { findTemplate } from './templates';

const HISTORY_LENGTH = 3;
const MESSAGE_TYPES = ['sms', 'email', 'media_sent'] as const;

export interface LastCall {
  id: string;
  outcome: Outcome;
  contact: ContactWithStatus;
  /** The campaign's template for the outcome, until a message is sent. */
  offeredTemplate: Template | null;
  retryPhone: string | null;
}

/** What the dialer screen shows. It derives from stored rows only, so it survives a restart. */
export interface DialerView {
  campaign: Campaign;
  /** The index of `contact` in the queue, or the queue's length if nobody is left. */
  queueIndex: number;
  contact: ContactWithStatus | null;
  history: Activity[];
  pendingCall: PendingCallWithMode | null;
  lastCall: LastCall | null;
}

export async function findDialerView(db: Db, campaignId: string): Promise<DialerView | null> {
  // Read first: if its outcome commits between these queries, the same contact is not offered again.
  const pendingCall = await findPendingCall(db);
  const campaign = await findCampaign(db, campaignId);
  if (!campaign) return null;
  const queueIndex =
    pendingCall?.campaignId === campaignId
      ? campaign.queue.indexOf(pendingCall.contactId)
      : campaign.cursor + (await listLeadingExcludedIds(db, campaign)).length;
  const contactId = campaign.queue[queueIndex];
  const [contact, history, lastCall] = await Promise.all([
    contactId ? findContact(db, contactId) : null,
    contactId ? listHistory(db, contactId) : [],
    findLastCall(db, campaign),
  ]);
  return { campaign, queueIndex, contact, history, pendingCall, lastCall };
}

/** Skips `contactId`. Without one, it skips only the contacts that can no longer be called. */
export function skipContact(
  context: ServiceContext,
  { campaignId, contactId }: { campaignId: string; contactId?: string },
): Promise<void> {
  return commitAction(context, async (action) => {
    const campaign = await getCampaign(action.db, campaignId);
    const contactIds = (await listLeadingExcludedIds(action.db, campaign)).concat(contactId ?? []);
    await applyDialerEvent(action, campaign, { type: 'skip', contactIds });
  });
}

function listHistory(db: Db, contactId: string): Promise<Activity[]> {
  return db
    .select()
    .from(activities)
    .where(
      and(
        eq(activities.contactId, contactId),
        inArray(activities.type, ['call', 'note', ...MESSAGE_TYPES]),
      ),
    )
    .orderBy(desc(activities.at))
    .limit(HISTORY_LENGTH);
}

async function findLastCall(db: Db, campaign: Campaign): Promise<LastCall | null> {
  const [call] = await db
    .select()
    .from(activities)
    .where(buildCampaignCallFilter(campaign.id))
    .orderBy(desc(activities.at))
    .limit(1);
  const contact = call?.contactId ? await findContact(db, call.contactId) : null;
  if (!call?.outcome || !contact) return null;
  const { id, outcome, at, meta } = call;
  const canContact = !contact.isBlocked && contact.ownerId === campaign.ownerId;
  const templateId = canContact ? getOfferedTemplateId(campaign, outcome) : null;
  const isOffered = templateId !== null && !(await hasMessageSince(db, contact.id, at));
  return {
    id,
    outcome,
    contact,
    offeredTemplate: isOffered ? await findTemplate(db, templateId) : null,
    retryPhone: canContact ? getRetryPhone(contact.phones, String(meta.phone), outcome) : null,
  };
}

async function hasMessageSince(db: Db, contactId: string, since: string): Promise<boolean> {
  const filter = and(
    eq(activities.contactId, contactId),
    gte(activities.at, since),
    inArray(activities.type, MESSAGE_TYPES),
  );
  return (await db.$count(activities, filter)) > 0;
}
