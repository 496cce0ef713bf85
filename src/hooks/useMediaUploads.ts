import { useEffect } from 'react';
import { create } from 'zustand';

import { deleteOrphanedMediaFiles } from '@/services/mediaFiles';
import { startMediaUploader } from '@/services/mediaUploader';
import type { UploadProgress } from '@/services/mediaUploads';

import { useSession } from './useSession';

const useProgressStore = create<{ progress: UploadProgress | null }>(() => ({ progress: null }));

/** Runs the upload queue while a member is signed in. */
export function useMediaUploads(): void {
  const session = useSession();
  useEffect(() => {
    // A failed cleanup only postpones freeing the space until the next start.
    deleteOrphanedMediaFiles(session).catch(() => undefined);
    return startMediaUploader(session, (progress) => useProgressStore.setState({ progress }));
  }, [session]);
}

/** The sent share of the asset's file, from 0 to 1, or null if it is not being uploaded. */
export function useUploadRatio(assetId: string): number | null {
  return useProgressStore(({ progress }) =>
    progress?.assetId === assetId ? progress.ratio : null,
  );
}
