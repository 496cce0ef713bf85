import type { ApiRecord, Outcome } from './apiTypes';
import { isCallable } from './phoneNumbers';

export type DialMode = ApiRecord<'campaign'>['mode'];
export type CampaignStatus = NonNullable<ApiRecord<'campaign'>['status']>;

export const DIAL_MODES = ['sweep', 'prospecting', 'fastdial'] as const satisfies DialMode[];
export const MAX_QUEUE_LENGTH = 10_000;

/** Outcomes after which another attempt can still reach the contact. */
export const UNANSWERED_OUTCOMES: Outcome[] = ['no_answer', 'voicemail', 'busy'];

const PROSPECTING_OUTCOMES: (Outcome | null)[] = [null, 'no_answer', 'callback'];

export const EXCLUSION_REASONS = [
  'dnc',
  'not_callable',
  'other_owner',
  'already_contacted',
] as const;

export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];
export type ExclusionCounts = Partial<Record<ExclusionReason, number>>;

export interface QueueCandidate {
  id: string;
  ownerId: string;
  phones: string[];
  lastOutcome: Outcome | null;
  isBlocked: boolean;
}

export interface QueueRules {
  mode: DialMode;
  ownerId: string;
}

export interface QueuePlan {
  ownerId: string;
  queue: string[];
  exclusionCounts: ExclusionCounts;
}

/** Applies when a campaign starts, and again before each call. */
export function getExclusionReason(
  contact: QueueCandidate,
  { mode, ownerId }: QueueRules,
): ExclusionReason | null {
  if (contact.ownerId !== ownerId) return 'other_owner';
  if (contact.isBlocked) return 'dnc';
  if (!contact.phones.some(isCallable)) return 'not_callable';
  const isContacted = !PROSPECTING_OUTCOMES.includes(contact.lastOutcome);
  return mode === 'prospecting' && isContacted ? 'already_contacted' : null;
}

export function buildQueuePlan(candidates: QueueCandidate[], rules: QueueRules): QueuePlan {
  const plan: QueuePlan = { ownerId: rules.ownerId, queue: [], exclusionCounts: {} };
  for (const candidate of candidates) {
    const reason = getExclusionReason(candidate, rules);
    if (reason) plan.exclusionCounts[reason] = (plan.exclusionCounts[reason] ?? 0) + 1;
    else plan.queue.push(candidate.id);
  }
  return plan;
}

export function sumExclusionCounts(plans: QueuePlan[]): ExclusionCounts {
  return Object.fromEntries(
    EXCLUSION_REASONS.map((reason) => [
      reason,
      plans.reduce((total, plan) => total + (plan.exclusionCounts[reason] ?? 0), 0),
    ]),
  );
}

export function countQueuedContacts(plans: QueuePlan[]): number {
  return plans.reduce((total, plan) => total + plan.queue.length, 0);
}

export function isInProgress(status: CampaignStatus): boolean {
  return status === 'active' || status === 'paused';
}
