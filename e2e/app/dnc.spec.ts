import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { fillField, getText, pressButton } from '../support/phone';
import { pullRecords, pushContact } from '../support/records';

test('an imported registry file blocks a contact', async ({ manager, openPhone }) => {
  await pushContact(manager, { phones: ['+15125550142'] });
  const phone = await openPhone(manager, '/dnc/import');
  const fileChooser = phone.waitForEvent('filechooser');
  const buffer = Buffer.from('512,5550142\r\n415,5550111\r\n');

  await pressButton(phone, 'Choose a file');
  await (await fileChooser).setFiles({ name: 'registry.txt', mimeType: 'text/plain', buffer });
  await pressButton(phone, 'Block 2 numbers');
  await expect.poll(() => pullRecords(manager, 'dncEntry')).toHaveLength(2);
  await phone.goto('/contacts');
  await pressButton(phone, 'Call Maya Alvarez');

  await expect(getText(phone, 'On Do-Not-Call list')).toBeVisible();
});

test('a number is added, exported and removed', async ({ manager, openPhone }) => {
  const phone = await openPhone(manager, '/dnc');
  await expect(getText(phone, 'No blocked numbers')).toBeVisible();

  await pressButton(phone, 'Add a number');
  await fillField(phone, 'Phone', '512 555 0142');
  await pressButton(phone, 'Wrong number');
  await pressButton(phone, 'Block this number');
  await expect.poll(() => pullRecords(manager, 'dncEntry')).toHaveLength(1);

  const download = phone.waitForEvent('download');
  await pressButton(phone, 'Import and export');
  await pressButton(phone, 'Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `"'+15125550142",Wrong number`,
  );

  await pressButton(phone, 'Remove (512) 555-0142');
  await pressButton(phone, 'Allow calls');
  await expect.poll(() => pullRecords(manager, 'dncEntry')).toEqual([]);
});
