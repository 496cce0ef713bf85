import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCsvFileName, removeFileExtension } from '@/domain/csv/export';
import { formatRejectedRowsCsv } from '@/domain/csv/report';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { shareCsvFile } from '@/services/csvFiles';
import type { CommittedImport, LiveImportReport } from '@/services/csvImport';

import { Card, Column, IconTile, Notice, Row, Section, StatTile, Text } from '../common';

interface ImportSummaryProps {
  csvImport: CommittedImport;
  report: LiveImportReport;
}

export function ImportSummary({ csvImport, report }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { importedCount, uncallableCount, rejectedRows } = report;
  const shareRejectedRows = useAction(({ gateways }) =>
    shareCsvFile(
      gateways.files,
      buildCsvFileName(removeFileExtension(csvImport.fileName), t('csvImport.rejectedTitle')),
      formatRejectedRowsCsv(csvImport.table, rejectedRows, {
        reasonHeader: t('csvImport.reasonHeader'),
        describeReason: (reason) => t(`csvReasons.${reason}`),
      }),
    ),
  );
  const hasNewContacts = importedCount > 0;
  return (
    <Column gap={12}>
      <Card gap={16}>
        <Column align="center" gap={12}>
          <IconTile
            icon={hasNewContacts ? 'checkmark-circle-outline' : 'copy-outline'}
            hue={hasNewContacts ? 'green' : 'slate'}
            size={64}
          />
          <Column>
            <Text role="heading" aria-live="polite" variant="title" align="center">
              {hasNewContacts
                ? t('csvImport.resultTitle', { count: importedCount })
                : t('csvImport.nothingAdded')}
            </Text>
            <Text variant="secondary" color="textSecondary" align="center" numberOfLines={2}>
              {csvImport.fileName}
            </Text>
          </Column>
        </Column>
        <Row gap={8} align="stretch" wrap>
          {(['imported', 'skipped', 'invalid'] as const).map((status) => (
            <StatTile
              key={status}
              label={t(`csvImport.${status}`)}
              value={formatNumber(report[`${status}Count`])}
            />
          ))}
        </Row>
      </Card>
      {hasNewContacts && !report.isSynced && (
        <Notice tone="info" message={t('csvImport.awaitingSync')} />
      )}
      {uncallableCount > 0 && (
        <Notice tone="warning" message={t('csvImport.uncallable', { count: uncallableCount })} />
      )}
      {rejectedRows.length > 0 && (
        <Section
          title={t('csvImport.rejectedTitle')}
          action={{ label: t('csvImport.shareRejected'), onPress: () => shareRejectedRows.run() }}
        >
          <Text variant="secondary" color="textSecondary">
            {t('csvImport.rejectedHint')}
          </Text>
        </Section>
      )}
    </Column>
  );
}
