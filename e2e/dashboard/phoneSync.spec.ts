import { expect, openLink, test } from './fixtures';
import { createRepAccount } from '../../dev/accounts';
import { PORT_BASE } from '../support/environment';
import { fillField, getText, openTab, pressButton } from '../support/phone';
import { pushContact } from '../support/records';

const LEADS_CSV = 'Name,Phone\nMaya Alvarez,512-555-0142\nNoah Fischer,512-555-0143\n';

test("imported and assigned leads reach the rep's phone", async ({
  dashboard,
  manager,
  openPhone,
}) => {
  const phone = await openPhone(
    await createRepAccount(PORT_BASE, manager, 'Jordan Okafor'),
    '/contacts',
  );
  await dashboard.goto('contacts/import');
  await dashboard
    .locator('input[type=file]')
    .setInputFiles({ name: 'leads.csv', mimeType: 'text/csv', buffer: Buffer.from(LEADS_CSV) });
  await pressButton(dashboard, 'Import contacts');
  await openLink(dashboard, 'View contacts');

  await dashboard.getByRole('checkbox', { name: 'Select everyone on this page' }).check();
  await pressButton(dashboard, 'Assign');
  await dashboard.getByRole('checkbox', { name: 'Jordan Okafor' }).check();
  await pressButton(dashboard, 'Assign');

  await expect(getText(phone, /^(Maya Alvarez|Noah Fischer)$/)).toHaveCount(2);
});

test("a rep's call and check-in appear in the feed without a reload", async ({
  dashboard,
  manager,
  openPhone,
}) => {
  const rep = await createRepAccount(PORT_BASE, manager, 'Jordan Okafor');
  await pushContact(rep);
  const phone = await openPhone(rep, '/contacts');

  await pressButton(phone, 'Call Maya Alvarez');
  await pressButton(phone, 'End call');
  await pressButton(phone, 'Voicemail');
  await openTab(phone, 'Home');
  await pressButton(phone, 'Check in');
  await pressButton(phone, 'Check in here');

  const feedEntries = dashboard
    .getByRole('region', { name: 'Live activity' })
    .getByRole('listitem');
  await expect(feedEntries).toContainText([/Check-in.*Jordan Okafor/, /Voicemail.*Maya Alvarez/]);
});

test('an edit in the side panel reaches the phone', async ({ dashboard, manager, openPhone }) => {
  const contactId = await pushContact(manager);
  const phone = await openPhone(manager, '/contacts');
  await dashboard.goto(`contacts?contact=${contactId}`);

  await openTab(dashboard, 'Details');
  await fillField(dashboard, 'Company', 'Northwind Realty');
  await pressButton(dashboard, 'Save contact');

  await expect(getText(phone, 'Northwind Realty')).toBeVisible();
});
