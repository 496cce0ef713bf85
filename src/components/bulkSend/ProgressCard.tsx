import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RECIPIENT_STATUSES } from '@/domain/messages';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import type { BulkProgress } from '@/services/messages/bulkQueries';
import { retryFailedRecipients } from '@/services/messages/bulkSends';

import { Button, Card, Column, Dot, Pill, ProgressBar, Row, Text } from '../common';
import { getProgress, getStatusPill, RECIPIENT_HUES } from './statusText';

export function ProgressCard({
  bulkSend,
  isTexting,
}: {
  bulkSend: BulkProgress;
  isTexting: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const retryFailed = useAction(retryFailedRecipients);
  const progress = getProgress(t, bulkSend);
  const { counts } = bulkSend;
  return (
    <Card gap={16}>
      <Row gap={8} justify="space-between" wrap>
        <Text variant="display" isNumeric aria-live="polite">
          {progress.label}
        </Text>
        <Pill {...getStatusPill(t, bulkSend, isTexting)} />
      </Row>
      <ProgressBar {...progress} />
      <Column gap={8}>
        {RECIPIENT_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <Row key={status} gap={8} accessible>
            <Dot hue={RECIPIENT_HUES[status]} size={8} />
            <Text color="textSecondary" fill>
              {t(`recipientStatuses.${status}`)}
            </Text>
            <Text weight="semibold" isNumeric>
              {formatNumber(counts[status])}
            </Text>
          </Row>
        ))}
      </Column>
      {counts.failed > 0 && bulkSend.status !== 'canceled' && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('bulkSend.retryFailed')}
          isLoading={retryFailed.isPending}
          onPress={() => retryFailed.run(bulkSend)}
        />
      )}
    </Card>
  );
}
