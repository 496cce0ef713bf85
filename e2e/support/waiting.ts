import { expect, type Page } from '@playwright/test';

const QUIET_PERIOD_MS = 150;

/** Waits until the DOM has not changed for QUIET_PERIOD_MS. */
export function waitUntilSettled(page: Page) {
  return page.evaluate(async (quietPeriodMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
    }
    observer.disconnect();
  }, QUIET_PERIOD_MS);
}

export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
  await waitUntilSettled(page);
}
