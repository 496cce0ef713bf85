import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Row, Text } from '../common';

interface ImportProgressProps {
  processedCount: number;
  totalCount: number;
}

export function ImportProgress({ processedCount, totalCount }: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={8} style={{ paddingVertical: 8 }}>
      <Row gap={12} justify="space-between">
        <Text weight="semibold">{t('csvImport.importing')}</Text>
        <Text variant="secondary" color="textSecondary" isNumeric>
          {t('csvImport.progress', { processedCount, totalCount })}
        </Text>
      </Row>
      <ProgressBar label={t('csvImport.importing')} value={processedCount} total={totalCount} />
    </Column>
  );
}
