import type { ApiRecord } from './apiTypes';

export type DialMode = ApiRecord<'campaign'>['mode'];
export type CampaignStatus = NonNullable<ApiRecord<'campaign'>['status']>;

export const DIAL_MODES = ['sweep', 'prospecting', 'fastdial'] as const satisfies DialMode[];

export const EXCLUSION_REASONS = [
  'dnc',
  'not_callable',
  'other_owner',
  'already_contacted',
] as const;

export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];
export type ExclusionCounts = Partial<Record<ExclusionReason, number>>;
