import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import { activities, type Campaign, campaigns, contacts } from '@/db/schema';
import type { Outcome } from '@/domain/apiTypes';
import { type CampaignStatus, UNANSWERED_OUTCOMES } from '@/domain/campaigns';
import { AppError } from '@/domain/errors';

import { IS_CONTACT_BLOCKED } from './dnc';

/** A campaign without its queue, which can hold thousands of ids. */
export interface CampaignOverview extends Pick<
  Campaign,
  'id' | 'ownerId' | 'name' | 'mode' | 'status' | 'cursor'
> {
  queueLength: number;
}

export interface CampaignFilter {
  ownerId?: string;
  excludedOwnerId?: string;
  status?: CampaignStatus;
}

export interface CampaignSummary {
  outcomeCounts: Partial<Record<Outcome, number>>;
  callCount: number;
  /** Connected calls divided by all calls, or null before the first call. */
  connectRate: number | null;
  durationSeconds: number;
  skippedCount: number;
  unreachedCount: number;
}

const STATUS_ORDER = sql`CASE ${campaigns.status}
  WHEN 'active' THEN 0 WHEN 'paused' THEN 1 WHEN 'draft' THEN 2 ELSE 3 END`;

export async function findCampaign(db: Db, campaignId: string | null): Promise<Campaign | null> {
  if (!campaignId) return null;
  return (await db.select().from(campaigns).where(eq(campaigns.id, campaignId)).get()) ?? null;
}

export async function getCampaign(db: Db, campaignId: string): Promise<Campaign> {
  const campaign = await findCampaign(db, campaignId);
  if (!campaign) throw new AppError('record_not_found', `campaignId=${campaignId} was not found`);
  return campaign;
}

export function listCampaigns(
  db: Db,
  filter: CampaignFilter,
  limit: number,
): Promise<CampaignOverview[]> {
  const { id, ownerId, name, mode, status, cursor, queue } = campaigns;
  const queueLength = sql<number>`json_array_length(${queue})`;
  return db
    .select({ id, ownerId, name, mode, status, cursor, queueLength })
    .from(campaigns)
    .where(
      and(
        filter.ownerId ? eq(ownerId, filter.ownerId) : undefined,
        filter.excludedOwnerId ? ne(ownerId, filter.excludedOwnerId) : undefined,
        filter.status && eq(status, filter.status),
      ),
    )
    .orderBy(STATUS_ORDER, desc(campaigns.updatedAt), id)
    .limit(limit);
}

export function buildCampaignCallFilter(campaignId: string): SQL | undefined {
  return and(eq(activities.campaignId, campaignId), isNotNull(activities.outcome));
}

/** Matches the queued contacts that have not answered since `campaign` started. */
export function buildUnreachedFilter(campaign: Campaign): SQL | undefined {
  return and(
    matchAny(contacts.id, campaign.queue),
    sql`NOT ${IS_CONTACT_BLOCKED}`,
    or(
      isNull(contacts.lastCalledAt),
      lt(contacts.lastCalledAt, campaign.startedAt ?? campaign.createdAt),
      inArray(contacts.lastOutcome, UNANSWERED_OUTCOMES),
    ),
  );
}

export async function getCampaignSummary(db: Db, campaignId: string): Promise<CampaignSummary> {
  const campaign = await getCampaign(db, campaignId);
  const callFilter = buildCampaignCallFilter(campaignId);
  const outcomeRows = await db
    .select({ outcome: activities.outcome, callCount: count() })
    .from(activities)
    .where(callFilter)
    .groupBy(activities.outcome);
  const [{ callCount = 0, contactCount = 0, durationSeconds = 0 } = {}] = await db
    .select({
      callCount: count(),
      contactCount: countDistinct(activities.contactId),
      durationSeconds: sql<number>`total(${activities.meta} ->> 'durationSeconds')`,
    })
    .from(activities)
    .where(callFilter);
  const outcomeCounts: CampaignSummary['outcomeCounts'] = Object.fromEntries(
    outcomeRows.map((row) => [row.outcome, row.callCount]),
  );
  return {
    outcomeCounts,
    callCount,
    connectRate: callCount > 0 ? (outcomeCounts.connected ?? 0) / callCount : null,
    durationSeconds,
    skippedCount: Math.max(campaign.cursor - contactCount, 0),
    unreachedCount: await db.$count(contacts, buildUnreachedFilter(campaign)),
  };
}
