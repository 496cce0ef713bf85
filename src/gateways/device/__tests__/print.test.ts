import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { devicePrint } from '../print';

const HTML = '<html><head></head></html>';
const LAYOUT = { width: 595, height: 842, margin: 40 };

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    size = 2048;
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    async move(destination, { overwrite } = {}) {
      if (!overwrite) throw new Error(`uri=${destination.uri} exists`);
      this.uri = destination.uri;
    }
  },
}));

beforeEach(() => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/6F1C.pdf', numberOfPages: 1 });
});

test('the PDF replaces an earlier file with the requested name', async () => {
  expect(await devicePrint.createPdf('INV-0001.pdf', HTML, LAYOUT)).toEqual({
    uri: 'file:///cache/INV-0001.pdf',
    name: 'INV-0001.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
  });
});

test('only Android gets the margins as CSS, so that iOS does not apply them twice', async () => {
  await devicePrint.createPdf('INV-0001.pdf', HTML, LAYOUT);

  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect(html.includes('margin: 40pt')).toBe(Platform.OS === 'android');
  expect(margins.top).toBe(40);
});

test('closing the iOS preview is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(devicePrint.previewPdf({ uri: 'file:///a.pdf' })).resolves.toBeUndefined();
});

test('an unreadable file is an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_INVALID_URL' });

  await expect(devicePrint.previewPdf({ uri: 'file:///a.pdf' })).rejects.toEqual({
    code: 'ERR_INVALID_URL',
  });
});
