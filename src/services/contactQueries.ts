import { and, count, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type Contact, contacts } from '@/db/schema';
import type { Stage } from '@/domain/apiTypes';
import { AppError } from '@/domain/errors';
import { parseSearchTerms } from '@/domain/search';

import { IS_CONTACT_BLOCKED } from './dnc';
import { buildListFilter } from './lists';

/** `isBlocked` is true if the contact, or any of its numbers, is on the Do-Not-Call list. */
export type ContactWithStatus = Contact & { isBlocked: boolean };

export interface ContactFilter {
  stage?: Stage;
  query?: string;
  listId?: string | null;
}

export const CONTACT_WITH_STATUS_COLUMNS = {
  ...getTableColumns(contacts),
  isBlocked: IS_CONTACT_BLOCKED,
};

export async function findContact(db: Db, contactId: string): Promise<ContactWithStatus | null> {
  const query = db.select(CONTACT_WITH_STATUS_COLUMNS).from(contacts);
  return (await query.where(eq(contacts.id, contactId)).get()) ?? null;
}

export async function getContact(db: Db, contactId: string): Promise<ContactWithStatus> {
  const contact = await findContact(db, contactId);
  if (!contact) throw new AppError('record_not_found', `contactId=${contactId} was not found`);
  return contact;
}

export async function searchContacts(
  db: Db,
  filter: ContactFilter,
  limit: number,
): Promise<ContactWithStatus[]> {
  return db
    .select(CONTACT_WITH_STATUS_COLUMNS)
    .from(contacts)
    .where(await buildContactFilter(db, filter))
    .orderBy(contacts.sortKey)
    .limit(limit);
}

export async function countContactsByStage(
  db: Db,
  filter: Omit<ContactFilter, 'stage'>,
): Promise<Record<Stage, number>> {
  const rows = await db
    .select({ stage: contacts.stage, contactCount: count() })
    .from(contacts)
    .where(await buildContactFilter(db, filter))
    .groupBy(contacts.stage);
  const counts = { lead: 0, prospect: 0, client: 0, contact: 0 };
  for (const { stage, contactCount } of rows) counts[stage] = contactCount;
  return counts;
}

export async function buildContactFilter(
  db: Db,
  { stage, query = '', listId }: ContactFilter,
): Promise<SQL | undefined> {
  return and(
    stage && eq(contacts.stage, stage),
    ...parseSearchTerms(query).map(buildTermFilter),
    listId ? await buildListFilter(db, listId) : undefined,
  );
}

function buildTermFilter(term: string): SQL {
  // GLOB is faster than LIKE on text that is already lower-case. Brackets escape its wildcards.
  return sql`${contacts.searchText} GLOB ${`*${term.replace(/[*?[]/g, '[$&]')}*`}`;
}
