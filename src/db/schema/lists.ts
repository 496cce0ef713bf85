import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ListCriteria, ListKind } from '@/domain/lists';

import { defineEntity, syncedColumns } from '../entity';

export const contactLists = sqliteTable('contactLists', {
  ...syncedColumns,
  name: text().notNull(),
  kind: text().$type<ListKind>().notNull(),
  /** Null for a static list. */
  criteria: text({ mode: 'json' }).$type<ListCriteria>(),
  createdBy: text().notNull(),
  createdAt: text().notNull(),
});

/** Two offline devices can add the same contact, so (listId, contactId) is not unique. */
export const listMemberships = sqliteTable(
  'listMemberships',
  { ...syncedColumns, listId: text().notNull(), contactId: text().notNull() },
  (table) => [index('listMembershipsByList').on(table.listId, table.contactId)],
);

export type ContactList = typeof contactLists.$inferSelect;

export const contactListEntity = defineEntity({
  entityName: 'contactList',
  table: contactLists,
  authorColumn: 'createdBy',
});

export const listMembershipEntity = defineEntity({
  entityName: 'listMembership',
  table: listMemberships,
});
