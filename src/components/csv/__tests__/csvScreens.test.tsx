import { screen, waitFor } from '@testing-library/react-native';

import type { FileGateway } from '@/gateways/files';
import { buildContact } from '@dev/testing/records';
import { pressControl, renderApp } from '@dev/testing/renderApp';

function createFiles(bytes: Uint8Array = new Uint8Array()) {
  const file = {
    uri: 'file:///leads.csv',
    name: 'leads.csv',
    mimeType: 'text/csv',
    sizeBytes: bytes.length,
  };
  const sharedTexts: string[] = [];
  let writtenText = '';
  const files: FileGateway = {
    pickFile: async () => file,
    readBytes: async () => bytes,
    async writeTextFile(_name, _mimeType, text) {
      writtenText = text;
      return file;
    },
    shareFile: async () => void sharedTexts.push(writtenText),
  };
  return { files, sharedTexts };
}

async function pickFile(text: string, encoding: BufferEncoding = 'utf8') {
  const { files, sharedTexts } = createFiles(Buffer.from(text, encoding));
  await renderApp('/contacts/import', { gateways: { files } });
  await pressControl('Choose a file');
  return sharedTexts;
}

async function submitImport() {
  await pressControl('Continue');
  await pressControl('Import contacts');
}

test('previews the first five rows', async () => {
  await pickFile('Name\nAda\nBen\nCy\nDee\nEli\nFay');

  expect(await screen.findByText('Eli')).toBeOnTheScreen();
  expect(screen.queryByText('Fay')).toBeNull();
});

test.each([
  ['', /This file is empty/],
  ['PK\x03\x04', /This isn't a text file/],
  ['Phone,City\n415-555-0111,Austin', /This file has no name column/],
])('explains why %j cannot be imported', async (text, expectedMessage) => {
  await pickFile(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue', disabled: false })).toBeNull();
});

test('asks for the character set of a file that is not UTF-8', async () => {
  await pickFile('First Name,Last Name\nChloé,Dubois', 'latin1');
  await screen.findByText('This file is not UTF-8');

  await pressControl(/^Character set/);
  await pressControl('Western European (Windows)', 'radio');

  expect(await screen.findByText('Chloé Dubois')).toBeOnTheScreen();
});

test('imports a file without a header after it is mapped by hand', async () => {
  await pickFile('Maya,415-555-0111\nNoah,415-555-0112');

  await pressControl("Column 1: Don't import");
  await pressControl('Full name', 'radio');
  await submitImport();

  expect(await screen.findByText('2 contacts added')).toBeOnTheScreen();
});

test('shares the rows that were not imported, with their reasons', async () => {
  const sharedTexts = await pickFile('Name,City\nMaya,Austin\n,Waco');
  await submitImport();

  await pressControl('Share as CSV');

  await waitFor(() => expect(sharedTexts).toEqual(['\uFEFFName,City,Reason\r\n,Waco,No name']));
});

test.each(['active', 'past_due'] as const)(
  'exports the current tab while %s, and logs it',
  async (billingStatus) => {
    const { files, sharedTexts } = createFiles();
    const { api } = await renderApp('/contacts', {
      gateways: { files },
      organization: { billingStatus },
      records: { contact: [buildContact(), buildContact({ firstName: 'Noah', stage: 'client' })] },
    });

    await pressControl('Manage contacts');
    await pressControl('Export CSV');
    await pressControl('Leads');

    await waitFor(() => expect(api.getRecords('activity')).toMatchObject([{ type: 'export' }]));
    expect(sharedTexts[0]?.split('\r\n').slice(1)).toEqual([
      expect.stringMatching(/^Maya Alvarez,/),
    ]);
  },
);
