import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ActivityDraft } from '@/domain/contactActivities';

/** The text that is open in the phone's composer. Local only. */
export const pendingTexts = sqliteTable('pendingTexts', {
  id: text().primaryKey(),
  /** Logged at the next start if the app is killed before the composer closes. */
  activity: text({ mode: 'json' }).$type<ActivityDraft>().notNull(),
});
