import { isSameDay } from 'date-fns/isSameDay';
import * as z from 'zod/mini';

import { requiredTextSchema } from './validation';

export type TaskGroup = 'overdue' | 'today' | 'upcoming';

export const REMINDER_OFFSET_MINUTES = [0, 5, 15, 30, 60, 24 * 60];
export const DEFAULT_REMINDER_OFFSET_MINUTES = 5;

export const taskFormSchema = z.object({
  title: requiredTextSchema,
  contactId: z.nullable(z.string()),
  // The range of timestamps that the server accepts.
  dueAt: z
    .date()
    .check(
      z.gte(new Date('1970-01-01T00:00Z'), 'validation.invalid'),
      z.lt(new Date('2200-01-01T00:00Z'), 'validation.invalid'),
    ),
  remindMinutesBefore: z.nullable(z.number()),
});

/** Groups an open task by the device's calendar day. */
export function getTaskGroup(dueAt: string, now: Date): TaskGroup {
  if (new Date(dueAt) < now) return 'overdue';
  return isSameDay(dueAt, now) ? 'today' : 'upcoming';
}
