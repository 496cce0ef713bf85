import type { ApiRecord } from './apiTypes';

export type MediaType = ApiRecord<'mediaAsset'>['type'];
export type UploadState = ApiRecord<'mediaAsset'>['uploadState'];

/** A saved media asset, or a draft that `addMediaAsset` has yet to save. */
export interface Attachment {
  id: string;
  type: MediaType;
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** Set only for the type `url`, which has no file. */
  url: string | null;
  isDraft?: boolean;
}

// Limits and formats equal the server's.
export const MAX_MEDIA_BYTES = 100 * 1024 * 1024;
const MAX_URL_LENGTH = 2000;
const IMAGE_MIME_TYPES = ['image/gif', 'image/jpeg', 'image/png', 'image/webp'];
const MIME_TYPE_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}/;

// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_NAME_CODE_POINTS = 63;
const RETAINED_SUFFIX_LENGTH = 12;
// Reserved in file names, or refused by java.net.URI, with which expo-file-system parses a path.
const UNSAFE_NAME_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029/\\:*?"<>|%#^[\]]/g;
const WEB_URL_PATTERN = /^(https?):\/\/([^\s/\\?#@:]+\.[^\s/\\?#@:.]+(?::\d+)?(?:[/?#]\S*)?)$/i;

export function buildFileDraft(
  id: string,
  file: Pick<Attachment, 'name' | 'mimeType' | 'sizeBytes'>,
): Attachment {
  const mimeType =
    MIME_TYPE_PATTERN.exec(file.mimeType.toLowerCase())?.[0] ?? 'application/octet-stream';
  return {
    id,
    type: getMediaType(mimeType),
    name: sanitizeFileName(file.name),
    mimeType,
    sizeBytes: file.sizeBytes,
    url: null,
    isDraft: true,
  };
}

/** `url` must be a result of `parseWebUrl`. The name defaults to its host. */
export function buildUrlDraft(id: string, url: string, title: string): Attachment {
  const name = title.replace(/\s+/g, ' ').trim() || (url.split(/[/?#]/)[2] ?? url).slice(0, 255);
  return { id, type: 'url', name, mimeType: 'text/uri-list', sizeBytes: 0, url, isDraft: true };
}

/** Returns `text` as an http or https URL, or null. Text without a scheme gets https. */
export function parseWebUrl(text: string): string | null {
  const trimmedText = text.trim();
  const url = /^\w+:\/\//.test(trimmedText) ? trimmedText : `https://${trimmedText}`;
  const match = url.length <= MAX_URL_LENGTH ? WEB_URL_PATTERN.exec(url) : null;
  return match && `${match[1]?.toLowerCase()}://${match[2]}`;
}

/** Returns one path segment that is valid on iOS and Android, and that keeps the extension. */
export function sanitizeFileName(name: string): string {
  const codePoints = [...name.replace(UNSAFE_NAME_CHARACTERS, '_').replace(/^[\s.]+/, '')];
  const excessLength = Math.max(codePoints.length - MAX_NAME_CODE_POINTS, 0);
  codePoints.splice(MAX_NAME_CODE_POINTS - RETAINED_SUFFIX_LENGTH, excessLength);
  return codePoints.join('').trim() || 'file';
}

export function getMediaType(mimeType: string): MediaType {
  if (IMAGE_MIME_TYPES.includes(mimeType)) return 'image';
  if (mimeType.startsWith('video/')) return 'video';
  return mimeType.startsWith('audio/') ? 'audio' : 'document';
}
