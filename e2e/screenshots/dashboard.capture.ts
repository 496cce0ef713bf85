import { type Page, test } from '@playwright/test';

import { captureVariants } from './captureVariants';
import { getControl } from './controls';
import { runSteps, searchFor, type Step, typeText } from './steps';
import { fetchSignInCode } from '../../dev/mailbox';
import { TEST_LOGINS } from '../../dev/testLogins';
import { DASHBOARD_URL, STAND_INS_URL } from '../support/environment';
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

test('dashboard-sign-in', async ({ page }) => {
  await page.goto(DASHBOARD_URL);
  await waitUntilLoaded(page);
  await captureVariants(page, VIEWPORTS);
});

test.describe(() => {
  let page: Page;

  test.beforeAll(async ({ browser }) => {
    const { email } = TEST_LOGINS.manager;
    page = await browser.newPage({ reducedMotion: 'reduce', timezoneId: 'America/Chicago' });
    await page.goto(DASHBOARD_URL);
    await runSteps(page, [typeText('auth.workEmail', email), 'auth.sendCode', 'auth.code']);
    const code = await fetchSignInCode(STAND_INS_URL, email);
    await runSteps(page, [typeText('auth.code', code), 'auth.signIn']);
    await getControl(page, 'modules.team').waitFor();
  });

  for (const [name, path, steps = []] of SCENES) {
    test(`dashboard-${name}`, async () => {
      await page.goto(DASHBOARD_URL + path);
      await runSteps(page, [waitUntilLoaded, ...steps, waitUntilLoaded]);
      await captureVariants(page, VIEWPORTS);
    });
  }
});
