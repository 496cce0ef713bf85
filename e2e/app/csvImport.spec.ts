import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/phone';
import { pullRecords, pushContact } from '../support/records';

const CSV_TEXT = `First Name,Last Name,Phone,Email
Aisha,Evans,415-555-0101,aisha@example.com
Daniel,Brooks,415-555-0102,
Lucas,Dubois,415-555-0103,
Maya,Alvarez,(512) 555-0142,
Noah,Fischer,415-555-0104,
,,415-555-0105,
Priya,Chen,415-555-0106,
A.,Evans,,AISHA@example.com
Rosa,Marin,415-555-0107,
Tom,Okoye,415-555-0108,`;

test(
  'a CSV with duplicates and a missing name is imported into a list',
  { tag: '@acceptance-07' },
  async ({ manager, openPhone }) => {
    await pushContact(manager, { phones: ['+15125550142'] });
    const phone = await openPhone(manager, '/contacts');
    await pressButton(phone, 'Manage contacts');
    await phone.getByRole('dialog').getByRole('button', { name: 'Import CSV' }).click();

    const fileChooser = phone.waitForEvent('filechooser');
    await pressButton(phone, 'Choose a file');
    const file = { name: 'Trade show.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV_TEXT) };
    await (await fileChooser).setFiles(file);
    await pressButton(phone, 'Continue');
    await pressButton(phone, 'List: No list');
    await phone.getByRole('radio', { name: 'New list' }).click();
    await pressButton(phone, 'Import contacts');

    await expect(phone.getByLabel('Imported: 7')).toBeVisible();
    await expect(phone.getByLabel('Skipped: 2')).toBeVisible();
    await expect(phone.getByLabel('Invalid: 1')).toBeVisible();
    await expect.poll(() => pullRecords(manager, 'listMembership')).toHaveLength(8);
    await pressButton(phone, 'View contacts');
    await expect(getText(phone, 'Aisha Evans')).toBeVisible();
  },
);
