import { and, count, desc, eq, gte, isNotNull, sql } from 'drizzle-orm';

import { replaceRows } from '@/db/bulk';
import type { Db } from '@/db/database';
import { activities, type Activity } from '@/db/schema';

import type { ServiceContext } from './context';
import { commitAction } from './sync/action';

/** A pull returns only the activities of this many days. */
export const SYNC_WINDOW_DAYS = 90;

export interface CallCounts {
  callCount: number;
  connectedCount: number;
}

export function listContactActivities(
  db: Db,
  contactId: string,
  limit: number,
): Promise<Activity[]> {
  return db
    .select()
    .from(activities)
    .where(eq(activities.contactId, contactId))
    .orderBy(desc(activities.at), desc(activities.id))
    .limit(limit);
}

export async function countCallsSince(db: Db, repId: string, since: Date): Promise<CallCounts> {
  const [counts] = await db
    .select({
      callCount: count(),
      connectedCount: count(sql`CASE WHEN ${activities.outcome} = 'connected' THEN 1 END`),
    })
    .from(activities)
    .where(
      and(
        eq(activities.repId, repId),
        gte(activities.at, since.toISOString()),
        isNotNull(activities.outcome),
      ),
    );
  return counts ?? { callCount: 0, connectedCount: 0 };
}

export function addNote(
  context: ServiceContext,
  { contactId, note }: { contactId: string; note: string },
): Promise<string> {
  return commitAction(context, (action) =>
    action.logActivity({ type: 'note', contactId, meta: { note } }),
  );
}

/** Stores the page of activities before the contact's oldest local one. Returns `hasMore`. */
export async function downloadOlderActivities(
  { database, api }: ServiceContext,
  contactId: string,
): Promise<boolean> {
  const oldest = await database.db
    .select()
    .from(activities)
    .where(eq(activities.contactId, contactId))
    .orderBy(activities.at, activities.id)
    .limit(1)
    .get();
  const page = await api.request('get', '/contacts/{contact_id}/activities', {
    path: { contact_id: contactId },
    query: { before: oldest?.at ?? new Date().toISOString(), beforeId: oldest?.id },
  });
  const rows = page.activities.map((row) => ({ ...row, at: new Date(row.at).toISOString() }));
  await database.runTransaction((db) => replaceRows(db, activities, rows));
  return page.hasMore;
}
