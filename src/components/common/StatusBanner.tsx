import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';
import { useIsOffline, useQueueCounts, useSyncStatus } from '@/hooks/useSync';
import type { DownloadProgress } from '@/services/sync/pull';
import { GUTTER, type Hue, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the most important of: a full download, no connection, read-only mode, failed changes. */
export function StatusBanner(): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const { pending, failed } = useQueueCounts();
  const isOffline = useIsOffline();
  const downloadProgress = useSyncStatus((status) => status.downloadProgress);

  if (downloadProgress) return <DownloadBanner {...downloadProgress} />;
  if (isReadOnly) {
    return (
      <Banner icon="lock-closed-outline" hue="amber" message={t('sync.readOnly')} href="/billing" />
    );
  }
  if (isOffline && pending > 0) {
    return (
      <Banner
        icon="cloud-offline-outline"
        hue="amber"
        message={t('sync.willSendWhenOnline')}
        detail={t('sync.pending', { count: pending })}
      />
    );
  }
  if (isOffline)
    return <Banner icon="cloud-offline-outline" hue="slate" message={t('sync.offlineBanner')} />;
  if (failed > 0)
    return (
      <Banner icon="alert-circle-outline" hue="red" message={t('sync.failed', { count: failed })} />
    );
  return null;
}

interface BannerProps {
  icon: IconName;
  hue: Hue;
  message: string;
  detail?: string;
  href?: Href;
}

function Banner({ icon, hue, message, detail, href = '/settings/sync' }: BannerProps): ReactNode {
  const { tint, border } = useTheme().hues[hue];
  return (
    <Touchable
      aria-live="polite"
      onPress={() => router.navigate(href)}
      style={{ backgroundColor: tint, borderBottomWidth: 1, borderBottomColor: border }}
    >
      <Row
        gap={8}
        style={{ minHeight: MIN_TOUCH_SIZE, paddingHorizontal: GUTTER, paddingVertical: 4 }}
      >
        <Icon name={icon} size={18} color={hue} />
        <Text variant="secondary" weight="semibold" color={hue} fill>
          {message}
        </Text>
        {detail ? (
          <Text variant="secondary" weight="heavy" color={hue} isNumeric>
            {detail}
          </Text>
        ) : (
          <Icon name="chevron-forward" size={16} color={hue} />
        )}
      </Row>
    </Touchable>
  );
}

function DownloadBanner({ receivedCount, totalCount }: DownloadProgress): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const label = t('sync.downloading', { receivedCount, totalCount });
  return (
    <Column
      gap={8}
      style={{ backgroundColor: hues.blue.tint, paddingHorizontal: GUTTER, paddingVertical: 12 }}
    >
      <Text variant="secondary" weight="semibold" color="blue" isNumeric>
        {label}
      </Text>
      <ProgressBar label={label} value={receivedCount} total={totalCount} />
    </Column>
  );
}
