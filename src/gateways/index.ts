import type { AddressBookGateway } from './addressBook';
import type { BillingGateway } from './billing';
import type { DatabaseGateway } from './database';
import type { DateTimePickerView } from './dateTimePicker';
import type { DialerGateway } from './dialer';
import type { FileGateway } from './files';
import type { LocationGateway } from './location';
import type { MapGateway } from './map';
import type { MediaGateway } from './media';
import type { HttpConfig, NetworkGateway } from './network';
import type { NotificationGateway } from './notifications';
import type { PrintGateway } from './print';
import type { PushGateway } from './push';
import type { RealtimeGateway } from './realtime';
import type { SmsGateway } from './sms';
import type { SystemGateway } from './system';
import type { TokenStorage } from './tokenStorage';

/** Every device capability that the app uses. The entry point passes it to `<AppRoot>`. */
export interface Gateways {
  addressBook: AddressBookGateway;
  billing: BillingGateway;
  database: DatabaseGateway;
  dialer: DialerGateway;
  files: FileGateway;
  http: HttpConfig;
  location: LocationGateway;
  map: MapGateway;
  media: MediaGateway;
  network: NetworkGateway;
  notifications: NotificationGateway;
  print: PrintGateway;
  push: PushGateway;
  realtime: RealtimeGateway;
  sms: SmsGateway;
  system: SystemGateway;
  tokenStorage: TokenStorage;
  DateTimePicker: DateTimePickerView;
}
