import type { TFunction } from 'i18next';

import type { Period } from '@/domain/periods';

import type { Formatters } from './formatters';

export function formatPeriod(t: TFunction, { formatDate }: Formatters, period: Period): string {
  const start = formatDate(period.startDate);
  if (period.startDate === period.endDate) return start;
  return t('periods.range', { start, end: formatDate(period.endDate) });
}
