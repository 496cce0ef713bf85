import { eq } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { emailMessageEntity, emailOptOuts } from '@/db/schema';
import type { ApiSchemas } from '@/domain/apiTypes';
import { AppError } from '@/domain/errors';
import type { Message } from '@/domain/messages';

import { getContact } from '../contactQueries';
import type { ServiceContext } from '../context';
import { addMediaAsset } from '../media';
import { buildMessageActivity, type MessageTarget, type NamedMessage } from './content';
import { type Action, commitAction } from '../sync/action';

interface Envelope {
  contactId: string;
  recipient: string;
  bulkSendId?: string;
  activityId?: string;
}

export function addEmail(action: Action, message: Message, envelope: Envelope): void {
  action.createRecord(emailMessageEntity, {
    ...envelope,
    subject: message.subject ?? '',
    body: message.body,
    mediaId: message.attachment?.id,
    createdAt: action.now,
  });
}

export function sendEmail(
  context: ServiceContext,
  message: NamedMessage,
  target: MessageTarget,
): Promise<void> {
  return commitAction(context, async (action) => {
    const { id: contactId, email } = await getContact(action.db, target.contactId);
    if (!email) throw new AppError('no_email', `contactId=${contactId} has no email`);
    if (message.attachment) await addMediaAsset(action, message.attachment, contactId);
    const activityId = action.logActivity(buildMessageActivity(message, target, 'emailQueued'));
    addEmail(action, message, { contactId, recipient: email, activityId });
  });
}

export async function isUnsubscribed(db: Db, email: string): Promise<boolean> {
  const query = db.select().from(emailOptOuts).where(eq(emailOptOuts.email, email.toLowerCase()));
  return (await query).length > 0;
}

export function fetchEmailQuota({ api }: ServiceContext): Promise<ApiSchemas['EmailQuota']> {
  return api.request('get', '/email-quota');
}
