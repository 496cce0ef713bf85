import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { usePullToRefresh, useQueueCounts, useSyncState, useSyncStatus } from '@/hooks/useSync';
import { translateErrorCode } from '@/i18n/messages';

import { Button, Card, Column, IconTile, Notice, Row, StatTile, Text } from '../common';
import { useSyncSummary } from './useSyncSummary';

export function SyncOverview(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormat();
  const { icon, hue, label } = useSyncSummary();
  const { pending, failed } = useQueueCounts();
  const { refreshing, onRefresh } = usePullToRefresh();
  const errorCode = useSyncStatus((status) => status.errorCode);
  const lastSyncedAt = useSyncState()?.lastSyncedAt;
  return (
    <Card gap={16}>
      <Row gap={12}>
        <IconTile icon={icon} hue={hue} size={52} />
        <Column fill>
          <Text variant="heading">{label}</Text>
          <Text variant="secondary" color="textSecondary">
            {lastSyncedAt
              ? t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })
              : t('sync.neverSynced')}
          </Text>
        </Column>
      </Row>
      <Row gap={8} align="stretch" wrap>
        <StatTile label={t('sync.waitingLabel')} value={formatNumber(pending)} />
        <StatTile label={t('sync.failedLabel')} value={formatNumber(failed)} />
      </Row>
      {errorCode !== null && <Notice tone="warning" message={translateErrorCode(t, errorCode)} />}
      <Button label={t('sync.syncNow')} icon="sync" isLoading={refreshing} onPress={onRefresh} />
    </Card>
  );
}
