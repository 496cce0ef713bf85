// Edits of several contacts at once. Each is one action, so it applies to all of them or to none.
import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import { type Contact, type ContactList, contacts } from '@/db/schema';
import type { OpPayload, Stage } from '@/domain/apiTypes';
import { MAX_TAG_COUNT } from '@/domain/contactForm';
import { buildMatchKey, MAX_BULK_CONTACTS, removeSpellingVariants } from '@/domain/contacts';
import { AppError } from '@/domain/errors';

import { buildContactFilter, type ContactFilter } from './contactQueries';
import { applyContactEdit } from './contacts';
import type { ServiceContext } from './context';
import { addListMembers, addStaticList, removeListMembers } from './lists';
import { commitAction } from './sync/action';

interface Selection {
  contactIds: string[];
}

/** Lists the first MAX_BULK_CONTACTS matches, in display order. */
export async function listSelectableIds(db: Db, filter: ContactFilter): Promise<string[]> {
  const rows = await db
    .select({ id: contacts.id })
    .from(contacts)
    .where(await buildContactFilter(db, filter))
    .orderBy(contacts.sortKey)
    .limit(MAX_BULK_CONTACTS);
  return rows.map((row) => row.id);
}

export function setContactsStage(
  context: ServiceContext,
  { contactIds, stage }: Selection & { stage: Stage },
): Promise<void> {
  return editContacts(context, contactIds, () => ({ stage }));
}

export function addContactTags(
  context: ServiceContext,
  { contactIds, tags }: Selection & { tags: string[] },
): Promise<void> {
  return editContacts(context, contactIds, (contact) => {
    const mergedTags = removeSpellingVariants([...contact.tags, ...tags]);
    if (mergedTags.length > MAX_TAG_COUNT) {
      const message = `contactId=${contact.id} would have tagCount=${mergedTags.length}`;
      throw new AppError('too_many_tags', message, { limit: MAX_TAG_COUNT });
    }
    return { tags: mergedTags };
  });
}

export function removeContactTags(
  context: ServiceContext,
  { contactIds, tags }: Selection & { tags: string[] },
): Promise<void> {
  const removedKeys = new Set(tags.map(buildMatchKey));
  return editContacts(context, contactIds, (contact) => ({
    tags: contact.tags.filter((tag) => !removedKeys.has(buildMatchKey(tag))),
  }));
}

/** Creates a static list if `list` has no id. */
export function addContactsToList(
  context: ServiceContext,
  { contactIds, list }: Selection & { list: { id?: string; name: string } },
): Promise<void> {
  return commitAction(context, async (action) => {
    await addListMembers(action, list.id ?? addStaticList(action, list.name), contactIds);
    action.logActivity({ type: 'edit', meta: { event: 'listMembersAdded', label: list.name } });
  });
}

export function removeContactsFromList(
  context: ServiceContext,
  { contactIds, list }: Selection & { list: ContactList },
): Promise<void> {
  return commitAction(context, async (action) => {
    await removeListMembers(action, list.id, contactIds);
    action.logActivity({ type: 'edit', meta: { event: 'listMembersRemoved', label: list.name } });
  });
}

function editContacts(
  context: ServiceContext,
  contactIds: string[],
  buildFields: (contact: Contact) => OpPayload<'contact'>,
): Promise<void> {
  return commitAction(context, async (action) => {
    const rows = await action.db.select().from(contacts).where(matchAny(contacts.id, contactIds));
    for (const contact of rows) await applyContactEdit(action, contact, buildFields(contact));
  });
}
