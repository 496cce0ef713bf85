import { type ContactDraft, isWithinFieldLimits } from '../contactDrafts';
import { getFullName } from '../contacts';
import { buildStoredPhones, type CountryCode, hasPhoneExtension } from '../phoneNumbers';
import { isEmailAddress } from '../validation';
import { groupAddressColumns, readAddress } from './addressCells';
import { isOptOutValue, parseStageCell, splitEmailCell, splitTagCell } from './cells';
import { type ColumnMapping, getFieldValues, type MappedColumn, NAME_FIELDS } from './fields';
import { matchHeader } from './headers';
import { readName } from './nameCells';
import { readPhoneInputs } from './phoneCells';
import type { CsvTable } from './table';

export interface InvalidRow {
  /** An index into the table's `rows`. */
  rowIndex: number;
  reason: 'missing_name' | 'too_long';
}

/** Each row of a table is in exactly one of the two lists, which keep the table's order. */
export interface DraftSet {
  drafts: ContactDraft[];
  invalidRows: InvalidRow[];
}

interface TableLayout {
  headers: string[];
  columns: MappedColumn[];
  phoneColumns: MappedColumn[];
  addressGroups: MappedColumn[][];
  noteColumns: { index: number; prefix: string }[];
}

const CHUNK_SIZE = 250;

export function buildContactDrafts(
  table: CsvTable,
  mapping: ColumnMapping,
  country: CountryCode,
): DraftSet {
  const layout = buildLayout(table.headers, mapping);
  const draftSet: DraftSet = { drafts: [], invalidRows: [] };
  for (const [rowIndex, row] of table.rows.entries()) {
    const hasName = NAME_FIELDS.some((field) => getFieldValues(row, layout.columns, field)[0]);
    const draft = hasName ? buildDraft(row, layout, country) : null;
    if (draft && isWithinFieldLimits(draft)) draftSet.drafts.push(draft);
    else draftSet.invalidRows.push({ rowIndex, reason: draft ? 'too_long' : 'missing_name' });
  }
  return draftSet;
}

/** Like `buildContactDrafts`, but yields to the event loop so that a progress bar can render. */
export async function buildContactDraftsInChunks(
  { headers, rows }: CsvTable,
  mapping: ColumnMapping,
  country: CountryCode,
  onProgress?: (processedRowCount: number) => void,
): Promise<DraftSet> {
  const draftSet: DraftSet = { drafts: [], invalidRows: [] };
  for (let offset = 0; offset < rows.length; offset += CHUNK_SIZE) {
    const chunk = { headers, rows: rows.slice(offset, offset + CHUNK_SIZE) };
    const { drafts, invalidRows } = buildContactDrafts(chunk, mapping, country);
    draftSet.drafts.push(...drafts);
    for (const { rowIndex, reason } of invalidRows) {
      draftSet.invalidRows.push({ rowIndex: offset + rowIndex, reason });
    }
    onProgress?.(offset + chunk.rows.length);
    await new Promise((resolve) => setTimeout(resolve));
  }
  return draftSet;
}

function buildLayout(headers: string[], mapping: ColumnMapping): TableLayout {
  const columns = mapping.flatMap((field, index) =>
    field ? [{ index, field, header: headers[index] ?? '' }] : [],
  );
  return {
    headers,
    columns,
    phoneColumns: columns.filter(({ field }) => field === 'phone'),
    addressGroups: groupAddressColumns(columns),
    // A column such as "Job Title" keeps its header when it is mapped to the notes.
    noteColumns: columns
      .filter(({ field }) => field === 'notes' || field === 'extension')
      .map(({ index, header }) => ({
        index,
        prefix: header && matchHeader(header) !== 'notes' ? `${header}: ` : '',
      })),
  };
}

function buildDraft(row: string[], layout: TableLayout, country: CountryCode): ContactDraft {
  const { headers, columns, phoneColumns, addressGroups, noteColumns } = layout;
  const phoneInputs = readPhoneInputs(row, headers, phoneColumns, country);
  const emails = getFieldValues(row, columns, 'email').flatMap(splitEmailCell);
  const email = emails.find(isEmailAddress) ?? null;
  const [stage] = getFieldValues(row, columns, 'stage').map(parseStageCell);
  const { address, city } = readAddress(row, addressGroups);
  const name = readName(row, columns);
  // An export gives a contact without a name its number as the display name.
  const isNamedByNumber = phoneInputs.includes(getFullName(name));
  const noteLines = [
    ...noteColumns.flatMap(({ index, prefix }) => {
      const value = row[index]?.trim();
      return value ? [prefix + value] : [];
    }),
    ...phoneInputs.filter((input) => hasPhoneExtension(input, country)),
    ...emails.filter((other) => other.toLowerCase() !== email?.toLowerCase()),
  ];
  return {
    firstName: isNamedByNumber ? '' : name.firstName,
    lastName: isNamedByNumber ? '' : name.lastName,
    address,
    city,
    stage,
    phones: buildStoredPhones(phoneInputs, country),
    email,
    company: getFieldValues(row, columns, 'company')[0] ?? null,
    tags: [...new Set(getFieldValues(row, columns, 'tags').flatMap(splitTagCell))],
    notes: noteLines.join('\n'),
    dnc: getFieldValues(row, columns, 'dnc').some(isOptOutValue),
  };
}
