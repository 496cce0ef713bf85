import { type Browser, type Page, test as baseTest } from '@playwright/test';

import { getDemoAccount } from './demoAccounts';
import {
  createExpiredAccount,
  createLongPickerAccount,
  createProspectingAccount,
  createSalesforceAccount,
} from './preparedAccounts';
import { createManagerAccount, createUniqueEmail, signInThroughApi } from '../../dev/accounts';
import { PORT_BASE } from '../support/environment';
import { createPhone, setDeviceSwitch } from '../support/phone';
import { createPathResolver } from '../support/routes';
import { waitUntilLoaded } from '../support/waiting';

const PHONE_PROFILES = {
  manager: { getAccount: () => getDemoAccount('manager') },
  rep: { getAccount: () => getDemoAccount('rep') },
  offline: { getAccount: () => getDemoAccount('manager'), switches: ['Airplane mode'] },
  denied: {
    getAccount: () => getDemoAccount('rep'),
    switches: ['camera', 'microphone', 'contacts', 'location', 'notifications'].map(
      (permission) => `Deny ${permission}`,
    ),
  },
  'first-use': { getAccount: () => createManagerAccount(PORT_BASE) },
  'failed-sync': { getAccount: () => createManagerAccount(PORT_BASE) },
  'read-only': { getAccount: createExpiredAccount },
  'long-picker': { getAccount: createLongPickerAccount },
  prospecting: { getAccount: createProspectingAccount },
  salesforce: { getAccount: createSalesforceAccount },
  onboarding: { getAccount: () => signInThroughApi(PORT_BASE, createUniqueEmail()) },
  'signed-out': { getAccount: () => null },
};

export type ProfileName = keyof typeof PHONE_PROFILES;

interface Phone {
  profileName: ProfileName;
  page: Page;
  resolvePath(route: string): string;
}

async function startPhone(browser: Browser, profileName: ProfileName, locale: string) {
  const { getAccount, switches = [] } = PHONE_PROFILES[profileName];
  const account = await getAccount();
  const page = await createPhone(browser, account, { locale });
  await page.goto('/contacts');
  await waitUntilLoaded(page);
  for (const label of switches) await setDeviceSwitch(page, label, true);
  await page.addStyleTag({ content: '[aria-label="Dev panel"] { display: none }' });
  return { profileName, page, resolvePath: account ? await createPathResolver(account) : String };
}

/** `getPhone` keeps one phone open for as long as consecutive tests request the same profile. */
export const test = baseTest.extend<object, { getPhone(name: ProfileName): Promise<Phone> }>({
  getPhone: [
    async ({ browser }, provide, { project }) => {
      let phone: Phone | undefined;
      await provide(async (profileName) => {
        if (phone?.profileName === profileName) return phone;
        await phone?.page.context().close();
        phone = await startPhone(browser, profileName, project.use.locale);
        return phone;
      });
    },
    { scope: 'worker' },
  ],
});
