import { screen } from '@testing-library/react-native';

import { setPermissionDenied } from '@dev/deviceStore';
import { browserFiles } from '@dev/gateways/files';
import { inMemoryMediaStorage } from '@dev/gateways/mediaStorage';
import { buildLocalFile } from '@dev/testing/media';
import { buildContact } from '@dev/testing/records';
import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';

const contact = buildContact();

afterEach(() => jest.restoreAllMocks());

async function openPicker() {
  await renderApp(`/contacts/${contact.id}?tab=media`, {
    records: { contact: [contact] },
    gateways: { files: { ...browserFiles, pickFile: async () => buildLocalFile() } },
  });
  await pressControl('Attach media');
}

test('an upload shows its progress', async () => {
  jest
    .spyOn(inMemoryMediaStorage, 'uploadFile')
    .mockImplementation((_path, { onProgress }) => new Promise(() => onProgress(0.4)));
  await openPicker();

  await pressControl('Choose file');

  expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen();
});

test('a refused upload shows its reason and can be retried', async () => {
  jest
    .spyOn(inMemoryMediaStorage, 'uploadFile')
    .mockResolvedValueOnce({ status: 422, body: '{"code":"media_corrupt"}' });
  await openPicker();
  await pressControl('Choose file');
  await pressControl(/Upload failed/);
  await screen.findByText('This file is damaged or incomplete.');

  await pressControl('Retry upload');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test.each(['camera', 'microphone'])('with the %s denied, nothing can be captured', async (name) => {
  setPermissionDenied(name, true);

  await openPicker();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  expect(screen.queryByText(/Take photo|Record video|Voice note/)).toBeNull();
});

test('a link that is not http or https is refused beside its field', async () => {
  await openPicker();
  await pressControl('Web link');

  await fillField('Web address', 'ftp://example.com');
  await pressControl('Attach link');

  expect(await screen.findByText(/Enter a web address/)).toBeOnTheScreen();
});
