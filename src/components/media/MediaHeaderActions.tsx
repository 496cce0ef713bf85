import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaAsset } from '@/db/schema';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAccount } from '@/hooks/useSession';
import { deleteMediaAsset, shareMedia } from '@/services/media';

import { ConfirmDialog, HeaderButton } from '../common';

export function MediaHeaderActions({ asset }: { asset: MediaAsset }): ReactNode {
  const { t } = useTranslation();
  const { member, isManager, isReadOnly } = useAccount();
  const deleteDialog = useDisclosure();
  const shareAsset = useAction(shareMedia);
  const deleteAsset = useAction(deleteMediaAsset, {
    successMessage: t('media.deleted'),
    onSuccess: router.back,
  });
  return (
    <>
      <HeaderButton
        icon="share-outline"
        label={t('media.share')}
        isDisabled={shareAsset.isPending}
        onPress={() => shareAsset.run(asset)}
      />
      {(isManager || asset.createdBy === member.id) && (
        <HeaderButton
          icon="trash-outline"
          label={t('common.delete')}
          isDisabled={isReadOnly}
          onPress={deleteDialog.open}
        />
      )}
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title={t('media.deleteTitle', { name: asset.name })}
        message={t('media.deleteMessage')}
        confirmLabel={t('media.deleteForEveryone')}
        onConfirm={() => deleteAsset.run(asset)}
        onClose={deleteDialog.close}
      />
    </>
  );
}
