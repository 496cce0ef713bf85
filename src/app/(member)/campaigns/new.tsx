import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CampaignForm } from '@/components/campaigns/CampaignForm';
import { RecordLoader } from '@/components/common';
import { useCampaign } from '@/hooks/useCampaigns';

export default function NewCampaignScreen(): ReactNode {
  const { t } = useTranslation();
  const { listId, sourceCampaignId, team } = useLocalSearchParams<{
    listId?: string;
    sourceCampaignId?: string;
    team?: string;
  }>();
  const sourceQuery = useCampaign(sourceCampaignId ?? null);
  if (!sourceCampaignId) return <CampaignForm defaults={{ listId, isForTeam: team === '1' }} />;
  return (
    <RecordLoader title={t('campaigns.new')} query={sourceQuery}>
      {(source) => <CampaignForm defaults={{ ...source, name: '', sourceCampaignId }} />}
    </RecordLoader>
  );
}
