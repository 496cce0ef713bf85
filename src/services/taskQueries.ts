import { endOfDay } from 'date-fns/endOfDay';
import { and, asc, count, desc, eq, getTableColumns, lte, type SQL, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { contacts, type Task, tasks } from '@/db/schema';
import type { TaskGroup } from '@/domain/tasks';

import type { ContactWithStatus } from './contactQueries';
import { IS_CONTACT_BLOCKED } from './dnc';

export interface TaskWithContact extends Task {
  /** Null also if the contact was deleted, or is no longer visible to the member. */
  contact: Pick<ContactWithStatus, keyof typeof CONTACT_COLUMNS> | null;
}

export interface TaskFilter {
  ownerId: string;
  done: boolean;
  dueBy?: Date;
}

const CONTACT_COLUMNS = {
  id: contacts.id,
  firstName: contacts.firstName,
  lastName: contacts.lastName,
  company: contacts.company,
  phones: contacts.phones,
  isBlocked: IS_CONTACT_BLOCKED,
};

function selectTasks(
  db: Db,
  { where, orderBy = [], limit }: { where: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<TaskWithContact[]> {
  return db
    .select({ ...getTableColumns(tasks), contact: CONTACT_COLUMNS })
    .from(tasks)
    .leftJoin(contacts, eq(contacts.id, tasks.contactId))
    .where(where)
    .orderBy(...orderBy, tasks.id)
    .limit(limit);
}

export async function findTask(db: Db, taskId: string): Promise<TaskWithContact | null> {
  const [task] = await selectTasks(db, { where: eq(tasks.id, taskId), limit: 1 });
  return task ?? null;
}

/** Orders open tasks by due time, and completed ones from the most recently changed. */
export function listTasks(
  db: Db,
  { ownerId, done, dueBy }: TaskFilter,
  limit: number,
): Promise<TaskWithContact[]> {
  const where = and(
    eq(tasks.ownerId, ownerId),
    eq(tasks.done, done),
    dueBy && lte(tasks.dueAt, dueBy.toISOString()),
  );
  return selectTasks(db, {
    where,
    orderBy: [done ? desc(tasks.updatedAt) : asc(tasks.dueAt)],
    limit,
  });
}

export function listContactTasks(
  db: Db,
  contactId: string,
  limit: number,
): Promise<TaskWithContact[]> {
  const orderBy = [asc(tasks.done), asc(tasks.dueAt)];
  return selectTasks(db, { where: eq(tasks.contactId, contactId), orderBy, limit });
}

export async function countOpenTasks(
  db: Db,
  ownerId: string,
  now: Date,
): Promise<Record<TaskGroup, number>> {
  const nowText = now.toISOString();
  const dayEndText = endOfDay(now).toISOString();
  const [counts] = await db
    .select({
      overdue: count(sql`CASE WHEN ${tasks.dueAt} < ${nowText} THEN 1 END`),
      today: count(sql`CASE WHEN ${tasks.dueAt} BETWEEN ${nowText} AND ${dayEndText} THEN 1 END`),
      upcoming: count(sql`CASE WHEN ${tasks.dueAt} > ${dayEndText} THEN 1 END`),
    })
    .from(tasks)
    .where(and(eq(tasks.ownerId, ownerId), eq(tasks.done, false)));
  return counts ?? { overdue: 0, today: 0, upcoming: 0 };
}
