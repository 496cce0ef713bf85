import { createSignedInDevice } from '@dev/testing/device';
import { HttpError } from '@dev/testing/inMemoryApi';

let api, syncEngine, request;

beforeEach(async () => {
  const device = await createSignedInDevice();
  ({ api } = device);
  ({ syncEngine } = device.session);
  request = jest.spyOn(device.session.api, 'request');
  jest.useFakeTimers();
});

test('rule 3: a cycle does not start while another is running', async () => {
  api.delayMs = 5000;
  void syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  void syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  expect(request).toHaveBeenCalledTimes(1);
});

test('requests during a cycle share one further cycle', async () => {
  api.delayMs = 5000;
  void syncEngine.syncNow();

  for (let index = 0; index < 3; index += 1) {
    await jest.advanceTimersByTimeAsync(1000);
    syncEngine.requestSync();
  }
  await jest.advanceTimersByTimeAsync(60_000);

  expect(request).toHaveBeenCalledTimes(2);
});

test.each([
  [1, 1],
  [3, 2],
  [7, 3],
  [15, 4],
])('retries back off: after %d s there were %d attempts', async (elapsedSeconds, expectedCount) => {
  api.requestError = new HttpError(429, 'rate_limited');

  await syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(elapsedSeconds * 1000);

  expect(request).toHaveBeenCalledTimes(expectedCount);
});

test('sends no request while offline', async () => {
  syncEngine.setOnline(false);

  syncEngine.requestSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(request).not.toHaveBeenCalled();
});
