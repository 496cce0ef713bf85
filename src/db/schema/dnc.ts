import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineEntity, syncedColumns } from '../entity';

export const dncEntries = sqliteTable(
  'dncEntries',
  {
    ...syncedColumns,
    phone: text().notNull(),
    reason: text().notNull().default(''),
    addedBy: text().notNull(),
    addedAt: text().notNull(),
  },
  (table) => [index('dncEntriesByPhone').on(table.phone)],
);

export type DncEntry = typeof dncEntries.$inferSelect;

export const dncEntryEntity = defineEntity({
  entityName: 'dncEntry',
  table: dncEntries,
  authorColumn: 'addedBy',
  isExemptFromReadOnly: true,
});
