import { createUniqueEmail } from '../../dev/accounts';
import { fetchSignInCode } from '../../dev/mailbox';
import { STAND_INS_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fillField, getText, openTab, pressButton, setDeviceSwitch } from '../support/phone';
import { pullRecords, pushContact, pushRecord } from '../support/records';

test(
  'a new account adds a contact with only a phone number',
  { tag: '@acceptance-01' },
  async ({ openPhone }) => {
    const email = createUniqueEmail();
    const phone = await openPhone(null);
    await fillField(phone, 'Work email', email);
    await pressButton(phone, 'Email me a code');
    await expect(getText(phone, 'Check your email')).toBeVisible();
    await fillField(phone, '6-digit code', await fetchSignInCode(STAND_INS_URL, email));
    await fillField(phone, 'Your name', 'Dana Whitfield');
    await fillField(phone, 'Company name', 'Whitfield Solar');
    await pressButton(phone, 'Get started');

    await pressButton(phone, 'New lead');
    await fillField(phone, 'Phone', '512 555 0142');
    await pressButton(phone, 'Save contact');
    await expect(getText(phone, 'Contact added')).toBeVisible();
    await pressButton(phone, 'Back');

    await expect(getText(phone, '0 tasks')).toBeVisible();
    await openTab(phone, 'Contacts');
    await expect(phone.getByRole('tab', { name: 'Leads', selected: true })).toBeVisible();
    await expect(getText(phone, '(512) 555-0142')).toBeVisible();
  },
);

test(
  'a call to a Do-Not-Call number is blocked and logged',
  { tag: '@acceptance-02' },
  async ({ manager, openPhone }) => {
    const contactId = await pushContact(manager, { phones: ['+15125550142'] });
    await pushRecord(manager, 'dncEntry', {
      phone: '+15125550142',
      addedAt: new Date().toISOString(),
    });
    const phone = await openPhone(manager, `/contacts/${contactId}`);

    await pressButton(phone, 'Call');

    await expect(getText(phone, 'On Do-Not-Call list')).toBeVisible();
    await expect
      .poll(() => pullRecords(manager, 'activity'))
      .toMatchObject([{ type: 'call', contactId, meta: { blocked: true } }]);
  },
);

test('an offline edit survives a restart and reaches a second device', async ({
  manager,
  openPhone,
}) => {
  const contactId = await pushContact(manager);
  const phone = await openPhone(manager, `/contacts/${contactId}`);
  const secondPhone = await openPhone(manager, '/contacts');
  await pressButton(phone, 'Edit contact');
  await setDeviceSwitch(phone, 'Airplane mode', true);

  await fillField(phone, 'Company', 'Northwind Realty');
  await pressButton(phone, 'Save contact');
  await expect(getText(phone, 'Details edited')).toBeVisible();
  await phone.reload();
  await expect(getText(phone, '1 pending')).toBeVisible();
  await setDeviceSwitch(phone, 'Airplane mode', false);

  await expect(getText(secondPhone, 'Northwind Realty')).toBeVisible();
});
