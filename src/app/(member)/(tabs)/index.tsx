import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScroll, type Tile, TileGrid } from '@/components/common';
import { HomeHeader } from '@/components/home/HomeHeader';
import { usePullToRefresh } from '@/hooks/useSync';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const shortcuts: Tile[] = [
    {
      label: t('home.newLead'),
      icon: 'person-add-outline',
      hue: 'blue',
      onPress: () => router.push('/contacts/new'),
    },
  ];
  return (
    <Screen header={<HomeHeader />}>
      <ScreenScroll refresh={usePullToRefresh()}>
        <TileGrid tiles={shortcuts} />
      </ScreenScroll>
    </Screen>
  );
}
