import type { ApiRecord } from './apiTypes';
import type { Attachment } from './media';
import { type MergeValues, mergeText } from './mergeFields';

export type Channel = ApiRecord<'template'>['channel'];
export type BulkSendStatus = NonNullable<ApiRecord<'bulkSend'>['status']>;
export type DeliveryStatus = ApiRecord<'emailMessage'>['status'];
/** `handed_off` means that the phone's composer opened and reported no result. */
export type RecipientStatus = DeliveryStatus | 'handed_off';

export const CHANNELS = ['sms', 'mms', 'email'] as const satisfies Channel[];
export const RECIPIENT_STATUSES = [
  'sent',
  'handed_off',
  'queued',
  'failed',
  'skipped',
] as const satisfies RecipientStatus[];

/** A larger file is sent as an expiring link. */
const MAX_ATTACHMENT_BYTES: Record<Channel, number> = {
  sms: 0,
  mms: 600 * 1024,
  email: 10 * 1024 * 1024,
};

// A link is requested when a text is sent. Until then, segments are counted with this substitute.
const LINK_SUBSTITUTE = 'x'.repeat(110);

export interface Message {
  channel: Channel;
  subject: string | null;
  body: string;
  attachment: Attachment | null;
}

export function mergeMessage<Content extends Message>(
  message: Content,
  values: MergeValues,
): Content {
  return {
    ...message,
    subject: message.subject && mergeText(message.subject, values),
    body: mergeText(message.body, values),
  };
}

export function isSentAsLink({ channel, attachment }: Message): boolean {
  return attachment?.url === null && attachment.sizeBytes > MAX_ATTACHMENT_BYTES[channel];
}

/** Returns the body followed by the attachment's web address or `link`, if it has one. */
export function buildFullBody(message: Message, link: string = LINK_SUBSTITUTE): string {
  const url = isSentAsLink(message) ? link : message.attachment?.url;
  return url ? `${message.body}\n${url}` : message.body;
}
