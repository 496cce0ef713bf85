import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getProductivityRatio, type RepFigures } from '@/domain/reports';
import { useFormat } from '@/hooks/useFormat';

import { Avatar, Column, ProgressBar, Row, Text } from '../common';

export function ProductivityRow({ rep }: { rep: RepFigures }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { repId, name, workedCount, assignedCount } = rep;
  const ratio = getProductivityRatio(rep);
  const percentage = ratio === null ? '—' : formatPercent(ratio);
  const detail =
    ratio === null
      ? t('reports.noneAssigned')
      : t('reports.worked', { workedCount, count: assignedCount });
  return (
    <Row
      accessible
      aria-label={[name, percentage, detail].join(', ')}
      gap={12}
      style={{ paddingVertical: 12, paddingHorizontal: 2 }}
    >
      <Avatar recordId={repId} name={name} />
      <Column fill gap={6}>
        <Column>
          <Row gap={8}>
            <Text weight="semibold" numberOfLines={1} fill>
              {name}
            </Text>
            <Text weight="semibold" isNumeric>
              {percentage}
            </Text>
          </Row>
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        </Column>
        <ProgressBar label={detail} value={workedCount} total={assignedCount} />
      </Column>
    </Row>
  );
}
