import type { ApiRecord } from '@/domain/apiTypes';
import { type CallResult, logCallOutcome } from '@/services/callOutcomes';
import { createPendingCall } from '@/services/calls';
import type { Session } from '@/services/session';

import { buildCampaign, buildLead } from './campaigns';
import { createSignedInDevice, type DeviceOptions } from './device';

export const CAMPAIGN_ID = 'campaign-1';

export function createCampaignDevice(
  fields: Partial<ApiRecord<'campaign'>> = {},
  contacts = [buildLead(1), buildLead(2)],
  organization: DeviceOptions['organization'] = {},
): ReturnType<typeof createSignedInDevice> {
  const campaign = buildCampaign(contacts, { id: CAMPAIGN_ID, ...fields });
  return createSignedInDevice({
    organization,
    records: { contact: contacts, campaign: [campaign] },
  });
}

/** Logs a call of the campaign, and returns its id. */
export async function logCall(
  session: Session,
  contactId: string,
  result: Partial<CallResult> = {},
): Promise<string> {
  const request = { contactId, campaignId: CAMPAIGN_ID, isAllowedOutsideHours: true };
  const call = await createPendingCall(session, request);
  await logCallOutcome(session, { callId: call.id, outcome: 'connected', note: '', ...result });
  return call.id;
}
