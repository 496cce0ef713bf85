import { type Invoice, invoiceEntity, type Payment, paymentEntity } from '@/db/schema';
import type { ActivityMeta, ActivityType } from '@/domain/apiTypes';
import { AppError } from '@/domain/errors';
import type { InvoiceDetails } from '@/domain/invoiceForm';
import { calculateInvoiceTotals } from '@/domain/invoices';
import type { PaymentDetails } from '@/domain/moneyForms';

import { getContact } from './contactQueries';
import type { ServiceContext } from './context';
import { getInvoice, listPayments } from './invoiceQueries';
import { type Action, commitAction } from './sync/action';

/** `meta.amountMinor` defaults to the invoice's total. */
export function logInvoiceActivity(
  action: Action,
  {
    id,
    contactId,
    number,
    totalMinor,
  }: Pick<Invoice, 'id' | 'contactId' | 'number' | 'totalMinor'>,
  type: ActivityType,
  meta: ActivityMeta = {},
): void {
  action.logActivity({
    type,
    contactId,
    meta: { invoiceId: id, label: number, amountMinor: totalMinor, ...meta },
  });
}

async function getDraft(action: Action, invoiceId: string): Promise<Invoice> {
  const invoice = await getInvoice(action.db, invoiceId);
  if (invoice.issuedAt) throw new AppError('invoice_frozen', `invoiceId=${invoiceId} is issued`);
  return invoice;
}

export function createInvoice(context: ServiceContext, details: InvoiceDetails): Promise<string> {
  return commitAction(context, async (action) => {
    await getContact(action.db, details.contactId);
    const id = action.createRecord(invoiceEntity, { ...details, createdAt: action.now });
    const invoice = { ...details, ...calculateInvoiceTotals(details), id, number: null };
    logInvoiceActivity(action, invoice, 'create', { event: 'invoiceCreated' });
    return id;
  });
}

export function updateInvoice(
  context: ServiceContext,
  { invoiceId, details }: { invoiceId: string; details: InvoiceDetails },
): Promise<void> {
  return commitAction(context, async (action) => {
    const invoice = await getDraft(action, invoiceId);
    if (action.updateRecord(invoiceEntity, invoice, details).length === 0) return;
    const amountMinor = calculateInvoiceTotals(details).totalMinor;
    logInvoiceActivity(action, invoice, 'edit', { event: 'invoiceEdited', amountMinor });
  });
}

export function deleteInvoice(context: ServiceContext, invoiceId: string): Promise<void> {
  return commitAction(context, async (action) => {
    const invoice = await getDraft(action, invoiceId);
    action.deleteRecord(invoiceEntity, invoice);
    logInvoiceActivity(action, invoice, 'delete', { event: 'invoiceDeleted' });
  });
}

export function voidInvoice(context: ServiceContext, invoiceId: string): Promise<void> {
  return commitAction(context, async (action) => {
    const invoice = await getInvoice(action.db, invoiceId);
    if (invoice.paidMinor !== 0) {
      throw new AppError('invoice_has_payments', `paidMinor=${invoice.paidMinor} is not 0`);
    }
    if (invoice.syncedPaidMinor !== 0) {
      throw new AppError('reversal_pending', `syncedPaidMinor=${invoice.syncedPaidMinor} is not 0`);
    }
    action.updateRecord(invoiceEntity, invoice, { voidedAt: action.now });
    logInvoiceActivity(action, invoice, 'edit', { event: 'invoiceVoided' });
  });
}

export function recordPayment(
  context: ServiceContext,
  { invoiceId, amountMinor, method, reference }: PaymentDetails & { invoiceId: string },
): Promise<void> {
  return commitAction(context, async (action) => {
    const invoice = await getInvoice(action.db, invoiceId);
    action.createRecord(paymentEntity, {
      invoiceId,
      amountMinor,
      method,
      reference: method === 'check' ? reference : '',
      at: action.now,
    });
    if (!invoice.issuedAt)
      action.setDerivedFields(invoiceEntity, invoice, { issuedAt: action.now });
    logInvoiceActivity(action, invoice, 'payment', {
      event: `${method}PaymentReceived`,
      amountMinor,
    });
  });
}

/** A card payment is refunded at the processor, and any other payment is reversed once. */
export function isReversible(payment: Payment, invoicePayments: Payment[]): boolean {
  const isReversed = invoicePayments.some((other) => other.reversedPaymentId === payment.id);
  return payment.method !== 'card' && payment.amountMinor > 0 && !isReversed;
}

export function reversePayment(context: ServiceContext, payment: Payment): Promise<void> {
  const { id, invoiceId, method } = payment;
  return commitAction(context, async (action) => {
    const invoice = await getInvoice(action.db, invoiceId);
    if (!isReversible(payment, await listPayments(action.db, invoiceId))) {
      throw new AppError('payment_already_reversed', `paymentId=${id} is not reversible`);
    }
    const amountMinor = -payment.amountMinor;
    action.createRecord(paymentEntity, {
      invoiceId,
      method,
      amountMinor,
      reversedPaymentId: id,
      at: action.now,
    });
    logInvoiceActivity(action, invoice, 'edit', { event: 'paymentReversed', amountMinor });
  });
}
