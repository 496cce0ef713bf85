import { AppError } from '@/domain/errors';
import type { Gateways } from '@/gateways';
import type { LocalFile } from '@/gateways/files';
import type { CapturePermission } from '@/gateways/media';

/** A source that opens a screen of the operating system. */
export type SystemMediaSource = 'photo' | 'video' | 'library' | 'file';
export type MediaSource = SystemMediaSource | 'voice' | 'link';

export const REQUIRED_PERMISSIONS: Record<MediaSource, CapturePermission[]> = {
  photo: ['camera'],
  video: ['camera', 'microphone'],
  voice: ['microphone'],
  library: [],
  file: [],
  link: [],
};

export async function requireSourcePermissions(
  { media }: Gateways,
  source: MediaSource,
): Promise<void> {
  for (const permission of REQUIRED_PERMISSIONS[source]) {
    if (!(await media.requestPermission(permission))) {
      throw new AppError('capture_denied', `permission=${permission} was denied`);
    }
  }
}

/** Resolves to null if the user cancels. */
export function pickMediaFile(
  { files, media }: Gateways,
  source: SystemMediaSource,
): Promise<LocalFile | null> {
  if (source === 'file') return files.pickFile(['*/*']);
  if (source === 'library') return media.openPhotoLibrary();
  return media.openCamera(source === 'photo' ? 'image' : 'video');
}
