import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BulkChoices, type BulkChoiceValues } from '@/components/bulkSend/BulkChoices';
import { BulkPreviewSection } from '@/components/bulkSend/BulkPreviewSection';
import { BulkSendCard } from '@/components/bulkSend/BulkSendCard';
import { ConfirmSendButton } from '@/components/bulkSend/ConfirmSendButton';
import {
  Header,
  HeaderButton,
  Notice,
  Screen,
  ScreenScroll,
  Section,
  SkeletonRows,
} from '@/components/common';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { translateError } from '@/i18n/messages';
import { previewBulkSend } from '@/services/messages/bulkPreview';
import { findUnfinishedBulkText } from '@/services/messages/bulkQueries';

export default function BulkSendScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const params = useLocalSearchParams<{ listId?: string }>();
  const [choices, setChoices] = useState<BulkChoiceValues>({
    listId: params.listId ?? null,
    channel: 'sms',
    templateId: null,
  });
  const { listId, templateId } = choices;
  const selection = listId && templateId ? { listId, templateId } : null;
  const previewQuery = useLocalQuery(
    ['bulkPreview', selection],
    async (db) => selection && previewBulkSend(db, memberId, selection),
  );
  const preview = previewQuery.isSuccess ? previewQuery.data : null;
  const unfinishedSend = useLocalQuery(['unfinishedBulkText'], findUnfinishedBulkText).data;
  const historyButton = (
    <HeaderButton
      icon="time-outline"
      label={t('bulkSend.history')}
      onPress={() => router.push('/bulk-send/history')}
    />
  );
  return (
    <Screen
      header={<Header title={t('modules.bulkSend')} actions={historyButton} />}
      footer={<ConfirmSendButton selection={selection} preview={preview} />}
    >
      <ScreenScroll>
        {unfinishedSend && (
          <Section title={t('bulkSend.unfinished')}>
            <BulkSendCard bulkSend={unfinishedSend} />
          </Section>
        )}
        <BulkChoices values={choices} onChange={setChoices} />
        {selection && previewQuery.isPending && <SkeletonRows rowCount={2} />}
        {previewQuery.isError && (
          <Notice tone="error" message={translateError(t, previewQuery.error)} />
        )}
        {preview && <BulkPreviewSection preview={preview} />}
        {!selection && <Notice tone="info" message={t('bulkSend.introduction')} />}
      </ScreenScroll>
    </Screen>
  );
}
