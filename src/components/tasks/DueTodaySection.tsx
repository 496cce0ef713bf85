import { endOfDay } from 'date-fns/endOfDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { useIsDownloading } from '@/hooks/useSync';
import { useOpenTaskCounts } from '@/hooks/useTasks';
import { listTasks } from '@/services/taskQueries';

import { ListRow, QueryView, RowGroup, Section, SkeletonRows } from '../common';
import { TaskRow } from './TaskRow';

const MAX_ROW_COUNT = 3;

export function DueTodaySection(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const filter = { ownerId: useSession().memberId, done: false, dueBy: endOfDay(now) };
  const query = useLocalQuery(['dueTasks', filter], (db) => listTasks(db, filter, MAX_ROW_COUNT));
  const counts = useOpenTaskCounts(now);
  const countAction = counts && {
    label: t('tasks.count', { count: counts.overdue + counts.today }),
    onPress: () => router.navigate('/tasks'),
  };
  return (
    <Section title={t('tasks.dueToday')} action={countAction}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(tasks) =>
          tasks.length === 0 ? (
            <NothingDueRow />
          ) : (
            <RowGroup>
              {tasks.map((task) => (
                <TaskRow key={task.id} task={task} now={now} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

function NothingDueRow(): ReactNode {
  const { t } = useTranslation();
  if (useIsDownloading()) return <SkeletonRows rowCount={1} />;
  return (
    <RowGroup>
      <ListRow
        icon="checkmark-done-outline"
        hue="green"
        title={t('tasks.nothingDue')}
        detail={t('tasks.nothingDueHint')}
        onPress={() => router.push('/tasks/new')}
      />
    </RowGroup>
  );
}
