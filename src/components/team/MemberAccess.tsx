import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberName } from '@/domain/names';
import type { TeamMember } from '@/domain/team';
import { type ActionHandle, useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import type { ServiceContext } from '@/services/context';
import {
  inviteMember,
  promoteMember,
  removeMember,
  resendInvitation,
  revokeInvitation,
} from '@/services/team';

import { Button, ConfirmDialog, ListRow, Notice, RowGroup, Sheet, Text } from '../common';

interface MemberProps {
  member: TeamMember;
}

export function MemberAccess({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const lastSyncText = useLastSyncText(member);
  const isOtherMember = member.id !== useSession().memberId;
  const { status, role, joinedAt } = member;
  return (
    <>
      <RowGroup>
        <ListRow icon="mail-outline" title={t('contactFields.email')} detail={member.email} />
        {joinedAt && (
          <ListRow
            icon="phone-portrait-outline"
            hue="green"
            title={t('team.joined', { date: formatDate(joinedAt) })}
            detail={lastSyncText}
          />
        )}
      </RowGroup>
      {status === 'invited' && <InvitationButtons member={member} />}
      {status === 'removed' && <ReinviteButton member={member} />}
      {status === 'active' && role === 'rep' && <PromoteButton member={member} />}
      {status === 'active' && isOtherMember && <RemoveButton member={member} />}
    </>
  );
}

function useLastSyncText({ lastSyncedAt }: TeamMember): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return lastSyncedAt
    ? t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })
    : t('sync.neverSynced');
}

function useTeamAction(
  service: (context: ServiceContext, input: string) => Promise<void>,
  successMessage: string,
  onSuccess?: () => void,
): ActionHandle<string> {
  return useAction(service, { successMessage, refetchesServerQueries: true, onSuccess });
}

function InvitationButtons({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const resend = useTeamAction(resendInvitation, t('team.invitationSent'));
  const revoke = useTeamAction(
    revokeInvitation,
    t('activityEvents.invitationRevoked'),
    router.back,
  );
  return (
    <>
      <Button
        icon="paper-plane-outline"
        label={t('team.resend')}
        isLoading={resend.isPending}
        onPress={() => resend.run(member.id)}
      />
      <Button
        variant="dangerLink"
        label={t('team.revoke')}
        isLoading={revoke.isPending}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('team.revokeTitle')}
        message={t('team.revokeMessage', { email: member.email })}
        confirmLabel={t('team.revokeConfirm')}
        onConfirm={() => revoke.run(member.id)}
        onClose={dialog.close}
      />
    </>
  );
}

function ReinviteButton({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const invite = useTeamAction(inviteMember, t('team.invitationSent'));
  return (
    <Button
      icon="person-add-outline"
      label={t('team.inviteAgain')}
      isLoading={invite.isPending}
      onPress={() => invite.run(member.email)}
    />
  );
}

function PromoteButton({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const name = getMemberName(member);
  const promote = useTeamAction(promoteMember, t('team.promoted', { name }), sheet.close);
  return (
    <>
      <Button
        variant="outline"
        icon="ribbon-outline"
        label={t('team.promote')}
        onPress={sheet.open}
      />
      <Sheet
        title={t('team.promoteTitle', { name })}
        icon="ribbon-outline"
        hue="violet"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <Text color="textSecondary">{t('team.promoteMessage')}</Text>
        <Button
          label={t('team.promoteConfirm')}
          isLoading={promote.isPending}
          onPress={() => promote.run(member.id)}
        />
      </Sheet>
    </>
  );
}

function RemoveButton({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const lastSyncText = useLastSyncText(member);
  const name = getMemberName(member);
  const remove = useTeamAction(removeMember, t('team.removed', { name }), router.back);
  return (
    <>
      <Button
        variant="dangerLink"
        icon="person-remove-outline"
        label={t('team.remove')}
        isLoading={remove.isPending}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('team.removeTitle', { name })}
        message={t('team.removeMessage')}
        confirmLabel={t('team.removeConfirm')}
        onConfirm={() => remove.run(member.id)}
        onClose={dialog.close}
      >
        <Notice tone="warning" title={lastSyncText} message={t('team.removeSyncWarning')} />
      </ConfirmDialog>
    </>
  );
}
