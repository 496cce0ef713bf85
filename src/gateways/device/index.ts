import type { Gateways } from '..';
import { deviceAddressBook } from './addressBook';
import { storeBilling } from './billing';
import { sqliteDatabase } from './database';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceDialer } from './dialer';
import { deviceFiles } from './files';
import { deviceLocation } from './location';
import { deviceMap } from './map';
import { deviceMedia } from './media';
import { deviceNetwork, getApiUrl } from './network';
import { deviceNotifications } from './notifications';
import { devicePrint } from './print';
import { createSocketPush } from './push';
import { createSocketRealtime } from './realtime';
import { deviceSms } from './sms';
import { deviceSystem } from './system';
import { secureTokenStorage } from './tokenStorage';

const apiUrl = getApiUrl();
const realtime = createSocketRealtime(apiUrl);

export const deviceGateways: Gateways = {
  addressBook: deviceAddressBook,
  billing: storeBilling,
  database: sqliteDatabase,
  dialer: deviceDialer,
  files: deviceFiles,
  http: { baseURL: apiUrl },
  location: deviceLocation,
  map: deviceMap,
  media: deviceMedia,
  network: deviceNetwork,
  notifications: deviceNotifications,
  print: devicePrint,
  push: createSocketPush(realtime),
  realtime,
  sms: deviceSms,
  system: deviceSystem,
  tokenStorage: secureTokenStorage,
  DateTimePicker: deviceDateTimePicker,
};
