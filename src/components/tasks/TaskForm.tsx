import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DUE_PRESETS, getPresetDueTime } from '@/domain/dueTimes';
import { REMINDER_OFFSET_MINUTES, taskFormSchema } from '@/domain/tasks';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGatewayPermission } from '@/hooks/useGatewayPermission';
import { formatReminderOffset } from '@/i18n/taskText';
import type { TaskDetails } from '@/services/tasks';

import { Row } from '../common';
import { ContactField } from '../contacts/ContactPicker';
import { Chip, DateTimeField, FormScreen, FormSection, SelectField, TextField } from '../form';

interface TaskFormProps {
  title: string;
  /** Read on the first render only. */
  task: TaskDetails;
  isSaving: boolean;
  headerActions?: ReactNode;
  /** Rendered above the fields. */
  children?: ReactNode;
  onSave(details: TaskDetails, initialDetails: TaskDetails): void;
}

export function TaskForm({ task, children, onSave, ...screenProps }: TaskFormProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const permission = useGatewayPermission('notifications');
  const [initialTask] = useState(task);
  const { title, contactId, remindMinutesBefore } = initialTask;
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: { title, contactId, remindMinutesBefore, dueAt: new Date(initialTask.dueAt) },
  });
  const dueAt = useWatch({ control, name: 'dueAt' });
  const reminderOffsets = new Set([null, ...REMINDER_OFFSET_MINUTES, remindMinutesBefore]);

  const submitForm = handleSubmit((values) => {
    if (values.remindMinutesBefore !== null && permission.status === 'undetermined') {
      permission.requestPermission();
    }
    onSave({ ...values, dueAt: values.dueAt.toISOString() }, initialTask);
  });

  return (
    <FormScreen
      {...screenProps}
      saveLabel={t('tasks.save')}
      isDirty={formState.isDirty}
      onSave={submitForm}
    >
      {children}
      <FormSection title={t('tasks.detailsSection')}>
        <TextField
          control={control}
          name="title"
          label={t('tasks.title')}
          placeholder={t('tasks.titlePlaceholder')}
          autoFocus={title === ''}
          returnKeyType="done"
        />
        <ContactField control={control} name="contactId" label={t('stages.contact')} isOptional />
      </FormSection>
      <FormSection title={t('tasks.timeSection')}>
        <Row wrap gap={8}>
          {DUE_PRESETS.map((preset) => {
            const presetTime = getPresetDueTime(preset, now);
            return (
              <Chip
                key={preset}
                role="radio"
                label={t(`duePresets.${preset}`)}
                isSelected={presetTime.getTime() === dueAt.getTime()}
                onPress={() => setValue('dueAt', presetTime, { shouldDirty: true })}
              />
            );
          })}
        </Row>
        <DateTimeField
          control={control}
          name="dueAt"
          mode="datetime"
          label={t('tasks.due')}
          hint={dueAt < now ? t('tasks.pastDueHint') : undefined}
        />
        <SelectField
          control={control}
          name="remindMinutesBefore"
          icon="notifications-outline"
          label={t('reminders.label')}
          hint={permission.status === 'denied' ? t('reminders.offHint') : undefined}
          options={[...reminderOffsets].map((value) => ({
            value,
            label: formatReminderOffset(t, value),
          }))}
        />
      </FormSection>
    </FormScreen>
  );
}
