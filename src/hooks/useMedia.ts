import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Attachment } from '@/domain/media';
import type { LocalFile } from '@/gateways/files';
import type { CapturePermission } from '@/gateways/media';
import { findThumbnailUri, getMediaFile } from '@/services/mediaFiles';
import {
  countQueuedUploads,
  findMediaAsset,
  type MediaAssetWithUpload,
} from '@/services/mediaQueries';
import { type Session, subscribeToCompletedSyncs } from '@/services/session';
import type { QueueCounts } from '@/services/sync/queue';

import { useGateways } from './useGateways';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export function useMediaAsset(assetId: string | null): UseQueryResult<MediaAssetWithUpload | null> {
  return useLocalQuery(['mediaAsset', assetId], async (db) =>
    assetId ? findMediaAsset(db, assetId) : null,
  );
}

/** Counts the files that exist only on this phone. */
export function useUploadCounts(): QueueCounts {
  return useLocalQuery(['uploadCounts'], countQueuedUploads).data ?? { pending: 0, failed: 0 };
}

export function useMediaFile(attachment: Attachment): UseQueryResult<LocalFile> {
  return useFileQuery('mediaFile', attachment, getMediaFile);
}

export function useThumbnailUri(attachment: Attachment): string | null {
  return useFileQuery('mediaThumbnail', attachment, findThumbnailUri).data ?? null;
}

/** Checked on mount, and when the app returns from the system settings. */
export function useDeniedCapturePermissions(): Record<CapturePermission, boolean> {
  const { media } = useGateways();
  const [deniedPermissions, setDeniedPermissions] = useState({ camera: false, microphone: false });
  useEffect(() => {
    async function checkPermissions(): Promise<void> {
      setDeniedPermissions({
        camera: await media.isPermissionDenied('camera'),
        microphone: await media.isPermissionDenied('microphone'),
      });
    }
    void checkPermissions();
    const subscription = AppState.addEventListener('change', checkPermissions);
    return () => subscription.remove();
  }, [media]);
  return deniedPermissions;
}

function useFileQuery<Data>(
  queryName: string,
  attachment: Attachment,
  loadData: (session: Session, attachment: Attachment) => Promise<Data>,
): UseQueryResult<Data> {
  const session = useSession();
  const query = useQuery({
    queryKey: [queryName, attachment.id],
    queryFn: () => loadData(session, attachment),
    staleTime: Infinity,
  });
  const { isError, refetch } = query;
  // After a sync, the phone is online and the sender may have finished the upload.
  useEffect(() => {
    if (!isError) return;
    return subscribeToCompletedSyncs(session, () => void refetch());
  }, [session, isError, refetch]);
  return query;
}
