import { convertToAsciiDigits } from './digits';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const PHONE_QUERY_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;

export function normalizeSearchText(text: string): string {
  // Normalization is slow, and leaves ASCII unchanged.
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Splits `query` into terms that must all occur in a record's normalized text. */
export function parseSearchTerms(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  const phoneQuery = convertToAsciiDigits(normalizedQuery);
  if (PHONE_QUERY_PATTERN.test(phoneQuery)) {
    // Leading zeros of a longer number are a dialing prefix, which E.164 omits.
    return [phoneQuery.replace(/\D/g, '').replace(/^0+(?=\d{4})/, '')];
  }
  return normalizedQuery.split(/\s+/).filter(Boolean);
}
