import { eq } from 'drizzle-orm';

import { type MediaAsset, mediaAssetEntity, mediaUploads } from '@/db/schema';
import type { ApiSchemas } from '@/domain/apiTypes';
import { AppError } from '@/domain/errors';
import { type Attachment, MAX_MEDIA_BYTES, parseWebUrl } from '@/domain/media';

import type { ServiceContext } from './context';
import { deleteMediaFiles, getMediaFile } from './mediaFiles';
import { findMediaAsset } from './mediaQueries';
import type { Session } from './session';
import { type Action, commitAction } from './sync/action';

/**
 * Adds a draft to `action`, queues its upload and returns the asset's id. A saved attachment is
 * left as it is. Without a `contactId`, the whole organization sees the asset.
 */
export async function addMediaAsset(
  action: Action,
  { id, type, name, mimeType, sizeBytes, url, isDraft }: Attachment,
  contactId: string | null,
): Promise<string> {
  if (!isDraft || (await findMediaAsset(action.db, id))) return id;
  const fileFields = { name, mimeType, sizeBytes };
  if (type !== 'url') {
    const errorCode = sizeBytes > MAX_MEDIA_BYTES ? 'media_too_large' : null;
    await action.db.insert(mediaUploads).values({ ...fileFields, id, errorCode });
  }
  const fields = { ...fileFields, contactId, type, url, createdAt: action.now };
  return action.createRecord(mediaAssetEntity, fields, id);
}

export function attachContactMedia(
  context: ServiceContext,
  { contactId, attachment }: { contactId: string; attachment: Attachment },
): Promise<void> {
  return commitAction(context, async (action) => {
    await addMediaAsset(action, attachment, contactId);
    const meta = { event: 'mediaAttached', label: attachment.name };
    action.logActivity({ type: 'edit', contactId, meta });
  });
}

export async function deleteMediaAsset(session: Session, asset: MediaAsset): Promise<void> {
  await commitAction(session, async (action) => {
    await action.db.delete(mediaUploads).where(eq(mediaUploads.id, asset.id));
    action.deleteRecord(mediaAssetEntity, asset);
    const meta = { event: 'mediaDeleted', label: asset.name };
    action.logActivity({ type: 'delete', contactId: asset.contactId, meta });
  });
  await deleteMediaFiles(session, asset.id);
}

/** Gets an expiring link that opens without signing in, as soon as the file is uploaded. */
export async function fetchMediaLink(
  session: Session,
  assetId: string,
): Promise<ApiSchemas['MediaLink']> {
  // The server must have the asset's record in order to sign a link.
  const asset = await findMediaAsset(session.database.db, assetId);
  if (asset?.upload) await session.syncEngine.syncNow();
  return session.api.request('get', '/media/{asset_id}/link', { path: { asset_id: assetId } });
}

export async function openMediaUrl({ gateways }: Session, text: string): Promise<void> {
  const url = parseWebUrl(text);
  if (!url) throw new AppError('url_not_allowed', 'text is not an http or https URL');
  await gateways.system.openUrl(url);
}

export async function shareMedia(session: Session, attachment: Attachment): Promise<void> {
  const { files, system } = session.gateways;
  if (attachment.url) await system.shareText(attachment.url);
  else await files.shareFile(await getMediaFile(session, attachment));
}
