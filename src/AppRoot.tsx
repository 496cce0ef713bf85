import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Gateways } from '@/gateways';
import { GatewaysContext } from '@/hooks/useGateways';

const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

export function AppRoot({ gateways }: { gateways: Gateways }): ReactNode {
  return (
    <GatewaysContext value={gateways}>
      <ExpoRoot context={routes} />
    </GatewaysContext>
  );
}
