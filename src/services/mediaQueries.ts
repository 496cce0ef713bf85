import { count, desc, eq, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type MediaAsset, mediaAssets, type MediaUpload, mediaUploads } from '@/db/schema';
import type { UploadState } from '@/domain/media';

import type { QueueCounts } from './sync/queue';

/** `upload` is set while this phone has the only copy of the file. */
export type MediaAssetWithUpload = MediaAsset & { upload: MediaUpload | null };

/** This phone's queue is more recent than the state that was last pulled. */
export function getUploadState({ upload, uploadState }: MediaAssetWithUpload): UploadState {
  if (!upload) return uploadState;
  return upload.errorCode ? 'failed' : 'pending';
}

export async function countQueuedUploads(db: Db): Promise<QueueCounts> {
  const [{ total, failed } = { total: 0, failed: 0 }] = await db
    .select({ total: count(), failed: count(mediaUploads.errorCode) })
    .from(mediaUploads)
    .innerJoin(mediaAssets, eq(mediaAssets.id, mediaUploads.id));
  return { pending: total - failed, failed };
}

export async function findMediaAsset(
  db: Db,
  assetId: string,
): Promise<MediaAssetWithUpload | null> {
  const [asset = null] = await selectAssets(db, eq(mediaAssets.id, assetId), 1);
  return asset;
}

export function listContactMedia(
  db: Db,
  contactId: string,
  limit: number,
): Promise<MediaAssetWithUpload[]> {
  return selectAssets(db, eq(mediaAssets.contactId, contactId), limit);
}

export function listQueuedMedia(db: Db, limit: number): Promise<MediaAssetWithUpload[]> {
  return selectAssets(db, isNotNull(mediaUploads.id), limit);
}

function selectAssets(db: Db, filter: SQL, limit: number): Promise<MediaAssetWithUpload[]> {
  return db
    .select({ ...getTableColumns(mediaAssets), upload: mediaUploads })
    .from(mediaAssets)
    .leftJoin(mediaUploads, eq(mediaUploads.id, mediaAssets.id))
    .where(filter)
    .orderBy(desc(mediaAssets.createdAt))
    .limit(limit);
}
