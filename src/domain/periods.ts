import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

import { convertToTimeZone } from './timeZones';

/** An inclusive range of `YYYY-MM-DD` calendar dates in the organization's time zone. */
export interface Period {
  startDate: string;
  endDate: string;
}

export const PERIOD_PRESETS = ['today', 'week', 'month'] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];
/** A preset, which ends on the current date, or a custom range. */
export type PeriodSelection = PeriodPreset | Period;

const PRESET_DAY_COUNTS: Record<PeriodPreset, number> = { today: 1, week: 7, month: 30 };

export function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function resolvePeriod(selection: PeriodSelection, timeZone: string, now: Date): Period {
  if (typeof selection !== 'string') return selection;
  const today = convertToTimeZone(now, timeZone);
  return {
    startDate: formatCalendarDate(subDays(today, PRESET_DAY_COUNTS[selection] - 1)),
    endDate: formatCalendarDate(today),
  };
}

export function isPeriodReversed({ startDate, endDate }: Period): boolean {
  return startDate > endDate;
}
