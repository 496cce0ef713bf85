import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LinkedFields } from '@/domain/addressBook';

/** Local only, because an entry's id identifies another person, or nobody, on another device. */
export const addressBookLinks = sqliteTable('addressBookLinks', {
  contactId: text().primaryKey(),
  entryId: text().notNull().unique(),
  // The fields of each side after the last sync, from which the next sync detects edits.
  contactSnapshot: text({ mode: 'json' }).$type<LinkedFields>().notNull(),
  entrySnapshot: text({ mode: 'json' }).$type<LinkedFields>().notNull(),
});

export type AddressBookLink = typeof addressBookLinks.$inferSelect;
