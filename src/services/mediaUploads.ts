import { and, eq, isNull, notInArray } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { mediaAssets, type MediaUpload, mediaUploads, syncOps } from '@/db/schema';
import { AppError } from '@/domain/errors';

import { getAccount } from './account';
import type { ServiceContext } from './context';
import { buildTransferRequest, getFilePath } from './mediaFiles';
import type { Session } from './session';

export interface UploadProgress {
  assetId: string;
  ratio: number;
}

interface UploadOptions {
  signal?: AbortSignal;
  onProgress?(progress: UploadProgress): void;
}

/**
 * Uploads the queued files one at a time. A refused file is marked as failed and stays on the
 * phone. Any other failure rejects, and leaves the file queued.
 */
export async function uploadPendingMedia(
  session: Session,
  options: UploadOptions = {},
): Promise<void> {
  const { database, memberId } = session;
  for (;;) {
    const upload = await findNextUpload(database.db);
    if (!upload || (await getAccount(database.db, memberId)).isReadOnly) return;
    await updateUpload(database.db, upload.id, { attempts: upload.attempts + 1 });
    const errorCode = await sendFile(session, upload, options);
    await database.runTransaction((db) =>
      errorCode ? updateUpload(db, upload.id, { errorCode }) : completeUpload(db, upload.id),
    );
    session.requestSync();
  }
}

export async function retryMediaUpload(context: ServiceContext, assetId: string): Promise<void> {
  await context.database.runTransaction((db) => updateUpload(db, assetId, { errorCode: null }));
  context.requestSync();
}

function findNextUpload(db: Db): Promise<MediaUpload | undefined> {
  const unsyncedIds = db
    .select({ id: syncOps.recordId })
    .from(syncOps)
    .where(eq(syncOps.entity, 'mediaAsset'));
  // In this order, neither a large file nor one that keeps failing blocks the others.
  return db
    .select()
    .from(mediaUploads)
    .where(and(isNull(mediaUploads.errorCode), notInArray(mediaUploads.id, unsyncedIds)))
    .orderBy(mediaUploads.attempts, mediaUploads.sizeBytes)
    .limit(1)
    .get();
}

/** Resolves to null if the server stored the file, or else to the error code of its refusal. */
async function sendFile(
  session: Session,
  upload: MediaUpload,
  { signal, onProgress }: UploadOptions,
): Promise<string | null> {
  const { storage } = session.gateways.media;
  const path = getFilePath(session, upload);
  if (!(await storage.findFileUri(path))) return 'media_missing';
  const { status, body } = await storage.uploadFile(path, {
    ...buildTransferRequest(session, '/media'),
    mimeType: upload.mimeType,
    parameters: { id: upload.id },
    signal,
    onProgress: (ratio) => onProgress?.({ assetId: upload.id, ratio }),
  });
  if (status === 200) return null;
  // A proxy can also send 404 and 413, with a body that is not JSON.
  if (status === 404) return 'record_not_found';
  if (status === 413) return 'request_too_large';
  if (status === 422) return (JSON.parse(body) as { code: string }).code;
  throw new AppError('server_error', `Uploading assetId=${upload.id} got status=${status}`);
}

async function updateUpload(db: Db, assetId: string, fields: Partial<MediaUpload>): Promise<void> {
  await db.update(mediaUploads).set(fields).where(eq(mediaUploads.id, assetId));
}

async function completeUpload(db: Db, assetId: string): Promise<void> {
  await db.delete(mediaUploads).where(eq(mediaUploads.id, assetId));
  await db.update(mediaAssets).set({ uploadState: 'uploaded' }).where(eq(mediaAssets.id, assetId));
}
