import { useTranslation } from 'react-i18next';

import { ALL_CONTACTS_AUDIENCE, UNREACHED_AUDIENCE } from '@/domain/campaignForm';
import { useCampaign } from '@/hooks/useCampaigns';
import { useContactLists } from '@/hooks/useLists';

import type { Option } from '../common';

export function useAudienceOptions(sourceCampaignId: string | null): Option<string>[] {
  const { t } = useTranslation();
  const lists = useContactLists().data ?? [];
  const sourceName = useCampaign(sourceCampaignId).data?.name;
  return [
    ...(sourceName
      ? [{ value: UNREACHED_AUDIENCE, label: t('campaigns.unreached', { name: sourceName }) }]
      : []),
    ...lists.map(({ id, name, contactCount }) => ({
      value: id,
      label: name,
      detail: t('contacts.count', { count: contactCount }),
    })),
    { value: ALL_CONTACTS_AUDIENCE, label: t('contacts.allContacts') },
  ];
}
