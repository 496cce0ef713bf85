import { setOffline } from '@dev/deviceStore';
import { createDevice } from '@dev/testing/device';
import { HttpError } from '@dev/testing/inMemoryApi';

import { createApiClient } from '../client';

async function requestHealth(handler) {
  const { api, gateways } = createDevice();
  api.setRoute('GET /health', handler);
  jest.useFakeTimers();
  const settlement = Promise.allSettled([createApiClient(gateways.http).request('get', '/health')]);
  await jest.runAllTimersAsync();
  return (await settlement)[0];
}

test('retries a 5xx response', async () => {
  const handler = jest.fn().mockRejectedValueOnce(new HttpError(502, 'server_error'));

  expect(await requestHealth(handler)).toMatchObject({ status: 'fulfilled' });
});

test('does not retry a 4xx response', async () => {
  const handler = jest.fn().mockRejectedValueOnce(new HttpError(403, 'forbidden'));

  expect(await requestHealth(handler)).toMatchObject({ reason: { code: 'forbidden' } });
});

test('reports an unreachable server with the code network', async () => {
  setOffline(true);

  expect(await requestHealth(jest.fn())).toMatchObject({ reason: { code: 'network' } });
});

test('sets a 15 s timeout', async () => {
  const adapter = jest.fn(async (config) => ({ config, status: 204, headers: {} }));

  await createApiClient({ baseURL: 'https://api.callstride.example', adapter }).request(
    'get',
    '/health',
  );

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});
