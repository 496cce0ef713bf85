import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import { type Attachment, getMediaType } from '@/domain/media';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Rounds up, so that a file over a limit never shows the limit as its size. */
function formatFileSize(t: TFunction, sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('media.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('media.megabytes', { size: Math.ceil((10 * sizeBytes) / MEGABYTE) / 10 });
}

/** "Photo · 240 KB", or the address of a link. */
export function describeAttachment(t: TFunction, { type, sizeBytes, url }: Attachment): string {
  return url ?? `${t(`mediaTypes.${type}`)} · ${formatFileSize(t, sizeBytes)}`;
}

/** "1:05". */
export function formatPlaybackTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** Replaces the random name that the system gives a capture: "Photo 2027-01-08 14.05.jpg". */
export function renameCapturedFile<File extends Pick<Attachment, 'name' | 'mimeType'>>(
  t: TFunction,
  file: File,
): File {
  const label = t(`mediaTypes.${getMediaType(file.mimeType)}`);
  const extension = /\.\w+$/.exec(file.name)?.[0] ?? '';
  return { ...file, name: `${label} ${lightFormat(new Date(), 'yyyy-MM-dd HH.mm')}${extension}` };
}
