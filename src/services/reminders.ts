import { and, asc, between, desc, eq, gt, isNotNull, lt, type SQL, sql } from 'drizzle-orm';

import type { Db, LocalDatabase } from '@/db/database';
import { contacts, shownReminders, tasks } from '@/db/schema';
import { pickChangedFields } from '@/domain/collections';
import type { ContactIdentity } from '@/domain/contacts';
import type { NotificationGateway, TaskNotification } from '@/gateways/notifications';

// iOS holds 64 pending notifications.
const MAX_PENDING_NOTIFICATION_COUNT = 60;
const ELAPSED_WINDOW_MS = 24 * 60 * 60 * 1000;
// iOS truncates a trigger to seconds and throws if the remaining interval is not positive.
const MIN_TRIGGER_DELAY_MS = 1000;

const OFFSET_TIME = sql`unixepoch(${tasks.dueAt}) - ${tasks.remindMinutesBefore} * 60`;
// A task saved after its offset had already elapsed triggers at its due time instead.
const TRIGGER_TIME_MS = sql<number>`1000 * iif(
  ${OFFSET_TIME} > unixepoch(${tasks.updatedAt}), ${OFFSET_TIME}, unixepoch(${tasks.dueAt})
)`;

export interface Reminder {
  taskId: string;
  title: string;
  dueAt: string;
  triggerTimeMs: number;
  contact: ContactIdentity | null;
}

/** Returns the reminders of open tasks that elapsed in the last day, then the soonest to come. */
export async function listReminders(db: Db, ownerId: string, nowMs: number): Promise<Reminder[]> {
  function selectReminders(timeFilter: SQL, order: SQL): Promise<Reminder[]> {
    const { firstName, lastName, phones } = contacts;
    return db
      .select({
        taskId: tasks.id,
        title: tasks.title,
        dueAt: tasks.dueAt,
        triggerTimeMs: TRIGGER_TIME_MS,
        contact: { firstName, lastName, phones },
      })
      .from(tasks)
      .leftJoin(contacts, eq(contacts.id, tasks.contactId))
      .where(
        and(
          eq(tasks.ownerId, ownerId),
          eq(tasks.done, false),
          isNotNull(tasks.remindMinutesBefore),
          gt(tasks.dueAt, tasks.updatedAt),
          timeFilter,
        ),
      )
      .orderBy(order, tasks.id)
      .limit(MAX_PENDING_NOTIFICATION_COUNT);
  }

  const isElapsed = between(TRIGGER_TIME_MS, nowMs - ELAPSED_WINDOW_MS, nowMs);
  return [
    ...(await selectReminders(isElapsed, desc(TRIGGER_TIME_MS))),
    ...(await selectReminders(gt(TRIGGER_TIME_MS, nowMs), asc(TRIGGER_TIME_MS))),
  ];
}

/**
 * Cancels the pending notifications that are not in `expected`, and schedules the missing future
 * ones. An elapsed one in `expected` stays pending, because Android can deliver an alarm late.
 */
export async function reconcileNotifications(
  gateway: NotificationGateway,
  expected: readonly TaskNotification[],
): Promise<void> {
  const pending = await gateway.listPendingNotifications();
  for (const { taskId } of subtractNotifications(pending, expected)) {
    await gateway.cancelNotification(taskId);
  }
  for (const notification of subtractNotifications(expected, pending)) {
    if (notification.triggerTimeMs > Date.now() + MIN_TRIGGER_DELAY_MS) {
      await gateway.scheduleNotification(notification);
    }
  }
}

/** Returns the elapsed `reminders` that no earlier call has returned. */
export async function claimElapsedReminders(
  database: LocalDatabase,
  reminders: readonly Reminder[],
  nowMs: number,
): Promise<Reminder[]> {
  const windowStartMs = nowMs - ELAPSED_WINDOW_MS;
  const elapsedReminders = reminders.filter(
    ({ triggerTimeMs }) => triggerTimeMs >= windowStartMs && triggerTimeMs <= nowMs,
  );
  if (elapsedReminders.length === 0) return [];
  const insertedRows = await database.runTransaction(async (db) => {
    await db.delete(shownReminders).where(lt(shownReminders.triggerTimeMs, windowStartMs));
    return db.insert(shownReminders).values(elapsedReminders).onConflictDoNothing().returning();
  });
  return elapsedReminders.filter(({ taskId }) => insertedRows.some((row) => row.taskId === taskId));
}

function subtractNotifications(
  notifications: readonly TaskNotification[],
  excluded: readonly TaskNotification[],
): TaskNotification[] {
  const excludedByTaskId = new Map(excluded.map((other) => [other.taskId, other]));
  return notifications.filter((notification) => {
    const other = excludedByTaskId.get(notification.taskId) ?? {};
    return Object.keys(pickChangedFields(other, notification)).length > 0;
  });
}
