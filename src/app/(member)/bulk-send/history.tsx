import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulkSendCard } from '@/components/bulkSend/BulkSendCard';
import { EmptyState, Header, RecordList, Screen } from '@/components/common';
import { usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { listBulkSends } from '@/services/messages/bulkQueries';

export default function BulkHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const history = usePagedLocalQuery(['bulkSends'], (db, limit) =>
    listBulkSends(db, memberId, limit),
  );
  const emptyState = (
    <EmptyState
      icon="paper-plane-outline"
      title={t('bulkSend.emptyHistoryTitle')}
      message={t('bulkSend.emptyHistoryMessage')}
      actions={[{ label: t('bulkSend.start'), onPress: () => router.dismissTo('/bulk-send') }]}
    />
  );
  return (
    <Screen header={<Header title={t('bulkSend.history')} />}>
      <RecordList
        {...history}
        emptyState={emptyState}
        renderRow={(bulkSend) => <BulkSendCard bulkSend={bulkSend} />}
      />
    </Screen>
  );
}
