import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { Campaign } from '@/db/schema';
import { findCampaign } from '@/services/campaignQueries';
import { setCampaignPaused } from '@/services/campaigns';

import { type ActionHandle, useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

export function useCampaign(campaignId: string | null): UseQueryResult<Campaign | null> {
  return useLocalQuery(['campaign', campaignId], (db) => findCampaign(db, campaignId));
}

/** Resumes a campaign if it is paused, and opens its dialer. */
export function useOpenDialer(): ActionHandle<string> {
  return useAction((session, campaignId: string) => setCampaignPaused(session, { campaignId, isPaused: false }), {
    onSuccess: (_, campaignId) => router.navigate(`/campaigns/${campaignId}/dial`),
  });
}
