import type { Outcome, Stage } from './apiTypes';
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

export interface ContactIdentity {
  firstName: string;
  lastName: string;
  phones: string[];
  email?: string | null;
  company?: string | null;
}

export function getFullName(contact: Pick<ContactIdentity, 'firstName' | 'lastName'>): string {
  return `${contact.firstName} ${contact.lastName}`.trim();
}

export function getDisplayName(contact: ContactIdentity, country: CountryCode): string {
  return getFullName(contact) || formatPhoneNumber(contact.phones[0] ?? '', country);
}

export function buildSearchColumns(contact: ContactIdentity): {
  sortKey: string;
  searchText: string;
} {
  const name = normalizeSearchText(getFullName(contact));
  const details = normalizeSearchText(`${contact.company ?? ''} ${contact.email ?? ''}`);
  const digits = contact.phones.map((phone) => phone.replace(/\D/g, '')).join(' ');
  return { sortKey: name || digits, searchText: `${name} ${details} ${digits}` };
}
