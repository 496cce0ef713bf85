import type { Outcome, Stage } from './apiTypes';
import { groupByKey } from './collections';
import { isFamilyNameFirst } from './names';
import { type CountryCode, formatPhoneNumber } from './phoneNumbers';
import { normalizeSearchText } from './search';

export const STAGES = ['lead', 'prospect', 'client', 'contact'] as const satisfies Stage[];

export const OUTCOMES = [
  'connected',
  'no_answer',
  'voicemail',
  'busy',
  'callback',
  'not_interested',
  'wrong_number',
] as const satisfies Outcome[];

/** The most contacts that one action edits or adds to a list. */
export const MAX_BULK_CONTACTS = 5000;

export interface ContactIdentity {
  firstName: string;
  lastName: string;
  phones: string[];
  email?: string | null;
  company?: string | null;
}

export function getFullName(contact: Pick<ContactIdentity, 'firstName' | 'lastName'>): string {
  const { firstName, lastName } = contact;
  const isReversed = isFamilyNameFirst(firstName) && isFamilyNameFirst(lastName);
  return (isReversed ? `${lastName} ${firstName}` : `${firstName} ${lastName}`).trim();
}

export function getDisplayName(contact: ContactIdentity, country: CountryCode): string {
  return getFullName(contact) || formatPhoneNumber(contact.phones[0] ?? '', country);
}

/** Tags and cities that differ only in case, accents or surrounding spaces have the same key. */
export function buildMatchKey(text: string): string {
  return normalizeSearchText(text).trim();
}

/** The quotes keep "auto" from matching inside "automotive" in the concatenated `tagKeys`. */
export function buildTagKey(tag: string): string {
  return JSON.stringify(buildMatchKey(tag));
}

/** Keeps the first of the values that share a match key, and drops blank ones. */
export function removeSpellingVariants(values: string[]): string[] {
  const valuesByKey = groupByKey(values, buildMatchKey);
  valuesByKey.delete('');
  return [...valuesByKey.values()].flatMap((variants) => variants.slice(0, 1));
}

export function buildSearchColumns(
  contact: ContactIdentity & { city?: string | null; tags?: string[] },
): Record<'sortKey' | 'searchText' | 'cityKey' | 'tagKeys', string> {
  const name = normalizeSearchText(getFullName(contact));
  const details = normalizeSearchText(`${contact.company ?? ''} ${contact.email ?? ''}`);
  const digits = contact.phones.map((phone) => phone.replace(/\D/g, '')).join(' ');
  return {
    sortKey: name || digits,
    searchText: `${name} ${details} ${digits}`,
    cityKey: buildMatchKey(contact.city ?? ''),
    tagKeys: contact.tags?.map(buildTagKey).join('') ?? '',
  };
}
