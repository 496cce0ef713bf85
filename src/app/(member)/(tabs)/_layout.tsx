import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { BottomOverlayContext } from '@/components/common/Screen';
import { TabBar } from '@/components/shell/TabBar';
import { GUTTER, TAB_BAR_HEIGHT } from '@/theme/tokens';

export default function TabsLayout(): ReactNode {
  return (
    <BottomOverlayContext value={TAB_BAR_HEIGHT + GUTTER}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </BottomOverlayContext>
  );
}
