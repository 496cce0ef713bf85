import type { DraftResult } from '../contactDrafts';
import { getFullName } from '../contacts';
import { isCallable } from '../phoneNumbers';
import type { DraftSet, InvalidRow } from './drafts';
import { formatCsv } from './rows';
import type { LocatedTable } from './table';

export type RejectionReason =
  InvalidRow['reason'] | 'duplicate_phone' | 'duplicate_email' | 'duplicate_in_organization';

export interface RejectedRow {
  rowNumber: number;
  cells: string[];
  /** Empty for an invalid row. */
  name: string;
  status: 'skipped' | 'invalid';
  reason: RejectionReason;
}

export interface CsvImport extends DraftSet {
  table: LocatedTable;
  /** One per draft. */
  results: DraftResult[];
}

export interface ImportReport {
  importedCount: number;
  skippedCount: number;
  invalidCount: number;
  /** The count of imported contacts that have no callable number. */
  uncallableCount: number;
  rejectedRows: RejectedRow[];
}

/** `savedIds` omits the created contacts that the server then rejected as duplicates. */
export function buildImportReport(csvImport: CsvImport, savedIds: Set<string>): ImportReport {
  const { table, drafts, invalidRows, results } = csvImport;
  const invalidReasons = new Map(invalidRows.map((row) => [row.rowIndex, row.reason]));
  const skipReasons = results.map((result) => getSkipReason(result, savedIds));
  const importedDrafts = drafts.filter((_, index) => !skipReasons[index]);
  let draftIndex = -1;
  const rejectedRows = table.rows.flatMap((cells, rowIndex): RejectedRow[] => {
    const row = { cells, rowNumber: table.rowNumbers[rowIndex] ?? rowIndex + 1 };
    const invalidReason = invalidReasons.get(rowIndex);
    if (invalidReason) return [{ ...row, name: '', status: 'invalid', reason: invalidReason }];
    draftIndex += 1;
    const [draft, reason] = [drafts[draftIndex], skipReasons[draftIndex]];
    return draft && reason ? [{ ...row, name: getFullName(draft), status: 'skipped', reason }] : [];
  });
  return {
    importedCount: importedDrafts.length,
    skippedCount: drafts.length - importedDrafts.length,
    invalidCount: invalidRows.length,
    uncallableCount: importedDrafts.filter((draft) => !draft.phones.some(isCallable)).length,
    rejectedRows,
  };
}

/** Writes `rejectedRows` in their original columns, followed by a column with the reason. */
export function formatRejectedRowsCsv(
  { headers, hasHeader }: LocatedTable,
  rejectedRows: RejectedRow[],
  labels: { reasonHeader: string; describeReason(reason: RejectionReason): string },
): string {
  const rows = rejectedRows.map(({ cells, reason }) => [
    ...headers.map((_, index) => cells[index] ?? ''),
    labels.describeReason(reason),
  ]);
  return formatCsv(hasHeader ? [[...headers, labels.reasonHeader], ...rows] : rows);
}

function getSkipReason(
  { contactId, duplicateKey }: DraftResult,
  savedIds: Set<string>,
): RejectionReason | null {
  if (duplicateKey) return isCallable(duplicateKey) ? 'duplicate_phone' : 'duplicate_email';
  return savedIds.has(contactId) ? null : 'duplicate_in_organization';
}
