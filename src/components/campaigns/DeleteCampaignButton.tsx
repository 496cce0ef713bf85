import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/db/schema';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAccount } from '@/hooks/useSession';
import { deleteCampaign } from '@/services/campaigns';

import { Button, ConfirmDialog } from '../common';

export function DeleteCampaignButton({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const dialog = useDisclosure();
  const removeCampaign = useAction(deleteCampaign, {
    successMessage: t('activityEvents.campaignDeleted'),
    onSuccess: router.back,
  });
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('campaigns.delete')}
        isDisabled={isReadOnly}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('contacts.deleteTitle', { name: campaign.name })}
        message={t('campaigns.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => removeCampaign.run(campaign.id)}
        onClose={dialog.close}
      />
    </>
  );
}
