import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
