import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { fillField, openTab, pressButton } from '../support/phone';
import { pushContact } from '../support/records';

test('a search survives a reload', async ({ dashboard, manager }) => {
  await pushContact(manager, { firstName: 'Chloé' });
  await pushContact(manager, { firstName: 'Noah' });
  await dashboard.goto('contacts');

  await dashboard.getByRole('searchbox').pressSequentially('chloe');
  await expect(dashboard).toHaveURL(/q=chloe/);
  await dashboard.reload();

  await expect(dashboard.getByRole('button', { name: /Alvarez/ })).toHaveText([/Chloé/]);
});

test('a failed save keeps the input', async ({ dashboard, manager }) => {
  await dashboard.goto(`contacts?contact=${await pushContact(manager)}`);
  await openTab(dashboard, 'Details');
  await dashboard.route('**/sync/ops', (route) => route.abort());

  await fillField(dashboard, 'Company', 'Northwind Realty');
  await pressButton(dashboard, 'Save contact');

  await expect(dashboard.getByRole('alert')).toContainText("Can't reach Callstride");
  await expect(dashboard.getByLabel('Company')).toHaveValue('Northwind Realty');
});

test('markup in a name stays text', async ({ dashboard, manager }) => {
  await pushContact(manager, { firstName: '<b>Maya</b>' });

  await dashboard.goto('contacts');

  await expect(dashboard.getByText('<b>Maya</b> Alvarez')).toBeVisible();
});

test('Export CSV downloads the contacts', async ({ dashboard, manager }) => {
  await pushContact(manager, { firstName: 'Chloé' });
  await dashboard.goto('contacts');

  const [download] = await Promise.all([
    dashboard.waitForEvent('download'),
    pressButton(dashboard, 'Export CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Chloé,Alvarez');
});
