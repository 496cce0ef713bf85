import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { listCampaigns } from '@/services/campaignQueries';

import { ListRow, QueryView, RowGroup, Section, SkeletonRows } from '../common';
import { CampaignCard } from './CampaignCard';

const MAX_CAMPAIGN_COUNT = 2;

export function ActiveCampaignsSection(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const query = useLocalQuery(['activeCampaigns'], (db) =>
    listCampaigns(db, { ownerId: memberId, status: 'active' }, MAX_CAMPAIGN_COUNT),
  );
  const emptyState = (
    <RowGroup>
      <ListRow
        icon="flash"
        title={t('campaigns.startOne')}
        detail={t('campaigns.startOneHint')}
        onPress={() => router.push('/campaigns/new')}
      />
    </RowGroup>
  );
  return (
    <Section
      title={t('campaigns.active')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/campaigns') }}
    >
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(campaigns) =>
          campaigns.length > 0
            ? campaigns.map((campaign) => <CampaignCard key={campaign.id} campaign={campaign} />)
            : emptyState
        }
      </QueryView>
    </Section>
  );
}
