import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberName } from '@/domain/names';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useMembers } from '@/hooks/useMembers';
import { useSession } from '@/hooks/useSession';
import { listContactTasks } from '@/services/taskQueries';

import { Button, type ButtonProps, EmptyState, QueryView, RowGroup, SkeletonRows } from '../common';
import { TaskRow } from './TaskRow';

const MAX_ROW_COUNT = 100;

export function ContactTasks({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const now = useCurrentTime();
  const teammates = useMembers().filter((member) => member.id !== memberId);
  const teammateNames = new Map(teammates.map((member) => [member.id, getMemberName(member)]));
  const query = useLocalQuery(['contactTasks', contactId], (db) =>
    listContactTasks(db, contactId, MAX_ROW_COUNT),
  );
  const newTaskAction: ButtonProps = {
    label: t('contacts.newTask'),
    icon: 'add',
    onPress: () => router.push(`/tasks/new?contactId=${contactId}`),
  };
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
      {(tasks) =>
        tasks.length === 0 ? (
          <EmptyState
            icon="checkbox-outline"
            hue="amber"
            title={t('tasks.contactEmptyTitle')}
            message={t('tasks.contactEmptyMessage')}
            actions={[newTaskAction]}
          />
        ) : (
          <>
            <Button variant="outline" {...newTaskAction} />
            <RowGroup>
              {tasks.map((task) => (
                <TaskRow
                  key={task.id}
                  task={task}
                  now={now}
                  isContactHidden
                  ownerName={teammateNames.get(task.ownerId)}
                />
              ))}
            </RowGroup>
          </>
        )
      }
    </QueryView>
  );
}
