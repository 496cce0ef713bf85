import type { DatabaseGateway } from './database';
import type { DateTimePickerView } from './dateTimePicker';
import type { DialerGateway } from './dialer';
import type { FileGateway } from './files';
import type { HttpConfig, NetworkGateway } from './network';
import type { RealtimeGateway } from './realtime';
import type { SystemGateway } from './system';
import type { TokenStorage } from './tokenStorage';

/** Every device capability that the app uses. The entry point passes it to `<AppRoot>`. */
export interface Gateways {
  database: DatabaseGateway;
  dialer: DialerGateway;
  files: FileGateway;
  http: HttpConfig;
  network: NetworkGateway;
  realtime: RealtimeGateway;
  system: SystemGateway;
  tokenStorage: TokenStorage;
  DateTimePicker: DateTimePickerView;
}
