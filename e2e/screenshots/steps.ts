import type { Page } from '@playwright/test';

import { getControl } from './controls';
import { API_URL } from '../support/environment';
import { pressButton } from '../support/phone';
import { waitUntilSettled } from '../support/waiting';

const CSV_TEXT = `First Name,Last Name,Phone,Email,Booth
Aisha,Evans,415-555-0101,aisha@example.com,12
Daniel,Brooks,415-555-0102,,7
,,415-555-0105,,
A.,Evans,,aisha@example.com,12`;

/** The translation key of a control to press, or a custom action. */
export type Step = string | ((page: Page) => Promise<unknown>);

export async function runSteps(page: Page, steps: Step[]) {
  for (const step of steps) {
    await waitUntilSettled(page);
    await (typeof step === 'string' ? getControl(page, step).click() : step(page));
  }
}

export function typeText(key: string, text: string): Step {
  return (page) => getControl(page, key).fill(text);
}

export function searchFor(text: string): Step {
  return (page) => page.getByRole('searchbox').last().fill(text);
}

export function pressFirst(role: 'checkbox' | 'radio'): Step {
  return (page) => page.getByRole(role).first().click();
}

export function chooseFirstOption(page: Page) {
  return page.getByRole('dialog').getByRole('radio').first().click();
}

export async function endCall(page: Page) {
  await pressButton(page, 'End call');
  await page.getByRole('dialog').waitFor();
}

/** The app's countdowns stop in the background. */
export function moveToBackground(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

export function scrollToEnd(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div'))
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
  });
}

export async function chooseCsvFile(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getControl(page, 'csvImport.chooseFile').click();
  const file = { name: 'Trade show.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV_TEXT) };
  await (await fileChooser).setFiles(file);
}

export function failReportRequests(page: Page) {
  return page.route(`${API_URL}/reports/**`, (route) => route.fulfill({ status: 500 }));
}

export async function submitImport(page: Page) {
  await getControl(page, 'csvImport.submit').click();
  await getControl(page, 'csvImport.viewContacts').waitFor();
}

export function rejectPushedOps(page: Page) {
  return page.route(`${API_URL}/sync/ops*`, (route) => {
    const { ops } = route.request().postDataJSON();
    return route.fulfill({
      json: { results: ops.map(() => ({ status: 403, code: 'forbidden' })) },
    });
  });
}

export function openCompletedCampaign(page: Page) {
  return page.getByRole('button', { name: 'Quote follow-up' }).click();
}

export function openDefaultContact(page: Page) {
  return page.getByRole('button', { name: 'Maya Alvarez' }).first().click();
}
