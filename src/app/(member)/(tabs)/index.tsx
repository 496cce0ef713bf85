import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrialNotice } from '@/components/billing/TrialNotice';
import { ActiveCampaignsSection } from '@/components/campaigns/ActiveCampaignsSection';
import { Screen, ScreenScroll, Section, TileGrid } from '@/components/common';
import { HomeHeader } from '@/components/home/HomeHeader';
import { useModuleGroups, useShortcuts } from '@/components/home/useModuleGroups';
import { DueTodaySection } from '@/components/tasks/DueTodaySection';
import { usePullToRefresh } from '@/hooks/useSync';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const shortcuts = useShortcuts();
  const moduleTiles = useModuleGroups().flatMap((group) => group.tiles);
  return (
    <Screen header={<HomeHeader />}>
      <ScreenScroll refresh={refresh}>
        <TrialNotice />
        <ActiveCampaignsSection />
        <DueTodaySection />
        <TileGrid tiles={shortcuts} />
        <Section title={t('home.allModules')}>
          <TileGrid tiles={moduleTiles} maxColumnCount={3} />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
