import type { Outcome, Stage } from './apiTypes';
import {
  type CampaignStatus,
  type DialMode,
  MAX_QUEUE_LENGTH,
  UNANSWERED_OUTCOMES,
} from './campaigns';
import { AppError } from './errors';
import { isCallable } from './phoneNumbers';

export const COUNTDOWN_SECONDS = 3;

export interface DialerState {
  mode: DialMode;
  status: CampaignStatus;
  queue: string[];
  /** The index in `queue` of the next contact to call. It never decreases. */
  cursor: number;
  /** Whether that contact is dialed automatically after COUNTDOWN_SECONDS. It is not stored. */
  hasCountdown?: boolean;
}

export type DialerEvent =
  | { type: 'start'; queue: string[] }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'logOutcome'; contactId: string; stage?: Stage; isOptOut?: boolean }
  /** Advances the cursor while it points at one of `contactIds`. */
  | { type: 'skip'; contactIds: string[] }
  /** Moves `contactIds` to the end of the queue. */
  | { type: 'defer'; contactIds: string[] };

/** Events name their contacts, so a repeated or outdated event cannot advance past another one. */
export function reduceDialer(state: DialerState, event: DialerEvent): DialerState {
  if (state.status === 'completed') return state;
  if (state.status === 'draft')
    return event.type === 'start' ? startQueue(state, event.queue) : state;
  switch (event.type) {
    case 'start':
      return state;
    case 'pause':
      return { ...state, status: 'paused', hasCountdown: false };
    case 'resume':
      return { ...state, status: 'active' };
    case 'skip':
      return advanceCursor(state, event.contactIds);
    case 'defer':
      return deferContacts(state, event.contactIds);
    case 'logOutcome': {
      // An opt-out takes effect immediately, so it never waits for a stage.
      if (isStageRequired(state.mode) && !event.stage && !event.isOptOut) {
        throw new AppError('stage_required', `mode=${state.mode} requires a stage`);
      }
      const hasCountdown = state.mode === 'fastdial' && state.status === 'active';
      return advanceCursor({ ...state, hasCountdown }, [event.contactId]);
    }
  }
}

export function isStageRequired(mode: DialMode | null): boolean {
  return mode === 'prospecting';
}

export function getOfferedTemplateId(
  campaign: { answerTemplateId: string | null; noAnswerTemplateId: string | null },
  outcome: Outcome,
): string | null {
  if (outcome === 'connected') return campaign.answerTemplateId;
  return outcome === 'no_answer' ? campaign.noAnswerTemplateId : null;
}

/** Returns the number after `dialedPhone`, if `outcome` leaves a reason to try it. */
export function getRetryPhone(
  phones: string[],
  dialedPhone: string,
  outcome: Outcome,
): string | null {
  if (outcome !== 'wrong_number' && !UNANSWERED_OUTCOMES.includes(outcome)) return null;
  return phones.slice(phones.indexOf(dialedPhone) + 1).find(isCallable) ?? null;
}

function startQueue(state: DialerState, queue: string[]): DialerState {
  if (queue.length > MAX_QUEUE_LENGTH) {
    throw new AppError(
      'queue_too_long',
      `queue.length=${queue.length} exceeds ${MAX_QUEUE_LENGTH}`,
      {
        limit: MAX_QUEUE_LENGTH,
      },
    );
  }
  return advanceCursor({ ...state, status: 'active', queue, cursor: 0 }, []);
}

function advanceCursor(state: DialerState, contactIds: string[]): DialerState {
  const finishedIds = new Set(contactIds);
  const cursor = state.queue.findIndex(
    (id, index) => index >= state.cursor && !finishedIds.has(id),
  );
  return cursor === -1
    ? { ...state, cursor: state.queue.length, status: 'completed', hasCountdown: false }
    : { ...state, cursor };
}

function deferContacts(state: DialerState, contactIds: string[]): DialerState {
  const deferredIds = new Set(contactIds);
  const remainingIds = state.queue.slice(state.cursor);
  const queue = [
    ...state.queue.slice(0, state.cursor),
    ...remainingIds.filter((id) => !deferredIds.has(id)),
    ...remainingIds.filter((id) => deferredIds.has(id)),
  ];
  return { ...state, queue };
}
