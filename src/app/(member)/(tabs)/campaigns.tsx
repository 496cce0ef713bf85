import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CampaignCard } from '@/components/campaigns/CampaignCard';
import {
  EmptyState,
  Header,
  HeaderButton,
  RecordList,
  Screen,
  UnderlineTabs,
} from '@/components/common';
import { usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { listCampaigns } from '@/services/campaignQueries';

const SCOPES = ['mine', 'team'] as const;

function openEditor(): void {
  router.push('/campaigns/new');
}

export default function CampaignsScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, isManager } = useAccount();
  const [selectedScope, setSelectedScope] = useState<(typeof SCOPES)[number]>('mine');
  const scope = isManager ? selectedScope : 'mine';
  const filter = scope === 'mine' ? { ownerId: member.id } : { excludedOwnerId: member.id };
  const campaigns = usePagedLocalQuery(['campaigns', filter], (db, limit) =>
    listCampaigns(db, filter, limit),
  );
  const addButton = (
    <HeaderButton icon="add" label={t('campaigns.new')} isPrimary onPress={openEditor} />
  );
  return (
    <Screen
      header={<Header title={t('tabs.campaigns')} hasBackButton={false} actions={addButton} />}
    >
      {isManager && (
        <UnderlineTabs
          options={SCOPES.map((value) => ({ value, label: t(`campaigns.${value}Tab`) }))}
          value={scope}
          onChange={setSelectedScope}
        />
      )}
      <RecordList
        {...campaigns}
        scrollResetKey={scope}
        renderRow={(campaign) => <CampaignCard campaign={campaign} hasStatus />}
        emptyState={
          <EmptyState
            icon="call-outline"
            title={t('campaigns.emptyTitle')}
            message={t(`campaigns.${scope}EmptyMessage`)}
            actions={[{ label: t('campaigns.startOne'), onPress: openEditor }]}
          />
        }
      />
    </Screen>
  );
}
