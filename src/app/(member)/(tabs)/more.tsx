import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, ScreenScroll, Section, TileGrid } from '@/components/common';
import { useModuleGroups } from '@/components/home/useModuleGroups';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const moduleGroups = useModuleGroups();
  return (
    <Screen header={<Header title={t('tabs.more')} hasBackButton={false} />}>
      <ScreenScroll>
        {moduleGroups.map(({ title, tiles }) => (
          <Section key={title} title={title}>
            <TileGrid tiles={tiles} maxColumnCount={3} />
          </Section>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
