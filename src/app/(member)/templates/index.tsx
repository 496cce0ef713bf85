import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, HeaderButton, RecordList, Screen, UnderlineTabs } from '@/components/common';
import { TemplateCard } from '@/components/messages/TemplateCard';
import { NoTemplatesState } from '@/components/messages/TemplateChoices';
import { MERGE_FIELDS, type MergeValues } from '@/domain/mergeFields';
import { type Channel, CHANNELS } from '@/domain/messages';
import { useLocalQuery, usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { countTemplates, listTemplates } from '@/services/templates';

const TABS = ['all', ...CHANNELS] as const;

export default function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const [tab, setTab] = useState<Channel | 'all'>('all');
  const channel = tab === 'all' ? undefined : tab;
  const templates = usePagedLocalQuery(['templates', channel], (db, limit) =>
    listTemplates(db, channel, limit),
  );
  const countQuery = useLocalQuery(
    ['templateCount', channel],
    (db) => countTemplates(db, channel),
    { keepsPreviousData: true },
  );
  const fieldLabels = Object.fromEntries(
    MERGE_FIELDS.map((field) => [field, `[${t(`mergeFields.${field}`)}]`]),
  ) as MergeValues;
  const addButton = (
    <HeaderButton
      isPrimary
      icon="add"
      label={t('templates.new')}
      isDisabled={isReadOnly}
      onPress={() => router.push(`/templates/new?channel=${channel ?? 'sms'}`)}
    />
  );
  return (
    <Screen
      header={<Header title={t('modules.templates')} count={countQuery.data} actions={addButton} />}
    >
      <UnderlineTabs
        options={TABS.map((value) => ({ value, label: t(`channels.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <RecordList
        {...templates}
        scrollResetKey={tab}
        emptyState={<NoTemplatesState channel={channel} />}
        renderRow={(template) => (
          <TemplateCard
            template={template}
            values={fieldLabels}
            onPress={() => router.push(`/templates/${template.id}`)}
          />
        )}
      />
    </Screen>
  );
}
