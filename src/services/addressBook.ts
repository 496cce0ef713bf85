// Creates and removes the links between contacts and address book entries.
import { eq } from 'drizzle-orm';

import { replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { type AddressBookLink, addressBookLinks, contacts } from '@/db/schema';
import {
  type AddressBookEntry,
  buildEntryDraft,
  EMPTY_FIELDS,
  getContactFields,
  normalizeEntry,
} from '@/domain/addressBook';
import type { Stage } from '@/domain/apiTypes';
import { buildSearchColumns, getFullName } from '@/domain/contacts';
import { DuplicateIndex } from '@/domain/duplicates';
import { AppError } from '@/domain/errors';
import type { AddressBookGateway } from '@/gateways/addressBook';
import { hasAccess } from '@/gateways/permissionGateway';

import { getAccount } from './account';
import { type AddressBookContext, listActiveLinks, syncAddressBook } from './addressBookSync';
import { addContactDrafts } from './contactImport';
import { getContact } from './contactQueries';
import { commitAction } from './sync/action';

export interface EntryWithLink extends AddressBookEntry {
  contactId: string | null;
  /** Its contact was deleted, reassigned, or rejected as a duplicate of a teammate's. */
  isContactMissing: boolean;
  searchText: string;
}

export interface EntryImportResult {
  createdCount: number;
  linkedCount: number;
  /** Entries that duplicate a contact which is linked to another entry. */
  skippedCount: number;
}

/** Lists the entries that have a name or a number, one of which a contact requires. */
export async function listEntriesWithLinks(
  db: Db,
  addressBook: AddressBookGateway,
): Promise<EntryWithLink[]> {
  const links = await db
    .select({ entryId: addressBookLinks.entryId, contactId: contacts.id })
    .from(addressBookLinks)
    .leftJoin(contacts, eq(contacts.id, addressBookLinks.contactId));
  const contactIds = new Map(links.map((link) => [link.entryId, link.contactId]));
  const entries = await addressBook.listEntries();
  return entries
    .filter((entry) => getFullName(entry) || entry.phones.some((phone) => phone.trim()))
    .map((entry) => ({
      ...entry,
      contactId: contactIds.get(entry.id) ?? null,
      isContactMissing: contactIds.get(entry.id) === null,
      searchText: buildSearchColumns(entry).searchText,
    }));
}

/** Creates a contact for each entry, or links the entry to the contact that it duplicates. */
export async function importEntries(
  context: AddressBookContext,
  { entryIds, stage }: { entryIds: ReadonlySet<string>; stage: Stage },
): Promise<EntryImportResult> {
  const allEntries = await listEntriesWithLinks(context.database.db, context.gateways.addressBook);
  const entries = allEntries.filter((entry) => entryIds.has(entry.id) && !entry.contactId);
  const linkedContactIds = new Set(allEntries.map((entry) => entry.contactId));
  const result = await commitAction(context, async (action) => {
    const { country } = action.account.organization;
    const drafts = entries.map((entry) => buildEntryDraft(entry, country));
    const draftResults = await addContactDrafts(context, action, { drafts, stage });
    const links = entries.flatMap((entry, index) => {
      const contactId = draftResults[index]?.contactId;
      if (!contactId || linkedContactIds.has(contactId)) return [];
      linkedContactIds.add(contactId);
      return buildLink(contactId, entry.id);
    });
    await replaceRows(action.db, addressBookLinks, links);
    action.logActivity({ type: 'import', meta: { event: 'addressBookImported' } });
    const createdCount = draftResults.filter(({ duplicateKey }) => !duplicateKey).length;
    return {
      createdCount,
      linkedCount: links.length - createdCount,
      skippedCount: entries.length - links.length,
    };
  });
  await syncAddressBook(context);
  return result;
}

/** Links the contact to the entry that duplicates it, or else to a new entry. */
export async function saveContactToPhone(
  context: AddressBookContext,
  contactId: string,
): Promise<{ isCreated: boolean }> {
  const { addressBook } = context.gateways;
  const { db } = context.database;
  const permission = await addressBook.requestPermission();
  if (!hasAccess(permission)) {
    throw new AppError('address_book_denied', `permission=${permission}`);
  }
  const contact = await getContact(db, contactId);
  const { country } = (await getAccount(db, context.memberId)).organization;
  const entries = await listEntriesWithLinks(db, addressBook);
  let isCreated = false;

  if (!entries.some((entry) => entry.contactId === contactId)) {
    const hasLink = (await listActiveLinks(db)).some((link) => link.contactId === contactId);
    if (hasLink && permission === 'limited') {
      throw new AppError('address_book_entry_hidden', `contactId=${contactId} has a hidden entry`);
    }
    const index = new DuplicateIndex([contact]);
    const duplicateEntry = entries.find(
      (entry) => !entry.contactId && index.findMatch(normalizeEntry(entry, country)),
    );
    const postalFields = { address: contact.address ?? '', city: contact.city ?? '' };
    const entryId =
      duplicateEntry?.id ??
      (await addressBook.createEntry({ ...getContactFields(contact), ...postalFields }));
    await context.database.runTransaction((transaction) =>
      replaceRows(transaction, addressBookLinks, [buildLink(contactId, entryId)]),
    );
    isCreated = !duplicateEntry;
  }
  await syncAddressBook(context);
  return { isCreated };
}

export async function unlinkEntry(context: AddressBookContext, entryId: string): Promise<void> {
  await context.database.runTransaction((db) =>
    db.delete(addressBookLinks).where(eq(addressBookLinks.entryId, entryId)),
  );
}

/** Empty snapshots make the first sync copy each side's values to the other's empty fields. */
function buildLink(contactId: string, entryId: string): AddressBookLink {
  return { contactId, entryId, contactSnapshot: EMPTY_FIELDS, entrySnapshot: EMPTY_FIELDS };
}
