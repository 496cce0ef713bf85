import type { Db } from '@/db/database';
import { contacts, emailOptOuts } from '@/db/schema';
import {
  type BulkPlan,
  MAX_CANDIDATE_COUNT,
  planBulkSend,
  type Recipient,
} from '@/domain/bulkPlan';
import { AppError } from '@/domain/errors';
import type { MergeSender } from '@/domain/mergeFields';
import type { Message } from '@/domain/messages';

import { getAccount } from '../account';
import { buildContactFilter } from '../contactQueries';
import { IS_CONTACT_BLOCKED } from '../dnc';
import { getTemplateMessage, type NamedMessage } from './content';

export interface BulkSelection {
  listId: string;
  templateId: string;
}

export interface BulkPreview extends Omit<BulkPlan, 'recipients'> {
  template: NamedMessage;
  recipientCount: number;
  firstRecipient: Recipient | null;
}

export async function buildBulkPlan(
  db: Db,
  sender: MergeSender,
  listId: string,
  template: Message,
): Promise<BulkPlan> {
  const { id, firstName, lastName, company, city, phones, email } = contacts;
  const candidates = await db
    .select({
      id,
      firstName,
      lastName,
      company,
      city,
      phones,
      email,
      isBlocked: IS_CONTACT_BLOCKED,
    })
    .from(contacts)
    .where(await buildContactFilter(db, { listId }))
    .orderBy(contacts.sortKey)
    .limit(MAX_CANDIDATE_COUNT + 1);
  if (candidates.length > MAX_CANDIDATE_COUNT) {
    const limit = MAX_CANDIDATE_COUNT;
    throw new AppError('list_too_large', `listId=${listId} exceeds limit=${limit}`, { limit });
  }
  const optOuts = await db.select({ email: emailOptOuts.email }).from(emailOptOuts);
  const unsubscribedEmails = new Set(optOuts.map((optOut) => optOut.email));
  return planBulkSend({ candidates, template, sender, unsubscribedEmails });
}

export async function previewBulkSend(
  db: Db,
  memberId: string,
  { listId, templateId }: BulkSelection,
): Promise<BulkPreview> {
  const template = await getTemplateMessage(db, templateId);
  const account = await getAccount(db, memberId);
  const { recipients, ...counts } = await buildBulkPlan(db, account, listId, template);
  return {
    ...counts,
    template,
    recipientCount: recipients.length,
    firstRecipient: recipients[0] ?? null,
  };
}
