import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToTimeZone } from '@/domain/timeZones';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { sumCollectedSince } from '@/services/invoiceQueries';

import { StatTile } from '../common';

export function CollectedTodayTile(): ReactNode {
  const { t } = useTranslation();
  const { formatRoundedMoney } = useFormat();
  const { member, organization } = useAccount();
  const dayStartMs = startOfDay(
    convertToTimeZone(useCurrentTime(), organization.timeZone),
  ).getTime();
  const { data: amountMinor = 0 } = useLocalQuery(['collected', dayStartMs], (db) =>
    sumCollectedSince(db, member.id, dayStartMs),
  );
  return (
    <StatTile label={t('finance.collected')} value={formatRoundedMoney(amountMinor)} isOnHeader />
  );
}
