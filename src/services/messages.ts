import type { Db } from '@/db/database';
import { emailMessageEntity, type Template } from '@/db/schema';
import { AppError } from '@/domain/errors';
import { buildMergeValues, mergeText } from '@/domain/mergeFields';
import { isCallable } from '@/domain/phoneNumbers';
import { countSmsSegments, MAX_SMS_SEGMENT_COUNT } from '@/domain/sms';
import type { Gateways } from '@/gateways';
import type { ComposerResult } from '@/gateways/sms';

import { getContact } from './contactQueries';
import type { ServiceContext } from './context';
import { requireCompleteDncList } from './dnc';
import { commitAction } from './sync/action';
import { getTemplate } from './templates';

export type MessageContext = ServiceContext & { gateways: Gateways };
export type SendResult = ComposerResult | 'queued';

export interface TemplateRequest {
  templateId: string;
  contactId: string;
  campaignId?: string | null;
}

export async function sendTemplate(
  context: MessageContext,
  { templateId, contactId, campaignId }: TemplateRequest,
): Promise<SendResult> {
  const template: Template = await getTemplate(context.database.db as Db, templateId);
  const meta = { label: template.name };
  const draft = await commitAction(context, async (action) => {
    const contact = await getContact(action.db, contactId);
    const values = buildMergeValues(contact, action.account);
    const body = mergeText(template.body, values);
    if (template.channel === 'email') {
      if (!contact.email) throw new AppError('no_email', `contactId=${contactId} has no email`);
      action.createRecord(emailMessageEntity, {
        activityId: action.logActivity({ type: 'email', contactId, campaignId, meta }),
        contactId,
        recipient: contact.email,
        subject: mergeText(template.subject ?? '', values),
        body,
        mediaId: template.mediaId,
        createdAt: action.now,
      });
      return 'queued';
    }
    await requireCompleteDncList(action.db);
    if (!contact.isBlocked) return { phone: contact.phones.find(isCallable), body };
    action.logActivity({ type: 'sms', contactId, campaignId, meta: { blocked: true } });
    return 'blocked';
  });
  if (draft === 'queued') return draft;
  if (draft === 'blocked') throw new AppError('do_not_call', `contactId=${contactId} is blocked`);
  const { phone, body } = draft;
  if (!phone) throw new AppError('not_callable', `contactId=${contactId} has no callable number`);
  if (countSmsSegments(body) > MAX_SMS_SEGMENT_COUNT) {
    throw new AppError('text_too_long', `body exceeds ${MAX_SMS_SEGMENT_COUNT} segments`);
  }
  const result = await context.gateways.sms.composeText({ phone, body });
  if (result !== 'canceled') {
    await commitAction(context, (action) =>
      action.logActivity({ type: 'sms', contactId, campaignId, meta: { ...meta, note: body } }),
    );
  }
  return result;
}
