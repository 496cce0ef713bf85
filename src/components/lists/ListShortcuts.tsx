import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';

import { type Tile, TileGrid } from '../common';

export function ListShortcuts({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const tiles: Tile[] = [
    {
      label: t('lists.startCampaign'),
      icon: 'call-outline',
      hue: 'green',
      onPress: () => router.push(`/campaigns/new?listId=${listId}`),
    },
    {
      label: t('modules.bulkSend'),
      icon: 'paper-plane-outline',
      hue: 'cyan',
      onPress: () => router.push(`/bulk-send?listId=${listId}`),
    },
  ];
  if (isManager) {
    tiles.push({
      label: t('contacts.assign'),
      icon: 'person-add-outline',
      hue: 'violet',
      onPress: () => router.push(`/team/assign?listId=${listId}`),
    });
  }
  return <TileGrid tiles={tiles} maxColumnCount={tiles.length} />;
}
