import { groupByKey } from '../collections';
import { MULTI_VALUE_SEPARATOR } from './cells';
import { ADDRESS_FIELDS, type CsvField, getFieldValues, type MappedColumn } from './fields';
import { getAddressKey } from './headers';

/** Separates the columns of a file's addresses, such as home and work, so that they never mix. */
export function groupAddressColumns(columns: MappedColumn[]): MappedColumn[][] {
  const addressColumns = columns.filter((column) => ADDRESS_FIELDS.includes(column.field));
  const streetColumns = columns.filter((column) => column.field === 'address');
  const groups = groupByKey(addressColumns, ({ header, index }) => {
    // An unqualified "City" belongs to the street column before it.
    const street = streetColumns.filter((column) => column.index <= index).at(-1);
    return getAddressKey(header) ?? getAddressKey((street ?? streetColumns[0])?.header ?? '');
  });
  return [...groups.values()];
}

/** Joins the most complete address of `row` into one line. */
export function readAddress(
  row: string[],
  groups: MappedColumn[][],
): { address: string | null; city: string | null } {
  const cellCounts = groups.map((group) => group.filter(({ index }) => row[index]?.trim()).length);
  const columns = groups[cellCounts.indexOf(Math.max(...cellCounts))] ?? [];

  function readParts(field: CsvField): string[] {
    return getFieldValues(row, columns, field).map(convertToSingleLine);
  }

  const [firstLine = '', ...otherLines] = readParts('address');
  const [city = ''] = readParts('city');
  const isNewPart = (part: string): boolean => !includesPart(firstLine, part);
  // A numeric column can be exported as floats.
  const postalCodes = readParts('postalCode').map((code) => code.replace(/\.0$/, ''));
  const area = [
    [...readParts('region'), ...postalCodes].filter(isNewPart).join(' '),
    ...readParts('country').filter(isNewPart),
  ].filter(Boolean);
  // The city has its own field, so the line needs it only between a street and a wider area.
  const middleParts = [...otherLines, area.length > 0 ? city : ''].filter(isNewPart);
  const address = [firstLine, ...middleParts, ...area].filter(Boolean).join(', ');
  return { address: address || null, city: city || null };
}

function convertToSingleLine(cell: string): string {
  const [firstValue = ''] = cell.split(MULTI_VALUE_SEPARATOR);
  const lines = firstValue.split('\n').map((line) => line.trim());
  return lines.filter(Boolean).join(', ');
}

/** Whether a formatted `line` already has `part`. "12 Austin St" does not have the city Austin. */
function includesPart(line: string, part: string): boolean {
  const afterStreet = line.split(',').slice(1).join(' ');
  return `${line},`.startsWith(`${part},`) || ` ${afterStreet} `.includes(` ${part} `);
}
