import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Period } from '@/domain/periods';

/** The latest responses of the server's reports, for viewing offline. */
export const cachedReports = sqliteTable('cachedReports', {
  cacheKey: text().primaryKey(),
  period: text({ mode: 'json' }).$type<Period>().notNull(),
  data: text({ mode: 'json' }).notNull(),
  fetchedAt: text().notNull(),
});
