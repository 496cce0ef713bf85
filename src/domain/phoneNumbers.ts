import { type CountryCode, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';

import { convertToAsciiDigits } from './digits';

export type { CountryCode };

const E164_PATTERN = /^\+[1-9]\d{5,14}$/;
// A spreadsheet's scientific notation has lost digits, so the number is unrecoverable.
const SCIENTIFIC_NOTATION_PATTERN = /\de[+-]?\d+$/i;
// Rewrites spellings that the parser rejects. The server applies the same table.
const TEXT_REPLACEMENTS: [RegExp, string][] = [
  // Text direction marks, which surround a number copied from an address book.
  [/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  // RFC 3966 parameters. The parser's own phone-context check fails on every second call.
  [/^(?:tel:)?([^+;]*)((?:;[^;]*)*?);phone-context=(\+[^;]*)/i, '$3 $1$2'],
  [/;(?!ext=)[a-z-]+=[^;]*/gi, ''],
  // A plus sign before another one or before an international dialing prefix.
  [/^\+\s*(?=[+0])/, ''],
  // A number that was exported as a float.
  [/^(\d{7,15})\.0$/, '$1'],
  // French and Portuguese extension labels, and a second extension.
  [/\b(?:poste|ramal)\b/i, 'ext'],
  [/\/ ?x.*/, ''],
];

function parsePossibleNumber(input: string, country: CountryCode): PhoneNumber | null {
  let text = convertToAsciiDigits(input.normalize('NFKC').trim());
  for (const [pattern, replacement] of TEXT_REPLACEMENTS) text = text.replace(pattern, replacement);
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) return null;
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isPossible() ? phoneNumber : null;
}

export function normalizePhoneNumber(input: string, country: CountryCode): string | null {
  return parsePossibleNumber(input, country)?.number ?? null;
}

/** Whether `input` has an extension, which its E.164 form omits. */
export function hasPhoneExtension(input: string, country: CountryCode): boolean {
  return /[^\d\s()+./-]/.test(input) && Boolean(parsePossibleNumber(input, country)?.ext);
}

/**
 * Normalizes and deduplicates `inputs`. Input that cannot be normalized is retained, with a space
 * after a leading plus sign so that only callable numbers match E164_PATTERN.
 */
export function buildStoredPhones(inputs: string[], country: CountryCode): string[] {
  const phones = inputs.map(
    (input) => normalizePhoneNumber(input, country) ?? input.trim().replace(/^\+(?=\d+$)/, '+ '),
  );
  return [...new Set(phones.filter(Boolean))];
}

export function isCallable(storedPhone: string): boolean {
  return E164_PATTERN.test(storedPhone);
}

/** Uses the national format if it parses back to the same number in `country`. */
export function formatPhoneNumber(storedPhone: string, country: CountryCode): string {
  const phoneNumber = isCallable(storedPhone) ? parsePhoneNumberFromString(storedPhone) : undefined;
  if (!phoneNumber) return storedPhone;
  const nationalFormat = phoneNumber.formatNational();
  const isDomestic = normalizePhoneNumber(nationalFormat, country) === storedPhone;
  return isDomestic ? nationalFormat : phoneNumber.formatInternational();
}
