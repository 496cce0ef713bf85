import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ActivityMeta, ActivityType, Outcome } from '@/domain/apiTypes';

import { defineEntity, syncedColumns } from '../entity';

export const activities = sqliteTable(
  'activities',
  {
    ...syncedColumns,
    repId: text().notNull(),
    contactId: text(),
    campaignId: text(),
    type: text().$type<ActivityType>().notNull(),
    outcome: text().$type<Outcome>(),
    at: text().notNull(),
    meta: text({ mode: 'json' }).$type<ActivityMeta>().notNull().default({}),
  },
  (table) => [
    index('activitiesByContact').on(table.contactId, table.at),
    index('activitiesByRep').on(table.repId, table.at),
    index('activitiesByCampaign').on(table.campaignId, table.at),
  ],
);

export type Activity = typeof activities.$inferSelect;

export const activityEntity = defineEntity({
  entityName: 'activity',
  table: activities,
  authorColumn: 'repId',
});
