import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import { translateErrorCode } from '@/i18n/messages';
import {
  openSalesforceSignIn,
  requestSalesforceSync,
  type SalesforceConnection,
} from '@/services/salesforce';

import { Button, Card, Column, IconTile, Notice, Pill, Row, StatTile, Text } from '../common';

const STATE_STYLES = {
  connected: { icon: 'cloud-done-outline', hue: 'green' },
  syncing: { icon: 'sync-outline', hue: 'blue' },
  paused: { icon: 'cloud-offline-outline', hue: 'amber' },
} as const;

function getState({ isSyncing, errorCode }: SalesforceConnection): keyof typeof STATE_STYLES {
  if (isSyncing) return 'syncing';
  return errorCode ? 'paused' : 'connected';
}

export function ConnectionCard({ connection }: { connection: SalesforceConnection }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormat();
  const { environment, lastSyncedAt, errorCode, isSyncing } = connection;
  const state = getState(connection);
  return (
    <Card gap={16}>
      <Row gap={12}>
        <IconTile {...STATE_STYLES[state]} size={52} />
        <Column fill>
          <Row gap={8} wrap>
            <Text variant="heading" aria-live="polite">
              {t(`salesforce.${state}`)}
            </Text>
            {environment === 'sandbox' && <Pill hue="violet" label={t('salesforce.sandbox')} />}
          </Row>
          <Text variant="secondary" color="textSecondary">
            {t('salesforce.linkedCount', { count: connection.linkedCount })}
          </Text>
        </Column>
      </Row>
      {lastSyncedAt ? (
        <Column gap={8}>
          <Text variant="secondary" weight="semibold" color="textSecondary">
            {t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })}
          </Text>
          <Row gap={8} align="stretch" wrap>
            <StatTile
              label={t('salesforce.received')}
              value={formatNumber(connection.pulledCount)}
            />
            <StatTile label={t('salesforce.sent')} value={formatNumber(connection.pushedCount)} />
          </Row>
        </Column>
      ) : null}
      {errorCode && !isSyncing ? (
        <Notice tone="warning" message={translateErrorCode(t, errorCode)} />
      ) : null}
      <SyncButton connection={connection} />
    </Card>
  );
}

function SyncButton({ connection }: { connection: SalesforceConnection }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const signIn = useAction(openSalesforceSignIn);
  const requestSync = useAction(requestSalesforceSync, { refetchesServerQueries: true });
  return connection.errorCode === 'salesforce_reconnect' ? (
    <Button
      icon="log-in-outline"
      label={t('salesforce.reconnect')}
      isLoading={signIn.isPending}
      isDisabled={isReadOnly}
      onPress={() => signIn.run(connection.environment)}
    />
  ) : (
    <Button
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={requestSync.isPending || connection.isSyncing}
      isDisabled={isReadOnly}
      onPress={() => requestSync.run()}
    />
  );
}
