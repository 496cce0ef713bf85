// Converts between typed text and scaled integers: with 2 digits, "12.5" is 1250.
import { convertToAsciiDigits } from './digits';

export type DecimalSeparator = '.' | ',';

const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const GROUP_SIZE = 3;

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/**
 * Returns null for a negative, ambiguous or malformed number, or one with more than `digits`
 * decimals. The other separator is also accepted, since the keypad follows the device's region.
 */
export function parseDecimal(
  text: string,
  digits: number,
  separator: DecimalSeparator,
): number | null {
  const groupSeparator = separator === '.' ? ',' : '.';
  const groupedPattern = new RegExp(
    `^[1-9]\\d{0,2}([${groupSeparator}]\\d{3})+([${separator}]\\d*)?$`,
  );
  let number = convertToAsciiDigits(text.trim()).replace(ARABIC_DECIMAL_SEPARATOR, '.');
  if (groupedPattern.test(number)) {
    // "1,250" could be 1250 or 1.25 in a field that allows three decimals.
    if (digits >= GROUP_SIZE && !number.includes(separator)) return null;
    number = number.replaceAll(groupSeparator, '');
  }
  const [, whole = '', fraction = ''] = /^(\d{0,15})(?:[.,](\d*))?$/.exec(number) ?? [];
  if (whole + fraction === '' || fraction.length > digits) return null;
  return Number(whole + fraction.padEnd(digits, '0'));
}

export function formatDecimal(
  scaledValue: number,
  digits: number,
  separator: DecimalSeparator,
): string {
  return (scaledValue / 10 ** digits).toFixed(digits).replace('.', separator);
}
