import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { normalizeSearchText } from '@/domain/search';

import { defineEntity, syncedColumns } from '../entity';

export const dncEntries = sqliteTable(
  'dncEntries',
  {
    ...syncedColumns,
    phone: text().notNull(),
    reason: text().notNull().default(''),
    addedBy: text().notNull(),
    addedAt: text().notNull(),
    searchText: text().notNull().default(''),
  },
  (table) => [
    index('dncEntriesByPhone').on(table.phone),
    // Covers every searched column, so that a search does not read table rows.
    index('dncEntriesByDate').on(table.addedAt, table.phone, table.addedBy, table.searchText),
  ],
);

export type DncEntry = typeof dncEntries.$inferSelect;

export const dncEntryEntity = defineEntity({
  entityName: 'dncEntry',
  table: dncEntries,
  authorColumn: 'addedBy',
  deriveColumns: ({ phone, reason = '' }) => ({
    searchText: normalizeSearchText(`${phone} ${reason}`),
  }),
  isExemptFromReadOnly: true,
});
