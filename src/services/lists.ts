import { count, eq, inArray, type SQL } from 'drizzle-orm';

import type { Db } from '@/db/database';
import {
  type ContactList,
  contactListEntity,
  contactLists,
  contacts,
  listMembershipEntity,
  listMemberships,
} from '@/db/schema';

import type { Action } from './sync/action';

export type ContactListWithCount = ContactList & { contactCount: number };

/** Builds the condition on the `contacts` table that selects the members of a list. */
export async function buildListFilter(db: Db, listId: string): Promise<SQL> {
  const memberIds = db
    .select({ contactId: listMemberships.contactId })
    .from(listMemberships)
    .where(eq(listMemberships.listId, listId));
  return inArray(contacts.id, memberIds);
}

export async function listContactLists(db: Db): Promise<ContactListWithCount[]> {
  const lists = await db.select().from(contactLists).orderBy(contactLists.name);
  return Promise.all(
    lists.map(async (list) => {
      const filter = await buildListFilter(db, list.id);
      const [row] = await db.select({ contactCount: count() }).from(contacts).where(filter);
      return { ...list, contactCount: row?.contactCount ?? 0 };
    }),
  );
}

export function addStaticList(action: Action, name: string): string {
  action.logActivity({ type: 'create', meta: { event: 'listCreated', label: name } });
  return action.createRecord(contactListEntity, { name, kind: 'static', createdAt: action.now });
}

export async function addListMembers(
  action: Action,
  listId: string,
  contactIds: string[],
): Promise<void> {
  const newContactIds = new Set(contactIds);
  const memberships = await action.db
    .select({ contactId: listMemberships.contactId })
    .from(listMemberships)
    .where(eq(listMemberships.listId, listId));
  for (const { contactId } of memberships) newContactIds.delete(contactId);
  for (const contactId of newContactIds) {
    action.createRecord(listMembershipEntity, { listId, contactId });
  }
}
