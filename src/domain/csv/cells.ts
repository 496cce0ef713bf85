// Parsers for the value of one cell.
import type { Stage } from '../apiTypes';
import { parseTags } from '../contactForm';
import { STAGES } from '../contacts';
import { isEmailAddress } from '../validation';
import { normalizeKeyword, parseKeywords } from './headers';

export const MULTI_VALUE_SEPARATOR = ':::';

const PHONE_PATTERN = /^[+(]{0,2}(?:\d[\s()./-]{0,3}){7,15}$/;
const DATE_PATTERN = /^(?:\d{4}([./-])\d\d?\1\d\d?|\d\d?([./-])\d\d?\2\d{4})$/;
// A short integer, a decimal or a ZIP+4 code.
const OTHER_NUMBER_PATTERN = /^(?:[1-9]\d{0,7}|\d+\.\d+|\d{5}-\d{4})$/;
const PLACEHOLDER_PATTERN = /^(?:#?n\/?a|none|null|unknown|[-–—?]+)$/i;
const NEGATIVE_WORDS = new Set(
  parseKeywords(`0, 0.0, no, n, false, f, off, none, null, n/a, unchecked, ok, clean, clear, falso,
    non, faux, nein, falsch, não, नहीं, 否, 不, いいえ, なし, لا, خطأ`),
);
const STAGE_WORDS: Record<Stage, string[]> = {
  lead: parseKeywords('lead, cliente potencial, piste, लीड, 线索, リード, عميل محتمل'),
  prospect: parseKeywords('prospect, opportunity, prospecto, interessent, 潜在客户, 見込み客'),
  client: parseKeywords('client, customer, cliente, kunde, ग्राहक, 客户, 顧客, عميل'),
  contact: parseKeywords('contact, contacto, kontakt, contato, contatto, संपर्क, 联系人, 連絡先'),
};

/** Recognizes a cell that is one email address or has the shape of a phone number. */
export function detectValueField(cell: string): 'email' | 'phone' | null {
  const value = cell.trim();
  if (isEmailAddress(value)) return 'email';
  if (DATE_PATTERN.test(value) || OTHER_NUMBER_PATTERN.test(value)) return null;
  return PHONE_PATTERN.test(value) ? 'phone' : null;
}

export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** Returns the addresses in `cell`, or the whole cell if it has none. */
export function splitEmailCell(cell: string): string[] {
  if (isPlaceholder(cell)) return [];
  const addresses = cell.split(/[\s,;:|/<>]+/).filter(isEmailAddress);
  return addresses.length > 0 ? addresses : [cell];
}

/** Omits an address book's system groups, such as "* myContacts". */
export function splitTagCell(cell: string): string[] {
  return parseTags(cell.replace(/:::|[;\n]/g, ',')).filter((tag) => !tag.startsWith('* '));
}

/** Any value but a known negative is an opt-out, since lists also mark them with "x" or a date. */
export function isOptOutValue(cell: string): boolean {
  return !isPlaceholder(cell) && !NEGATIVE_WORDS.has(normalizeKeyword(cell));
}

export function parseStageCell(cell: string): Stage | undefined {
  const keyword = normalizeKeyword(cell);
  return STAGES.find((stage) => STAGE_WORDS[stage].includes(keyword));
}
