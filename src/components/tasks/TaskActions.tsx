import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useSetTaskDone } from '@/hooks/useTasks';
import type { TaskWithContact } from '@/services/taskQueries';

import { Avatar, Button, ListRow, RowGroup } from '../common';
import { CallButton } from '../contacts/CallButton';

/** What a member does on opening a reminder: call the contact, then complete the task. */
export function TaskActions({ task }: { task: TaskWithContact }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const setDone = useSetTaskDone(router.back);
  const { id: taskId, contact, done } = task;
  return (
    <>
      {contact && (
        <RowGroup>
          <ListRow
            title={formatContactName(contact)}
            detail={contact.isBlocked ? t('errors.do_not_call') : contact.company}
            leading={<Avatar recordId={contact.id} name={formatContactName(contact)} />}
            trailing={<CallButton contact={contact} />}
            onPress={() => router.push(`/contacts/${contact.id}`)}
          />
        </RowGroup>
      )}
      <Button
        variant="outline"
        icon={done ? 'refresh-outline' : 'checkmark-circle-outline'}
        label={t(done ? 'tasks.reopen' : 'tasks.complete')}
        onPress={() => setDone.run({ taskId, done: !done })}
      />
    </>
  );
}
