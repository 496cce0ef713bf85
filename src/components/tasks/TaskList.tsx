import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getTaskGroup, type TaskGroup } from '@/domain/tasks';
import { useGatewayPermission } from '@/hooks/useGatewayPermission';
import { usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { listTasks, type TaskWithContact } from '@/services/taskQueries';

import { Column, EmptyState, RecordList, Row, RowGroup, Text } from '../common';
import { NotificationNotice } from './NotificationNotice';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  done: boolean;
  now: Date;
  groupCounts: Record<TaskGroup, number> | undefined;
}

/** The member's open tasks under Overdue, Today and Upcoming, or their completed tasks. */
export function TaskList({ done, now, groupCounts }: TaskListProps): ReactNode {
  const { t } = useTranslation();
  const { status } = useGatewayPermission('notifications');
  const filter = { ownerId: useSession().memberId, done };
  const pagedQuery = usePagedLocalQuery(['tasks', filter], (db, limit) =>
    listTasks(db, filter, limit),
  );
  const tasks = pagedQuery.query.data ?? [];
  const hasReminders = !done && tasks.some((task) => task.remindMinutesBefore !== null);

  function renderRow(task: TaskWithContact, index: number): ReactElement {
    const group = getTaskGroup(task.dueAt, now);
    const previousTask = tasks[index - 1];
    const isFirstInGroup = !previousTask || getTaskGroup(previousTask.dueAt, now) !== group;
    return (
      <Column gap={8}>
        {!done && isFirstInGroup && (
          <Row gap={12} style={{ paddingTop: previousTask ? 12 : 4 }}>
            <Text
              role="heading"
              variant="heading"
              color={group === 'overdue' ? 'danger' : 'textPrimary'}
              fill
            >
              {t(`taskGroups.${group}`)}
            </Text>
            <Text variant="secondary" color="textMuted" isNumeric>
              {groupCounts && t('tasks.count', { count: groupCounts[group] })}
            </Text>
          </Row>
        )}
        <RowGroup>
          <TaskRow task={task} now={now} />
        </RowGroup>
      </Column>
    );
  }

  const emptyState = done ? (
    <EmptyState
      icon="checkmark-done-outline"
      hue="green"
      title={t('tasks.doneEmptyTitle')}
      message={t('tasks.doneEmptyMessage')}
    />
  ) : (
    <EmptyState
      icon="checkbox-outline"
      title={t('tasks.emptyTitle')}
      message={t('tasks.emptyMessage')}
      actions={[{ label: t('tasks.add'), onPress: () => router.push('/tasks/new') }]}
    />
  );
  return (
    <RecordList
      {...pagedQuery}
      header={hasReminders && status && status !== 'granted' ? <NotificationNotice /> : undefined}
      renderRow={renderRow}
      emptyState={emptyState}
    />
  );
}
