import { buildMergeValues } from '@/domain/mergeFields';
import { mergeMessage } from '@/domain/messages';
import type { ComposerResult } from '@/gateways/sms';

import { getAccount } from '../account';
import { getContact } from '../contactQueries';
import { getTemplateMessage, type MessageContext, type MessageTarget, type NamedMessage } from './content';
import { sendEmail } from './emails';
import { sendText } from './texts';

export type SendResult = ComposerResult | 'queued';
export type TemplateRequest = MessageTarget & { templateId: string };

export async function sendMessage(
  context: MessageContext,
  { message, ...target }: MessageTarget & { message: NamedMessage; phone?: string },
): Promise<SendResult> {
  if (message.channel !== 'email') return sendText(context, message, target);
  await sendEmail(context, message, target);
  return 'queued';
}

export async function sendTemplate(
  context: MessageContext,
  { templateId, ...target }: TemplateRequest,
): Promise<SendResult> {
  const { db } = context.database;
  const contact = await getContact(db, target.contactId);
  const values = buildMergeValues(contact, await getAccount(db, context.memberId));
  const message = mergeMessage(await getTemplateMessage(db, templateId), values);
  return sendMessage(context, { ...target, message });
}
