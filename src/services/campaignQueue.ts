import { eq, type SQL } from 'drizzle-orm';

import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import { type Campaign, contactLists, contacts, type Organization } from '@/db/schema';
import { isWithinCallingHours } from '@/domain/callingHours';
import type { Audience } from '@/domain/campaignForm';
import {
  buildQueuePlan,
  getExclusionReason,
  type QueueCandidate,
  type QueuePlan,
  type QueueRules,
} from '@/domain/campaigns';
import { groupByKey } from '@/domain/collections';
import { AppError } from '@/domain/errors';

import { buildUnreachedFilter, findCampaign } from './campaignQueries';
import { IS_CONTACT_BLOCKED, requireCompleteDncList } from './dnc';
import { buildListFilter } from './lists';
import { getCorrectedTimeMs, getSyncState } from './sync/state';

const SCAN_BATCH_SIZE = 50;

type QueuePosition = QueueRules & Pick<Campaign, 'queue' | 'cursor'>;

export interface QueueRequest extends Audience, QueueRules {
  /** Plans one queue for each member who owns contacts in the audience. */
  isForTeam: boolean;
}

export async function planQueues(db: Db, request: QueueRequest): Promise<QueuePlan[]> {
  await requireCompleteDncList(db);
  const candidates = await listCandidates(db, await buildAudienceFilter(db, request));
  if (!request.isForTeam) return [buildQueuePlan(candidates, request)];
  return [...groupByKey(candidates, (candidate) => candidate.ownerId)].map(
    ([ownerId, ownedCandidates]) =>
      buildQueuePlan(ownedCandidates, { mode: request.mode, ownerId }),
  );
}

/** Lists the contacts from the cursor up to the first one that can still be called. */
export async function listLeadingExcludedIds(db: Db, campaign: QueuePosition): Promise<string[]> {
  const index = await findCallableIndex(db, campaign);
  if (index === campaign.cursor) return [];
  // During a full download, a missing contact is not necessarily deleted.
  const { isDownloadComplete } = await getSyncState(db);
  return isDownloadComplete ? campaign.queue.slice(campaign.cursor, index) : [];
}

/** Returns the queue's length if no remaining contact can be called. */
async function findCallableIndex(db: Db, campaign: QueuePosition): Promise<number> {
  const { queue, cursor } = campaign;
  for (let startIndex = cursor; startIndex < queue.length; startIndex += SCAN_BATCH_SIZE) {
    const batchIds = queue.slice(startIndex, startIndex + SCAN_BATCH_SIZE);
    const plan = buildQueuePlan(
      await listCandidates(db, matchAny(contacts.id, batchIds)),
      campaign,
    );
    const offset = batchIds.findIndex((id) => plan.queue.includes(id));
    if (offset !== -1) return startIndex + offset;
  }
  return queue.length;
}

/** Lists the remaining contacts outside calling hours, or none if no other contact remains. */
export async function listDeferrableIds(
  db: Db,
  campaign: Campaign,
  organization: Organization,
): Promise<string[]> {
  const now = new Date(await getCorrectedTimeMs(db));
  const remainingIds = campaign.queue.slice(campaign.cursor);
  const candidates = await listCandidates(db, matchAny(contacts.id, remainingIds));
  const callableContacts = candidates.filter((contact) => !getExclusionReason(contact, campaign));
  // Grouping converts each time zone once instead of once per contact.
  const outsideHoursIds = [
    ...groupByKey(callableContacts, (contact) => contact.timeZones.join()).values(),
  ]
    .filter(([contact]) => !isWithinCallingHours(organization, contact?.timeZones ?? [], now))
    .flatMap((group) => group.map((contact) => contact.id));
  return outsideHoursIds.length < callableContacts.length ? outsideHoursIds : [];
}

async function buildAudienceFilter(
  db: Db,
  { listId, sourceCampaignId }: Audience,
): Promise<SQL | undefined> {
  if (!listId && !sourceCampaignId) return undefined;
  if (listId && (await db.$count(contactLists, eq(contactLists.id, listId))) > 0) {
    return buildListFilter(db, listId);
  }
  const sourceCampaign = await findCampaign(db, sourceCampaignId);
  if (sourceCampaign) return buildUnreachedFilter(sourceCampaign);
  throw new AppError(
    'audience_deleted',
    `Neither listId=${listId} nor sourceCampaignId=${sourceCampaignId} exists`,
  );
}

function listCandidates(
  db: Db,
  filter: SQL | undefined,
): Promise<(QueueCandidate & { timeZones: string[] })[]> {
  const { id, ownerId, phones, lastOutcome, timeZones, sortKey } = contacts;
  return db
    .select({ id, ownerId, phones, lastOutcome, timeZones, isBlocked: IS_CONTACT_BLOCKED })
    .from(contacts)
    .where(filter)
    .orderBy(sortKey);
}
