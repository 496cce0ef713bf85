import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/hooks/useSession';

import { type Tile, TileGrid } from '../common';

/** Actions on the whole list. */
export function ListShortcuts({
  listId,
  isDisabled,
}: {
  listId: string;
  isDisabled: boolean;
}): ReactNode {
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
  return (
    <View aria-hidden={isDisabled} style={isDisabled && { opacity: 0.45, pointerEvents: 'none' }}>
      <TileGrid tiles={tiles} maxColumnCount={tiles.length} />
    </View>
  );
}
