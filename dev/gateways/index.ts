import type { Gateways } from '@/gateways';

import { fakeAddressBook } from './addressBook';
import { fakeBilling } from './billing';
import { fakeDateTimePicker } from './dateTimePicker';
import { fakeDialer } from './dialer';
import { browserFiles } from './files';
import { fakeLocation } from './location';
import { fakeMap } from './map';
import { fakeMedia } from './media';
import { fakeNetwork } from './network';
import { fakeNotifications } from './notifications';
import { fakePrint } from './print';
import { fakeSms } from './sms';
import { browserSystem } from './system';
import { fakeTokenStorage } from './tokenStorage';
import { fakePush } from '../FakePushGateway';

/** Shared by the dev entry and the screen tests, so no module here uses the DOM on import. */
export const fakeGateways: Omit<Gateways, 'database' | 'http' | 'realtime'> = {
  addressBook: fakeAddressBook,
  billing: fakeBilling,
  dialer: fakeDialer,
  files: browserFiles,
  location: fakeLocation,
  map: fakeMap,
  media: fakeMedia,
  network: fakeNetwork,
  notifications: fakeNotifications,
  print: fakePrint,
  push: fakePush,
  sms: fakeSms,
  system: browserSystem,
  tokenStorage: fakeTokenStorage,
  DateTimePicker: fakeDateTimePicker,
};
