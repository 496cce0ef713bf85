import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { AppState, type AppStateStatus, PermissionsAndroid, Platform } from 'react-native';

import { deviceDialer } from '../dialer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const PHONE = '+15125550142';
const listeners = new Set<(state: AppStateStatus) => void>();

/** An AppState change, or a number of milliseconds that pass. */
type Step = AppStateStatus | number;

async function runHandOff(steps: Step[]) {
  const handOff = { result: 'pending' };
  deviceDialer.placeCall(PHONE).then(
    (result) => (handOff.result = result),
    () => (handOff.result = 'rejected'),
  );
  for (const step of [0, ...steps, 0]) {
    if (typeof step === 'number') await jest.advanceTimersByTimeAsync(step);
    else listeners.forEach((listener) => listener(step));
  }
  return handOff.result;
}

function rejectUrlAfter(delayMs: number) {
  jest
    .mocked(openURL)
    .mockImplementation(
      () =>
        new Promise((_, reject) => setTimeout(reject, delayMs, new Error('Unable to open URL'))),
    );
}

beforeEach(() => {
  jest.useFakeTimers();
  listeners.clear();
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
  jest.mocked(startActivityAsync).mockReset().mockResolvedValue({ resultCode: 0 });
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

describe('iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each<[string, string, Step[]]>([
    ['an open prompt', 'pending', ['inactive', 60_000]],
    ['a brief return after the prompt', 'pending', ['inactive', 5000, 'active', 1000]],
    [
      'a call in progress',
      'pending',
      ['inactive', 'active', 500, 'inactive', 'background', 600_000],
    ],
    ['a finished call', 'returned', ['inactive', 'background', 40_000, 'active']],
    [
      'a finished call after a brief return',
      'returned',
      ['inactive', 'active', 500, 'background', 40_000, 'active'],
    ],
    ['a prompt dismissed without an error', 'unconfirmed', ['inactive', 2000, 'active', 3000]],
    ['no state change', 'unconfirmed', [3000]],
  ])('%s is %s', async (_, expectedResult, steps) => {
    expect(await runHandOff(steps)).toBe(expectedResult);
    expect(openURL).toHaveBeenCalledWith(`tel:${PHONE}`);
  });

  test('a prompt dismissed with an error is canceled', async () => {
    rejectUrlAfter(1000);

    expect(await runHandOff(['inactive', 1000, 'active'])).toBe('canceled');
    expect(listeners.size).toBe(0);
  });

  test('a device without a dialer rejects', async () => {
    rejectUrlAfter(10);

    expect(await runHandOff([10])).toBe('rejected');
  });
});

describe('Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test.each<[string, string, Step[]]>([
    [
      'a brief return before the call screen',
      'pending',
      ['background', 200, 'active', 300, 'background', 60_000],
    ],
    [
      'a finished call',
      'returned',
      ['background', 200, 'active', 300, 'background', 60_000, 'active'],
    ],
    ['a call that fails immediately', 'returned', ['background', 1000, 'active', 3000]],
  ])('%s is %s', async (_, expectedResult, steps) => {
    expect(await runHandOff(steps)).toBe(expectedResult);
  });

  test('dials directly with CALL_PHONE', async () => {
    await runHandOff([]);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.CALL', {
      data: `tel:${PHONE}`,
    });
    expect(openURL).not.toHaveBeenCalled();
  });

  test.each(['denied', 'never_ask_again'] as const)(
    'opens tel: if CALL_PHONE is %s',
    async (status) => {
      jest.mocked(PermissionsAndroid.request).mockResolvedValue(status);

      await runHandOff([]);

      expect(openURL).toHaveBeenCalledWith(`tel:${PHONE}`);
      expect(startActivityAsync).not.toHaveBeenCalled();
    },
  );

  test('opens tel: if the launcher rejects', async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('Activity is already started'));

    await runHandOff([]);

    expect(openURL).toHaveBeenCalledWith(`tel:${PHONE}`);
  });
});
