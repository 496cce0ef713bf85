import { and, eq, isNotNull, isNull, lt, or } from 'drizzle-orm';

import type { Db } from '@/db/database';
import {
  contacts,
  type InvoiceEmail,
  invoiceEmailEntity,
  invoiceEmails,
  invoiceEntity,
  invoices,
} from '@/db/schema';
import { getLanguage, i18n } from '@/i18n';

import type { ServiceContext } from './context';
import { createInvoicePdf } from './invoicePdf';
import { getInvoice } from './invoiceQueries';
import { logInvoiceActivity } from './invoices';
import { addMediaAsset } from './media';
import { storeMediaFile } from './mediaFiles';
import type { Session } from './session';
import { commitAction } from './sync/action';
import { getCorrectedTimeMs } from './sync/state';

// The sender's phone can lose the invoice, so the contact's owner renders the PDF after this delay.
const SENDER_TIMEOUT_MS = 15 * 60_000;

/** Issues the invoice and queues its email. `attachInvoicePdf` continues once it has a number. */
export function emailInvoice(
  context: ServiceContext,
  { invoiceId, recipient }: { invoiceId: string; recipient: string },
): Promise<void> {
  return commitAction(context, async (action) => {
    const invoice = await getInvoice(action.db, invoiceId);
    action.updateRecord(invoiceEntity, invoice, { issuedAt: invoice.issuedAt ?? action.now });
    action.createRecord(invoiceEmailEntity, {
      invoiceId,
      recipient,
      contactId: invoice.contactId,
      language: getLanguage(i18n.language),
      createdAt: action.now,
    });
    logInvoiceActivity(action, invoice, 'invoice_sent');
  });
}

export function listInvoiceEmails(db: Db, invoiceId: string): Promise<InvoiceEmail[]> {
  return db
    .select()
    .from(invoiceEmails)
    .where(eq(invoiceEmails.invoiceId, invoiceId))
    .orderBy(invoiceEmails.createdAt);
}

/** Lists the member's emails that lack a PDF although their invoice has its number. */
export async function listPrintableEmails(db: Db, memberId: string): Promise<InvoiceEmail[]> {
  const timeoutStart = new Date((await getCorrectedTimeMs(db)) - SENDER_TIMEOUT_MS).toISOString();
  const isFallback = and(eq(contacts.ownerId, memberId), lt(invoiceEmails.createdAt, timeoutStart));
  const rows = await db
    .select({ email: invoiceEmails })
    .from(invoiceEmails)
    .innerJoin(invoices, eq(invoices.id, invoiceEmails.invoiceId))
    .innerJoin(contacts, eq(contacts.id, invoices.contactId))
    .where(
      and(
        isNull(invoiceEmails.mediaId),
        or(eq(invoiceEmails.createdBy, memberId), isFallback),
        isNotNull(invoices.number),
        isNull(invoices.voidedAt),
      ),
    );
  return rows.map((row) => row.email);
}

/** Renders the PDF and queues its upload. The server mails it when the upload completes. */
export async function attachInvoicePdf(session: Session, email: InvoiceEmail): Promise<void> {
  const language = getLanguage(i18n.language);
  const pdf = await storeMediaFile(session, await createInvoicePdf(session, email.invoiceId));
  await commitAction(session, async (action) => {
    const mediaId = await addMediaAsset(action, pdf, email.contactId);
    action.updateRecord(invoiceEmailEntity, email, { mediaId, language });
  });
}
