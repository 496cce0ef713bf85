import { type CountryCode, normalizePhoneNumber } from '../phoneNumbers';
import { isPlaceholder, MULTI_VALUE_SEPARATOR } from './cells';
import type { MappedColumn } from './fields';

const MAX_E164_DIGIT_COUNT = 15;
const MAX_SPLIT_LENGTH = 1000;
const LABEL_HEADER_PATTERN = /\b(?:label|type)$/i;
const UNDIALABLE_LABEL_PATTERN = /fax|pager/i;
// These also occur inside one number, as in "030 / 123456" or before an extension.
const AMBIGUOUS_SEPARATOR_PATTERN = /[;,/|\n、，；،](?! ?(?:ext|x))| or /i;

/** Returns each phone number of `row` as it was typed, without those labelled as a fax or pager. */
export function readPhoneInputs(
  row: string[],
  headers: string[],
  phoneColumns: MappedColumn[],
  country: CountryCode,
): string[] {
  return phoneColumns
    .flatMap((column) => {
      const labels = readLabels(row, headers, column);
      const values = row[column.index]?.split(MULTI_VALUE_SEPARATOR) ?? [];
      return values.filter((_, index) => !isUndialable(labels[index] ?? labels[0] ?? ''));
    })
    .flatMap((value) => splitPhoneText(value, country))
    .map((input) => input.trim())
    .filter(
      (input) => input && !isPlaceholder(input) && !(isUndialable(input) && /\d/.test(input)),
    );
}

function isUndialable(label: string): boolean {
  return UNDIALABLE_LABEL_PATTERN.test(label);
}

/** Reads the "Phone 1 - Label" cell that precedes a "Phone 1 - Value" column. */
function readLabels(row: string[], headers: string[], { index, header }: MappedColumn): string[] {
  const previousHeader = headers[index - 1] ?? '';
  const isLabelColumn =
    LABEL_HEADER_PATTERN.test(previousHeader) &&
    previousHeader.replace(LABEL_HEADER_PATTERN, '') === header.replace(/value$/i, '');
  return isLabelColumn ? (row[index - 1]?.split(MULTI_VALUE_SEPARATOR) ?? []) : [];
}

function splitPhoneText(text: string, country: CountryCode): string[] {
  const parts = text.split(AMBIGUOUS_SEPARATOR_PATTERN);
  if (parts.length === 1 || text.length > MAX_SPLIT_LENGTH) return [text];
  const callableCount = parts.filter((part) => normalizePhoneNumber(part, country)).length;
  const fitsOneNumber = callableCount < 2 || text.replace(/\D/g, '').length <= MAX_E164_DIGIT_COUNT;
  const isOneNumber = fitsOneNumber && normalizePhoneNumber(text, country) !== null;
  return isOneNumber || callableCount === 0 ? [text] : parts;
}
