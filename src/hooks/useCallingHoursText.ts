import { useTranslation } from 'react-i18next';

import { buildCallingHoursFormValues } from '@/domain/callingHours';

import { useFormat } from './useFormat';
import { useAccount } from './useSession';

export function useCallingHoursText(): string {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { isAnyTime, start, end } = buildCallingHoursFormValues(useAccount().organization);
  return isAnyTime
    ? t('callingHours.anyTime')
    : t('callingHours.range', { start: formatTime(start), end: formatTime(end) });
}
