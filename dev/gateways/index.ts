import type { Gateways } from '@/gateways';

import { fakeDateTimePicker } from './dateTimePicker';
import { fakeDialer } from './dialer';
import { browserFiles } from './files';
import { fakeNetwork } from './network';
import { browserSystem } from './system';
import { fakeTokenStorage } from './tokenStorage';

/** Shared by the dev entry and the screen tests, so no module here uses the DOM on import. */
export const fakeGateways: Omit<Gateways, 'database' | 'http' | 'realtime'> = {
  dialer: fakeDialer,
  files: browserFiles,
  network: fakeNetwork,
  system: browserSystem,
  tokenStorage: fakeTokenStorage,
  DateTimePicker: fakeDateTimePicker,
};
