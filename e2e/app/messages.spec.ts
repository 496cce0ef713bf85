import { createUniqueEmail } from '../../dev/accounts';
import { fetchMessages } from '../../dev/mailbox';
import { STAND_INS_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, pressButton, setDeviceSwitch } from '../support/phone';
import { pullRecords, pushContact, pushRecord, pushStaticList } from '../support/records';

test(
  'a 200-character template previews as 2 segments, merged for the first recipient',
  { tag: '@acceptance-10' },
  async ({ manager, openPhone }) => {
    const body = 'Hi {{firstName}}, your policy renews soon.'.padEnd(200, ' Call us today.');
    await pushRecord(manager, 'template', { name: 'Renewal', channel: 'sms', body });
    const listId = await pushStaticList(manager, 'Renewals', [
      await pushContact(manager, { firstName: 'Ana', phones: ['+15125550101'], dnc: true }),
      await pushContact(manager, { firstName: 'Maya', phones: ['+15125550102'] }),
      await pushContact(manager, { firstName: 'Omar', phones: ['+15125550103'] }),
    ]);
    const phone = await openPhone(manager, `/bulk-send?listId=${listId}`);
    await expect(getButton(phone, 'List: Renewals')).toBeVisible();
    await expect(getText(phone, /^Downloading your data/)).toBeHidden();

    await pressButton(phone, 'Template: Choose');
    await phone.getByRole('radio', { name: 'Renewal' }).click();

    await expect(getText(phone, '2 segments')).toBeVisible();
    await expect(getText(phone, body.replace('{{firstName}}', 'Maya'))).toBeVisible();
    await expect(getButton(phone, 'Send 2 texts')).toBeEnabled();
  },
);

test('a bulk email confirmed offline arrives once each, merged, with its attachment', async ({
  manager,
  openPhone,
}) => {
  const [mayaEmail, omarEmail] = [createUniqueEmail(), createUniqueEmail()];
  const listId = await pushStaticList(manager, 'Renewals', [
    await pushContact(manager, { firstName: 'Maya', email: mayaEmail }),
    await pushContact(manager, { firstName: 'Omar', email: omarEmail }),
  ]);
  const phone = await openPhone(manager, '/templates');
  await expect(getText(phone, 'Introduction')).toBeVisible();
  await setDeviceSwitch(phone, 'Airplane mode', true);

  await getText(phone, 'Introduction').click();
  await fillField(phone, 'Subject', 'Rates for {{firstName}}');
  await pressButton(phone, 'Add an attachment');
  const fileChooser = phone.waitForEvent('filechooser');
  await pressButton(phone, 'Choose file');
  await (
    await fileChooser
  ).setFiles({ name: 'Rates.txt', mimeType: 'text/plain', buffer: Buffer.from('Auto: 84') });
  await expect(getText(phone, 'Rates.txt').first()).toBeVisible();
  await pressButton(phone, 'Save template');
  await expect(getText(phone, 'Template saved')).toBeVisible();

  await phone.goto(`/bulk-send?listId=${listId}`);
  await phone.getByRole('radio', { name: 'Email' }).click();
  await pressButton(phone, 'Add postal address');
  await fillField(phone, 'Postal address', '600 Congress Ave');
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Template: Choose');
  await phone.getByRole('radio', { name: 'Introduction' }).click();
  await pressButton(phone, 'Send 2 emails');
  await pressButton(phone, 'Start sending');
  await expect(getText(phone, '0 of 2')).toBeVisible();
  await setDeviceSwitch(phone, 'Airplane mode', false);

  await expect(getText(phone, '2 of 2')).toBeVisible();
  const text = expect.stringContaining('600 Congress Ave');
  expect(await fetchMessages(STAND_INS_URL, mayaEmail)).toMatchObject([
    { subject: 'Rates for Maya', text, attachments: ['Rates.txt'] },
  ]);
  const omarMessages = await fetchMessages(STAND_INS_URL, omarEmail);
  expect(omarMessages).toMatchObject([{ subject: 'Rates for Omar', attachments: ['Rates.txt'] }]);

  await phone.goto(omarMessages[0].headers['List-Unsubscribe'].slice(1, -1));
  await pressButton(phone, 'Unsubscribe');
  await expect(getText(phone, "You're unsubscribed")).toBeVisible();
  expect(await pullRecords(manager, 'emailOptOut')).toMatchObject([{ email: omarEmail }]);
});
