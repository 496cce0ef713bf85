import type { ApiRecord } from '@/domain/apiTypes';
import { calculateInvoiceTotals } from '@/domain/invoices';

import { buildSyncedFields, MEMBER_ID, PAST_TIMESTAMP } from './records';

/** The fields that the server sets when an invoice leaves draft. */
export const ISSUED_FIELDS = {
  status: 'sent',
  issuedAt: PAST_TIMESTAMP,
  number: 'INV-0001',
  paymentLinkUrl: 'https://api.callstride.example/pay/token',
} as const;

export function buildItem(fields: Partial<ApiRecord<'item'>> = {}): ApiRecord<'item'> {
  return { ...buildSyncedFields(), name: 'Smoke alarm', unitPriceMinor: 5000, ...fields };
}

/** Builds a draft, for 118.80 by default. */
export function buildInvoice(
  fields: Partial<ApiRecord<'invoice'>> & { contactId: string },
): ApiRecord<'invoice'> {
  const pricing = {
    lines: [{ description: 'Installation', qty: 1, unitPriceMinor: 11880 }],
    discountMinor: 0,
    taxRatePct: 0,
    ...fields,
  };
  return {
    ...buildSyncedFields(),
    ...calculateInvoiceTotals(pricing),
    createdBy: MEMBER_ID,
    createdAt: PAST_TIMESTAMP,
    dueAt: '2099-03-10',
    status: 'draft',
    paidMinor: 0,
    number: null,
    customerName: null,
    customerAddress: null,
    paymentLinkUrl: null,
    ...pricing,
  };
}

export function buildPayment(
  fields: Partial<ApiRecord<'payment'>> & { invoiceId: string },
): ApiRecord<'payment'> {
  return {
    ...buildSyncedFields(),
    repId: MEMBER_ID,
    amountMinor: 5000,
    method: 'cash',
    at: PAST_TIMESTAMP,
    externalId: null,
    ...fields,
  };
}
