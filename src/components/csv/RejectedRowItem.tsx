import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RejectedRow } from '@/domain/csv/report';

import { Column, IconTile, Row, Text } from '../common';

const STATUS_STYLES = {
  skipped: { icon: 'copy-outline', hue: 'amber' },
  invalid: { icon: 'alert-circle-outline', hue: 'red' },
} as const;

export function RejectedRowItem({ row }: { row: RejectedRow }): ReactNode {
  const { t } = useTranslation();
  const { icon, hue } = STATUS_STYLES[row.status];
  const name = row.name || row.cells.filter((cell) => cell.trim()).join(', ');
  return (
    <Row gap={12} style={{ paddingVertical: 10 }}>
      <IconTile icon={icon} hue={hue} />
      <Column fill>
        <Text weight="semibold" numberOfLines={1}>
          {t('csvImport.namedRow', { rowNumber: row.rowNumber, name })}
        </Text>
        <Text variant="secondary" color={hue}>
          {t(`csvReasons.${row.reason}`)}
        </Text>
      </Column>
    </Row>
  );
}
