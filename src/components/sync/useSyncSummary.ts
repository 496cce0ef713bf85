import { useTranslation } from 'react-i18next';

import { useUploadCounts } from '@/hooks/useMedia';
import { useIsOffline, useQueueCounts, useSyncState, useSyncStatus } from '@/hooks/useSync';

import type { Tile } from '../common';

export function useSyncSummary(): Omit<Tile, 'onPress'> {
  const { t } = useTranslation();
  const { pending, failed } = useQueueCounts();
  const uploads = useUploadCounts();
  const uploadCount = uploads.pending + uploads.failed;
  const isOffline = useIsOffline();
  const syncState = useSyncState();
  const hasError = useSyncStatus((status) => status.errorCode !== null);

  if (failed > 0)
    return { icon: 'alert-circle-outline', hue: 'red', label: t('sync.failed', { count: failed }) };
  if (isOffline) {
    return {
      icon: 'cloud-offline-outline',
      hue: 'amber',
      label: t(pending > 0 ? 'sync.willSendWhenOnline' : 'sync.offline'),
    };
  }
  if (hasError) return { icon: 'warning-outline', hue: 'amber', label: t('sync.interrupted') };
  if (pending > 0)
    return {
      icon: 'cloud-upload-outline',
      hue: 'blue',
      label: t('sync.unsynced', { count: pending }),
    };
  if (!syncState?.isDownloadComplete)
    return { icon: 'cloud-download-outline', hue: 'blue', label: t('common.loading') };
  if (uploadCount > 0)
    return {
      icon: 'cloud-upload-outline',
      hue: 'blue',
      label: t('media.unsentCount', { count: uploadCount }),
    };
  return { icon: 'cloud-done-outline', hue: 'green', label: t('sync.upToDate') };
}
