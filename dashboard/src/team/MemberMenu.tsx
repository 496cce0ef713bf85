import { useMutation } from '@tanstack/react-query';
import { DropdownMenu } from 'radix-ui';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoEllipsisHorizontal } from 'react-icons/io5';
import { toast } from 'sonner';

import type { ApiSchemas, MemberStatus } from '@/domain/apiTypes';
import { getMemberName } from '@/domain/names';
import { translateError } from '@/i18n/messages';

import { api } from '../api/client';
import { IconButton } from '../components/Button';
import { FormDialog } from '../components/Dialog';
import { useFormat, useSession } from '../hooks/useSession';

interface MenuItem {
  label: string;
  onSelect(): void;
}

export function MemberMenu({
  member,
}: {
  member: ApiSchemas['TeamOverview']['members'][number];
}): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDateTime } = useFormat();
  const session = useSession();
  const [dialog, setDialog] = useState<'remove' | 'promote' | 'revoke' | null>(null);
  const triggerRef = useRef<HTMLButtonElement>(null);
  const name = getMemberName(member);
  const path = { member_id: member.id };
  const closeDialog = (): void => setDialog(null);
  const dialogProps = { returnFocusRef: triggerRef, onClose: closeDialog };
  const mailOptions = {
    onSuccess: () => toast.success(t('team.invitationSent')),
    onError: (error: unknown) => toast.error(translateError(t, error)),
  };

  const remove = useMutation({
    mutationFn: () => api.request('delete', '/team/members/{member_id}', { path }),
    onSuccess: closeDialog,
  });
  const promote = useMutation({
    mutationFn: () => api.request('post', '/team/members/{member_id}/promote', { path }),
    onSuccess: closeDialog,
  });
  const revoke = useMutation({
    mutationFn: () => api.request('delete', '/team/invitations/{member_id}', { path }),
    onSuccess: closeDialog,
  });
  const resend = useMutation({
    mutationFn: () => api.request('post', '/team/invitations/{member_id}/resend', { path }),
    ...mailOptions,
  });
  const reinvite = useMutation({
    mutationFn: () => api.request('post', '/team/invitations', { body: { email: member.email } }),
    ...mailOptions,
  });

  const promoteItem = { label: t('team.promote'), onSelect: () => setDialog('promote') };
  const itemsByStatus: Record<MemberStatus, MenuItem[]> = {
    invited: [
      { label: t('team.resend'), onSelect: resend.mutate },
      { label: t('team.revoke'), onSelect: () => setDialog('revoke') },
    ],
    active: [
      ...(member.role === 'rep' ? [promoteItem] : []),
      { label: t('team.remove'), onSelect: () => setDialog('remove') },
    ],
    removed: [{ label: t('team.inviteAgain'), onSelect: reinvite.mutate }],
  };

  if (member.id === session.member.id) return null;
  return (
    <>
      <DropdownMenu.Root dir={i18n.dir()} modal={false}>
        <DropdownMenu.Trigger asChild>
          <IconButton
            ref={triggerRef}
            icon={IoEllipsisHorizontal}
            label={t('dashboard.memberActions', { name })}
          />
        </DropdownMenu.Trigger>
        <DropdownMenu.Portal>
          <DropdownMenu.Content className="menu" align="end">
            {itemsByStatus[member.status].map(({ label, onSelect }) => (
              <DropdownMenu.Item key={label} onSelect={() => onSelect()}>
                {label}
              </DropdownMenu.Item>
            ))}
          </DropdownMenu.Content>
        </DropdownMenu.Portal>
      </DropdownMenu.Root>
      {dialog === 'remove' && (
        <FormDialog
          title={t('team.removeTitle', { name })}
          description={t('team.removeMessage')}
          submitLabel={t('team.remove')}
          isDestructive
          mutation={remove}
          onSubmit={remove.mutate}
          {...dialogProps}
        >
          <p className="notice">
            {member.lastSyncedAt
              ? t('sync.lastSynced', { time: formatDateTime(member.lastSyncedAt) })
              : t('sync.neverSynced')}
          </p>
          <small>{t('team.removeSyncWarning')}</small>
        </FormDialog>
      )}
      {dialog === 'promote' && (
        <FormDialog
          title={t('team.promoteTitle', { name })}
          description={t('team.promoteMessage')}
          submitLabel={t('team.promote')}
          mutation={promote}
          onSubmit={promote.mutate}
          {...dialogProps}
        />
      )}
      {dialog === 'revoke' && (
        <FormDialog
          title={t('team.revokeTitle')}
          description={t('team.revokeMessage', { email: member.email })}
          submitLabel={t('team.revokeConfirm')}
          isDestructive
          mutation={revoke}
          onSubmit={revoke.mutate}
          {...dialogProps}
        />
      )}
    </>
  );
}
