import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, pressButton, setDeviceSwitch } from '../support/phone';
import { pullRecords, pushContact } from '../support/records';

test('a dynamic list gains a contact that another device adds', async ({ manager, openPhone }) => {
  await pushContact(manager, { firstName: 'Maya', city: 'Austin' });
  await pushContact(manager, { firstName: 'Noah', city: 'Dallas' });
  const phone = await openPhone(manager, '/lists/new');
  await fillField(phone, 'List name', 'Austin leads');
  await phone.getByRole('checkbox', { name: 'Austin' }).click();
  await expect(getText(phone, '1 contact matches')).toBeVisible();
  await pressButton(phone, 'Save list');
  await expect
    .poll(() => pullRecords(manager, 'contactList'))
    .toMatchObject([{ criteria: { cities: ['Austin'] } }]);

  await pushContact(manager, { firstName: 'Priya', city: 'AUSTIN' });

  await expect(getText(phone, 'Priya Alvarez')).toBeVisible();
  await expect(getText(phone, 'Noah Alvarez')).toBeHidden();
});

test('a photo taken offline survives a restart and reaches another device', async ({
  manager,
  openPhone,
}) => {
  const mediaPath = `/contacts/${await pushContact(manager)}?tab=media`;
  const phone = await openPhone(manager, mediaPath);
  await expect(getButton(phone, 'Attach media')).toBeVisible();
  await setDeviceSwitch(phone, 'Airplane mode', true);
  await pressButton(phone, 'Attach media');
  await pressButton(phone, 'Take photo');
  await pressButton(phone, 'Capture');
  await expect(getText(phone, 'Pending')).toBeVisible();

  await phone.reload();
  await setDeviceSwitch(phone, 'Airplane mode', false);

  await expect(getText(phone, 'Uploaded')).toBeVisible();
  const otherPhone = await openPhone(manager, mediaPath);
  await pressButton(otherPhone, /^Photo/);
  await expect(otherPhone.getByRole('img', { name: /^Photo/ })).toHaveJSProperty(
    'naturalWidth',
    960,
  );
});
