// A header names a field if it consists of that field's synonyms, qualifiers and digits only. Any
// other word, as in "Assistant's Phone" or "Phone 1 - Label", leaves the column unmapped.
import { normalizeSearchText } from '../search';
import { ADDRESS_FIELDS, CSV_FIELDS, type CsvField } from './fields';
import {
  CUSTOMER_HEADERS,
  EXCLUDED_HEADER_WORDS,
  FIELD_QUALIFIERS,
  GENERAL_QUALIFIERS,
  HEADER_SYNONYMS,
  LOCATION_QUALIFIERS,
} from './headerSynonyms';

// Bounds the backtracking of the field patterns.
const MAX_WORD_COUNT = 5;
// Also matches the Devanagari nukta and the Arabic vowel and hamza marks, which writers often omit.
const IGNORED_CHARACTERS = /[^\p{L}\p{M}\d]|\u093c|[\u064b-\u0655]/gu;

export function normalizeKeyword(text: string): string {
  return normalizeSearchText(text).replace(/ß/g, 'ss').replace(IGNORED_CHARACTERS, '');
}

export function parseKeywords(commaSeparatedWords: string): string[] {
  return commaSeparatedWords.split(',').map(normalizeKeyword).filter(Boolean);
}

function buildAlternation(...wordLists: string[]): string {
  return parseKeywords(wordLists.join(',')).join('|');
}

function buildFieldPattern(field: CsvField): RegExp {
  const hasLocation = field === 'phone' || field === 'email' || ADDRESS_FIELDS.includes(field);
  const words = buildAlternation(
    HEADER_SYNONYMS[field],
    GENERAL_QUALIFIERS,
    FIELD_QUALIFIERS[field] ?? '',
    ...(hasLocation ? Object.values(LOCATION_QUALIFIERS) : []),
  );
  const context = `(?:${words}|\\d){0,${MAX_WORD_COUNT}}`;
  return new RegExp(`^${context}(?:${buildAlternation(HEADER_SYNONYMS[field])})${context}$`);
}

const FIELDS_BY_SYNONYM = new Map(
  CSV_FIELDS.flatMap((field) => parseKeywords(HEADER_SYNONYMS[field]).map((word) => [word, field])),
);
// fullName is first because 姓名 would otherwise be read as a qualified 姓 or 名.
const FIELD_PATTERNS = [...new Set<CsvField>(['fullName', ...CSV_FIELDS])].map((field) => ({
  field,
  pattern: buildFieldPattern(field),
}));
const LOCATION_PATTERNS = Object.entries(LOCATION_QUALIFIERS).map(([location, words]) => ({
  location,
  pattern: new RegExp(buildAlternation(words)),
}));
const EXCLUDED_PATTERN = new RegExp(`${buildAlternation(EXCLUDED_HEADER_WORDS)}|^id|id$`);

export function matchHeader(header: string): CsvField | null {
  const keyword = normalizeKeyword(header.replace(/#$/, 'no'));
  const exactField = FIELDS_BY_SYNONYM.get(keyword);
  return exactField ?? FIELD_PATTERNS.find(({ pattern }) => pattern.test(keyword))?.field ?? null;
}

/** Whether `header` marks values that only resemble the contact's own phone number or email. */
export function isExcludedHeader(header: string): boolean {
  return EXCLUDED_PATTERN.test(normalizeKeyword(header));
}

export function isCustomerHeader(header: string): boolean {
  return parseKeywords(CUSTOMER_HEADERS).includes(normalizeKeyword(header));
}

/** Identifies the address of a column: "home" for "Home City", "2" for "Address 2 - City". */
export function getAddressKey(header: string): string | undefined {
  const keyword = normalizeKeyword(header);
  const location = LOCATION_PATTERNS.find(({ pattern }) => pattern.test(keyword))?.location;
  return location ?? /\d(?=\D)/.exec(keyword)?.[0];
}
