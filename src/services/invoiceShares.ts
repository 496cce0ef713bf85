import { and, eq, isNull } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type Invoice, invoiceEntity, invoices, pendingInvoiceShares } from '@/db/schema';
import { AppError } from '@/domain/errors';
import { getBalanceMinor } from '@/domain/invoices';
import { i18n } from '@/i18n';
import { createFormatters } from '@/i18n/formatters';

import { getAccount } from './account';
import { createInvoicePdf } from './invoicePdf';
import { getInvoice } from './invoiceQueries';
import { logInvoiceActivity } from './invoices';
import type { Session } from './session';
import { commitAction } from './sync/action';

/** Issues a draft and requests its number. The result has no number if the sync fails. */
async function issueInvoice(session: Session, invoiceId: string): Promise<Invoice> {
  const invoice = await getInvoice(session.database.db, invoiceId);
  if (invoice.number) return invoice;
  await commitAction(session, (action) =>
    action.updateRecord(invoiceEntity, invoice, { issuedAt: invoice.issuedAt ?? action.now }),
  );
  if (session.syncEngine.statusStore.getState().isOnline) await session.syncEngine.syncNow();
  return getInvoice(session.database.db, invoiceId);
}

/** Opens the share sheet with the PDF, or defers that until the invoice has its number. */
export async function shareInvoicePdf(session: Session, invoiceId: string): Promise<void> {
  const invoice = await issueInvoice(session, invoiceId);
  if (!invoice.number) {
    await session.database.runTransaction((db) =>
      db.insert(pendingInvoiceShares).values({ invoiceId }).onConflictDoNothing(),
    );
    return;
  }
  await session.gateways.files.shareFile(await createInvoicePdf(session, invoiceId));
  await commitAction(
    session,
    async (action) => {
      await action.db
        .delete(pendingInvoiceShares)
        .where(eq(pendingInvoiceShares.invoiceId, invoiceId));
      logInvoiceActivity(action, invoice, 'invoice_sent', { event: 'invoiceShared' });
    },
    { isAllowedWhenReadOnly: true },
  );
}

export function listPendingShares(db: Db): Promise<Pick<Invoice, 'id' | 'number'>[]> {
  return db
    .select({ id: invoices.id, number: invoices.number })
    .from(pendingInvoiceShares)
    .innerJoin(
      invoices,
      and(eq(invoices.id, pendingInvoiceShares.invoiceId), isNull(invoices.voidedAt)),
    );
}

export async function sharePayLink(session: Session, invoiceId: string): Promise<void> {
  const { organization } = await getAccount(session.database.db, session.memberId);
  const invoice = await issueInvoice(session, invoiceId);
  const { number, paymentLinkUrl: url } = invoice;
  if (!url) throw new AppError('pay_link_pending', `invoiceId=${invoiceId} has no paymentLinkUrl`);
  const { name: seller, country, currency } = organization;
  const amountMinor = getBalanceMinor(invoice);
  const amount = createFormatters(i18n.t, i18n.language, country, currency).formatMoney(
    amountMinor,
  );
  await session.gateways.system.shareText(
    i18n.t('invoices.payLinkMessage', { number, seller, amount, url }),
  );
  await commitAction(
    session,
    (action) =>
      logInvoiceActivity(action, invoice, 'invoice_sent', { event: 'payLinkShared', amountMinor }),
    { isAllowedWhenReadOnly: true },
  );
}
