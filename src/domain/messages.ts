import type { ApiRecord } from './apiTypes';

export type Channel = ApiRecord<'template'>['channel'];
export type BulkSendStatus = NonNullable<ApiRecord<'bulkSend'>['status']>;
export type DeliveryStatus = ApiRecord<'emailMessage'>['status'];
/** `handed_off` means that the phone's composer opened and reported no result. */
export type RecipientStatus = DeliveryStatus | 'handed_off';

export const CHANNELS = ['sms', 'mms', 'email'] as const satisfies Channel[];
