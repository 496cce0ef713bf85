/** The contact fields that a column can fill, in the order that pickers list them. */
export const CSV_FIELDS = [
  'firstName',
  'lastName',
  'fullName',
  'phone',
  'extension',
  'email',
  'company',
  'address',
  'city',
  'region',
  'postalCode',
  'country',
  'stage',
  'tags',
  'notes',
  'dnc',
] as const;

export type CsvField = (typeof CSV_FIELDS)[number];

/** The field of each column, by column index. A null column is not imported. */
export type ColumnMapping = (CsvField | null)[];

export const NAME_FIELDS: readonly CsvField[] = ['firstName', 'lastName', 'fullName'];
export const ADDRESS_FIELDS: readonly CsvField[] = [
  'address',
  'city',
  'region',
  'postalCode',
  'country',
];

export interface MappedColumn {
  index: number;
  header: string;
  field: CsvField;
}

/** Returns the trimmed, non-empty cells of `row` in those `columns` that are mapped to `field`. */
export function getFieldValues(row: string[], columns: MappedColumn[], field: CsvField): string[] {
  const values: string[] = [];
  for (const column of columns) {
    const value = column.field === field && row[column.index]?.trim();
    if (value) values.push(value);
  }
  return values;
}
