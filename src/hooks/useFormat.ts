import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/i18n/formatters';

import { useAccount } from './useSession';

export function useFormat(): Formatters {
  const { t, i18n } = useTranslation();
  const { country, currency } = useAccount().organization;
  return useMemo(
    () => createFormatters(t, i18n.language, country, currency),
    [t, i18n.language, country, currency],
  );
}
