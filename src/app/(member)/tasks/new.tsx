import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskForm } from '@/components/tasks/TaskForm';
import { getPresetDueTime } from '@/domain/dueTimes';
import { DEFAULT_REMINDER_OFFSET_MINUTES } from '@/domain/tasks';
import { useAction } from '@/hooks/useAction';
import { createTask } from '@/services/tasks';

export default function NewTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  const saveTask = useAction(createTask, {
    successMessage: t('tasks.saved'),
    onSuccess: router.back,
  });
  return (
    <TaskForm
      title={t('contacts.newTask')}
      task={{
        title: '',
        contactId: contactId || null,
        dueAt: getPresetDueTime('inAnHour', new Date()).toISOString(),
        remindMinutesBefore: DEFAULT_REMINDER_OFFSET_MINUTES,
      }}
      isSaving={saveTask.isPending}
      onSave={saveTask.run}
    />
  );
}
