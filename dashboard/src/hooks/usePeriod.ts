import { isMatch } from 'date-fns/isMatch';

import { type Period, PERIOD_PRESETS, type PeriodPreset, resolvePeriod } from '@/domain/periods';

import { useSession } from './useSession';
import { useUrlParams } from './useUrlParams';

export interface PeriodState {
  period: Period;
  preset: PeriodPreset | 'custom';
}

function isCalendarDate(text: string | undefined): text is string {
  return text?.length === 10 && isMatch(text, 'yyyy-MM-dd');
}

/** Reads the period from the URL parameters `period`, or `from` and `to`. */
export function usePeriod(defaultPreset: PeriodPreset): PeriodState {
  const { timeZone } = useSession().organization;
  const [{ period, from, to }] = useUrlParams();
  if (isCalendarDate(from) && isCalendarDate(to))
    return { preset: 'custom', period: { startDate: from, endDate: to } };
  const preset = PERIOD_PRESETS.find((candidate) => candidate === period) ?? defaultPreset;
  return { preset, period: resolvePeriod(preset, timeZone, new Date()) };
}
