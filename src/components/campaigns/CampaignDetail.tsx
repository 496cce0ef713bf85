import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/db/schema';
import { isInProgress } from '@/domain/campaigns';
import { getMemberName } from '@/domain/names';
import { useAction } from '@/hooks/useAction';
import { useMembers } from '@/hooks/useMembers';
import { useAccount } from '@/hooks/useSession';
import { usePullToRefresh } from '@/hooks/useSync';
import { setCampaignPaused } from '@/services/campaigns';

import {
  Button,
  Card,
  Header,
  HeaderButton,
  HeaderPill,
  ProgressBar,
  Row,
  Screen,
  ScreenScroll,
  Section,
} from '../common';
import { MODE_TILES } from './appearance';
import { CampaignResults } from './CampaignResults';
import { CountRow } from './CountRow';
import { DeleteCampaignButton } from './DeleteCampaignButton';
import { ExclusionRows } from './ExclusionRows';
import { ResumeButton } from './ResumeButton';

export function CampaignDetail({ campaign }: { campaign: Campaign }): ReactNode {
  const { id, ownerId, name, mode, status, cursor, queue } = campaign;
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const isOwner = ownerId === useAccount().member.id;
  const owner = useMembers().find((member) => member.id === ownerId);
  const editButton = (
    <HeaderButton
      icon="create-outline"
      label={t('campaigns.edit')}
      onPress={() => router.push(`/campaigns/${id}/edit`)}
    />
  );
  const header = (
    <Header title={name} actions={editButton}>
      <Row gap={4} wrap>
        <HeaderPill label={t(`campaignStatuses.${status}`)} />
        <HeaderPill icon={MODE_TILES[mode].icon} label={t(`dialModes.${mode}`)} />
        {!isOwner && owner && <HeaderPill icon="person" label={getMemberName(owner)} />}
      </Row>
      <ProgressBar label={t('campaigns.progress')} value={cursor} total={queue.length} isOnHeader />
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={isInProgress(status) && <StatusButtons campaign={campaign} isOwner={isOwner} />}
    >
      <ScreenScroll refresh={refresh}>
        <CampaignResults campaign={campaign} />
        <Section title={t('campaigns.queue')}>
          <Card>
            <CountRow label={t('campaigns.doneLabel')} count={cursor} hue="green" />
            <CountRow
              label={t('campaigns.remainingLabel')}
              count={queue.length - cursor}
              hue="blue"
            />
            <ExclusionRows counts={campaign.exclusionCounts} />
          </Card>
        </Section>
        <DeleteCampaignButton campaign={campaign} />
      </ScreenScroll>
    </Screen>
  );
}

function StatusButtons({ campaign, isOwner }: { campaign: Campaign; isOwner: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const setPaused = useAction(setCampaignPaused);
  const isActive = campaign.status === 'active';
  return (
    <>
      {(isActive || !isOwner) && (
        <Button
          variant="outline"
          label={t(isActive ? 'campaigns.pause' : 'campaigns.reactivate')}
          icon={isActive ? 'pause' : 'play'}
          isDisabled={isReadOnly}
          onPress={() => setPaused.run({ campaignId: campaign.id, isPaused: isActive })}
        />
      )}
      {isOwner && <ResumeButton campaign={campaign} />}
    </>
  );
}
