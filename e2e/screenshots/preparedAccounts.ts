// New organizations in the states that the demo company lacks.
import { createManagerAccount } from '../../dev/accounts';
import { authorizeSalesforce, getSalesforceOrgUrl, submitForm } from '../../dev/salesforce';
import { endTrial } from '../../dev/stores';
import { PORT_BASE, STAND_INS_URL } from '../support/environment';
import { pushContact, pushRecord, pushStaticList } from '../support/records';

export async function createExpiredAccount() {
  const account = await createManagerAccount(PORT_BASE);
  await pushContact(account);
  await endTrial(STAND_INS_URL, account.organization.id);
  return account;
}

/** Its calling hours last one minute, so that a call is outside them. */
export async function createProspectingAccount() {
  const account = await createManagerAccount(PORT_BASE);
  const callingHours = { callingStartMinute: 540, callingEndMinute: 541 };
  await pushRecord(account, 'organization', callingHours, account.organization.id);
  await pushRecord(account, 'campaign', {
    name: 'Trade show outreach',
    mode: 'prospecting',
    status: 'active',
    queue: [await pushContact(account, { company: 'Northwind Realty' })],
    createdAt: new Date().toISOString(),
  });
  return account;
}

export async function createSalesforceAccount() {
  const account = await createManagerAccount(PORT_BASE);
  await submitForm(`${getSalesforceOrgUrl(PORT_BASE, account)}/records`, { count: '24' });
  await submitForm(await authorizeSalesforce(account));
  return account;
}

/** It has more lists and templates than a picker shows at once. */
export async function createLongPickerAccount() {
  const account = await createManagerAccount(PORT_BASE);
  const contactId = await pushContact(account);
  for (let position = 1; position <= 30; position += 1) {
    await pushStaticList(account, `Territory ${position}`, [contactId]);
    const body = 'Hi {{firstName}}, your quote is ready.';
    await pushRecord(account, 'template', { name: `Offer ${position}`, channel: 'sms', body });
  }
  return account;
}
