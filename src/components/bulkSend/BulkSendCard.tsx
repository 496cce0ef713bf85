import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { BulkProgress } from '@/services/messages/bulkQueries';

import { Card, Column, Icon, Pill, ProgressBar, Row, Text } from '../common';
import { getProgress, getStatusPill } from './statusText';
import { ChannelIcon } from '../messages/ChannelIcon';

export function BulkSendCard({ bulkSend }: { bulkSend: BulkProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const progress = getProgress(t, bulkSend);
  return (
    <Card padding={12} onPress={() => router.push(`/bulk-send/${bulkSend.id}`)}>
      <Row gap={12}>
        <ChannelIcon channel={bulkSend.channel} />
        <Column fill>
          <Text weight="semibold" numberOfLines={1}>
            {bulkSend.templateName}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {[bulkSend.listName, formatRelativeDay(bulkSend.createdAt)].join(' · ')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <ProgressBar {...progress} />
      <Row gap={8} justify="space-between">
        <Pill {...getStatusPill(t, bulkSend)} />
        <Text variant="secondary" weight="semibold" color="textSecondary" isNumeric>
          {progress.label}
        </Text>
      </Row>
    </Card>
  );
}
