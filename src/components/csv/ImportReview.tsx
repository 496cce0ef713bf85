import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportDestination } from '@/domain/csv/importForm';
import { hasNameColumn } from '@/domain/csv/mapping';
import { getErrorCode } from '@/domain/errors';
import { useAction } from '@/hooks/useAction';
import { useCsvTable } from '@/hooks/useCsvTable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { translateError } from '@/i18n/messages';
import type { CsvFile } from '@/services/csvFiles';
import { type CommittedImport, importCsvTable } from '@/services/csvImport';

import { Button, Header, Notice, Screen, ScreenScroll } from '../common';
import { ColumnMapper } from './ColumnMapper';
import { DestinationSheet } from './DestinationSheet';
import { EncodingPicker } from './EncodingPicker';
import { FileCard } from './FileCard';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

interface ImportReviewProps {
  file: CsvFile;
  onPickFile(): void;
  onImport(csvImport: CommittedImport): void;
}

export function ImportReview({ file, onPickFile, onImport }: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const { table, mapping, error, ...csv } = useCsvTable(file.bytes);
  const destinationSheet = useDisclosure();
  const [processedCount, setProcessedCount] = useState(0);
  const importTable = useAction(importCsvTable, { onSuccess: onImport });
  const isUnusable = !table && getErrorCode(error) !== 'csv_garbled';

  function startImport(destination: ImportDestination): void {
    if (!table) return;
    destinationSheet.close();
    const fileName = file.name;
    importTable.run({ ...destination, fileName, table, mapping, onProgress: setProcessedCount });
  }

  function renderFooter(): ReactNode {
    if (isUnusable) return <Button label={t('csvImport.chooseFile')} onPress={onPickFile} />;
    if (table && importTable.isPending) {
      return <ImportProgress processedCount={processedCount} totalCount={table.rows.length} />;
    }
    return (
      <Button
        label={t('csvImport.continue')}
        isDisabled={!hasNameColumn(mapping)}
        onPress={destinationSheet.open}
      />
    );
  }

  return (
    <Screen header={<Header title={t('modules.import')} />} footer={renderFooter()}>
      <ScreenScroll>
        <FileCard
          fileName={file.name}
          table={table}
          onPickFile={onPickFile}
          onHasHeaderChange={csv.setHasHeader}
        />
        <EncodingPicker text={csv.text} encoding={csv.encoding} onChange={csv.setEncoding} />
        {isUnusable && <Notice tone="error" message={translateError(t, error)} />}
        {table && (
          <>
            <ImportPreview table={table} mapping={mapping} />
            <ColumnMapper table={table} mapping={mapping} onChange={csv.setColumnField} />
          </>
        )}
      </ScreenScroll>
      <DestinationSheet
        isOpen={destinationSheet.isOpen}
        fileName={file.name}
        hasStageColumn={mapping.includes('stage')}
        onClose={destinationSheet.close}
        onSubmit={startImport}
      />
    </Screen>
  );
}
