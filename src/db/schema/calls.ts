import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The call that awaits its outcome. Local only, and at most one row. */
export const pendingCalls = sqliteTable('pendingCalls', {
  id: text().primaryKey(),
  contactId: text().notNull(),
  contactName: text().notNull(),
  campaignId: text(),
  phone: text().notNull(),
  isOutsideHours: integer({ mode: 'boolean' }).notNull(),
  startedAt: text().notNull(),
  returnedAt: text(),
});

export type PendingCall = typeof pendingCalls.$inferSelect;
