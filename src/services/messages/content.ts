import type { Db } from '@/db/database';
import type { ActivityDraft } from '@/domain/contactActivities';
import { AppError } from '@/domain/errors';
import type { Attachment } from '@/domain/media';
import type { Message } from '@/domain/messages';

import { findMediaAsset } from '../mediaQueries';
import { getTemplate } from '../templates';

export type NamedMessage = Message & { templateName?: string };

export interface MessageTarget {
  contactId: string;
  campaignId?: string | null;
}

export async function getAttachment(db: Db, mediaId: string | null): Promise<Attachment | null> {
  if (!mediaId) return null;
  const asset = await findMediaAsset(db, mediaId);
  if (!asset) throw new AppError('attachment_missing', `mediaId=${mediaId} was not found`);
  return asset;
}

export async function getTemplateMessage(
  db: Db,
  templateId: string,
): Promise<Required<NamedMessage>> {
  const { name, channel, subject, body, mediaId } = await getTemplate(db, templateId);
  return {
    templateName: name,
    channel,
    subject,
    body,
    attachment: await getAttachment(db, mediaId),
  };
}

export function buildMessageActivity(
  { templateName, subject, body, attachment }: NamedMessage,
  { contactId, campaignId }: MessageTarget,
  event: 'textSent' | 'textHandedOff' | 'emailQueued',
): ActivityDraft {
  const channelType = event === 'emailQueued' ? 'email' : 'sms';
  return {
    type: attachment ? 'media_sent' : channelType,
    contactId,
    campaignId,
    meta: { event, label: subject || templateName || attachment?.name || null, note: body },
  };
}
