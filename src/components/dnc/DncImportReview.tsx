import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { decodeText, DEFAULT_CSV_ENCODING, isGarbledText } from '@/domain/csv/encoding';
import { parseCsvRows } from '@/domain/csv/rows';
import {
  findNumberColumns,
  MAX_DNC_IMPORT_COUNT,
  type NumberColumn,
  suggestColumns,
} from '@/domain/dncImport';
import { AppError } from '@/domain/errors';
import type { CountryCode } from '@/domain/phoneNumbers';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { translateError } from '@/i18n/messages';
import type { CsvFile } from '@/services/csvFiles';
import { type DncImportResult, importDncNumbers } from '@/services/dncFiles';

import { Button, Card, Header, Notice, Screen, ScreenScroll, TextInput } from '../common';
import { EncodingPicker } from '../csv/EncodingPicker';
import { FileCard } from '../csv/FileCard';
import { ImportProgress } from '../csv/ImportProgress';
import { Field } from '../form';
import { NumberColumnPicker } from './NumberColumnPicker';

interface DncImportReviewProps {
  file: CsvFile;
  onPickFile(): void;
  onImport(result: DncImportResult): void;
}

export function DncImportReview({ file, onPickFile, onImport }: DncImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().organization;
  const [encoding, setEncoding] = useState(DEFAULT_CSV_ENCODING);
  const [chosenIndexes, setChosenIndexes] = useState<number[] | null>(null);
  const [reason, setReason] = useState(() =>
    t('dncImport.defaultReason', { fileName: file.name }).slice(0, MAX_SHORT_TEXT_LENGTH),
  );
  const [processedCount, setProcessedCount] = useState(0);
  const importNumbers = useAction(importDncNumbers, { onSuccess: (result) => onImport(result) });

  const text = useMemo(() => decodeText(file.bytes, encoding), [file, encoding]);
  const { columns, error } = useMemo(() => parseFile(text, country), [text, country]);
  const selectedIndexes = chosenIndexes ?? suggestColumns(columns).map(({ index }) => index);
  const cells = columns.flatMap((column) =>
    selectedIndexes.includes(column.index) ? column.cells : [],
  );
  const isOverLimit = cells.length > MAX_DNC_IMPORT_COUNT;

  const footer = importNumbers.isPending ? (
    <ImportProgress processedCount={processedCount} totalCount={cells.length} />
  ) : (
    <>
      {isOverLimit && (
        <Notice
          tone="error"
          message={t('errors.dnc_too_many_numbers', { limit: MAX_DNC_IMPORT_COUNT })}
        />
      )}
      <Button
        label={t('dncImport.submit', { count: cells.length })}
        isDisabled={cells.length === 0 || isOverLimit}
        onPress={() =>
          importNumbers.run({ cells, reason: reason.trim(), onProgress: setProcessedCount })
        }
      />
    </>
  );
  return (
    <Screen header={<Header title={t('dnc.import')} />} footer={columns.length > 0 && footer}>
      <ScreenScroll>
        <FileCard fileName={file.name} onPickFile={onPickFile} />
        <EncodingPicker text={text} encoding={encoding} onChange={setEncoding} />
        {error ? <Notice tone="error" message={translateError(t, error)} /> : null}
        {columns.length > 0 && (
          <>
            <NumberColumnPicker
              columns={columns}
              selectedIndexes={selectedIndexes}
              onChange={setChosenIndexes}
            />
            <Card>
              <Field label={t('dnc.reason')} hint={t('dncImport.reasonHint')}>
                <TextInput
                  aria-label={t('dnc.reason')}
                  value={reason}
                  maxLength={MAX_SHORT_TEXT_LENGTH}
                  onChangeText={setReason}
                />
              </Field>
            </Card>
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

function parseFile(
  text: string,
  country: CountryCode,
): { columns: NumberColumn[]; error?: unknown } {
  if (isGarbledText(text)) return { columns: [] };
  try {
    const columns = findNumberColumns(parseCsvRows(text), country);
    if (columns.length > 0) return { columns };
    return { columns, error: new AppError('dnc_no_numbers', 'columns.length=0') };
  } catch (error) {
    return { columns: [], error };
  }
}
