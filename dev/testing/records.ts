import { randomUUID } from 'node:crypto';

import type { ApiRecord } from '@/domain/apiTypes';

export const MEMBER_ID = '00000000-0000-4000-8000-000000000001';
export const PAST_TIMESTAMP = '2020-01-06T09:00:00.000Z';

export function buildSyncedFields(): { id: string; updatedAt: string } {
  return { id: randomUUID(), updatedAt: PAST_TIMESTAMP };
}

export function buildOrganization(
  fields: Partial<ApiRecord<'organization'>> = {},
): ApiRecord<'organization'> {
  return {
    ...buildSyncedFields(),
    name: 'Acme Sales',
    isOnboarded: true,
    country: 'US',
    currency: 'USD',
    timeZone: 'America/Chicago',
    industry: 'insurance',
    postalAddress: '600 Congress Ave, Austin, TX 78701',
    callingStartMinute: 0,
    callingEndMinute: 24 * 60,
    seatCount: 5,
    billingStatus: 'active',
    trialEndsAt: PAST_TIMESTAMP,
    salesforceConnected: false,
    cardPaymentsEnabled: false,
    ...fields,
  };
}

export function buildMember(fields: Partial<ApiRecord<'member'>> = {}): ApiRecord<'member'> {
  return {
    ...buildSyncedFields(),
    email: 'sam@acme.example',
    name: 'Sam Rivera',
    role: 'manager',
    status: 'active',
    locale: 'en',
    joinedAt: PAST_TIMESTAMP,
    ...fields,
  };
}

export function buildContact(fields: Partial<ApiRecord<'contact'>> = {}): ApiRecord<'contact'> {
  return {
    ...buildSyncedFields(),
    ownerId: MEMBER_ID,
    firstName: 'Maya',
    lastName: 'Alvarez',
    phones: ['+15125550142'],
    stage: 'lead',
    timeZones: [],
    externalIds: {},
    lastOutcome: null,
    lastCalledAt: null,
    createdAt: PAST_TIMESTAMP,
    ...fields,
  };
}

export function buildDncEntry(fields: Partial<ApiRecord<'dncEntry'>> = {}): ApiRecord<'dncEntry'> {
  return {
    ...buildSyncedFields(),
    phone: '+15125550142',
    addedBy: MEMBER_ID,
    addedAt: PAST_TIMESTAMP,
    ...fields,
  };
}
