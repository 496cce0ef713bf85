import { desc, eq, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type MediaAsset, mediaAssets, type MediaUpload, mediaUploads } from '@/db/schema';

/** `upload` is set while this phone has the only copy of the file. */
export type MediaAssetWithUpload = MediaAsset & { upload: MediaUpload | null };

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
