import { setOffline } from '@dev/deviceStore';
import { inMemoryMediaStorage } from '@dev/gateways/mediaStorage';
import { createSignedInDevice } from '@dev/testing/device';
import { attachFile, buildLocalFile, buildMediaAsset } from '@dev/testing/media';
import { buildContact } from '@dev/testing/records';

import { fetchMediaLink, openMediaUrl } from '../media';
import {
  deleteOrphanedMediaFiles,
  findThumbnailUri,
  getMediaFile,
  storeMediaFile,
} from '../mediaFiles';
import { pullChanges } from '../sync/pull';

const contact = buildContact();
const photo = buildMediaAsset({ type: 'image', name: 'Roof.jpg', mimeType: 'image/jpeg' });
const pendingAsset = buildMediaAsset({ uploadState: 'pending' });

afterEach(() => jest.restoreAllMocks());

async function createDeviceWithMedia() {
  const device = await createSignedInDevice({
    records: { contact: [contact], mediaAsset: [photo, pendingAsset] },
  });
  return { ...device, downloadFile: jest.spyOn(inMemoryMediaStorage, 'downloadFile') };
}

test('a downloaded file opens offline', async () => {
  const { session } = await createDeviceWithMedia();
  const downloadedFile = await getMediaFile(session, photo);

  setOffline(true);

  expect(await getMediaFile(session, photo)).toEqual(downloadedFile);
});

test.each([
  [photo, 'network'],
  [pendingAsset, 'media_not_uploaded'],
])('an unavailable file reports its reason (case %#)', async (asset, code) => {
  const { session } = await createDeviceWithMedia();
  setOffline(true);

  await expect(getMediaFile(session, asset)).rejects.toMatchObject({ code });
});

test('a thumbnail does not download the full image', async () => {
  const { session, downloadFile } = await createDeviceWithMedia();

  await findThumbnailUri(session, photo);

  expect(downloadFile.mock.calls.map(([, request]) => request.url)).toEqual([
    `https://api.callstride.example/media/${photo.id}/thumbnail`,
  ]);
});

test('an empty file is refused', async () => {
  const { session } = await createDeviceWithMedia();

  const storing = storeMediaFile(session, buildLocalFile({ sizeBytes: 0 }));

  await expect(storing).rejects.toMatchObject({ code: 'media_empty' });
});

test('cleanup deletes abandoned drafts and removed assets, and keeps the rest', async () => {
  const { session, api } = await createDeviceWithMedia();
  const attachedId = await attachFile(session, contact.id);
  await storeMediaFile(session, buildLocalFile());
  await getMediaFile(session, photo);
  api.removeRecord('mediaAsset', photo.id);
  await pullChanges(session);

  await deleteOrphanedMediaFiles(session);

  expect(await inMemoryMediaStorage.listDirectory(session.memberId)).toEqual([attachedId]);
});

test('a new asset is synced before its link is requested', async () => {
  const { session, api } = await createDeviceWithMedia();
  const assetId = await attachFile(session, contact.id);
  api.setRoute(`GET /media/${assetId}/link`, () => ({
    url: api.getRecords('mediaAsset').at(-1)?.id,
  }));

  expect((await fetchMediaLink(session, assetId)).url).toBe(assetId);
});

test('a link with another scheme is not opened', async () => {
  const { session } = await createDeviceWithMedia();

  await expect(openMediaUrl(session, 'tel:+15125550142')).rejects.toMatchObject({
    code: 'url_not_allowed',
  });
});
