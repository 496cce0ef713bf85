import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BulkSendStatus, Channel, DeliveryStatus, RecipientStatus } from '@/domain/messages';

import { defineEntity, syncedColumns } from '../entity';

export const bulkSends = sqliteTable('bulkSends', {
  ...syncedColumns,
  channel: text().$type<Channel>().notNull(),
  listName: text().notNull(),
  templateName: text().notNull(),
  status: text().$type<BulkSendStatus>().notNull().default('active'),
  retriedAt: text(),
  createdBy: text().notNull(),
  createdAt: text().notNull(),
});

export const emailMessages = sqliteTable(
  'emailMessages',
  {
    ...syncedColumns,
    senderId: text().notNull(),
    contactId: text().notNull(),
    bulkSendId: text(),
    recipient: text().notNull(),
    status: text().$type<DeliveryStatus>().notNull().default('queued'),
    reason: text(),
    createdAt: text().notNull(),
    // The server accepts the following columns and does not return them.
    activityId: text(),
    subject: text().notNull().default(''),
    body: text().notNull().default(''),
    mediaId: text(),
  },
  (table) => [index('emailMessagesByBulkSend').on(table.bulkSendId, table.status, table.reason)],
);

export const emailOptOuts = sqliteTable(
  'emailOptOuts',
  { ...syncedColumns, email: text().notNull() },
  (table) => [index('emailOptOutsByEmail').on(table.email)],
);

/** The queue of a bulk text. It is not synced, so a second phone cannot repeat it. */
export const queuedTexts = sqliteTable(
  'queuedTexts',
  {
    sequence: integer().primaryKey(),
    bulkSendId: text().notNull(),
    contactId: text().notNull(),
    recipient: text().notNull(),
    body: text().notNull(),
    mediaId: text(),
    status: text().$type<RecipientStatus>().notNull().default('queued'),
    reason: text(),
  },
  (table) => [index('queuedTextsByBulkSend').on(table.bulkSendId, table.status)],
);

export type BulkSend = typeof bulkSends.$inferSelect;
export type QueuedText = typeof queuedTexts.$inferSelect;

export const bulkSendEntity = defineEntity({
  entityName: 'bulkSend',
  table: bulkSends,
  authorColumn: 'createdBy',
});

export const emailMessageEntity = defineEntity({
  entityName: 'emailMessage',
  table: emailMessages,
  authorColumn: 'senderId',
  sendsMail: true,
});

export const emailOptOutEntity = defineEntity({ entityName: 'emailOptOut', table: emailOptOuts });
