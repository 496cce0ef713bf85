import { expect, request } from '@playwright/test';

import { APP_URL } from './environment';

/** Waits for Metro's first bundle, so that its build time counts against no test. */
export default async function buildAppBundle() {
  const client = await request.newContext({ baseURL: APP_URL, timeout: 600_000 });
  await expect(() => client.get('/status')).toPass({ timeout: 120_000 });
  const html = await (await client.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await expect(await client.get(bundlePath)).toBeOK();
}
