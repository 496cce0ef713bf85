import { startOfDay } from 'date-fns/startOfDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGivenName } from '@/domain/names';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { countCallsSince } from '@/services/activities';

import { Column, HeaderButton, HeaderSurface, Row, StatTile, Text } from '../common';
import { CollectedTodayTile } from '../finance/CollectedTodayTile';
import { UnsyncedPill } from '../sync/UnsyncedPill';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate, formatNumber } = useFormat();
  const { member } = useAccount();
  const now = useCurrentTime();
  const dayStart = startOfDay(now);
  const { data: counts } = useLocalQuery(['callCounts', dayStart], (db) =>
    countCallsSince(db, member.id, dayStart),
  );
  return (
    <HeaderSurface>
      <Row gap={8}>
        <Column fill>
          <Text variant="secondary" color="onHeaderSecondary">
            {formatLongDate(now)}
          </Text>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {t(`home.${getDayPeriod(now.getHours())}`, { name: getGivenName(member.name) })}
          </Text>
        </Column>
        <UnsyncedPill />
        <HeaderButton
          icon="search"
          label={t('common.search')}
          onPress={() => router.push('/search')}
        />
      </Row>
      <Row gap={8} align="stretch" wrap>
        <StatTile label={t('home.calls')} value={formatNumber(counts?.callCount ?? 0)} isOnHeader />
        <StatTile
          label={t('home.connected')}
          value={formatNumber(counts?.connectedCount ?? 0)}
          isOnHeader
        />
        <CollectedTodayTile />
      </Row>
    </HeaderSurface>
  );
}
