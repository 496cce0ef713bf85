import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CSV_FIELDS } from '@/domain/csv/fields';
import type { LocatedTable } from '@/domain/csv/table';
import type { CsvTableState } from '@/hooks/useCsvTable';

import { type Column, DataTable } from '../components/DataTable';
import { Field, Select } from '../components/fields';
import { Card } from '../components/Page';

const PREVIEW_ROW_COUNT = 5;

export function MappingTable({
  table,
  csv,
}: {
  table: LocatedTable;
  csv: CsvTableState;
}): ReactNode {
  const { t } = useTranslation();
  const columns = table.headers.map((header, index): Column<string[]> => ({
    id: String(index),
    header: () => (
      <Field label={header || t('csvImport.numberedColumn', { position: index + 1 })}>
        <Select
          data-mapped={Boolean(csv.mapping[index])}
          emptyLabel={t('csvImport.skipColumn')}
          options={CSV_FIELDS.map((value) => ({ value, label: t(`csvFields.${value}`) }))}
          value={csv.mapping[index] ?? ''}
          onChange={(value) =>
            csv.setColumnField(index, CSV_FIELDS.find((field) => field === value) ?? null)
          }
        />
      </Field>
    ),
    cell: ({ row }) => <span className="identity truncate">{row.original[index]}</span>,
  }));
  const headerSwitch = (
    <label className="row">
      <input
        type="checkbox"
        checked={table.hasHeader}
        onChange={(event) => csv.setHasHeader(event.target.checked)}
      />
      {t('csvImport.hasHeader')}
    </label>
  );
  return (
    <Card title={t('csvImport.rowCount', { count: table.rows.length })} actions={headerSwitch}>
      <DataTable
        label={t('csvImport.preview')}
        columns={columns}
        data={table.rows.slice(0, PREVIEW_ROW_COUNT)}
      />
    </Card>
  );
}
