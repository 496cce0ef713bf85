import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CampaignStatus, DialMode, ExclusionCounts } from '@/domain/campaigns';

import { defineEntity, syncedColumns } from '../entity';

export const campaigns = sqliteTable(
  'campaigns',
  {
    ...syncedColumns,
    ownerId: text().notNull(),
    name: text().notNull(),
    listId: text(),
    sourceCampaignId: text(),
    mode: text().$type<DialMode>().notNull(),
    answerTemplateId: text(),
    noAnswerTemplateId: text(),
    callScript: text().notNull().default(''),
    status: text().$type<CampaignStatus>().notNull().default('draft'),
    cursor: integer().notNull().default(0),
    exclusionCounts: text({ mode: 'json' }).$type<ExclusionCounts>().notNull().default({}),
    createdAt: text().notNull(),
    startedAt: text(),
    queue: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  },
  (table) => [index('campaignsByOwner').on(table.ownerId, table.status)],
);

export type Campaign = typeof campaigns.$inferSelect;

export const campaignEntity = defineEntity({ entityName: 'campaign', table: campaigns });
