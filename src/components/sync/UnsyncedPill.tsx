import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useQueueCounts } from '@/hooks/useSync';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { HeaderPill, Touchable } from '../common';
import { useSyncSummary } from './useSyncSummary';

export function UnsyncedPill(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { pending, failed } = useQueueCounts();
  const { icon } = useSyncSummary();
  const count = pending + failed;
  return (
    <Touchable
      aria-label={t('sync.unsynced', { count })}
      onPress={() => router.push('/settings/sync')}
      style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
    >
      <HeaderPill icon={icon} label={formatNumber(count)} />
    </Touchable>
  );
}
