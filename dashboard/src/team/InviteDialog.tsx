import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import * as z from 'zod/mini';

import { emailSchema } from '@/domain/validation';

import { api } from '../api/client';
import { FormDialog } from '../components/Dialog';
import { TextField } from '../components/fields';

const formSchema = z.object({ email: emailSchema });

export function InviteDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(formSchema) });
  const invitation = useMutation({
    mutationFn: (body: { email: string }) => api.request('post', '/team/invitations', { body }),
    onSuccess() {
      toast.success(t('team.invitationSent'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('team.invite')}
      description={t('team.inviteHint')}
      submitLabel={t('team.sendInvitation')}
      mutation={invitation}
      onSubmit={handleSubmit((values) => invitation.mutate(values))}
      onClose={onClose}
    >
      <TextField
        label={t('auth.workEmail')}
        type="email"
        placeholder={t('auth.emailPlaceholder')}
        errorKey={formState.errors.email?.message}
        {...register('email')}
      />
    </FormDialog>
  );
}
