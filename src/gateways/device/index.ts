import type { Gateways } from '..';
import { sqliteDatabase } from './database';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceDialer } from './dialer';
import { deviceFiles } from './files';
import { deviceNetwork, getApiUrl } from './network';
import { createSocketRealtime } from './realtime';
import { deviceSystem } from './system';
import { secureTokenStorage } from './tokenStorage';

const apiUrl = getApiUrl();
const realtime = createSocketRealtime(apiUrl);

export const deviceGateways: Gateways = {
  database: sqliteDatabase,
  dialer: deviceDialer,
  files: deviceFiles,
  http: { baseURL: apiUrl },
  network: deviceNetwork,
  realtime,
  system: deviceSystem,
  tokenStorage: secureTokenStorage,
  DateTimePicker: deviceDateTimePicker,
};
