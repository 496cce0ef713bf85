import { type ReactNode, useState } from 'react';
import { useDropzone } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline } from 'react-icons/io5';

import {
  MAX_CSV_MEGABYTES,
  MAX_CSV_ROW_COUNT,
  validateCsvBytes,
  validateCsvSize,
} from '@/domain/csv/file';

import { Button } from '../components/Button';
import { EmptyState, ErrorNotice } from '../components/states';

export interface CsvFile {
  name: string;
  bytes: Uint8Array;
}

async function readCsvFile(file: File): Promise<CsvFile> {
  validateCsvSize(file.size);
  const bytes = new Uint8Array(await file.arrayBuffer());
  validateCsvBytes(bytes);
  return { name: file.name, bytes };
}

export function FileDropzone({ onFileRead }: { onFileRead(file: CsvFile): void }): ReactNode {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    multiple: false,
    noClick: true,
    noKeyboard: true,
    onDropAccepted: ([file]) => file && readCsvFile(file).then(onFileRead, setError),
  });
  return (
    <>
      <ErrorNotice error={error} />
      <div {...getRootProps({ className: 'card dropzone' })} data-active={isDragActive}>
        <input {...getInputProps()} />
        <EmptyState
          icon={IoCloudUploadOutline}
          title={t('dashboard.dropFile')}
          message={t('csvImport.introMessage', {
            rowLimit: MAX_CSV_ROW_COUNT,
            sizeLimit: MAX_CSV_MEGABYTES,
          })}
        >
          <Button variant="primary" onClick={open}>
            {t('csvImport.chooseFile')}
          </Button>
        </EmptyState>
      </div>
    </>
  );
}
