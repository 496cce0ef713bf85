import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, ScreenScroll, Section, Text } from '@/components/common';
import { UploadQueueSection } from '@/components/media/UploadQueueSection';
import { FailedActionCard } from '@/components/sync/FailedActionCard';
import { SyncOverview } from '@/components/sync/SyncOverview';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { usePullToRefresh } from '@/hooks/useSync';
import { listFailedActions } from '@/services/sync/failedOps';

const MAX_VISIBLE_FAILURES = 50;

export default function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: failedActions = [] } = useLocalQuery(['failedActions'], (db) =>
    listFailedActions(db, MAX_VISIBLE_FAILURES),
  );
  return (
    <Screen header={<Header title={t('modules.sync')} />} hasStatusBanner={false}>
      <ScreenScroll refresh={usePullToRefresh()}>
        <SyncOverview />
        <UploadQueueSection />
        {failedActions.length > 0 && (
          <Section title={t('sync.failedTitle')}>
            <Text variant="secondary" color="textSecondary">
              {t('sync.failedExplanation')}
            </Text>
            {failedActions.map((failedAction) => (
              <FailedActionCard key={failedAction.id} failedAction={failedAction} />
            ))}
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}
