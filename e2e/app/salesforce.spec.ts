import { getSalesforceOrgUrl, submitForm } from '../../dev/salesforce';
import { PORT_BASE } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fillField, getText, pressButton } from '../support/phone';
import { pushContact } from '../support/records';

test('edits travel to and from Salesforce, and a further sync writes nothing', async ({
  manager,
  openPhone,
  request,
}) => {
  const orgUrl = getSalesforceOrgUrl(PORT_BASE, manager);
  const fetchJson = async (path: string) => (await request.get(`${orgUrl}/${path}`)).json();
  const contactId = await pushContact(manager);
  const phone = await openPhone(manager, '/settings/salesforce');
  const browserOpening = phone.context().waitForEvent('page');
  await pressButton(phone, 'Connect Salesforce');
  const browser = await browserOpening;
  await fillField(browser, 'Username', manager.member.email);
  await pressButton(browser, 'Allow');
  await pressButton(browser, 'Connect');
  await expect(getText(browser, 'Salesforce is connected')).toBeVisible();
  await browser.close();
  await expect(getText(phone, '1 contact linked')).toBeVisible();

  const [lead] = await fetchJson('records');
  await submitForm(`${orgUrl}/records/${lead.Id}`, { LastName: 'Ortega' });
  await phone.goto(`/contacts/${contactId}/edit`);
  await fillField(phone, 'First name', 'Mia');
  await pressButton(phone, 'Save contact');
  await expect(getText(phone, 'Contact saved')).toBeVisible();
  await phone.goto('/settings/salesforce');
  await pressButton(phone, 'Sync now');
  await expect(phone.getByLabel('Received: 1')).toBeVisible();
  await pressButton(phone, 'Sync now');
  await expect(phone.getByLabel('Received: 0')).toBeVisible();

  expect(await fetchJson('records')).toMatchObject([{ FirstName: 'Mia', LastName: 'Ortega' }]);
  expect(await fetchJson('usage')).toMatchObject({ apiWriteCount: 2 });
  await phone.goto('/contacts');
  await expect(getText(phone, 'Mia Ortega')).toBeVisible();
});
