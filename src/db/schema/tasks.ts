import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineEntity, syncedColumns } from '../entity';

export const tasks = sqliteTable(
  'tasks',
  {
    ...syncedColumns,
    ownerId: text().notNull(),
    contactId: text(),
    title: text().notNull(),
    dueAt: text().notNull(),
    remindMinutesBefore: integer(),
    done: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('tasksByOwner').on(table.ownerId, table.done, table.dueAt),
    index('tasksByContact').on(table.contactId),
  ],
);

export type Task = typeof tasks.$inferSelect;

export const taskEntity = defineEntity({
  entityName: 'task',
  table: tasks,
  authorColumn: 'ownerId',
});

/** Local only. Reminders that the app has shown in place of a notification. */
export const shownReminders = sqliteTable(
  'shownReminders',
  { taskId: text().notNull(), triggerTimeMs: integer().notNull() },
  (table) => [primaryKey({ columns: [table.taskId, table.triggerTimeMs] })],
);
