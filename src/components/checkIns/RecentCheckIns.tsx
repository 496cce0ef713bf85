import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listCheckIns } from '@/services/checkIns';

import { ListRow, QueryView, RowGroup, Section, SkeletonRows } from '../common';
import { CheckInRow } from './CheckInRow';

const RECENT_COUNT = 5;

export function RecentCheckIns({ repId }: { repId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(['recentCheckIns', repId], (db) =>
    listCheckIns(db, repId, RECENT_COUNT),
  );
  const mapAction = {
    label: t('checkIns.viewOnMap'),
    onPress: () => router.push(`/check-ins?repId=${repId}`),
  };
  const emptyState = (
    <RowGroup>
      <ListRow
        icon="location-outline"
        hue="slate"
        title={t('checkIns.emptyTitle')}
        detail={t('checkIns.emptyMessage')}
      />
    </RowGroup>
  );
  return (
    <Section title={t('checkIns.recent')} action={query.data?.length ? mapAction : undefined}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(checkIns) =>
          checkIns.length === 0
            ? emptyState
            : checkIns.map((checkIn) => <CheckInRow key={checkIn.id} checkIn={checkIn} />)
        }
      </QueryView>
    </Section>
  );
}
