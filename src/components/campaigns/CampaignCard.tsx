import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isInProgress } from '@/domain/campaigns';
import { getMemberName } from '@/domain/names';
import { useMembers } from '@/hooks/useMembers';
import { useSession } from '@/hooks/useSession';
import type { CampaignOverview } from '@/services/campaignQueries';

import {
  Card,
  Column,
  IconTile,
  Pill,
  ProgressBar,
  Row,
  Text,
  TitleRow,
  Touchable,
} from '../common';
import { MODE_TILES, STATUS_HUES } from './appearance';
import { ResumeButton } from './ResumeButton';

interface CampaignCardProps {
  campaign: CampaignOverview;
  hasStatus?: boolean;
}

export function CampaignCard({ campaign, hasStatus }: CampaignCardProps): ReactNode {
  const { id, ownerId, name, mode, status, cursor, queueLength } = campaign;
  const { t } = useTranslation();
  const isOwner = ownerId === useSession().memberId;
  const owner = useMembers().find((member) => member.id === ownerId);
  const isDraft = status === 'draft';
  const progress = t('campaigns.doneCount', { doneCount: cursor, totalCount: queueLength });
  const details = [
    !isOwner && owner && getMemberName(owner),
    t(`dialModes.${mode}`),
    !isDraft && progress,
  ];
  return (
    <Card gap={14}>
      <Touchable
        onPress={() => router.push(isDraft ? `/campaigns/${id}/edit` : `/campaigns/${id}`)}
      >
        <Row gap={12}>
          <IconTile {...MODE_TILES[mode]} size={44} />
          <Column fill>
            <TitleRow title={name}>
              {hasStatus && (
                <Pill label={t(`campaignStatuses.${status}`)} hue={STATUS_HUES[status]} />
              )}
            </TitleRow>
            <Text variant="secondary" color="textSecondary">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {isInProgress(status) && <ProgressBar label={progress} value={cursor} total={queueLength} />}
      {status === 'active' && isOwner && <ResumeButton campaign={campaign} />}
    </Card>
  );
}
