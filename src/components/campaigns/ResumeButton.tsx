import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/db/schema';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';
import { setCampaignPaused } from '@/services/campaigns';

import { Button } from '../common';

/** Resumes the campaign if it is paused, and opens its dialer. */
export function ResumeButton({
  campaign,
}: {
  campaign: Pick<Campaign, 'id' | 'cursor'>;
}): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const resume = useAction(setCampaignPaused, {
    onSuccess: (_, { campaignId }) => router.navigate(`/campaigns/${campaignId}/dial`),
  });
  return (
    <Button
      label={t(campaign.cursor === 0 ? 'campaigns.start' : 'campaigns.resume')}
      icon="play"
      isDisabled={isReadOnly}
      onPress={() => resume.run({ campaignId: campaign.id, isPaused: false })}
    />
  );
}
