import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { getErrorCode } from '@/domain/errors';
import { emailSchema } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { useCurrentMembers } from '@/hooks/useTeam';
import { inviteMember } from '@/services/team';

import { Button, Notice, Sheet } from '../common';
import { TextField } from '../form';

const formSchema = z.object({ email: emailSchema });

export function InviteSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { organization, isReadOnly } = useAccount();
  const usedCount = useCurrentMembers().length;
  const isTrial = organization.billingStatus === 'trial';
  const canInvite = !isReadOnly && (isTrial || usedCount < organization.seatCount);
  const seatSummary = isTrial
    ? t('team.trialSeats')
    : t('billing.seatsUsed', { usedCount, count: organization.seatCount });

  function openBilling(): void {
    onClose();
    router.push('/billing');
  }

  return (
    <Sheet
      title={t('team.invite')}
      subtitle={isReadOnly ? undefined : seatSummary}
      icon="person-add-outline"
      isOpen={isOpen}
      onClose={onClose}
    >
      {canInvite ? (
        <InviteForm onInvited={onClose} />
      ) : (
        <>
          <Notice
            tone="warning"
            message={t(isReadOnly ? 'errors.read_only' : 'errors.no_seat_available')}
          />
          <Button label={t('billing.seePlans')} onPress={openBilling} />
        </>
      )}
    </Sheet>
  );
}

function InviteForm({ onInvited }: { onInvited(): void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const invite = useAction(inviteMember, {
    successMessage: t('team.invitationSent'),
    refetchesServerQueries: true,
    onSuccess: onInvited,
    onError(error) {
      const code = getErrorCode(error);
      const message = code === 'invalid_input' ? 'validation.email' : `errors.${code}`;
      setError('email', { message });
    },
  });

  function submitForm(): void {
    void handleSubmit(({ email }) => invite.run(email))();
  }

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('team.repEmail')}
        hint={t('team.inviteHint')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('team.sendInvitation')} isLoading={invite.isPending} onPress={submitForm} />
    </>
  );
}
