import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, HeaderButton, Screen, UnderlineTabs } from '@/components/common';
import { TaskList } from '@/components/tasks/TaskList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOpenTaskCounts } from '@/hooks/useTasks';

const TABS = ['open', 'done'] as const;

export default function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const now = useCurrentTime();
  const counts = useOpenTaskCounts(now);
  const openCount = counts && counts.overdue + counts.today + counts.upcoming;
  const header = (
    <Header
      title={t('tabs.tasks')}
      count={tab === 'open' ? openCount : undefined}
      hasBackButton={false}
      actions={
        <HeaderButton
          icon="add"
          label={t('contacts.newTask')}
          isPrimary
          onPress={() => router.push('/tasks/new')}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <UnderlineTabs
        options={TABS.map((value) => ({ value, label: t(`taskTabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <TaskList key={tab} done={tab === 'done'} now={now} groupCounts={counts} />
    </Screen>
  );
}
