import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Channel } from '@/domain/messages';

import { defineEntity, syncedColumns } from '../entity';

export const templates = sqliteTable('templates', {
  ...syncedColumns,
  name: text().notNull(),
  channel: text().$type<Channel>().notNull(),
  subject: text(),
  body: text().notNull(),
  mediaId: text(),
  createdBy: text().notNull(),
});

export type Template = typeof templates.$inferSelect;

export const templateEntity = defineEntity({
  entityName: 'template',
  table: templates,
  authorColumn: 'createdBy',
});
