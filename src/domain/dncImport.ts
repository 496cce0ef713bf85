// Reads numbers from CSV columns. One number a line is a single column, and so is `area,number`.
import type { MappedColumn } from './csv/fields';
import { isExcludedHeader, matchHeader } from './csv/headers';
import { readPhoneInputs } from './csv/phoneCells';
import { AppError } from './errors';
import { type CountryCode, normalizePhoneNumber } from './phoneNumbers';

export const MAX_DNC_IMPORT_COUNT = 50_000;

const SAMPLE_CELL_COUNT = 50;
const SINGLE_PHONE_COLUMN: MappedColumn[] = [{ index: 0, header: '', field: 'phone' }];
// Fewer digits identify a header, such as "Phone 1", rather than an invalid number.
const NUMBER_CELL_PATTERN = /^(?:\P{Nd}*\p{Nd}){3}/u;
const AREA_CODE_PATTERN = /^\(?\d{2,5}\)?$/;
const SUBSCRIBER_NUMBER_PATTERN = /^[1-9](?:[ .-]?\d){4,8}$/;

export interface NumberCell {
  rowNumber: number;
  text: string;
}

export interface NumberColumn {
  index: number;
  /** Empty if the file has no header row. */
  header: string;
  cells: NumberCell[];
  /** The valid numbers among the first cells, in E.164. */
  samplePhones: string[];
}

/** Returns the columns that hold phone numbers, the most likely one first. */
export function findNumberColumns(rows: string[][], country: CountryCode): NumberColumn[] {
  const cellsByColumn: NumberCell[][] = [];
  joinAreaCodes(rows).forEach((row, rowIndex) => {
    row.forEach((text, index) => {
      if (NUMBER_CELL_PATTERN.test(text)) {
        (cellsByColumn[index] ??= []).push({ rowNumber: rowIndex + 1, text });
      }
    });
  });
  return cellsByColumn
    .flatMap((cells, index) => {
      const sampleCells = cells.slice(0, SAMPLE_CELL_COUNT);
      const { phones, invalidCells } = normalizeNumberCells(sampleCells, country);
      const firstValidCell = sampleCells.find((cell) => !invalidCells.includes(cell));
      if (!firstValidCell) return [];
      const header = findHeader(rows.slice(0, firstValidCell.rowNumber - 1), index);
      return { index, header, cells, samplePhones: phones };
    })
    .sort((first, second) => scoreColumn(second) - scoreColumn(first));
}

/** Returns the columns with a phone header or, if there is none, the most likely column. */
export function suggestColumns(columns: readonly NumberColumn[]): NumberColumn[] {
  const namedColumns = columns.filter(({ header }) => matchHeader(header) === 'phone');
  if (namedColumns.length > 0) return namedColumns;
  return columns.filter(({ header }) => !isExcludedHeader(header)).slice(0, 1);
}

export function validateNumberCount(numberCount: number): void {
  if (numberCount > MAX_DNC_IMPORT_COUNT) {
    const message = `numberCount=${numberCount} exceeds ${MAX_DNC_IMPORT_COUNT}`;
    throw new AppError('dnc_too_many_numbers', message, { limit: MAX_DNC_IMPORT_COUNT });
  }
}

/** A cell can hold several numbers, and is invalid if any of them is. */
export function normalizeNumberCells(
  cells: readonly NumberCell[],
  country: CountryCode,
): { phones: string[]; invalidCells: NumberCell[] } {
  const phones: string[] = [];
  const invalidCells: NumberCell[] = [];
  for (const cell of cells) {
    const inputs = readPhoneInputs([cell.text], [], SINGLE_PHONE_COLUMN, country);
    const cellPhones = inputs.flatMap((input) => normalizePhoneNumber(input, country) ?? []);
    cellPhones.forEach((phone) => phones.push(phone));
    if (cellPhones.length < Math.max(inputs.length, 1)) invalidCells.push(cell);
  }
  return { phones, invalidCells };
}

/** Trims the cells, and appends each subscriber number to the area code's cell before it. */
function joinAreaCodes(fileRows: string[][]): string[][] {
  const rows = fileRows.map((row) => row.map((cell) => cell.normalize('NFKC').trim()));
  const splitRowCount = rows.filter((row) => isSplitNumber(row, 0)).length;
  const isAreaCodeFile = splitRowCount > rows.filter((row) => row.length > 1).length / 2;
  for (const row of rows) {
    row.forEach((text, index) => {
      // In such a file, a line that lacks its area code must be reported rather than ignored.
      const lacksAreaCode = isAreaCodeFile && index === 0 && !NUMBER_CELL_PATTERN.test(text);
      if (lacksAreaCode || isSplitNumber(row, index)) {
        row[index] = `${text} ${row[index + 1] ?? ''}`.trim();
      }
    });
  }
  return rows;
}

function isSplitNumber(row: string[], index: number): boolean {
  return (
    AREA_CODE_PATTERN.test(row[index] ?? '') && SUBSCRIBER_NUMBER_PATTERN.test(row[index + 1] ?? '')
  );
}

function findHeader(precedingRows: string[][], index: number): string {
  const texts = precedingRows.map((row) => row[index]?.trim() ?? '');
  return texts.findLast((text) => text !== '' && !NUMBER_CELL_PATTERN.test(text)) ?? '';
}

// Counts digits, because a postal code is a possible phone number in some countries.
function scoreColumn({ samplePhones }: NumberColumn): number {
  return samplePhones.join('').length;
}
