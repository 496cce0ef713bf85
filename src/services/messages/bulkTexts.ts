import { and, eq } from 'drizzle-orm';

import { type BulkSend, type QueuedText, queuedTexts } from '@/db/schema';
import { getErrorCode } from '@/domain/errors';
import type { RecipientStatus } from '@/domain/messages';

import { type ContactWithStatus, findContact } from '../contactQueries';
import { requireCompleteDncList } from '../dnc';
import type { Session } from '../session';
import { matchTexts } from './bulkSends';
import { composeText } from './composer';
import { getAttachment } from './content';
import { buildTextDraft } from './texts';
import { type Action, commitAction } from '../sync/action';

/** Opens the composer for the next recipient, and resolves when it closes. */
export async function sendNextText(session: Session, bulkSend: BulkSend): Promise<void> {
  const text = await commitAction(session, (action) => findNextText(action, bulkSend.id));
  if (!text) return;
  const { channel, templateName } = bulkSend;
  const attachment = await getAttachment(session.database.db, text.mediaId);
  const message = { channel, templateName, subject: null, body: text.body, attachment };
  const draft = await buildTextDraft(session, text.recipient, message);

  // Committed before the composer opens, so a restart never texts this recipient again.
  if (!(await changeStatus(session, text, 'handed_off', 'interrupted'))) return;
  const claimedText = { ...text, status: 'handed_off' } as const;
  try {
    const result = await composeText(session, draft, message, { contactId: text.contactId });
    if (result === 'canceled') await changeStatus(session, claimedText, 'failed', 'discarded');
    else await changeStatus(session, claimedText, result, null);
  } catch (error) {
    const code = getErrorCode(error);
    // After any other error the text may have been sent, so it must not become retryable.
    if (code === 'text_not_sent' || code === 'text_too_long') {
      await changeStatus(session, claimedText, 'failed', code);
    }
    throw error;
  }
}

/** Skips the recipients who became ineligible after the bulk send was confirmed. */
async function findNextText({ db }: Action, bulkSendId: string): Promise<QueuedText | null> {
  await requireCompleteDncList(db);
  for (;;) {
    const [text] = await db
      .select()
      .from(queuedTexts)
      .where(matchTexts(bulkSendId, 'queued'))
      .orderBy(queuedTexts.sequence)
      .limit(1);
    if (!text) return null;
    const reason = findSkipReason(text, await findContact(db, text.contactId));
    if (!reason) return text;
    await db
      .update(queuedTexts)
      .set({ status: 'skipped', reason })
      .where(eq(queuedTexts.sequence, text.sequence));
  }
}

function findSkipReason(text: QueuedText, contact: ContactWithStatus | null): string | null {
  if (!contact) return 'contact_unavailable';
  if (contact.isBlocked) return 'do_not_call';
  return contact.phones.includes(text.recipient) ? null : 'number_changed';
}

/** Returns false, without a change, if the stored status no longer equals `text.status`. */
async function changeStatus(
  { database }: Session,
  text: QueuedText,
  status: RecipientStatus,
  reason: string | null,
): Promise<boolean> {
  const changedRows = await database.runTransaction((db) =>
    db
      .update(queuedTexts)
      .set({ status, reason })
      .where(and(eq(queuedTexts.sequence, text.sequence), eq(queuedTexts.status, text.status)))
      .returning(),
  );
  return changedRows.length > 0;
}
