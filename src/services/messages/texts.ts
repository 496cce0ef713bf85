import { AppError } from '@/domain/errors';
import { buildFullBody, isSentAsLink, type Message } from '@/domain/messages';
import { isCallable } from '@/domain/phoneNumbers';
import type { ComposerResult, TextDraft } from '@/gateways/sms';

import { getContact } from '../contactQueries';
import { requireCompleteDncList } from '../dnc';
import { addMediaAsset, fetchMediaLink } from '../media';
import { getMediaFile } from '../mediaFiles';
import type { Session } from '../session';
import { composeText } from './composer';
import type { ServiceContext } from '../context';
import type { MessageTarget, NamedMessage } from './content';
import { commitAction } from '../sync/action';

const BLOCKED_ACTIVITY = { type: 'sms', meta: { blocked: true } } as const;

/** Texts `phone`, or else the contact's first callable number. A blocked attempt is logged. */
export async function sendText(
  session: Session,
  message: NamedMessage,
  { phone, ...target }: MessageTarget & { phone?: string },
): Promise<ComposerResult> {
  const { id, isBlocked, phones } = await commitAction(session, async (action) => {
    await requireCompleteDncList(action.db);
    const contact = await getContact(action.db, target.contactId);
    if (contact.isBlocked) action.logActivity({ ...BLOCKED_ACTIVITY, ...target });
    else if (message.attachment) await addMediaAsset(action, message.attachment, contact.id);
    return contact;
  });
  if (isBlocked) throw new AppError('do_not_call', `contactId=${id} is blocked`);
  const recipient = phones.filter(isCallable).find((candidate) => !phone || candidate === phone);
  if (!recipient) throw new AppError('no_number', `contactId=${id} has no callable number`);
  return composeText(session, await buildTextDraft(session, recipient, message), message, target);
}

/** Logs an attempt to start a text to a Do-Not-Call contact. */
export function logBlockedText(context: ServiceContext, contactId: string): Promise<string> {
  return commitAction(context, (action) => action.logActivity({ ...BLOCKED_ACTIVITY, contactId }), {
    isAllowedWhenReadOnly: true,
  });
}

export async function buildTextDraft(
  session: Session,
  phone: string,
  message: Message,
): Promise<TextDraft> {
  if (!(await session.gateways.sms.isAvailable())) {
    throw new AppError('sms_unavailable', 'sms.isAvailable() returned false');
  }
  const { attachment, body } = message;
  if (!attachment || attachment.url) return { phone, body: buildFullBody(message) };
  if (isSentAsLink(message)) {
    const { url } = await fetchMediaLink(session, attachment.id);
    return { phone, body: buildFullBody(message, url) };
  }
  return { phone, body, attachment: await getMediaFile(session, attachment) };
}
