import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildDncFormSchema } from '@/domain/dnc';
import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { addDncNumber } from '@/services/dncList';

import { Button, Row, Sheet } from '../common';
import { Chip, TextField } from '../form';

const SUGGESTED_REASONS = ['requested', 'registry', 'wrongNumber'] as const;

interface AddDncFormProps {
  defaultPhone: string;
  onClose(): void;
}

export function AddDncSheet({
  isOpen,
  ...formProps
}: AddDncFormProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('dnc.add')}
      subtitle={t('dnc.addHint')}
      icon="ban-outline"
      hue="red"
      isOpen={isOpen}
      onClose={formProps.onClose}
    >
      <AddDncForm {...formProps} />
    </Sheet>
  );
}

function AddDncForm({ defaultPhone, onClose }: AddDncFormProps): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().organization;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(buildDncFormSchema(country)),
    defaultValues: { phone: defaultPhone, reason: '' },
  });
  const addNumber = useAction(addDncNumber, {
    onSuccess(isAdded) {
      if (isAdded) showToast('success', t('activityEvents.dncAdded'));
      else showToast('info', t('dnc.alreadyListed'));
      onClose();
    },
  });
  return (
    <>
      <TextField
        control={control}
        name="phone"
        label={t('contactFields.phone')}
        inputMode="tel"
        autoComplete="off"
      />
      <TextField control={control} name="reason" label={t('dnc.reason')} returnKeyType="done" />
      <Row wrap gap={8}>
        {SUGGESTED_REASONS.map((name) => t(`dncReasons.${name}`)).map((reason) => (
          <Chip key={reason} label={reason} onPress={() => setValue('reason', reason)} />
        ))}
      </Row>
      <Button
        label={t('dnc.block')}
        isLoading={addNumber.isPending}
        onPress={handleSubmit(addNumber.run)}
      />
    </>
  );
}
