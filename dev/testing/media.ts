import type { ApiRecord } from '@/domain/apiTypes';
import type { LocalFile } from '@/gateways/files';
import { attachContactMedia } from '@/services/media';
import { storeMediaFile } from '@/services/mediaFiles';
import type { Session } from '@/services/session';

import { buildSyncedFields, MEMBER_ID, PAST_TIMESTAMP } from './records';

const PDF_FIELDS = { name: 'Quote.pdf', mimeType: 'application/pdf', sizeBytes: 2048 };

export function buildLocalFile(fields: Partial<LocalFile> = {}): LocalFile {
  return { uri: 'file:///cache/Quote.pdf', ...PDF_FIELDS, ...fields };
}

export function buildMediaAsset(
  fields: Partial<ApiRecord<'mediaAsset'>> = {},
): Required<ApiRecord<'mediaAsset'>> {
  return {
    ...buildSyncedFields(),
    ...PDF_FIELDS,
    contactId: null,
    type: 'document',
    url: null,
    uploadState: 'uploaded',
    createdBy: MEMBER_ID,
    createdAt: PAST_TIMESTAMP,
    ...fields,
  };
}

/** Attaches a file as the picker does, and returns the asset's id. */
export async function attachFile(
  session: Session,
  contactId: string,
  fields?: Partial<LocalFile>,
): Promise<string> {
  const attachment = await storeMediaFile(session, buildLocalFile(fields));
  await attachContactMedia(session, { contactId, attachment });
  return attachment.id;
}
