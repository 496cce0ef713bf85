import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulkControls } from '@/components/bulkSend/BulkControls';
import { ProgressCard } from '@/components/bulkSend/ProgressCard';
import { RecipientRow } from '@/components/bulkSend/RecipientRow';
import { Header, RecordList, RecordLoader, Screen } from '@/components/common';
import { useBulkTextRunner } from '@/hooks/useBulkTextRunner';
import { useLocalQuery, usePagedLocalQuery } from '@/hooks/useLocalQuery';
import {
  type BulkProgress,
  findBulkProgress,
  listBulkRecipients,
} from '@/services/messages/bulkQueries';

export default function BulkProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, start } = useLocalSearchParams<{ id: string; start?: string }>();
  const query = useLocalQuery(['bulkProgress', id], (db) => findBulkProgress(db, id));
  return (
    <RecordLoader title={t('modules.bulkSend')} query={query}>
      {(bulkSend) => <BulkProgressView bulkSend={bulkSend} startsOnMount={start === 'true'} />}
    </RecordLoader>
  );
}

function BulkProgressView({
  bulkSend,
  startsOnMount,
}: {
  bulkSend: BulkProgress;
  startsOnMount: boolean;
}): ReactNode {
  const runner = useBulkTextRunner(bulkSend, startsOnMount);
  const recipients = usePagedLocalQuery(['bulkRecipients', bulkSend.id], (db, limit) =>
    listBulkRecipients(db, bulkSend, limit),
  );
  const isTexting = runner.isComposing || runner.isCountingDown;
  return (
    <Screen
      header={<Header title={bulkSend.templateName} subtitle={bulkSend.listName} />}
      footer={<BulkControls bulkSend={bulkSend} runner={runner} />}
    >
      <RecordList
        {...recipients}
        header={<ProgressCard bulkSend={bulkSend} isTexting={isTexting} />}
        emptyState={null}
        renderRow={(recipient) => <RecipientRow recipient={recipient} />}
      />
    </Screen>
  );
}
