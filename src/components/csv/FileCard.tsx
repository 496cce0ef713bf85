import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocatedTable } from '@/domain/csv/table';

import { Card, Column, Divider, IconButton, IconTile, Row, Text } from '../common';
import { SwitchRow } from '../form';

interface FileCardProps {
  fileName: string;
  table?: LocatedTable | null;
  onPickFile(): void;
  onHasHeaderChange?(hasHeader: boolean): void;
}

export function FileCard({
  fileName,
  table,
  onPickFile,
  onHasHeaderChange,
}: FileCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padding={12} gap={8}>
      <Row gap={12}>
        <IconTile icon="document-text-outline" hue={table ? 'green' : 'slate'} size={44} />
        <Column fill>
          <Text weight="semibold" numberOfLines={2}>
            {fileName}
          </Text>
          {table && (
            <Text variant="secondary" color="textSecondary">
              {t('csvImport.rowCount', { count: table.rows.length })}
            </Text>
          )}
          {table && table.ignoredRowCount > 0 && (
            <Text variant="secondary" color="textMuted">
              {t('csvImport.ignoredRows', { count: table.ignoredRowCount })}
            </Text>
          )}
        </Column>
        <IconButton
          icon="folder-open-outline"
          color="primaryText"
          label={t('csvImport.chooseAnotherFile')}
          onPress={onPickFile}
        />
      </Row>
      {table && onHasHeaderChange && (
        <>
          <Divider />
          <SwitchRow
            label={t('csvImport.hasHeader')}
            value={table.hasHeader}
            onChange={onHasHeaderChange}
          />
        </>
      )}
    </Card>
  );
}
