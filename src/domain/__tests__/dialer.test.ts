import { MAX_QUEUE_LENGTH } from '../campaigns';
import {
  type DialerEvent,
  type DialerState,
  getOfferedTemplateId,
  getRetryPhone,
  reduceDialer,
} from '../dialer';

const LOG_FIRST_OUTCOME: DialerEvent = { type: 'logOutcome', contactId: 'a' };

function buildState(fields: Partial<DialerState> = {}): DialerState {
  return { mode: 'sweep', status: 'active', queue: ['a', 'b', 'c'], cursor: 0, ...fields };
}

test.each([
  ['draft', 'start', 'active'],
  ['draft', 'pause', 'draft'],
  ['draft', 'resume', 'draft'],
  ['active', 'pause', 'paused'],
  ['paused', 'resume', 'active'],
  ['paused', 'start', 'paused'],
  ['completed', 'resume', 'completed'],
  ['completed', 'pause', 'completed'],
] as const)('status %s with event %s gives %s', (status, type, expectedStatus) => {
  const event = type === 'start' ? { type, queue: ['a'] } : { type };

  expect(reduceDialer(buildState({ status }), event).status).toBe(expectedStatus);
});

test('a queue over the limit is refused', () => {
  const queue = Array.from({ length: MAX_QUEUE_LENGTH + 1 }, (_, index) => String(index));

  expect(() => reduceDialer(buildState({ status: 'draft' }), { type: 'start', queue })).toThrow(
    'queue.length=10001',
  );
});

test('a repeated outcome advances the cursor once', () => {
  const state = [LOG_FIRST_OUTCOME, LOG_FIRST_OUTCOME].reduce(reduceDialer, buildState());

  expect(state.cursor).toBe(1);
});

test('the last outcome completes the campaign without a countdown', () => {
  const state = reduceDialer(buildState({ mode: 'fastdial', queue: ['a'] }), LOG_FIRST_OUTCOME);

  expect(state).toMatchObject({ status: 'completed', cursor: 1, hasCountdown: false });
});

test.each([
  ['fastdial', 'active', true],
  ['fastdial', 'paused', false],
  ['sweep', 'active', false],
] as const)('an outcome in %s while %s gives hasCountdown=%s', (mode, status, expected) => {
  expect(reduceDialer(buildState({ mode, status }), LOG_FIRST_OUTCOME).hasCountdown).toBe(expected);
});

test('Prospecting refuses an outcome without a stage', () => {
  expect(() => reduceDialer(buildState({ mode: 'prospecting' }), LOG_FIRST_OUTCOME)).toThrow(
    'requires a stage',
  );
});

test.each([{ stage: 'prospect' }, { isOptOut: true }] as const)(
  'Prospecting advances with %j',
  (fields) => {
    const state = reduceDialer(buildState({ mode: 'prospecting' }), {
      ...LOG_FIRST_OUTCOME,
      ...fields,
    });

    expect(state.cursor).toBe(1);
  },
);

test('deferring reorders only the contacts from the cursor on', () => {
  const state = reduceDialer(buildState({ cursor: 1 }), { type: 'defer', contactIds: ['a', 'b'] });

  expect(state).toMatchObject({ queue: ['a', 'c', 'b'], cursor: 1 });
});

test.each([
  ['connected', 'answer'],
  ['no_answer', 'noAnswer'],
  ['voicemail', null],
] as const)('outcome %s offers template %s', (outcome, expectedId) => {
  const campaign = { answerTemplateId: 'answer', noAnswerTemplateId: 'noAnswer' };

  expect(getOfferedTemplateId(campaign, outcome)).toBe(expectedId);
});

test.each([
  ['no_answer', '+15125550101', '+15125550102'],
  ['wrong_number', '+15125550101', '+15125550102'],
  ['no_answer', '+15125550102', null],
  ['not_interested', '+15125550101', null],
] as const)('outcome %s on %s offers number %s', (outcome, dialedPhone, expectedPhone) => {
  const phones = ['+15125550101', '4.479E+11', '+15125550102'];

  expect(getRetryPhone(phones, dialedPhone, outcome)).toBe(expectedPhone);
});
