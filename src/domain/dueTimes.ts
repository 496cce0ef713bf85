import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { nextMonday } from 'date-fns/nextMonday';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

/** Each preset has a label in the `duePresets` translations. */
export const DUE_PRESETS = [
  'inAnHour',
  'tomorrowMorning',
  'tomorrowAfternoon',
  'nextWeek',
] as const;

export type DuePreset = (typeof DUE_PRESETS)[number];

const MORNING_HOUR = 9;
const AFTERNOON_HOUR = 14;

/** Returns a time after `now`, in the device's time zone. */
export function getPresetDueTime(preset: DuePreset, now: Date): Date {
  const today = startOfDay(now);
  switch (preset) {
    case 'inAnHour':
      return addHours(roundToNearestMinutes(now, { nearestTo: 5, roundingMethod: 'ceil' }), 1);
    case 'tomorrowMorning':
      return setHours(addDays(today, 1), MORNING_HOUR);
    case 'tomorrowAfternoon':
      return setHours(addDays(today, 1), AFTERNOON_HOUR);
    case 'nextWeek':
      return setHours(nextMonday(today), MORNING_HOUR);
  }
}
