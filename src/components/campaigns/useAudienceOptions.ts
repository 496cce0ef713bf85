import { useTranslation } from 'react-i18next';

import { ALL_CONTACTS_AUDIENCE, UNREACHED_AUDIENCE } from '@/domain/campaignForm';
import { useCampaign } from '@/hooks/useCampaigns';
import { useContactLists } from '@/hooks/useLists';

import type { Option } from '../common';
import { buildListOption } from '../lists/ListSize';

export function useAudienceOptions(sourceCampaignId: string | null): Option<string>[] {
  const { t } = useTranslation();
  const lists = useContactLists().data ?? [];
  const sourceName = useCampaign(sourceCampaignId).data?.name;
  return [
    ...(sourceName
      ? [{ value: UNREACHED_AUDIENCE, label: t('campaigns.unreached', { name: sourceName }) }]
      : []),
    ...lists.map(buildListOption),
    { value: ALL_CONTACTS_AUDIENCE, label: t('contacts.allContacts') },
  ];
}
