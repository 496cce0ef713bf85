import { and, eq, type SQL } from 'drizzle-orm';

import { replaceRows } from '@/db/bulk';
import {
  type BulkSend,
  bulkSendEntity,
  emailMessageEntity,
  emailMessages,
  queuedTexts,
} from '@/db/schema';
import type { Recipient } from '@/domain/bulkPlan';
import { AppError } from '@/domain/errors';
import type { BulkSendStatus, RecipientStatus } from '@/domain/messages';

import type { ServiceContext } from '../context';
import { requireCompleteDncList } from '../dnc';
import { buildBulkPlan, type BulkSelection } from './bulkPreview';
import { getTemplateMessage } from './content';
import { addEmail } from './emails';
import { findContactList } from '../lists';
import { type Action, commitAction } from '../sync/action';

/** Queues one message for each recipient, and returns the id of the bulk send. */
export function startBulkSend(
  context: ServiceContext,
  { listId, templateId }: BulkSelection,
): Promise<string> {
  return commitAction(context, async (action) => {
    const { db, account, now } = action;
    await requireCompleteDncList(db);
    const template = await getTemplateMessage(db, templateId);
    const { channel, templateName } = template;
    if (channel === 'email' && !account.organization.postalAddress) {
      throw new AppError('no_postal_address', 'organization.postalAddress is empty');
    }
    const list = await findContactList(db, listId);
    const { recipients } = await buildBulkPlan(db, account, listId, template);
    if (!list || recipients.length === 0) {
      throw new AppError('no_recipients', `listId=${listId} has no eligible recipient`);
    }

    const fields = { channel, templateName, listName: list.name, createdAt: now };
    const id = action.createRecord(bulkSendEntity, { ...fields, status: 'paused' });
    if (channel === 'email') queueEmails(action, id, recipients);
    else await queueTexts(action, id, recipients);
    // Activation is the last op, so that a pause or cancellation made offline arrives with it.
    action.updateRecord(bulkSendEntity, { id, updatedAt: now }, { status: 'active' });
    return id;
  });
}

export function setBulkSendStatus(
  context: ServiceContext,
  { bulkSend, status }: { bulkSend: BulkSend; status: BulkSendStatus },
): Promise<void> {
  return commitAction(context, async (action) => {
    action.updateRecord(bulkSendEntity, bulkSend, { status });
    if (status !== 'canceled') return;
    await action.db
      .update(queuedTexts)
      .set({ status: 'skipped', reason: 'canceled' })
      .where(matchTexts(bulkSend.id, 'queued'));
  });
}

export function retryFailedRecipients(context: ServiceContext, bulkSend: BulkSend): Promise<void> {
  return commitAction(context, async (action) => {
    const queuedState = { status: 'queued', reason: null } as const;
    action.updateRecord(bulkSendEntity, bulkSend, { retriedAt: action.now });
    await action.db.update(queuedTexts).set(queuedState).where(matchTexts(bulkSend.id, 'failed'));
    const failedEmails = await action.db
      .select()
      .from(emailMessages)
      .where(and(eq(emailMessages.bulkSendId, bulkSend.id), eq(emailMessages.status, 'failed')));
    for (const email of failedEmails)
      action.setDerivedFields(emailMessageEntity, email, queuedState);
  });
}

export function matchTexts(bulkSendId: string, status: RecipientStatus): SQL | undefined {
  return and(eq(queuedTexts.bulkSendId, bulkSendId), eq(queuedTexts.status, status));
}

function queueEmails(action: Action, bulkSendId: string, recipients: Recipient[]): void {
  for (const { contact, address, message } of recipients) {
    addEmail(action, message, { bulkSendId, contactId: contact.id, recipient: address });
  }
}

function queueTexts(action: Action, bulkSendId: string, recipients: Recipient[]): Promise<void> {
  const rows = recipients.map(({ contact, address, message }) => ({
    bulkSendId,
    contactId: contact.id,
    recipient: address,
    body: message.body,
    mediaId: message.attachment?.id,
  }));
  return replaceRows(action.db, queuedTexts, rows);
}
