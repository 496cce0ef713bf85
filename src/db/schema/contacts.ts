import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { GeocodePrecision, Outcome, Stage } from '@/domain/apiTypes';
import { buildSearchColumns } from '@/domain/contacts';

import { defineEntity, syncedColumns } from '../entity';

export const contacts = sqliteTable(
  'contacts',
  {
    ...syncedColumns,
    ownerId: text().notNull(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    phones: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    email: text(),
    address: text(),
    city: text(),
    company: text(),
    stage: text().$type<Stage>().notNull().default('lead'),
    tags: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    notes: text().notNull().default(''),
    dnc: integer({ mode: 'boolean' }).notNull().default(false),
    lat: real(),
    lng: real(),
    geocodePrecision: text().$type<GeocodePrecision>(),
    timeZones: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    externalIds: text({ mode: 'json' }).$type<Record<string, string>>().notNull().default({}),
    lastOutcome: text().$type<Outcome>(),
    lastCalledAt: text(),
    importId: text(),
    createdAt: text().notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
    cityKey: text().notNull().default(''),
    tagKeys: text().notNull().default(''),
  },
  // Both indexes are covering, so a search or a list's count scans one without reading table rows.
  (table) => [
    index('contactsByStage').on(table.stage, table.sortKey, table.searchText),
    index('contactsByCriteria').on(
      table.stage,
      table.cityKey,
      table.lastOutcome,
      table.ownerId,
      table.createdAt,
      table.tagKeys,
    ),
  ],
);

export type Contact = typeof contacts.$inferSelect;

export const contactEntity = defineEntity({
  entityName: 'contact',
  table: contacts,
  deriveColumns: buildSearchColumns,
  defersIndexes: true,
  // The server checks for duplicates only if importId is set.
  expectedRejection: { code: 'duplicate_contact', retryPayload: { importId: null } },
});
