import { and, count, eq, type SQL } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { contacts } from '@/db/schema';

import { type AssignmentResult, postAssignment } from './api/assignments';
import { buildContactFilter, type ContactFilter } from './contactQueries';
import { requireSuccessfulSync, type Session } from './session';

/** An `ownerId` of null selects the contacts of every member. */
export type AssignmentFilter = ContactFilter & { ownerId: string | null };

export interface Assignment {
  /** Contact ids, or a filter that selects them. */
  source: string[] | AssignmentFilter;
  repIds: string[];
}

export async function countAssignableContacts(db: Db, filter: AssignmentFilter): Promise<number> {
  const query = db.select({ contactCount: count() }).from(contacts);
  return (await query.where(await buildCondition(db, filter)).get())?.contactCount ?? 0;
}

export async function assignContacts(
  session: Session,
  { source, repIds }: Assignment,
): Promise<AssignmentResult> {
  const { db } = session.database;
  const contactIds = Array.isArray(source) ? source : await listContactIds(db, source);
  // The server must first receive the contacts that were created on this phone.
  await requireSuccessfulSync(session);
  const result = await postAssignment(session.api, contactIds, repIds);
  session.requestSync();
  return result;
}

async function listContactIds(db: Db, filter: AssignmentFilter): Promise<string[]> {
  const query = db.select({ id: contacts.id }).from(contacts).orderBy(contacts.id);
  return (await query.where(await buildCondition(db, filter))).map(({ id }) => id);
}

async function buildCondition(
  db: Db,
  { ownerId, ...filter }: AssignmentFilter,
): Promise<SQL | undefined> {
  const ownerCondition = ownerId ? eq(contacts.ownerId, ownerId) : undefined;
  return and(await buildContactFilter(db, filter), ownerCondition);
}
