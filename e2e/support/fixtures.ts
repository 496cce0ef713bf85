import { type BrowserContextOptions, type Page, test as baseTest } from '@playwright/test';

import { PORT_BASE } from './environment';
import { createPhone } from './phone';
import { type ApiAccount, createManagerAccount } from '../../dev/accounts';

interface Fixtures {
  /** The manager of a new, empty organization. */
  manager: ApiAccount;
  /** Opens the app on a new device, signed in as `account` or signed out. */
  openPhone(
    account: ApiAccount | null,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  manager: async ({}, provide) => provide(await createManagerAccount(PORT_BASE)),
  async openPhone({ browser }, provide) {
    const pages: Page[] = [];
    await provide(async (account, path = '/', options) => {
      const page = await createPhone(browser, account, options);
      pages.push(page);
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
  },
});

export { expect } from '@playwright/test';
