import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '../files';

const mockContents = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get size() {
      return mockContents.get(this.uri)?.length ?? 0;
    }
    create({ overwrite } = {}) {
      if (mockContents.has(this.uri) && !overwrite) throw new Error(`uri=${this.uri} exists`);
    }
    write(text) {
      mockContents.set(this.uri, text);
    }
  },
}));

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile(['text/csv'])).toBeNull();
});

test('the size is read from the file when the provider omits it', async () => {
  mockContents.set('file:///cache/leads.csv', 'Name\n');
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/leads.csv', name: 'leads.csv' }],
  });

  expect(await deviceFiles.pickFile(['text/csv'])).toMatchObject({
    name: 'leads.csv',
    sizeBytes: 5,
  });
});

test('writing replaces a file of the same name', async () => {
  await deviceFiles.writeTextFile('export.csv', 'text/csv', 'first');

  const file = await deviceFiles.writeTextFile('export.csv', 'text/csv', 'second');

  expect(mockContents.get(file.uri)).toBe('second');
});

test('sharing passes the MIME type that Android requires', async () => {
  await deviceFiles.shareFile(await deviceFiles.writeTextFile('export.csv', 'text/csv', ''));

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/export.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
