import type { ContactDraft } from '../contactDrafts';
import { type ContactIdentity, getFullName } from '../contacts';
import { formatCsv } from './rows';

/** `dnc` must also be true if one of the contact's numbers is on the Do-Not-Call list. */
export type ExportedContact = ContactIdentity & Partial<ContactDraft>;

type ExportColumn = [
  header: string,
  getValue: (contact: ExportedContact) => string | null | undefined,
];

const MAX_FILE_STEM_LENGTH = 60;

/** The headers are English in every language, because other programs recognize those. */
export function formatContactsCsv(contacts: readonly ExportedContact[]): string {
  const phoneCount = contacts.reduce((count, { phones }) => Math.max(count, phones.length), 1);
  const columns = buildColumns(phoneCount);
  return formatCsv([
    columns.map(([header]) => header),
    ...contacts.map((contact) => columns.map(([, getValue]) => getValue(contact) ?? '')),
  ]);
}

/** Joins `parts`, which can be user text, into a name that is valid on every file system. */
export function buildCsvFileName(...parts: string[]): string {
  const words = parts.flatMap(
    (part) => part.slice(0, MAX_FILE_STEM_LENGTH).match(/[\p{L}\p{M}\d]+/gu) ?? [],
  );
  return `${words.join('-')}.csv`;
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

function buildColumns(phoneCount: number): ExportColumn[] {
  const phoneColumns = Array.from({ length: phoneCount }, (_, index): ExportColumn => [
    `Phone ${index + 1}`,
    (contact) => contact.phones[index],
  ]);
  return [
    ['Display Name', (contact) => getFullName(contact) || contact.phones[0]],
    ['First Name', (contact) => contact.firstName],
    ['Last Name', (contact) => contact.lastName],
    ...phoneColumns,
    ['Email', (contact) => contact.email],
    ['Company', (contact) => contact.company],
    ['Address', (contact) => contact.address],
    ['City', (contact) => contact.city],
    ['Stage', (contact) => contact.stage],
    ['Tags', (contact) => contact.tags?.join(', ')],
    ['Notes', (contact) => contact.notes],
    ['Do Not Call', (contact) => (contact.dnc ? 'yes' : 'no')],
  ];
}
