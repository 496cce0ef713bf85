import { organizationEntity } from '@/db/schema';
import type { CallingHours } from '@/domain/callingHours';

import { getCampaign } from './campaignQueries';
import { listDeferrableIds } from './campaignQueue';
import { applyDialerEvent, logCampaignActivity } from './campaigns';
import type { ServiceContext } from './context';
import { commitAction } from './sync/action';

export function updateCallingHours(context: ServiceContext, hours: CallingHours): Promise<void> {
  return commitAction(context, (action) => {
    const changedFields = action.updateRecord(
      organizationEntity,
      action.account.organization,
      hours,
    );
    if (changedFields.length > 0)
      action.logActivity({ type: 'edit', meta: { event: 'callingHoursChanged' } });
  });
}

/** Moves the contacts outside calling hours to the end of the queue, and returns their count. */
export function deferOutsideHours(context: ServiceContext, campaignId: string): Promise<number> {
  return commitAction(context, async (action) => {
    const campaign = await getCampaign(action.db, campaignId);
    const contactIds = await listDeferrableIds(action.db, campaign, action.account.organization);
    await applyDialerEvent(action, campaign, { type: 'defer', contactIds });
    return contactIds.length;
  });
}

export function logHoursOverride(context: ServiceContext, campaignId: string): Promise<void> {
  return commitAction(context, async (action) => {
    logCampaignActivity(action, await getCampaign(action.db, campaignId), 'callingHoursOverridden');
  });
}
