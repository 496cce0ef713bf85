import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Db } from '@/db/database';
import {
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
  const rows = await db
    .select({ email: invoiceEmails })
    .from(invoiceEmails)
    .innerJoin(invoices, eq(invoices.id, invoiceEmails.invoiceId))
    .where(
      and(
        isNull(invoiceEmails.mediaId),
        eq(invoiceEmails.createdBy, memberId),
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
