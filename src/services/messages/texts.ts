import { AppError } from '@/domain/errors';
import { buildFullBody, isSentAsLink, type Message } from '@/domain/messages';
import { isCallable } from '@/domain/phoneNumbers';
import { exceedsSegmentLimit } from '@/domain/sms';
import type { ComposerResult, TextDraft } from '@/gateways/sms';

import { getContact } from '../contactQueries';
import { requireCompleteDncList } from '../dnc';
import { commitAction } from '../sync/action';
import { logMessage, type MessageContext, type MessageTarget, type NamedMessage } from './content';

/** Texts `phone`, or else the contact's first callable number. A blocked attempt is logged. */
export async function sendText(
  context: MessageContext,
  message: NamedMessage,
  { phone, ...target }: MessageTarget & { phone?: string },
): Promise<ComposerResult> {
  const { id, isBlocked, phones } = await commitAction(context, async (action) => {
    await requireCompleteDncList(action.db);
    const contact = await getContact(action.db, target.contactId);
    if (contact.isBlocked) action.logActivity({ type: 'sms', ...target, meta: { blocked: true } });
    return contact;
  });
  if (isBlocked) throw new AppError('do_not_call', `contactId=${id} is blocked`);
  const recipient = phones.filter(isCallable).find((candidate) => !phone || candidate === phone);
  if (!recipient) throw new AppError('no_number', `contactId=${id} has no callable number`);
  return composeText(context, await buildTextDraft(context, recipient, message), message, target);
}

export async function buildTextDraft(
  context: MessageContext,
  phone: string,
  message: Message,
): Promise<TextDraft> {
  if (!(await context.gateways.sms.isAvailable())) {
    throw new AppError('sms_unavailable', 'sms.isAvailable() returned false');
  }
  const { attachment, body } = message;
  if (!attachment || attachment.url) return { phone, body: buildFullBody(message) };
  if (isSentAsLink(message)) {
    return { phone, body: buildFullBody(message, await createMediaLink(context, attachment.id)) };
  }
  return { phone, body, attachment: await getMediaFile(context, attachment.id) };
}

/** Opens the phone's composer, and logs the text unless the user discards it. */
export async function composeText(
  context: MessageContext,
  draft: TextDraft,
  message: NamedMessage,
  target: MessageTarget,
): Promise<ComposerResult> {
  if (exceedsSegmentLimit(draft.body)) {
    throw new AppError('text_too_long', `body.length=${draft.body.length} needs too many segments`);
  }
  const result = await context.gateways.sms.composeText(draft);
  if (result !== 'canceled') {
    const event = result === 'sent' ? 'textSent' : 'textHandedOff';
    await commitAction(context, (action) => logMessage(action, message, target, event), {
      isAllowedWhenReadOnly: true,
    });
  }
  return result;
}
