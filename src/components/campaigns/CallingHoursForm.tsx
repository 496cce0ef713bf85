import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildCallingHours,
  buildCallingHoursFormValues,
  callingHoursFormSchema,
} from '@/domain/callingHours';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { updateCallingHours } from '@/services/callingHours';

import { Card, Notice } from '../common';
import { DateTimeField, FormScreen, SwitchRow } from '../form';

export function CallingHoursForm(): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(callingHoursFormSchema),
    defaultValues: buildCallingHoursFormValues(useAccount().organization),
  });
  const { value: isAnyTime, onChange: setIsAnyTime } = useController({
    control,
    name: 'isAnyTime',
  }).field;
  const save = useAction(updateCallingHours, {
    successMessage: t('callingHours.saved'),
    onSuccess: router.back,
  });
  return (
    <FormScreen
      title={t('settings.callingHours')}
      isDirty={formState.isDirty}
      isSaving={save.isPending}
      onSave={handleSubmit((values) => save.run(buildCallingHours(values)))}
    >
      <Card gap={16}>
        <SwitchRow
          label={t('callingHours.allowAnyTime')}
          value={isAnyTime}
          onChange={setIsAnyTime}
        />
        {!isAnyTime && (
          <>
            <DateTimeField
              control={control}
              name="start"
              mode="time"
              label={t('callingHours.start')}
            />
            <DateTimeField control={control} name="end" mode="time" label={t('callingHours.end')} />
          </>
        )}
      </Card>
      <Notice tone="info" message={t('callingHours.explanation')} />
    </FormScreen>
  );
}
