import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCsvFileName } from '@/domain/csv/export';
import { formatCsv } from '@/domain/csv/rows';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { shareCsvFile } from '@/services/csvFiles';
import type { DncImportResult } from '@/services/dncFiles';

import { Card, EmptyState, Row, ScreenScroll, Section, StatTile, Text } from '../common';

const MAX_LISTED_CELL_COUNT = 20;

export function DncImportSummary({ result }: { result: DncImportResult }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { addedCount, skippedCount, invalidCells } = result;
  const unlistedCount = invalidCells.length - MAX_LISTED_CELL_COUNT;
  const shareInvalidCells = useAction(({ gateways }) =>
    shareCsvFile(
      gateways.files,
      buildCsvFileName(t('dncImport.invalidTitle')),
      formatCsv(invalidCells.map(({ text }) => [text])),
    ),
  );
  return (
    <ScreenScroll>
      <EmptyState
        icon="shield-checkmark-outline"
        hue={addedCount > 0 ? 'green' : 'slate'}
        title={t('dncImport.resultTitle', { count: addedCount })}
        message={t('dncImport.resultMessage')}
      />
      <Row gap={8} align="stretch" wrap>
        <StatTile label={t('dncImport.added')} value={formatNumber(addedCount)} />
        <StatTile label={t('dncImport.skipped')} value={formatNumber(skippedCount)} />
        <StatTile label={t('dncImport.invalid')} value={formatNumber(invalidCells.length)} />
      </Row>
      {invalidCells.length > 0 && (
        <Section
          title={t('dncImport.invalidTitle')}
          action={{ label: t('csvImport.shareRejected'), onPress: shareInvalidCells.run }}
        >
          <Card gap={8}>
            <Text variant="secondary" color="textSecondary">
              {t('dncImport.invalidHint')}
            </Text>
            {invalidCells.slice(0, MAX_LISTED_CELL_COUNT).map(({ rowNumber, text }, index) => (
              <Text key={index} weight="semibold" numberOfLines={2}>
                {t('csvImport.namedRow', { rowNumber, name: text })}
              </Text>
            ))}
            {unlistedCount > 0 && (
              <Text color="textMuted">{t('dncImport.moreInvalid', { count: unlistedCount })}</Text>
            )}
          </Card>
        </Section>
      )}
    </ScreenScroll>
  );
}
