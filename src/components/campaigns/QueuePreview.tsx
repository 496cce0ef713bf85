import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countQueuedContacts, type QueuePlan, sumExclusionCounts } from '@/domain/campaigns';
import { getMemberName } from '@/domain/names';
import { useMembers } from '@/hooks/useMembers';
import { translateError } from '@/i18n/messages';

import { Notice, SkeletonBlock, Text } from '../common';
import { CountRow } from './CountRow';
import { ExclusionRows } from './ExclusionRows';

interface QueuePreviewProps {
  query: UseQueryResult<QueuePlan[] | null>;
  isForTeam: boolean;
}

/** Shows how many contacts a campaign would queue, and why the others are left out. */
export function QueuePreview({ query, isForTeam }: QueuePreviewProps): ReactNode {
  const { t } = useTranslation();
  const members = useMembers();
  const plans = query.data;
  if (query.isError) return <Notice tone="warning" message={translateError(t, query.error)} />;
  if (!plans) return <SkeletonBlock width="60%" height={21} />;
  const count = countQueuedContacts(plans);
  const exclusionCounts = sumExclusionCounts(plans);
  const emptyReason = Object.values(exclusionCounts).some(Boolean)
    ? 'allExcluded'
    : 'emptyAudience';
  return (
    <>
      {count > 0 ? (
        <Text weight="semibold">{t('campaigns.queueCount', { count })}</Text>
      ) : (
        <Notice
          tone="warning"
          title={t('campaigns.nobodyToCall')}
          message={t(`campaigns.${emptyReason}`)}
        />
      )}
      {isForTeam &&
        members.map((member) => {
          const plan = plans.find(({ ownerId }) => ownerId === member.id);
          return (
            plan && (
              <CountRow
                key={member.id}
                label={getMemberName(member)}
                count={plan.queue.length}
                hue="blue"
              />
            )
          );
        })}
      <ExclusionRows counts={exclusionCounts} />
    </>
  );
}
