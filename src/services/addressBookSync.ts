// Keeps linked contacts and address book entries current, in both directions.
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';

import { matchAny, replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { type AddressBookLink, addressBookLinks, contacts } from '@/db/schema';
import {
  type AddressBookEntry,
  buildLinkPatch,
  EMPTY_FIELDS,
  getContactFields,
  isSamePerson,
  type LinkedFields,
  normalizeEntry,
} from '@/domain/addressBook';
import { pickChangedFields } from '@/domain/collections';
import { MAX_PHONE_COUNT } from '@/domain/contactForm';
import type { CountryCode } from '@/domain/phoneNumbers';
import type { AddressBookGateway } from '@/gateways/addressBook';
import { hasAccess } from '@/gateways/permissionGateway';

import { getAccount } from './account';
import { applyContactEdit } from './contacts';
import type { ServiceContext } from './context';
import { type Action, commitAction } from './sync/action';

export interface AddressBookContext extends ServiceContext {
  gateways: { addressBook: AddressBookGateway };
}

interface ActiveLink extends AddressBookLink {
  contactFields: LinkedFields;
}

// A write to the address book triggers another sync, which must read the updated snapshots.
const syncMutex = new Mutex();

/** Omits the links of contacts that were deleted or are no longer visible to the member. */
export async function listActiveLinks(db: Db): Promise<ActiveLink[]> {
  const { firstName, lastName, company, email, phones } = contacts;
  const rows = await db
    .select({ link: addressBookLinks, contact: { firstName, lastName, company, email, phones } })
    .from(addressBookLinks)
    .innerJoin(contacts, eq(contacts.id, addressBookLinks.contactId));
  return rows.map(({ link, contact }) => ({ ...link, contactFields: getContactFields(contact) }));
}

export async function hasUnsyncedContactEdits(db: Db): Promise<boolean> {
  const links = await listActiveLinks(db);
  return links.some((link) => hasChanged(link.contactSnapshot, link.contactFields));
}

/** Resolves to the number of entries that the phone refused to update. The next sync retries them. */
export function syncAddressBook(context: AddressBookContext): Promise<number> {
  return syncMutex.runExclusive(() => syncLinks(context));
}

async function syncLinks(context: AddressBookContext): Promise<number> {
  const { addressBook } = context.gateways;
  const links = await listActiveLinks(context.database.db);
  if (links.length === 0 || !hasAccess(await addressBook.getPermission())) return 0;
  const { organization, isReadOnly } = await getAccount(context.database.db, context.memberId);
  if (isReadOnly) return 0;

  const entriesById = new Map((await addressBook.listEntries()).map((entry) => [entry.id, entry]));
  const changedLinks = new Map<ActiveLink, LinkedFields>();
  let failedCount = 0;
  for (const link of links) {
    const entry = entriesById.get(link.entryId);
    // The link remains: an absent entry can be hidden by limited access rather than deleted.
    if (!entry || !needsSync(link, normalizeEntry(entry, organization.country))) continue;
    try {
      changedLinks.set(link, await updateEntry(addressBook, link, entry, organization.country));
    } catch {
      failedCount += 1;
    }
  }
  if (changedLinks.size > 0) {
    await commitAction(context, (action) => updateContacts(action, changedLinks));
  }
  return failedCount;
}

function needsSync(link: ActiveLink, entryFields: LinkedFields): boolean {
  const { contactSnapshot, contactFields, entrySnapshot } = link;
  const isNewLink = !hasChanged(EMPTY_FIELDS, entrySnapshot);
  const isEdited =
    hasChanged(contactSnapshot, contactFields) || hasChanged(entrySnapshot, entryFields);
  return isEdited && (isNewLink || isSamePerson(entrySnapshot, entryFields));
}

/** Applies the contact's edits to `entry`, and returns the entry's resulting fields. */
async function updateEntry(
  addressBook: AddressBookGateway,
  link: ActiveLink,
  entry: AddressBookEntry,
  country: CountryCode,
): Promise<LinkedFields> {
  const change = { previous: link.contactSnapshot, current: link.contactFields };
  const patch = buildLinkPatch(entry, change, country);
  if (hasChanged(entry, patch)) await addressBook.updateEntry(entry.id, patch);
  return normalizeEntry({ ...entry, ...patch }, country);
}

/** Applies each entry's edits to its contact, and stores the link's new snapshots. */
async function updateContacts(
  action: Action,
  entryFieldsByLink: Map<ActiveLink, LinkedFields>,
): Promise<void> {
  // Contacts and links can change while the address book is being written, so they are read again.
  const entryIds = [...entryFieldsByLink.keys()].map((link) => link.entryId);
  const rows = await action.db
    .select({ entryId: addressBookLinks.entryId, contact: contacts })
    .from(addressBookLinks)
    .innerJoin(contacts, eq(contacts.id, addressBookLinks.contactId))
    .where(matchAny(addressBookLinks.entryId, entryIds));
  const contactsByEntryId = new Map(rows.map((row) => [row.entryId, row.contact]));
  const { country } = action.account.organization;
  const updatedLinks: AddressBookLink[] = [];
  for (const [{ contactFields, ...link }, entryFields] of entryFieldsByLink) {
    const contact = contactsByEntryId.get(link.entryId);
    if (contact?.id !== link.contactId) continue;
    const change = { previous: link.entrySnapshot, current: entryFields };
    const patch = buildLinkPatch(getContactFields(contact), change, country);
    patch.phones &&= patch.phones.slice(0, MAX_PHONE_COUNT);
    await applyContactEdit(action, contact, patch);
    const contactSnapshot = { ...contactFields, ...patch };
    updatedLinks.push({ ...link, contactSnapshot, entrySnapshot: entryFields });
  }
  await replaceRows(action.db, addressBookLinks, updatedLinks);
}

function hasChanged(snapshot: LinkedFields, fields: Partial<LinkedFields>): boolean {
  return Object.keys(pickChangedFields(snapshot, fields)).length > 0;
}
