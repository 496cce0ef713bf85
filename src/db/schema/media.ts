import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MediaType, UploadState } from '@/domain/media';

import { defineEntity, syncedColumns } from '../entity';

export const mediaAssets = sqliteTable(
  'mediaAssets',
  {
    ...syncedColumns,
    contactId: text(),
    type: text().$type<MediaType>().notNull(),
    name: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    url: text(),
    uploadState: text().$type<UploadState>().notNull().default('pending'),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('mediaAssetsByContact').on(table.contactId, table.createdAt)],
);

/**
 * This phone's upload queue, keyed by asset id. A row repeats the fields that the upload needs,
 * because reassigning the contact removes the asset from the phone.
 */
export const mediaUploads = sqliteTable('mediaUploads', {
  id: text().primaryKey(),
  name: text().notNull(),
  mimeType: text().notNull(),
  sizeBytes: integer().notNull(),
  attempts: integer().notNull().default(0),
  /** Set if the upload was refused. It then waits for a manual retry. */
  errorCode: text(),
});

export type MediaAsset = typeof mediaAssets.$inferSelect;
export type MediaUpload = typeof mediaUploads.$inferSelect;

export const mediaAssetEntity = defineEntity({
  entityName: 'mediaAsset',
  table: mediaAssets,
  authorColumn: 'createdBy',
});
