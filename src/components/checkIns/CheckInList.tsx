import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { listCheckIns } from '@/services/checkIns';
import { ACTIVITY_HUES } from '@/theme/hues';

import { EmptyState } from '../common';
import { CheckInRow } from './CheckInRow';
import { type MapMode, RecordMap } from '../maps/RecordMap';

/** One member's check-ins, newest first. It fills its parent and scrolls. */
export function CheckInList({
  repId,
  mode = 'list',
}: {
  repId: string;
  mode?: MapMode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOwnList = useSession().memberId === repId;
  const checkIns = usePagedLocalQuery(['checkIns', repId], (db, limit) =>
    listCheckIns(db, repId, limit),
  );
  const checkInAction = { label: t('checkIns.submit'), onPress: () => router.push('/check-in') };
  return (
    <RecordMap
      {...checkIns}
      mode={mode}
      formatCount={(count) => t('checkIns.latestCount', { count })}
      getLabel={(checkIn) => formatDateTime(checkIn.at)}
      renderRow={(checkIn) => <CheckInRow checkIn={checkIn} />}
      emptyState={
        <EmptyState
          icon="location-outline"
          hue={ACTIVITY_HUES.check_in}
          title={t('checkIns.emptyTitle')}
          message={t('checkIns.emptyMessage')}
          actions={isOwnList ? [checkInAction] : []}
        />
      }
    />
  );
}
