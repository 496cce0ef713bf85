import { type Browser, type BrowserContextOptions, type Page } from '@playwright/test';

import { APP_URL } from './environment';
import type { ApiAccount } from '../../dev/accounts';

export async function createPhone(
  browser: Browser,
  account: ApiAccount | null,
  options?: BrowserContextOptions,
) {
  const localStorage = [
    { name: 'callstride.dev.injectedAccount', value: account ? JSON.stringify(account) : '' },
  ];
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
    ...options,
  });
  return context.newPage();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that stay mounted beneath the current one. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

/** Sets a dev panel switch, such as "Airplane mode" or "Deny location". It survives a reload. */
export async function setDeviceSwitch(page: Page, label: string, isOn: boolean) {
  await pressButton(page, 'Dev panel');
  await page.getByRole('switch', { name: label }).setChecked(isOn);
  await pressButton(page, 'Hide panel');
}
