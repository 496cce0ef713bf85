import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { createRepAccount, createUniqueEmail } from '../../dev/accounts';
import { PORT_BASE } from '../support/environment';
import { fillField, getButton, pressButton } from '../support/phone';
import { pushContact, pushRecord } from '../support/records';

test('an invitation is revoked only after a confirmation', async ({ dashboard }) => {
  const email = createUniqueEmail();
  await dashboard.goto('team');
  await pressButton(dashboard, 'Invite rep');
  await fillField(dashboard, 'Work email', email);
  await pressButton(dashboard, 'Send invitation');

  await pressButton(dashboard, `Actions for ${email}`);
  await dashboard.getByRole('menuitem', { name: 'Revoke invitation' }).click();
  await expect(dashboard.getByRole('dialog')).toContainText(email);
  await pressButton(dashboard, 'Revoke');

  await expect(dashboard.getByText(email)).toHaveCount(0);
});

test("closing a member's dialog returns the focus to their menu", async ({
  dashboard,
  manager,
}) => {
  await createRepAccount(PORT_BASE, manager, 'Ben Carter');
  await dashboard.goto('team');
  const menuButton = getButton(dashboard, 'Actions for Ben Carter');
  await menuButton.press('Enter');
  await dashboard.getByRole('menuitem', { name: 'Remove from team' }).press('Enter');

  await getButton(dashboard, 'Cancel').press('Enter');

  await expect(menuButton).toBeFocused();
});

test('the productivity download includes the percentage', async ({ dashboard, manager }) => {
  const contactId = await pushContact(manager);
  await pushContact(manager, { firstName: 'Noah' });
  const at = new Date().toISOString();
  await pushRecord(manager, 'activity', { type: 'call', contactId, outcome: 'connected', at });
  await dashboard.goto('reports');
  const card = dashboard.getByRole('region', { name: 'Productivity' });

  const [download] = await Promise.all([
    dashboard.waitForEvent('download'),
    card.getByRole('button', { name: 'Download CSV' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/Productivity\r\n.*,2,1,50%$/);
});
