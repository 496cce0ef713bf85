import Papa from 'papaparse';

import { groupByKey } from '../collections';
import { AppError } from '../errors';

export const CSV_MIME_TYPE = 'text/csv';
/** The types that file pickers report for CSV files. Windows labels them as Excel files. */
export const CSV_PICKER_MIME_TYPES = [
  CSV_MIME_TYPE,
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 50;
// Excel's optional first line, such as "sep=;".
const DELIMITER_DIRECTIVE_PATTERN = /^"?sep=(.)"?(?=\n)/i;
// Leading apostrophes are part of the match, so that escaping is reversible for any text.
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

/** Returns every row of `text`, blank ones included, so that index + 1 is the row's number. */
export function parseCsvRows(text: string): string[][] {
  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const declaredDelimiter = DELIMITER_DIRECTIVE_PATTERN.exec(normalizedText)?.[1];
  const content = normalizedText.replace(DELIMITER_DIRECTIVE_PATTERN, '');
  const { data, errors } = Papa.parse<string[]>(content, {
    delimiter: declaredDelimiter ?? detectDelimiter(content),
    newline: '\n',
    transform: unescapeFormula,
  });
  // An unbalanced quote merges the following rows into one cell.
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new AppError('csv_malformed', `${errors[0].code} at rowNumber=${rowNumber}`, {
      rowNumber,
    });
  }
  return data;
}

/** Writes `rows` with a byte-order mark. A cell that a spreadsheet would evaluate is escaped. */
export function formatCsv(rows: (string | number)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

// Papa's own detection averages the row widths, which title rows and footers distort.
function detectDelimiter(content: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(content, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Counts the rows that `delimiter` splits and those of equal width. The width breaks a tie. */
function scoreDelimiter(content: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(content, {
    delimiter,
    newline: '\n',
    preview: DELIMITER_SAMPLE_ROW_COUNT,
  });
  const splitRows = data.filter((row) => row.length > 1);
  const widthScores = [...groupByKey(splitRows, (row) => row.length)].map(
    ([width, rows]) => rows.length - 1 / width,
  );
  return splitRows.length + Math.max(0, ...widthScores);
}
