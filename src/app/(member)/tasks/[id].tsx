import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, HeaderButton, RecordLoader } from '@/components/common';
import { TaskActions } from '@/components/tasks/TaskActions';
import { TaskForm } from '@/components/tasks/TaskForm';
import { pickChangedFields } from '@/domain/collections';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { findTask, type TaskWithContact } from '@/services/taskQueries';
import { deleteTask, updateTask } from '@/services/tasks';

export default function TaskScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['task', id], (db) => findTask(db, id));
  return (
    <RecordLoader title={t('entities.task')} query={query}>
      {(task) => <TaskEditor key={task.id} task={task} />}
    </RecordLoader>
  );
}

function TaskEditor({ task }: { task: TaskWithContact }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const deleteDialog = useDisclosure();
  const saveTask = useAction(updateTask, {
    successMessage: t('tasks.saved'),
    onSuccess: router.back,
  });
  const removeTask = useAction(deleteTask, {
    successMessage: t('activityEvents.taskDeleted'),
    onSuccess: router.back,
  });
  return (
    <TaskForm
      title={t('entities.task')}
      task={task}
      isSaving={saveTask.isPending || removeTask.isPending}
      headerActions={
        <HeaderButton
          icon="trash-outline"
          label={t('tasks.delete')}
          isDisabled={isReadOnly}
          onPress={deleteDialog.open}
        />
      }
      onSave={(details, initialDetails) =>
        saveTask.run({ taskId: task.id, fields: pickChangedFields(initialDetails, details) })
      }
    >
      <TaskActions task={task} />
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title={t('tasks.deleteTitle')}
        message={t('tasks.deleteMessage', { title: task.title })}
        confirmLabel={t('common.delete')}
        onConfirm={() => removeTask.run(task.id)}
        onClose={deleteDialog.close}
      />
    </TaskForm>
  );
}
