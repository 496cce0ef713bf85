import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import type { ContactIdentity } from '@/domain/contacts';
import { getTaskGroup } from '@/domain/tasks';

import type { Formatters } from './formatters';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** "Overdue, 9:00 AM", "11:30 AM" or "Tomorrow, 2:00 PM". */
export function formatDueTime(t: TFunction, format: Formatters, dueAt: string, now: Date): string {
  const isToday = isSameDay(dueAt, now);
  if (getTaskGroup(dueAt, now) === 'overdue') {
    const time = isToday ? format.formatTime(dueAt) : format.formatDate(dueAt);
    return t('tasks.overdueSince', { time });
  }
  return isToday ? format.formatTime(dueAt) : format.formatDateTime(dueAt);
}

export function formatReminderOffset(t: TFunction, minutes: number | null): string {
  if (minutes === null) return t('reminders.none');
  if (minutes === 0) return t('reminders.atDueTime');
  if (minutes % MINUTES_PER_DAY === 0) {
    return t('reminders.daysBefore', { count: minutes / MINUTES_PER_DAY });
  }
  return minutes % MINUTES_PER_HOUR === 0
    ? t('reminders.hoursBefore', { count: minutes / MINUTES_PER_HOUR })
    : t('reminders.minutesBefore', { count: minutes });
}

/** Avoids relative days, because the text is read long after it is scheduled. */
export function formatReminderBody(
  t: TFunction,
  format: Formatters,
  reminder: { dueAt: string; triggerTimeMs: number; contact: ContactIdentity | null },
): string {
  const { dueAt, triggerTimeMs, contact } = reminder;
  const time = format.formatTime(dueAt);
  const dueText = isSameDay(dueAt, triggerTimeMs)
    ? t('reminders.dueAtTime', { time })
    : t('reminders.dueOnDate', { date: format.formatDate(dueAt), time });
  return contact ? `${format.formatContactName(contact)} · ${dueText}` : dueText;
}
