// The checks that a file must pass before its columns are mapped.
import { AppError } from '../errors';
import { decodeText, isGarbledText } from './encoding';
import { parseCsvRows } from './rows';
import { type LocatedTable, locateTable } from './table';

export const MAX_CSV_ROW_COUNT = 5000;
export const MAX_CSV_MEGABYTES = 5;
const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1024 * 1024;
const MAX_CSV_COLUMN_COUNT = 1000;

const BINARY_SAMPLE_BYTES = 4096;
const MAX_CONTROL_BYTE_RATIO = 0.02;
// ZIP (xlsx, numbers) and PDF signatures, or more NUL bytes in a row than UTF-16 text has.
const BINARY_PATTERN = /^PK\x03\x04|^%PDF-|\0{3}/;
const UTF16_BYTE_ORDER_MARK_PATTERN = /^(?:\xff\xfe|\xfe\xff)/;

/** Call this before reading the file. */
export function validateCsvSize(sizeBytes: number): void {
  if (sizeBytes > MAX_CSV_BYTES) {
    throw new AppError('csv_too_large', `sizeBytes=${sizeBytes} exceeds ${MAX_CSV_BYTES}`, {
      limit: MAX_CSV_MEGABYTES,
    });
  }
}

export function validateCsvBytes(bytes: Uint8Array): void {
  validateCsvSize(bytes.length);
  const sample = decodeText(bytes.subarray(0, BINARY_SAMPLE_BYTES), 'latin1');
  if (UTF16_BYTE_ORDER_MARK_PATTERN.test(sample)) return;
  const controlByteCount = sample.match(/[\x01-\x08\x0e-\x1a]/g)?.length ?? 0;
  if (BINARY_PATTERN.test(sample) || controlByteCount > sample.length * MAX_CONTROL_BYTE_RATIO) {
    throw new AppError('csv_not_text', 'bytes are not text');
  }
}

/** Parses a decoded file. Throws an AppError that names the cause if it cannot be imported. */
export function readImportTable(text: string, hasHeader?: boolean): LocatedTable {
  if (isGarbledText(text)) throw new AppError('csv_garbled', 'text contains U+FFFD or U+0000');
  const fileRows = parseCsvRows(text);
  if (fileRows.some((row) => row.length > MAX_CSV_COLUMN_COUNT)) {
    throw new AppError('csv_too_many_columns', `a row exceeds ${MAX_CSV_COLUMN_COUNT} cells`, {
      limit: MAX_CSV_COLUMN_COUNT,
    });
  }
  const table = locateTable(fileRows, hasHeader);
  const rowCount = table.rows.length;
  if (rowCount === 0) throw new AppError('csv_empty', 'rowCount=0');
  if (rowCount > MAX_CSV_ROW_COUNT) {
    throw new AppError('csv_too_many_rows', `rowCount=${rowCount} exceeds ${MAX_CSV_ROW_COUNT}`, {
      rowCount,
      limit: MAX_CSV_ROW_COUNT,
    });
  }
  return table;
}
