// The phone keeps the files of an asset in the directory `<memberId>/<assetId>`.
import { and, isNotNull, notInArray } from 'drizzle-orm';

import { mediaAssets, mediaUploads } from '@/db/schema';
import { AppError } from '@/domain/errors';
import { type Attachment, buildFileDraft, sanitizeFileName } from '@/domain/media';
import type { LocalFile } from '@/gateways/files';
import type { TransferRequest } from '@/gateways/media';

import { findMediaAsset } from './mediaQueries';
import type { Session } from './session';
import { getSyncState } from './sync/state';

const activeDownloads = new Map<string, Promise<string>>();

/** Copies `file` to durable storage, and returns a draft for `addMediaAsset`. */
export async function storeMediaFile(session: Session, file: LocalFile): Promise<Attachment> {
  if (file.sizeBytes === 0) throw new AppError('media_empty', 'file.sizeBytes is 0');
  const draft = buildFileDraft(session.createId(), file);
  try {
    await session.gateways.media.storage.copyFile(file.uri, getFilePath(session, draft));
  } catch (error) {
    throw new AppError('media_not_stored', `Copying assetId=${draft.id} failed with ${error}`);
  }
  return draft;
}

/** Returns the attachment's file, after downloading it if this phone has no copy. */
export async function getMediaFile(session: Session, attachment: Attachment): Promise<LocalFile> {
  const { id, name, mimeType, sizeBytes } = attachment;
  const uri = await getOrDownloadUri(session, id, getFilePath(session, attachment), `/media/${id}`);
  return { uri, name, mimeType, sizeBytes };
}

/** Returns the file if it is on this phone, or else the server's thumbnail of an image. */
export async function findThumbnailUri(
  session: Session,
  attachment: Attachment,
): Promise<string | null> {
  const { id, type } = attachment;
  const uri = await session.gateways.media.storage.findFileUri(getFilePath(session, attachment));
  if (uri || type !== 'image') return uri;
  const path = `${session.memberId}/${id}/thumbnail.webp`;
  return getOrDownloadUri(session, id, path, `/media/${id}/thumbnail`);
}

export function deleteMediaFiles(session: Session, assetId: string): Promise<void> {
  return session.gateways.media.storage.deleteDirectory(`${session.memberId}/${assetId}`);
}

/**
 * Deletes the files of abandoned drafts, and of assets that were deleted or reassigned. Call it
 * only when a session starts, since the draft in an open form also has no row.
 */
export async function deleteOrphanedMediaFiles(session: Session): Promise<void> {
  const storedIds = await session.gateways.media.storage.listDirectory(session.memberId);
  if (storedIds.length === 0) return;
  const orphanedIds = await session.database.runTransaction(async (db) => {
    if (!(await getSyncState(db)).isDownloadComplete) return [];
    const assetIds = db.select({ id: mediaAssets.id }).from(mediaAssets);
    await db
      .delete(mediaUploads)
      .where(and(isNotNull(mediaUploads.errorCode), notInArray(mediaUploads.id, assetIds)));
    const rows = await db.select({ id: mediaUploads.id }).from(mediaUploads).union(assetIds);
    const referencedIds = new Set(rows.map((row) => row.id));
    return storedIds.filter((id) => !referencedIds.has(id));
  });
  for (const id of orphanedIds) await deleteMediaFiles(session, id);
}

export function getFilePath(
  { memberId }: Session,
  { id, name }: Pick<Attachment, 'id' | 'name'>,
): string {
  // The name can come from another device, and the share sheet shows it.
  return `${memberId}/${id}/original/${sanitizeFileName(name)}`;
}

export function buildTransferRequest({ gateways, token }: Session, route: string): TransferRequest {
  return {
    url: gateways.http.baseURL.replace(/\/$/, '') + route,
    headers: { Authorization: `Bearer ${token}` },
  };
}

async function getOrDownloadUri(
  session: Session,
  assetId: string,
  path: string,
  route: string,
): Promise<string> {
  const uri = await session.gateways.media.storage.findFileUri(path);
  if (uri) return uri;
  const asset = await findMediaAsset(session.database.db, assetId);
  if (asset?.uploadState !== 'uploaded') {
    throw new AppError('media_not_uploaded', `assetId=${assetId} has no file on the server`);
  }
  // Two concurrent downloads would write to the same file.
  const download = activeDownloads.get(path) ?? downloadFile(session, path, route);
  activeDownloads.set(path, download);
  return download.finally(() => activeDownloads.delete(path));
}

async function downloadFile(session: Session, path: string, route: string): Promise<string> {
  const request = buildTransferRequest(session, route);
  try {
    return await session.gateways.media.storage.downloadFile(path, request);
  } catch (error) {
    throw new AppError('network', `Downloading route=${route} failed with ${error}`);
  }
}
