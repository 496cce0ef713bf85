import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactList } from '@/db/schema';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAccount } from '@/hooks/useSession';
import { deleteList } from '@/services/lists';

import { ActionSheet, ConfirmDialog, HeaderButton, type Tile } from '../common';
import { LIST_ICONS } from './ListCard';

interface ListMenuButtonProps {
  list: ContactList;
  onSelectContacts(): void;
}

export function ListMenuButton({ list, onSelectContacts }: ListMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const { member, isManager } = useAccount();
  const menu = useDisclosure();
  const deleteDialog = useDisclosure();
  const removeList = useAction(deleteList, {
    successMessage: t('lists.deleted'),
    onSuccess: router.back,
  });
  const canEdit = isManager || list.createdBy === member.id;
  const selectAction: Tile = {
    label: t('selection.start'),
    icon: 'checkmark-circle-outline',
    hue: 'green',
    onPress: onSelectContacts,
  };
  const editActions: Tile[] = [
    {
      label: t('lists.edit'),
      icon: 'create-outline',
      hue: 'blue',
      onPress: () => router.push(`/lists/${list.id}/edit`),
    },
    { label: t('lists.delete'), icon: 'trash-outline', hue: 'red', onPress: deleteDialog.open },
  ];
  return (
    <>
      <HeaderButton icon="ellipsis-horizontal" label={t('lists.options')} onPress={menu.open} />
      <ActionSheet
        {...LIST_ICONS[list.kind]}
        title={list.name}
        subtitle={canEdit ? undefined : t('lists.editRestricted')}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={canEdit ? [selectAction, ...editActions] : [selectAction]}
      />
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title={t('lists.deleteTitle', { name: list.name })}
        message={t('lists.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => removeList.run(list)}
        onClose={deleteDialog.close}
      />
    </>
  );
}
