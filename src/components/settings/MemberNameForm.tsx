import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { requiredTextSchema } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { updateProfile } from '@/services/profile';

import { Button } from '../common';
import { TextField } from '../form';

const formSchema = z.object({ name: requiredTextSchema });

export function MemberNameForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { member } = useAccount();
  const saveProfile = useAction(updateProfile, { onSuccess: onSaved });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: member.name },
  });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('onboarding.yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Button label={submitLabel} onPress={handleSubmit(saveProfile.run)} />
    </>
  );
}
