import type { ApiRecord } from '@/domain/apiTypes';

import { buildContact, buildSyncedFields, MEMBER_ID, PAST_TIMESTAMP } from './records';

/** Builds "Lead 1" with the number +15125550101, and so on. */
export function buildLead(
  position: number,
  fields: Partial<ApiRecord<'contact'>> = {},
): ApiRecord<'contact'> {
  return buildContact({
    id: `lead-${position}`,
    firstName: 'Lead',
    lastName: String(position),
    phones: [`+${15125550100 + position}`],
    ...fields,
  });
}

export function buildCampaign(
  contacts: { id: string }[],
  fields: Partial<ApiRecord<'campaign'>> = {},
): ApiRecord<'campaign'> {
  return {
    ...buildSyncedFields(),
    ownerId: MEMBER_ID,
    name: 'Renewals',
    mode: 'sweep',
    status: 'active',
    queue: contacts.map((contact) => contact.id),
    createdAt: PAST_TIMESTAMP,
    startedAt: PAST_TIMESTAMP,
    ...fields,
  };
}
