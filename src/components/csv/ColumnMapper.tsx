import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ColumnMapping, CSV_FIELDS, type CsvField } from '@/domain/csv/fields';
import { hasNameColumn, listColumnSamples } from '@/domain/csv/mapping';
import type { CsvTable } from '@/domain/csv/table';
import { useDisclosure } from '@/hooks/useDisclosure';

import {
  Button,
  Column,
  Icon,
  Pill,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
  Touchable,
} from '../common';
import { ChipsInput } from '../form';

const SAMPLE_COUNT = 3;

interface ColumnMapperProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange(columnIndex: number, field: CsvField | null): void;
}

/** Lists the columns that have values. Unmapped ones are collapsed if the names were found. */
export function ColumnMapper({ table, mapping, onChange }: ColumnMapperProps): ReactNode {
  const { t } = useTranslation();
  const [initialMapping] = useState(mapping);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && !hasNameColumn(mapping)) setIsExpanded(true);
  const columns = useMemo(
    () =>
      table.headers
        .map((header, index) => ({
          header,
          index,
          samples: listColumnSamples(table, index, SAMPLE_COUNT),
        }))
        .filter(({ samples }) => samples.length > 0),
    [table],
  );
  const visibleColumns = columns.filter(
    ({ index }) => isExpanded || mapping[index] || initialMapping[index],
  );
  const hiddenCount = columns.length - visibleColumns.length;
  return (
    <Section title={t('csvImport.columns')}>
      <RowGroup>
        {visibleColumns.map(({ header, index, samples }) => (
          <ColumnRow
            key={index}
            title={header || t('csvImport.numberedColumn', { position: index + 1 })}
            sampleText={samples.join(' · ').replace(/\s+/g, ' ')}
            field={mapping[index] ?? null}
            onChange={(field) => onChange(index, field)}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('csvImport.showOtherColumns', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

interface ColumnRowProps {
  title: string;
  sampleText: string;
  field: CsvField | null;
  onChange(field: CsvField | null): void;
}

function ColumnRow({ title, sampleText, field, onChange }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function getFieldLabel(value: CsvField | null): string {
    return value ? t(`csvFields.${value}`) : t('csvImport.skipColumn');
  }

  function selectField(value: CsvField | null): void {
    sheet.close();
    onChange(value);
  }

  return (
    <>
      <Touchable
        aria-label={t('csvImport.columnMapping', { column: title, field: getFieldLabel(field) })}
        onPress={sheet.open}
      >
        <Row gap={8} style={{ paddingVertical: 10 }}>
          <Column fill>
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {sampleText}
            </Text>
          </Column>
          <Pill hue={field ? 'blue' : 'slate'} label={getFieldLabel(field)} />
          <Icon name="chevron-down" size={18} color="textMuted" />
        </Row>
      </Touchable>
      <Sheet
        isOpen={sheet.isOpen}
        icon="git-compare-outline"
        title={title}
        subtitle={sampleText}
        onClose={sheet.close}
      >
        <ChipsInput
          label={t('csvImport.importAs')}
          options={[...CSV_FIELDS, null].map((value) => ({ value, label: getFieldLabel(value) }))}
          value={field}
          onChange={selectField}
        />
      </Sheet>
    </>
  );
}
