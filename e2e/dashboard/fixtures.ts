import { expect, type Page } from '@playwright/test';

import { fetchSignInCode } from '../../dev/mailbox';
import { DASHBOARD_URL, STAND_INS_URL } from '../support/environment';
import { test as baseTest } from '../support/fixtures';
import { fillField, pressButton } from '../support/phone';

export async function submitSignIn(page: Page, email: string) {
  await fillField(page, 'Work email', email);
  await pressButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillField(page, '6-digit code', await fetchSignInCode(STAND_INS_URL, email));
  await pressButton(page, 'Sign in');
}

export async function openLink(page: Page, name: string) {
  await page.getByRole('link', { name, exact: true }).first().click();
}

/** `dashboard` is a page on the overview, signed in as `manager`. */
export const test = baseTest.extend<{ dashboard: Page }>({
  baseURL: DASHBOARD_URL,
  async dashboard({ page, manager }, provide) {
    await page.goto('');
    await submitSignIn(page, manager.member.email);
    await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
    await provide(page);
  },
});

export { expect };
