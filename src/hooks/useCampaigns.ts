import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/db/schema';
import type { QueuePlan } from '@/domain/campaigns';
import { findCampaign } from '@/services/campaignQueries';
import { planQueues, type QueueRequest } from '@/services/campaignQueue';
import { startCampaign, type StartRequest } from '@/services/campaigns';

import { showToast } from './toast';
import { type ActionHandle, useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export function useCampaign(campaignId: string | null): UseQueryResult<Campaign | null> {
  return useLocalQuery(['campaign', campaignId], (db) => findCampaign(db, campaignId));
}

export function useQueuePlans(request: QueueRequest | null): UseQueryResult<QueuePlan[] | null> {
  return useLocalQuery(['queuePlans', request], async (db) => request && planQueues(db, request), {
    keepsPreviousData: true,
  });
}

/** Starts a campaign from its editor, and opens the dialer if the signed-in member will call. */
export function useStartCampaign(ownerId: string): ActionHandle<StartRequest> {
  const { t } = useTranslation();
  const { memberId } = useSession();
  return useAction(startCampaign, {
    onSuccess(campaignIds, { isForTeam }) {
      if (!isForTeam && ownerId === memberId) {
        router.replace(`/campaigns/${campaignIds[0]}/dial`);
        return;
      }
      showToast('success', t('campaigns.startedForTeam', { count: campaignIds.length }));
      router.back();
    },
  });
}
