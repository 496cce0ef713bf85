import type { BillingStatus, Industry } from './apiTypes';

export const INDUSTRIES = [
  'real_estate',
  'insurance',
  'pharmaceutical',
  'collections',
  'multi_level_marketing',
  'installation_repair',
  'other',
] as const satisfies Industry[];

export function isReadOnly(
  organization: { billingStatus: BillingStatus; trialEndsAt: string },
  nowMs: number,
): boolean {
  if (organization.billingStatus === 'trial') return Date.parse(organization.trialEndsAt) <= nowMs;
  return organization.billingStatus !== 'active';
}
