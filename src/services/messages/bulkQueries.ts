import { and, count, desc, eq, exists, or } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type BulkSend, bulkSends, contacts, emailMessages, queuedTexts } from '@/db/schema';
import { getFullName } from '@/domain/contacts';
import type { RecipientStatus } from '@/domain/messages';

export interface BulkProgress extends BulkSend {
  counts: Record<RecipientStatus, number>;
  totalCount: number;
}

export interface BulkRecipient {
  /** The contact's id. */
  id: string;
  /** Null if the contact is no longer on this phone. */
  name: string | null;
  address: string;
  status: RecipientStatus;
  reason: string | null;
}

const RECIPIENT_TABLES = { sms: queuedTexts, mms: queuedTexts, email: emailMessages };

export async function findBulkProgress(db: Db, bulkSendId: string): Promise<BulkProgress | null> {
  const bulkSend = await db.select().from(bulkSends).where(eq(bulkSends.id, bulkSendId)).get();
  return bulkSend ? countRecipients(db, bulkSend) : null;
}

/** Lists the member's bulk sends whose recipients are on this phone, newest first. */
export async function listBulkSends(
  db: Db,
  memberId: string,
  limit: number,
): Promise<BulkProgress[]> {
  const recipientFilters = [queuedTexts, emailMessages].map((table) =>
    exists(db.select().from(table).where(eq(table.bulkSendId, bulkSends.id))),
  );
  const rows = await db
    .select()
    .from(bulkSends)
    .where(and(eq(bulkSends.createdBy, memberId), or(...recipientFilters)))
    .orderBy(desc(bulkSends.createdAt))
    .limit(limit);
  return Promise.all(rows.map((bulkSend) => countRecipients(db, bulkSend)));
}

export async function findUnfinishedBulkText(db: Db): Promise<BulkProgress | null> {
  const [text] = await db
    .select()
    .from(queuedTexts)
    .where(eq(queuedTexts.status, 'queued'))
    .limit(1);
  return text ? findBulkProgress(db, text.bulkSendId) : null;
}

/** Lists the failed recipients first, then the queued ones. */
export async function listBulkRecipients(
  db: Db,
  bulkSend: BulkSend,
  limit: number,
): Promise<BulkRecipient[]> {
  const table = RECIPIENT_TABLES[bulkSend.channel];
  const rows = await db
    .select({
      id: table.contactId,
      contact: { firstName: contacts.firstName, lastName: contacts.lastName },
      address: table.recipient,
      status: table.status,
      reason: table.reason,
    })
    .from(table)
    .leftJoin(contacts, eq(contacts.id, table.contactId))
    .where(eq(table.bulkSendId, bulkSend.id))
    .orderBy(desc(eq(table.status, 'failed')), desc(eq(table.status, 'queued')), contacts.sortKey)
    .limit(limit);
  return rows.map(({ contact, ...row }) => ({ ...row, name: contact && getFullName(contact) }));
}

async function countRecipients(db: Db, bulkSend: BulkSend): Promise<BulkProgress> {
  const table = RECIPIENT_TABLES[bulkSend.channel];
  const rows = await db
    .select({ status: table.status, recipientCount: count() })
    .from(table)
    .where(eq(table.bulkSendId, bulkSend.id))
    .groupBy(table.status);
  const counts = { queued: 0, sent: 0, handed_off: 0, failed: 0, skipped: 0 };
  for (const { status, recipientCount } of rows) counts[status] = recipientCount;
  const totalCount = rows.reduce((sum, row) => sum + row.recipientCount, 0);
  return { ...bulkSend, counts, totalCount };
}
