import { buildMergeValues } from '@/domain/mergeFields';
import { mergeMessage } from '@/domain/messages';
import type { ComposerResult } from '@/gateways/sms';

import { getAccount } from '../account';
import { getContact } from '../contactQueries';
import type { Session } from '../session';
import { getTemplateMessage, type MessageTarget, type NamedMessage } from './content';
import { sendEmail } from './emails';
import { sendText } from './texts';

export type SendResult = ComposerResult | 'queued';
export type TemplateRequest = MessageTarget & { templateId: string };

/** Merges `message` for the contact and sends it. */
export async function sendMessage(
  session: Session,
  { message, ...target }: MessageTarget & { message: NamedMessage; phone?: string },
): Promise<SendResult> {
  const { db } = session.database;
  const contact = await getContact(db, target.contactId);
  const values = buildMergeValues(contact, await getAccount(db, session.memberId));
  const mergedMessage = mergeMessage(message, values);
  if (message.channel !== 'email') return sendText(session, mergedMessage, target);
  await sendEmail(session, mergedMessage, target);
  return 'queued';
}

export async function sendTemplate(
  session: Session,
  { templateId, ...target }: TemplateRequest,
): Promise<SendResult> {
  const message = await getTemplateMessage(session.database.db, templateId);
  return sendMessage(session, { ...target, message });
}
