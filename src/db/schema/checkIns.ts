import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineEntity, syncedColumns } from '../entity';

export const checkIns = sqliteTable(
  'checkIns',
  {
    ...syncedColumns,
    repId: text().notNull(),
    contactId: text(),
    lat: real().notNull(),
    lng: real().notNull(),
    accuracyM: real().notNull(),
    address: text(),
    isAddressApproximate: integer({ mode: 'boolean' }).notNull().default(false),
    note: text(),
    at: text().notNull(),
  },
  (table) => [index('checkInsByRep').on(table.repId, table.at)],
);

export type CheckIn = typeof checkIns.$inferSelect;

export const checkInEntity = defineEntity({
  entityName: 'checkIn',
  table: checkIns,
  authorColumn: 'repId',
});
