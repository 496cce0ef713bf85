import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import {
  type ContactList,
  contactListEntity,
  contactLists,
  contacts,
  listMembershipEntity,
  listMemberships,
} from '@/db/schema';
import { MAX_BULK_CONTACTS } from '@/domain/contacts';
import { AppError } from '@/domain/errors';
import type { ListCriteria, ListFormValues } from '@/domain/lists';

import type { ServiceContext } from './context';
import { buildCriteriaFilter, countContacts } from './listCriteria';
import { type Action, commitAction } from './sync/action';

export async function findContactList(db: Db, listId: string): Promise<ContactList | null> {
  return (await db.select().from(contactLists).where(eq(contactLists.id, listId)).get()) ?? null;
}

/** Builds the condition on `contacts` that selects a list's members. A deleted list has none. */
export async function buildListFilter(db: Db, listId: string): Promise<SQL> {
  const list = await findContactList(db, listId);
  return list ? buildMemberFilter(db, list) : sql`FALSE`;
}

/** A negative `limit` returns every list. */
export function listContactLists(db: Db, limit = -1): Promise<ContactList[]> {
  return db
    .select()
    .from(contactLists)
    .orderBy(sql`${contactLists.name} COLLATE NOCASE`)
    .limit(limit);
}

export async function countContactLists(db: Db): Promise<number> {
  return db.$count(contactLists);
}

export async function countListMembers(db: Db, listId: string): Promise<number> {
  return countContacts(db, await buildListFilter(db, listId));
}

/** Saves the criteria of a dynamic list, or the contacts that match them now as a static list. */
export function createList(
  context: ServiceContext,
  { name, kind, criteria }: ListFormValues,
): Promise<string> {
  return commitAction(context, async (action) => {
    if (kind === 'dynamic') return addList(action, name, criteria);
    const listId = addStaticList(action, name);
    await addListMembers(action, listId, await listSnapshotIds(action.db, criteria));
    return listId;
  });
}

export function updateList(
  context: ServiceContext,
  { list, values: { name, criteria } }: { list: ContactList; values: ListFormValues },
): Promise<void> {
  return commitAction(context, (action) => {
    const fields = list.kind === 'dynamic' ? { name, criteria } : { name };
    if (action.updateRecord(contactListEntity, list, fields).length > 0) {
      action.logActivity({ type: 'edit', meta: { event: 'listEdited', label: name } });
    }
  });
}

/** The server then deletes the list's memberships. */
export function deleteList(context: ServiceContext, list: ContactList): Promise<void> {
  return commitAction(context, (action) => {
    action.deleteRecord(contactListEntity, list);
    action.logActivity({ type: 'delete', meta: { event: 'listDeleted', label: list.name } });
  });
}

export function addStaticList(action: Action, name: string): string {
  return addList(action, name, null);
}

export async function addListMembers(
  action: Action,
  listId: string,
  contactIds: string[],
): Promise<void> {
  if ((await findContactList(action.db, listId))?.kind === 'dynamic') {
    throw new AppError('list_is_dynamic', `listId=${listId} takes its members from its criteria`);
  }
  const newContactIds = new Set(contactIds);
  for (const { contactId } of await selectMemberships(action.db, listId, contactIds)) {
    newContactIds.delete(contactId);
  }
  for (const contactId of newContactIds) {
    action.createRecord(listMembershipEntity, { listId, contactId });
  }
}

export async function removeListMembers(
  action: Action,
  listId: string,
  contactIds: string[],
): Promise<void> {
  for (const membership of await selectMemberships(action.db, listId, contactIds)) {
    action.deleteRecord(listMembershipEntity, membership);
  }
}

function addList(action: Action, name: string, criteria: ListCriteria | null): string {
  const kind = criteria ? 'dynamic' : 'static';
  action.logActivity({ type: 'create', meta: { event: 'listCreated', label: name } });
  return action.createRecord(contactListEntity, { name, kind, criteria, createdAt: action.now });
}

async function buildMemberFilter(db: Db, list: ContactList): Promise<SQL> {
  if (list.criteria) return buildCriteriaFilter(db, list.criteria);
  const memberIds = db
    .select({ contactId: listMemberships.contactId })
    .from(listMemberships)
    .where(eq(listMemberships.listId, list.id));
  return inArray(contacts.id, memberIds);
}

async function listSnapshotIds(db: Db, criteria: ListCriteria): Promise<string[]> {
  const rows = await db
    .select({ id: contacts.id })
    .from(contacts)
    .where(await buildCriteriaFilter(db, criteria))
    .limit(MAX_BULK_CONTACTS + 1);
  if (rows.length > MAX_BULK_CONTACTS) {
    throw new AppError('snapshot_too_large', `criteria match over ${MAX_BULK_CONTACTS} contacts`, {
      limit: MAX_BULK_CONTACTS,
    });
  }
  return rows.map((row) => row.id);
}

function selectMemberships(
  db: Db,
  listId: string,
  contactIds: string[],
): Promise<(typeof listMemberships.$inferSelect)[]> {
  return db
    .select()
    .from(listMemberships)
    .where(
      and(eq(listMemberships.listId, listId), matchAny(listMemberships.contactId, contactIds)),
    );
}
