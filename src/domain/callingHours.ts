import * as z from 'zod/mini';

import { convertToTimeZone } from './timeZones';

const MINUTES_PER_DAY = 24 * 60;

export interface CallingHours {
  callingStartMinute: number;
  /** Exclusive. */
  callingEndMinute: number;
}

const DEFAULT_HOURS: CallingHours = { callingStartMinute: 8 * 60, callingEndMinute: 21 * 60 };
const ALL_HOURS: CallingHours = { callingStartMinute: 0, callingEndMinute: MINUTES_PER_DAY };

export function getMinuteOfDay(time: Date, timeZone?: string): number {
  const localTime = timeZone ? convertToTimeZone(time, timeZone) : time;
  return localTime.getHours() * 60 + localTime.getMinutes();
}

/** Returns `minuteOfDay` as a device time, on a date without a daylight saving transition. */
function buildTimeOfDay(minuteOfDay: number): Date {
  return new Date(2024, 0, 15, 0, minuteOfDay);
}

/** A number whose area spans several `timeZones` must be within the hours in all of them. */
export function isWithinCallingHours(
  organization: CallingHours & { timeZone: string },
  timeZones: string[],
  time: Date,
): boolean {
  return (timeZones.length > 0 ? timeZones : [organization.timeZone]).every((timeZone) => {
    const minute = getMinuteOfDay(time, timeZone);
    return minute >= organization.callingStartMinute && minute < organization.callingEndMinute;
  });
}

export interface CallingHoursFormValues {
  isAnyTime: boolean;
  start: Date;
  end: Date;
}

export function buildCallingHoursFormValues(hours: CallingHours): CallingHoursFormValues {
  const isAnyTime = hours.callingEndMinute - hours.callingStartMinute === MINUTES_PER_DAY;
  const { callingStartMinute, callingEndMinute } = isAnyTime ? DEFAULT_HOURS : hours;
  return {
    isAnyTime,
    start: buildTimeOfDay(callingStartMinute),
    end: buildTimeOfDay(callingEndMinute),
  };
}

export function buildCallingHours({ isAnyTime, start, end }: CallingHoursFormValues): CallingHours {
  if (isAnyTime) return ALL_HOURS;
  return {
    callingStartMinute: getMinuteOfDay(start),
    callingEndMinute: getMinuteOfDay(end) || MINUTES_PER_DAY,
  };
}

function isEndAfterStart(values: CallingHoursFormValues): boolean {
  const { callingStartMinute, callingEndMinute } = buildCallingHours(values);
  return callingEndMinute > callingStartMinute;
}

export const callingHoursFormSchema = z
  .object({ isAnyTime: z.boolean(), start: z.date(), end: z.date() })
  .check(z.refine(isEndAfterStart, { path: ['end'], error: 'validation.callingHoursOrder' }));
