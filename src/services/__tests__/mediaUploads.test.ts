import { MAX_MEDIA_BYTES } from '@/domain/media';
import { inMemoryMediaStorage } from '@dev/gateways/mediaStorage';
import { createSignedInDevice } from '@dev/testing/device';
import { attachFile } from '@dev/testing/media';
import { buildContact } from '@dev/testing/records';

import { getAccount } from '../account';
import { deleteMediaAsset } from '../media';
import { deleteMediaFiles, deleteOrphanedMediaFiles } from '../mediaFiles';
import { findMediaAsset, getUploadState } from '../mediaQueries';
import { startMediaUploader } from '../mediaUploader';
import { retryMediaUpload, uploadPendingMedia } from '../mediaUploads';
import type { Session } from '../session';
import { pullChanges } from '../sync/pull';
import { pushPendingOps } from '../sync/push';

const contact = buildContact();
const CORRUPT_RESPONSE = { status: 422, body: '{"code":"media_corrupt"}' };

afterEach(() => jest.restoreAllMocks());

async function createDeviceWithUpload(sizeBytes = 2048) {
  const device = await createSignedInDevice({ records: { contact: [contact] } });
  const assetId = await attachFile(device.session, contact.id, { sizeBytes });
  await pushPendingOps(device.session);
  return { ...device, assetId, uploadFile: jest.spyOn(inMemoryMediaStorage, 'uploadFile') };
}

async function getAsset({ database }: Session, assetId: string) {
  return (await findMediaAsset(database.db, assetId))!;
}

test('a queued file is posted with its id and the token', async () => {
  const { session, assetId, uploadFile } = await createDeviceWithUpload();

  await uploadPendingMedia(session);

  expect(uploadFile.mock.calls[0]?.[1]).toMatchObject({
    url: 'https://api.callstride.example/media',
    headers: { Authorization: 'Bearer test-token' },
    parameters: { id: assetId },
  });
  expect(getUploadState(await getAsset(session, assetId))).toBe('uploaded');
});

test('a file waits until its record has synced', async () => {
  const { session } = await createDeviceWithUpload();
  const unsyncedId = await attachFile(session, contact.id);

  await uploadPendingMedia(session);

  expect(getUploadState(await getAsset(session, unsyncedId))).toBe('pending');
});

test('a smaller file is uploaded first', async () => {
  const { session, assetId, uploadFile } = await createDeviceWithUpload(50_000_000);
  const smallAssetId = await attachFile(session, contact.id);
  await pushPendingOps(session);

  await uploadPendingMedia(session);

  expect(uploadFile.mock.calls.map(([, request]) => request.parameters.id)).toEqual([
    smallAssetId,
    assetId,
  ]);
});

test.each([401, 402, 429, 503])('status %i leaves the file pending', async (status) => {
  const { session, assetId, uploadFile } = await createDeviceWithUpload();
  uploadFile.mockResolvedValue({ status, body: '' });

  await expect(uploadPendingMedia(session)).rejects.toThrow(`status=${status}`);

  expect(getUploadState(await getAsset(session, assetId))).toBe('pending');
});

test.each([
  [CORRUPT_RESPONSE, 'media_corrupt'],
  [{ status: 413, body: '<html>' }, 'request_too_large'],
])('refusal %j keeps the file and its reason', async (response, errorCode) => {
  const { session, assetId, uploadFile } = await createDeviceWithUpload();
  uploadFile.mockResolvedValue(response);

  await uploadPendingMedia(session);

  expect((await getAsset(session, assetId)).upload).toMatchObject({ errorCode });
  expect(await inMemoryMediaStorage.listDirectory(session.memberId)).toEqual([assetId]);
});

test('a manual retry uploads a refused file', async () => {
  const { session, assetId, uploadFile } = await createDeviceWithUpload();
  uploadFile.mockResolvedValueOnce(CORRUPT_RESPONSE);
  await uploadPendingMedia(session);

  await retryMediaUpload(session, assetId);
  await uploadPendingMedia(session);

  expect(getUploadState(await getAsset(session, assetId))).toBe('uploaded');
});

test('an oversized file fails without being sent', async () => {
  const { session, assetId, uploadFile } = await createDeviceWithUpload(MAX_MEDIA_BYTES + 1);

  await uploadPendingMedia(session);

  expect((await getAsset(session, assetId)).upload?.errorCode).toBe('media_too_large');
  expect(uploadFile).not.toHaveBeenCalled();
});

test('a file that is gone from the phone fails instead of blocking the queue', async () => {
  const { session, assetId } = await createDeviceWithUpload();
  await deleteMediaFiles(session, assetId);

  await uploadPendingMedia(session);

  expect((await getAsset(session, assetId)).upload?.errorCode).toBe('media_missing');
});

test('a file is still uploaded after its contact is reassigned', async () => {
  const { session, api, assetId, uploadFile } = await createDeviceWithUpload();
  api.removeRecord('mediaAsset', assetId);
  await pullChanges(session);
  await deleteOrphanedMediaFiles(session);

  await uploadPendingMedia(session);

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('uploads wait while the organization is read-only', async () => {
  const { session, api, db, uploadFile } = await createDeviceWithUpload();
  const { organization } = await getAccount(db, session.memberId);
  api.saveRecord('organization', { ...organization, billingStatus: 'canceled' });
  await pullChanges(session);

  await uploadPendingMedia(session);

  expect(uploadFile).not.toHaveBeenCalled();
});

test('deleting an asset cancels its upload and deletes its file', async () => {
  const { session, assetId, uploadFile } = await createDeviceWithUpload();

  await deleteMediaAsset(session, await getAsset(session, assetId));
  await pushPendingOps(session);
  await uploadPendingMedia(session);

  expect(uploadFile).not.toHaveBeenCalled();
  expect(await inMemoryMediaStorage.listDirectory(session.memberId)).toEqual([]);
});

describe('the uploader', () => {
  async function startUploader(uploadResult: () => Promise<never>) {
    const device = await createDeviceWithUpload();
    const { syncEngine } = device.session;
    device.uploadFile.mockImplementation(uploadResult);
    jest.useFakeTimers();
    const session = { ...device.session, requestSync: () => syncEngine.requestSync() };
    const stopUploader = startMediaUploader(session, () => undefined);
    session.requestSync();
    await jest.advanceTimersByTimeAsync(1000);
    return { ...device, session, stopUploader };
  }

  test('does not delay sync during a transfer', async () => {
    const { session, api, uploadFile } = await startUploader(() => new Promise(() => undefined));

    await attachFile(session, contact.id);
    await jest.advanceTimersByTimeAsync(1000);

    expect(api.getRecords('mediaAsset')).toHaveLength(2);
    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  test('retries a network failure after 5, 10 and 20 seconds', async () => {
    const { uploadFile } = await startUploader(() => Promise.reject(new Error('Connection reset')));

    await jest.advanceTimersByTimeAsync(40_000);

    expect(uploadFile).toHaveBeenCalledTimes(4);
  });

  test('aborts its transfer when stopped', async () => {
    const { uploadFile, stopUploader } = await startUploader(() => new Promise(() => undefined));

    stopUploader();

    expect(uploadFile.mock.calls[0]?.[1].signal?.aborted).toBe(true);
  });
});
