import { detectValueField } from './cells';
import { type ColumnMapping, type CsvField, NAME_FIELDS } from './fields';
import { isCustomerHeader, isExcludedHeader, matchHeader } from './headers';
import type { CsvTable } from './table';

const SAMPLE_SIZE = 20;

/** Suggests a field for each column from its header, or else from its values. */
export function inferColumnMapping(table: CsvTable): ColumnMapping {
  const headerMapping = table.headers.map(matchHeader);
  const hasPersonColumn = table.headers.some(
    (header, index) =>
      headerMapping[index] === 'fullName' &&
      !isCustomerHeader(header) &&
      !inferFieldFromValues(table, index),
  );
  return headerMapping.map((field, columnIndex) => {
    if (field !== null && field !== 'fullName') return field;
    // A header as vague as "Contact" can also be above phone numbers.
    const valueField = inferFieldFromValues(table, columnIndex);
    if (valueField && !headerMapping.includes(valueField)) return valueField;
    if (hasPersonColumn && isCustomerHeader(table.headers[columnIndex] ?? '')) return 'company';
    return field && resolveNameField(table, headerMapping, columnIndex);
  });
}

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return NAME_FIELDS.some((field) => mapping.includes(field));
}

/** Returns the first `limit` distinct, non-empty values of a column. */
export function listColumnSamples(table: CsvTable, columnIndex: number, limit: number): string[] {
  const samples = new Set<string>();
  for (const row of table.rows) {
    const value = row[columnIndex]?.trim();
    if (value) samples.add(value);
    if (samples.size === limit) break;
  }
  return [...samples];
}

function inferFieldFromValues(table: CsvTable, columnIndex: number): CsvField | undefined {
  if (isExcludedHeader(table.headers[columnIndex] ?? '')) return undefined;
  const sampleFields = listColumnSamples(table, columnIndex, SAMPLE_SIZE).map(detectValueField);
  return (['email', 'phone'] as const).find(
    (field) => sampleFields.filter((other) => other === field).length > sampleFields.length / 2,
  );
}

/** "Nom" beside "Prénom" is a last name, and "Nombre" beside "Apellidos" is a first name. */
function resolveNameField(table: CsvTable, mapping: ColumnMapping, columnIndex: number): CsvField {
  const hasFirstName = mapping.includes('firstName');
  if (hasFirstName === mapping.includes('lastName')) return 'fullName';
  const partIndex = mapping.indexOf(hasFirstName ? 'firstName' : 'lastName');
  const rows = table.rows.filter((row) => row[partIndex]?.trim()).slice(0, SAMPLE_SIZE);
  const counterpartIndex = mapping.findIndex((field, index) => {
    if (field !== 'fullName') return false;
    const fullNameRows = rows.filter((row) => row[index]?.includes(row[partIndex]?.trim() ?? ''));
    return fullNameRows.length < rows.length / 2;
  });
  if (counterpartIndex !== columnIndex) return 'fullName';
  return hasFirstName ? 'lastName' : 'firstName';
}
