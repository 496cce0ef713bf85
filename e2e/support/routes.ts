import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { waitUntilLoaded } from './waiting';
import type { ApiAccount } from '../../dev/accounts';

const ROUTES_DIRECTORY = join(__dirname, '../../src/app');

/** Selects the record that fills `[id]`, by the first segment of the route. */
const RECORD_SELECTORS = {
  'bulk-send': ({ bulkSend }) => bulkSend[0],
  campaigns: ({ campaign }, memberId) =>
    campaign.find(({ status, ownerId }) => status === 'active' && ownerId === memberId),
  contacts: ({ contact, mediaAsset }) => contact.find(({ id }) => id === mediaAsset[0].contactId),
  invoices: ({ invoice }, _memberId, route) =>
    invoice.find(({ status }) => status === (route.endsWith('/edit') ? 'draft' : 'partially_paid')),
  items: ({ item }) => item[0],
  lists: ({ contactList }) => contactList[0],
  media: ({ mediaAsset }) => mediaAsset[0],
  tasks: ({ task }) => task[0],
  team: ({ member }) => member.find(({ role, status }) => role === 'rep' && status === 'active'),
  templates: ({ template }) => template[0],
};

/** Returns the route of every screen file in src/app, such as "/contacts/[id]/edit". */
export function listRoutes() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();
}

/** Returns the routes that a signed-in member can open. */
export function listMemberRoutes() {
  return listRoutes().filter((route) => route !== '/sign-in');
}

/** Returns a function that replaces `[id]` in a route with the id of a record of `account`. */
export async function createPathResolver(account: ApiAccount) {
  const { records } = await account.api.request('get', '/sync', { query: { limit: 5000 } });
  return (route: string) =>
    route.replace('[id]', () => {
      const record = RECORD_SELECTORS[route.split('/')[1]]?.(records, account.member.id, route);
      if (!record) throw new Error(`RECORD_SELECTORS selects no record for route=${route}`);
      return record.id;
    });
}

/** Opens `path` as a deep link does, without loading the bundle again. */
export async function openPath(page: Page, path: string) {
  const previousHeading = await page.getByRole('heading').first().elementHandle();
  await page.evaluate((target) => {
    const url = new URL(target, location.origin);
    // With an unchanged URL, the router would keep the screen mounted, and its sheets open.
    url.searchParams.set('navigationId', crypto.randomUUID());
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await previousHeading.waitForElementState('hidden');
  await waitUntilLoaded(page);
}
