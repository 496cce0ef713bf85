import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CampaignForm } from '@/components/campaigns/CampaignForm';
import { RecordLoader } from '@/components/common';
import { useCampaign } from '@/hooks/useCampaigns';

export default function EditCampaignScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('campaigns.edit')} query={useCampaign(id)}>
      {(campaign) => <CampaignForm campaign={campaign} defaults={campaign} />}
    </RecordLoader>
  );
}
