// Rules for exchanging data with the phone's address book. An "entry" is one of its contacts.
import { pickChangedFields } from './collections';
import type { ContactDraft } from './contactDrafts';
import { MAX_PHONE_COUNT } from './contactForm';
import { type ContactIdentity, getFullName } from './contacts';
import { DuplicateIndex, getDuplicateKeys } from './duplicates';
import { buildStoredPhones, type CountryCode } from './phoneNumbers';
import { isEmailAddress, MAX_ADDRESS_LENGTH, MAX_SHORT_TEXT_LENGTH } from './validation';

/** The fields that a link keeps current. An absent value is an empty string. */
export interface LinkedFields {
  firstName: string;
  lastName: string;
  company: string;
  email: string;
  phones: string[];
}

/** `phones` holds the numbers as the user typed them. */
export interface AddressBookEntry extends LinkedFields {
  id: string;
  address: string;
  city: string;
}

export const EMPTY_FIELDS: LinkedFields = {
  firstName: '',
  lastName: '',
  company: '',
  email: '',
  phones: [],
};

const NAME_FIELD_NAMES = ['firstName', 'lastName'] as const;
const TEXT_FIELD_NAMES = [...NAME_FIELD_NAMES, 'company', 'email'] as const;

export function getContactFields(contact: ContactIdentity): LinkedFields {
  const { firstName, lastName, company, email, phones } = contact;
  return { firstName, lastName, company: company ?? '', email: email ?? '', phones };
}

/** Converts an entry's fields to values that a contact can store. */
export function normalizeEntry(entry: LinkedFields, country: CountryCode): LinkedFields {
  const email = entry.email.trim();
  return {
    firstName: truncateText(entry.firstName),
    lastName: truncateText(entry.lastName),
    company: truncateText(entry.company),
    email: isEmailAddress(email) ? email : '',
    phones: buildStoredPhones(entry.phones, country).slice(0, MAX_PHONE_COUNT).map(truncateText),
  };
}

export function buildEntryDraft(entry: AddressBookEntry, country: CountryCode): ContactDraft {
  const fields = normalizeEntry(entry, country);
  return {
    ...fields,
    company: fields.company || null,
    email: fields.email || null,
    address: entry.address.slice(0, MAX_ADDRESS_LENGTH) || null,
    city: truncateText(entry.city) || null,
    tags: [],
    notes: '',
    dnc: false,
  };
}

/** Android assigns an id to another person after its contact storage is reset. */
export function isSamePerson(previous: LinkedFields, current: LinkedFields): boolean {
  if (getDuplicateKeys(previous).length === 0) {
    return NAME_FIELD_NAMES.some(
      (name) => previous[name] !== '' && previous[name] === current[name],
    );
  }
  const hasSameName =
    getFullName(previous) !== '' && getFullName(previous) === getFullName(current);
  return hasSameName || new DuplicateIndex([previous]).findMatch(current) !== null;
}

export interface SourceChange {
  /** The source's fields after the last sync, or EMPTY_FIELDS for a new link. */
  previous: LinkedFields;
  current: LinkedFields;
}

/**
 * Returns the edits that apply a change on one side of a link to `target`, the other side. A value
 * is overwritten only if both sides had it, and a removal is never applied.
 */
export function buildLinkPatch(
  target: LinkedFields,
  change: SourceChange,
  country: CountryCode,
): Partial<LinkedFields> {
  const { previous, current } = change;
  // A name is one value: "Mom" must not receive the last name of "Rosa Alvarez".
  const hasOwnName = ![getFullName(previous), ''].includes(getFullName(target));
  const fields: Partial<LinkedFields> = { phones: mergePhones(target.phones, change, country) };
  for (const name of TEXT_FIELD_NAMES) {
    const isEdited = current[name] !== '' && current[name] !== previous[name];
    const isNamePart = name === 'firstName' || name === 'lastName';
    const hasOwnValue = isNamePart
      ? hasOwnName
      : ![previous[name], ''].includes(target[name].trim());
    if (isEdited && !hasOwnValue) fields[name] = current[name];
  }
  return pickChangedFields(target, fields);
}

/** Retains the index of every number in `targetPhones`. An added number replaces a removed one. */
function mergePhones(
  targetPhones: string[],
  { previous, current }: SourceChange,
  country: CountryCode,
): string[] {
  const addedPhones = current.phones.filter((phone) => !previous.phones.includes(phone));
  if (addedPhones.length === 0) return targetPhones;
  const removedPhones = previous.phones.filter((phone) => !current.phones.includes(phone));
  const storedPhones = targetPhones.map((phone) => buildStoredPhones([phone], country)[0] ?? '');
  const phones = [...targetPhones];
  addedPhones.forEach((phone, addedIndex) => {
    if (storedPhones.includes(phone)) return;
    const replacedIndex = storedPhones.findIndex((stored) => stored === removedPhones[addedIndex]);
    phones[replacedIndex === -1 ? phones.length : replacedIndex] = phone;
  });
  return phones;
}

function truncateText(text: string): string {
  return text.trim().slice(0, MAX_SHORT_TEXT_LENGTH);
}
