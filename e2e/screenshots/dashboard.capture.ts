import { test } from '@playwright/test';

import { captureVariants } from './captureVariants';
import { getDemoAccount } from './demoAccounts';
import { runSteps, searchFor, type Step } from './steps';
import { API_URL, DASHBOARD_URL } from '../support/environment';
import { waitUntilLoaded } from '../support/waiting';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

const SCENES: [name: string, path: string, steps?: Step[]][] = [
  ['overview', ''],
  ['contacts', 'contacts'],
  ['contacts-no-results', 'contacts', [searchFor('zzz')]],
  ['contacts-import', 'contacts/import'],
  ['team', 'team'],
  ['team-invite', 'team', ['team.invite']],
  ['check-ins', 'check-ins'],
  ['reports', 'reports'],
  ['finance', 'finance'],
  ['settings', 'settings'],
  ['delete-account', 'delete-account'],
];

test.use({ contextOptions: { reducedMotion: 'reduce' }, timezoneId: 'America/Chicago' });

test('dashboard-sign-in', async ({ page }) => {
  await page.goto(DASHBOARD_URL);
  await waitUntilLoaded(page);
  await captureVariants(page, VIEWPORTS);
});

for (const [name, path, steps = []] of SCENES) {
  test(`dashboard-${name}`, async ({ context, page }) => {
    const { token } = getDemoAccount('manager');
    await context.addCookies([{ name: 'callstride_session', value: token, url: API_URL }]);
    await page.goto(DASHBOARD_URL + path);
    await runSteps(page, [waitUntilLoaded, ...steps, waitUntilLoaded]);
    await captureVariants(page, VIEWPORTS);
  });
}
