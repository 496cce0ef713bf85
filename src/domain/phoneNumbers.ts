import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';

export type { CountryCode };

const E164_PATTERN = /^\+[1-9]\d{5,14}$/;
// A spreadsheet's scientific notation has lost digits, so the number is unrecoverable.
const SCIENTIFIC_NOTATION_PATTERN = /\de[+-]?\d+$/i;

export function normalizePhoneNumber(input: string, country: CountryCode): string | null {
  if (SCIENTIFIC_NOTATION_PATTERN.test(input.trim())) return null;
  const phoneNumber = parsePhoneNumberFromString(input, country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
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
