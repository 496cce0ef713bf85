import { useTranslation } from 'react-i18next';

import type { TaskGroup } from '@/domain/tasks';
import { countOpenTasks } from '@/services/taskQueries';
import { setTaskDone, type TaskCompletion } from '@/services/tasks';

import { showToast } from './toast';
import { type ActionHandle, useAction } from './useAction';
import { useGateways } from './useGateways';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export function useOpenTaskCounts(now: Date): Record<TaskGroup, number> | undefined {
  const { memberId } = useSession();
  return useLocalQuery(['openTaskCounts', now], (db) => countOpenTasks(db, memberId, now), {
    keepsPreviousData: true,
  }).data;
}

/** Completes or reopens a task. A completion offers Undo. */
export function useSetTaskDone(onCompleted?: () => void): ActionHandle<TaskCompletion> {
  const { t } = useTranslation();
  const { system } = useGateways();
  const undoCompletion = useAction(setTaskDone);
  return useAction(setTaskDone, {
    onSuccess(_, { taskId, done }) {
      if (!done) return;
      system.playSuccessHaptic();
      showToast('success', t('activityTypes.task_done'), {
        label: t('common.undo'),
        onPress: () => undoCompletion.run({ taskId, done: false }),
      });
      onCompleted?.();
    },
  });
}
