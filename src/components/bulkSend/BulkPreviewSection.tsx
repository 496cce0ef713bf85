import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildMergeValues } from '@/domain/mergeFields';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import type { BulkPreview } from '@/services/messages/bulkPreview';

import { Card, Notice, Row, Section, StatTile, Text } from '../common';
import { translateReason } from './statusText';
import { MessagePreview } from '../messages/MessagePreview';

export function BulkPreviewSection({ preview }: { preview: BulkPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatNumber } = useFormat();
  const account = useAccount();
  const { template, firstRecipient, recipientCount, incompleteCount, maxSegmentCount } = preview;
  const exclusions = Object.entries(preview.exclusionCounts);
  const excludedCount = exclusions.reduce((sum, [, contactCount]) => sum + contactCount, 0);
  return (
    <Section title={t('messages.preview')}>
      <Row gap={8} wrap align="stretch">
        <StatTile label={t('bulkSend.recipients')} value={formatNumber(recipientCount)} />
        <StatTile label={t('bulkSend.excluded')} value={formatNumber(excludedCount)} />
        {maxSegmentCount > 0 && (
          <StatTile label={t('bulkSend.maxSegments')} value={formatNumber(maxSegmentCount)} />
        )}
      </Row>
      {firstRecipient ? (
        <MessagePreview
          template={template}
          values={buildMergeValues(firstRecipient.contact, account)}
          recipient={formatContactName(firstRecipient.contact)}
        />
      ) : (
        <Notice tone="warning" message={t('errors.no_recipients')} />
      )}
      {incompleteCount > 0 && (
        <Notice tone="warning" message={t('bulkSend.incomplete', { count: incompleteCount })} />
      )}
      {excludedCount > 0 && (
        <Card gap={8}>
          <Text weight="semibold">{t('bulkSend.exclusionsTitle')}</Text>
          {exclusions.map(([reason, contactCount]) => (
            <Row key={reason} gap={12} accessible>
              <Text color="textSecondary" fill>
                {translateReason(t, reason)}
              </Text>
              <Text weight="semibold" isNumeric>
                {formatNumber(contactCount)}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </Section>
  );
}
