import { type Campaign, campaignEntity } from '@/db/schema';
import type { ActivityType, OpPayload } from '@/domain/apiTypes';
import type { CampaignDetails } from '@/domain/campaignForm';
import { type DialerEvent, type DialerState, reduceDialer } from '@/domain/dialer';
import { AppError } from '@/domain/errors';

import { getCampaign } from './campaignQueries';
import { listLeadingExcludedIds, planQueues } from './campaignQueue';
import type { ServiceContext } from './context';
import { type Action, commitAction } from './sync/action';

export interface CampaignInput {
  /** Omitted for a new campaign. */
  campaignId?: string;
  details: CampaignDetails;
}

export type StartRequest = CampaignInput & { isForTeam?: boolean };

/** Creates a draft, or edits the details of an existing campaign. */
export function saveCampaign(
  context: ServiceContext,
  { campaignId, details }: CampaignInput,
): Promise<string> {
  return commitAction(context, async (action) => {
    const campaign = campaignId ? await getCampaign(action.db, campaignId) : null;
    const id = writeCampaign(action, campaign, details);
    const savedCampaign = { id, name: details.name };
    if (campaign) logCampaignActivity(action, savedCampaign, 'campaignEdited');
    else logCampaignActivity(action, savedCampaign, 'campaignCreated', 'create');
    return id;
  });
}

/** Takes the queue snapshot. Returns the id of each started campaign, which is one per owner. */
export function startCampaign(
  context: ServiceContext,
  { campaignId, details, isForTeam = false }: StartRequest,
): Promise<string[]> {
  return commitAction(context, async (action) => {
    const draft = campaignId ? await getCampaign(action.db, campaignId) : null;
    if (draft && draft.status !== 'draft') {
      throw new AppError('campaign_started', `campaignId=${draft.id} has status=${draft.status}`);
    }
    const ownerId = draft?.ownerId ?? context.memberId;
    const allPlans = await planQueues(action.db, { ...details, ownerId, isForTeam });
    const plans = allPlans.filter((plan) => plan.queue.length > 0);
    if (plans.length === 0) throw new AppError('queue_empty', 'Every planned queue has length=0');
    if (draft && !plans.some((plan) => plan.ownerId === ownerId))
      action.deleteRecord(campaignEntity, draft);
    return plans.map((plan) => {
      const { status } = reduceDialer(
        { mode: details.mode, status: 'draft', queue: [], cursor: 0 },
        { type: 'start', queue: plan.queue },
      );
      const fields = { ...details, ...plan, status, startedAt: action.now };
      const id = writeCampaign(action, plan.ownerId === ownerId ? draft : null, fields);
      logCampaignActivity(action, { id, name: details.name }, 'campaignStarted');
      return id;
    });
  });
}

export function setCampaignPaused(
  context: ServiceContext,
  { campaignId, isPaused }: { campaignId: string; isPaused: boolean },
): Promise<void> {
  return commitAction(context, async (action) => {
    const campaign = await getCampaign(action.db, campaignId);
    const { status } = await applyDialerEvent(action, campaign, {
      type: isPaused ? 'pause' : 'resume',
    });
    if (status === campaign.status) return;
    logCampaignActivity(action, campaign, isPaused ? 'campaignPaused' : 'campaignResumed');
  });
}

export function deleteCampaign(context: ServiceContext, campaignId: string): Promise<void> {
  return commitAction(context, async (action) => {
    const campaign = await getCampaign(action.db, campaignId);
    logCampaignActivity(action, campaign, 'campaignDeleted', 'delete');
    action.deleteRecord(campaignEntity, campaign);
  });
}

/** Reduces `event`, skips the contacts that can no longer be called, and stores the result. */
export async function applyDialerEvent(
  action: Action,
  campaign: Campaign,
  event: DialerEvent,
): Promise<DialerState> {
  const reducedState = reduceDialer(campaign, event);
  const contactIds = await listLeadingExcludedIds(action.db, { ...campaign, ...reducedState });
  const state = reduceDialer(reducedState, { type: 'skip', contactIds });
  const { status, cursor, queue } = state;
  action.updateRecord(campaignEntity, campaign, { status, cursor, queue });
  return state;
}

export function logCampaignActivity(
  action: Action,
  campaign: Pick<Campaign, 'id' | 'name'>,
  event: string,
  type: ActivityType = 'edit',
): void {
  action.logActivity({ type, campaignId: campaign.id, meta: { event, label: campaign.name } });
}

function writeCampaign(
  action: Action,
  campaign: Campaign | null,
  fields: CampaignDetails & OpPayload<'campaign'>,
): string {
  if (!campaign) {
    const defaults = { ownerId: action.account.member.id, createdAt: action.now };
    return action.createRecord(campaignEntity, { ...defaults, ...fields });
  }
  action.updateRecord(campaignEntity, campaign, fields);
  return campaign.id;
}
