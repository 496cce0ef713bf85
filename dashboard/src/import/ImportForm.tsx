import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stage } from '@/domain/apiTypes';
import { STAGES } from '@/domain/contacts';
import {
  CSV_ENCODINGS,
  type CsvEncoding,
  DEFAULT_CSV_ENCODING,
  listEncodingSamples,
} from '@/domain/csv/encoding';
import { hasNameColumn } from '@/domain/csv/mapping';
import { getErrorCode } from '@/domain/errors';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';
import { type CsvTableState, useCsvTable } from '@/hooks/useCsvTable';

import type { CsvFile } from './FileDropzone';
import { importContacts, type ImportOutcome } from './importContacts';
import { MappingTable } from './MappingTable';
import { Button } from '../components/Button';
import { Field, Select, TextField } from '../components/fields';
import { Card } from '../components/Page';
import { ErrorNotice } from '../components/states';
import { useCountry } from '../hooks/useSession';

export function ImportForm({
  file,
  onImported,
}: {
  file: CsvFile;
  onImported(outcome: ImportOutcome): void;
}): ReactNode {
  const { t } = useTranslation();
  const country = useCountry();
  const csv = useCsvTable(file.bytes);
  const { table, mapping } = csv;
  const [stage, setStage] = useState<Stage>('lead');
  const [listName, setListName] = useState('');
  const contactImport = useMutation({ mutationFn: importContacts, onSuccess: onImported });
  const isGarbled = getErrorCode(csv.error) === 'csv_garbled';
  return (
    <>
      {(isGarbled || csv.encoding !== DEFAULT_CSV_ENCODING) && <EncodingCard csv={csv} />}
      {!isGarbled && <ErrorNotice error={csv.error} />}
      {table && <MappingTable table={table} csv={csv} />}
      {table && (
        <Card title={t('csvImport.destinationTitle')}>
          <div className="field-grid">
            <Field label={t('contactFields.stage')}>
              <Select
                options={STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
                value={stage}
                onChange={(value) => setStage(value as Stage)}
              />
            </Field>
            <TextField
              label={t('csvImport.listName')}
              placeholder={t('csvImport.noList')}
              maxLength={MAX_SHORT_TEXT_LENGTH}
              value={listName}
              onChange={(event) => setListName(event.target.value)}
            />
          </div>
          {!hasNameColumn(mapping) && (
            <p role="alert" className="notice error">
              {t('errors.csv_no_name_column')}
            </p>
          )}
          <ErrorNotice error={contactImport.error} />
          <div className="row end">
            <Button
              variant="primary"
              disabled={!hasNameColumn(mapping) || contactImport.isPending}
              onClick={() =>
                contactImport.mutate({
                  fileName: file.name,
                  table,
                  mapping,
                  country,
                  stage,
                  listName,
                })
              }
            >
              {t(contactImport.isPending ? 'csvImport.importing' : 'csvImport.submit')}
            </Button>
          </div>
        </Card>
      )}
    </>
  );
}

function EncodingCard({ csv }: { csv: CsvTableState }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('csvImport.notUtf8')}>
      <p>{t('csvImport.chooseEncoding')}</p>
      <Field label={t('csvImport.encoding')}>
        <Select
          options={CSV_ENCODINGS.map((value) => ({ value, label: t(`csvEncodings.${value}`) }))}
          value={csv.encoding}
          onChange={(value) => csv.setEncoding(value as CsvEncoding)}
        />
      </Field>
      <p className="notice">{listEncodingSamples(csv.text).join(' · ')}</p>
    </Card>
  );
}
