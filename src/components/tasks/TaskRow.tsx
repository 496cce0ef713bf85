import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getTaskGroup } from '@/domain/tasks';
import { useFormat } from '@/hooks/useFormat';
import { useSetTaskDone } from '@/hooks/useTasks';
import { formatDueTime } from '@/i18n/taskText';
import type { TaskWithContact } from '@/services/taskQueries';

import { Checkbox, Row, Text, Touchable } from '../common';
import { CallButton } from '../contacts/CallButton';

interface TaskRowProps {
  task: TaskWithContact;
  now: Date;
  isContactHidden?: boolean;
  /** Set for a task that belongs to another member. */
  ownerName?: string;
}

export function TaskRow({ task, now, isContactHidden, ownerName }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const setDone = useSetTaskDone();
  const { id: taskId, title, dueAt, done } = task;
  const contact = isContactHidden ? null : task.contact;
  const personName = contact ? format.formatContactName(contact) : ownerName;
  const isOverdue = !done && getTaskGroup(dueAt, now) === 'overdue';
  return (
    <Row gap={4} style={styles.row}>
      <Checkbox
        label={t('tasks.completeTitle', { title })}
        isChecked={done}
        onChange={(isChecked) => setDone.run({ taskId, done: isChecked })}
      />
      <Touchable style={styles.content} onPress={() => router.push(`/tasks/${taskId}`)}>
        <Text
          weight="semibold"
          color={done ? 'textMuted' : 'textPrimary'}
          numberOfLines={2}
          style={done && styles.completedTitle}
        >
          {title}
        </Text>
        <Row wrap style={styles.details}>
          {personName ? (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {`${personName} ·`}
            </Text>
          ) : null}
          <Text variant="secondary" color={isOverdue ? 'danger' : 'textSecondary'}>
            {done ? format.formatDateTime(dueAt) : formatDueTime(t, format, dueAt, now)}
          </Text>
        </Row>
      </Touchable>
      {contact && !done && <CallButton contact={contact} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the check mark, rather than its touch target, with the card's padding.
  row: { marginStart: -8 },
  content: { flex: 1, minHeight: 68, paddingVertical: 12, paddingEnd: 4, justifyContent: 'center' },
  details: { columnGap: 4 },
  completedTitle: { textDecorationLine: 'line-through' },
});
