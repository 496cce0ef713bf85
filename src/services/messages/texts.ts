import { AppError } from '@/domain/errors';
import { buildFullBody, isSentAsLink, type Message } from '@/domain/messages';
import { isCallable } from '@/domain/phoneNumbers';
import { exceedsSegmentLimit } from '@/domain/sms';
import type { ComposerResult, TextDraft } from '@/gateways/sms';

import { getContact } from '../contactQueries';
import { requireCompleteDncList } from '../dnc';
import { addMediaAsset, fetchMediaLink } from '../media';
import { getMediaFile } from '../mediaFiles';
import type { Session } from '../session';
import { logMessage, type MessageTarget, type NamedMessage } from './content';
import { commitAction } from '../sync/action';

/** Texts `phone`, or else the contact's first callable number. A blocked attempt is logged. */
export async function sendText(
  session: Session,
  message: NamedMessage,
  { phone, ...target }: MessageTarget & { phone?: string },
): Promise<ComposerResult> {
  const { id, isBlocked, phones } = await commitAction(session, async (action) => {
    await requireCompleteDncList(action.db);
    const contact = await getContact(action.db, target.contactId);
    if (contact.isBlocked) action.logActivity({ type: 'sms', ...target, meta: { blocked: true } });
    else if (message.attachment) await addMediaAsset(action, message.attachment, contact.id);
    return contact;
  });
  if (isBlocked) throw new AppError('do_not_call', `contactId=${id} is blocked`);
  const recipient = phones.filter(isCallable).find((candidate) => !phone || candidate === phone);
  if (!recipient) throw new AppError('no_number', `contactId=${id} has no callable number`);
  return composeText(session, await buildTextDraft(session, recipient, message), message, target);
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

/** Opens the phone's composer, and logs the text unless the user discards it. */
export async function composeText(
  session: Session,
  draft: TextDraft,
  message: NamedMessage,
  target: MessageTarget,
): Promise<ComposerResult> {
  if (exceedsSegmentLimit(draft.body)) {
    throw new AppError('text_too_long', `body.length=${draft.body.length} needs too many segments`);
  }
  const result = await session.gateways.sms.composeText(draft);
  if (result !== 'canceled') {
    const event = result === 'sent' ? 'textSent' : 'textHandedOff';
    await commitAction(session, (action) => logMessage(action, message, target, event), {
      isAllowedWhenReadOnly: true,
    });
  }
  return result;
}
