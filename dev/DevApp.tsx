import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/AppRoot';
import type { Gateways } from '@/gateways';
import { sqliteDatabase } from '@/gateways/device/database';
import { createSocketPush } from '@/gateways/device/push';
import { createSocketRealtime } from '@/gateways/device/realtime';

import { fakePush } from './FakePushGateway';
import { fakeGateways } from './gateways';
import { LayoutDirectionRoot } from './gateways/layoutDirection';
import { createHttpConfig, followBrowserConnectivity } from './gateways/network';
import { SystemOverlays } from './gateways/SystemOverlays';
import { adoptInjectedAccount } from './injectedAccount';
import { DevPanel } from './panel/DevPanel';
import { TestLogins } from './panel/TestLogins';
import { getUrl } from './urls';

const gateways: Gateways = {
  ...fakeGateways,
  database: sqliteDatabase,
  http: createHttpConfig(getUrl('api'), 'xhr'),
  realtime: createSocketRealtime(getUrl('api')),
};

fakePush.upstream = createSocketPush(gateways.realtime);
followBrowserConnectivity();
const accountAdoption = adoptInjectedAccount(gateways);

export function DevApp(): ReactNode {
  use(accountAdoption);
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <LayoutDirectionRoot>
          <AppRoot gateways={gateways} />
        </LayoutDirectionRoot>
        <TestLogins gateways={gateways} />
        <SystemOverlays />
      </View>
      <DevPanel />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#CBD5E1' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
