import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { type DialerView, skipContact } from '@/services/dialer';

import { CampaignResults } from '../campaigns/CampaignResults';
import { EmptyState, Notice, SkeletonRows } from '../common';

/** Explains why the dialer has no contact to show. */
export function EndOfQueue({
  view: { campaign, queueIndex, pendingCall },
}: {
  view: DialerView;
}): ReactNode {
  const { t } = useTranslation();
  const finishCampaign = useAction(skipContact);
  if (pendingCall?.campaignId === campaign.id)
    return <Notice tone="warning" message={t('dialer.contactRemoved')} />;
  if (campaign.status === 'completed') return <CampaignResults campaign={campaign} />;
  // The contact has not been downloaded yet.
  if (queueIndex < campaign.queue.length) return <SkeletonRows rowCount={3} />;
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('dialer.nobodyLeftTitle')}
      message={t('dialer.nobodyLeftMessage')}
      actions={[
        {
          label: t('dialer.finish'),
          onPress: () => finishCampaign.run({ campaignId: campaign.id }),
        },
      ]}
    />
  );
}
