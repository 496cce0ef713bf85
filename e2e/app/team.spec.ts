import { createRepAccount, createUniqueEmail, signInThroughApi } from '../../dev/accounts';
import { fetchMessages } from '../../dev/mailbox';
import { endTrial } from '../../dev/stores';
import { PORT_BASE, STAND_INS_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fillField, getText, openTab, pressButton, setDeviceSwitch } from '../support/phone';
import { pullRecords, pushContact } from '../support/records';

test('an invited rep joins and is told of the leads assigned to them', async ({
  manager,
  openPhone,
}) => {
  const email = createUniqueEmail();
  await pushContact(manager);
  await pushContact(manager, { firstName: 'Daniel', lastName: 'Brooks', phones: [] });
  const managerPhone = await openPhone(manager, '/team');

  await pressButton(managerPhone, 'Invite your first rep');
  await fillField(managerPhone, 'Their work email', email);
  await pressButton(managerPhone, 'Send invitation');
  await expect
    .poll(() => fetchMessages(STAND_INS_URL, email))
    .toMatchObject([{ subject: 'Join Acme Sales on Callstride' }]);
  await pressButton(managerPhone, 'Assign leads');
  await managerPhone.getByRole('checkbox', { name: email }).click();
  await pressButton(managerPhone, 'Assign 2 contacts');
  await expect(getText(managerPhone, '0 of 2 contacts worked')).toBeVisible();

  const repPhone = await openPhone(await signInThroughApi(PORT_BASE, email));
  await fillField(repPhone, 'Your name', 'Priya Nair');
  await pressButton(repPhone, 'Get started');
  await expect(getText(repPhone, 'You have 2 new leads')).toBeVisible();
  await pressButton(repPhone, 'View');
  await expect(getText(repPhone, 'Daniel Brooks')).toBeVisible();
});

test(
  'a removed rep sees Access removed, and the manager gets their contacts',
  { tag: '@acceptance-11' },
  async ({ manager, openPhone }) => {
    const rep = await createRepAccount(PORT_BASE, manager, 'Ben Carter');
    const contactId = await pushContact(rep);
    const repPhone = await openPhone(rep, `/contacts/${contactId}`);
    await pressButton(repPhone, 'More');
    await setDeviceSwitch(repPhone, 'Airplane mode', true);
    await pressButton(repPhone, 'Do not call');
    await expect(getText(repPhone, '1 pending')).toBeVisible();
    const managerPhone = await openPhone(manager, '/team');

    await pressButton(managerPhone, /Ben Carter/);
    await openTab(managerPhone, 'Manage');
    await pressButton(managerPhone, 'Remove from team');
    await pressButton(managerPhone, 'Remove');
    await expect(getText(managerPhone, 'Former members')).toBeVisible();
    await repPhone.reload();
    await setDeviceSwitch(repPhone, 'Airplane mode', false);

    await expect(getText(repPhone, 'Access removed')).toBeVisible();
    await expect(getText(repPhone, /Maya Alvarez · \+15125550142/)).toBeVisible();
    expect(await pullRecords(manager, 'contact')).toMatchObject([
      { id: contactId, ownerId: manager.member.id },
    ]);
  },
);

test('a purchase ends read-only mode and the queued change arrives', async ({
  manager,
  openPhone,
}) => {
  const rep = await createRepAccount(PORT_BASE, manager, 'Ben Carter');
  const contactId = await pushContact(rep);
  const repPhone = await openPhone(rep, `/contacts/${contactId}`);
  await pressButton(repPhone, 'Edit contact');
  await setDeviceSwitch(repPhone, 'Airplane mode', true);
  await fillField(repPhone, 'Company', 'Northwind Realty');
  await pressButton(repPhone, 'Save contact');
  await expect(getText(repPhone, 'Details edited')).toBeVisible();
  await endTrial(STAND_INS_URL, manager.organization.id);
  await setDeviceSwitch(repPhone, 'Airplane mode', false);
  await pressButton(repPhone, 'Read-only until your team subscribes');
  await expect(getText(repPhone, '1 unsynced change')).toBeVisible();
  expect(await pullRecords(manager, 'contact')).toMatchObject([{ company: null }]);

  const managerPhone = await openPhone(manager, '/billing');
  await pressButton(managerPhone, /^Subscribe for/);
  await pressButton(managerPhone, 'Confirm purchase');

  await expect(getText(managerPhone, '2 of 3 seats used')).toBeVisible();
  await expect(getText(repPhone, 'Active subscription')).toBeVisible();
  await expect
    .poll(() => pullRecords(manager, 'contact'))
    .toMatchObject([{ company: 'Northwind Realty' }]);
});
