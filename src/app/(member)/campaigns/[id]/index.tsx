import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CampaignDetail } from '@/components/campaigns/CampaignDetail';
import { RecordLoader } from '@/components/common';
import { useCampaign } from '@/hooks/useCampaigns';

export default function CampaignScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('entities.campaign')} query={useCampaign(id)}>
      {(campaign) =>
        campaign.status === 'draft' ? (
          <Redirect href={`/campaigns/${id}/edit`} />
        ) : (
          <CampaignDetail campaign={campaign} />
        )
      }
    </RecordLoader>
  );
}
