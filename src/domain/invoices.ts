import type { ApiRecord } from './apiTypes';

export type InvoiceLine = ApiRecord<'invoice'>['lines'][number];
export type InvoiceStatus = ApiRecord<'invoice'>['status'];
export type PaymentMethod = ApiRecord<'payment'>['method'];
/** The status shown to users, in which a condition that needs attention takes precedence. */
export type InvoiceDisplayStatus = InvoiceStatus | 'overdue' | 'overpaid';

export const QUANTITY_DIGITS = 3;
export const TAX_RATE_DIGITS = 4;

export type PricedLine = Pick<InvoiceLine, 'qty' | 'unitPriceMinor'>;

export interface InvoicePricing {
  lines: readonly PricedLine[];
  discountMinor: number;
  taxRatePct: number;
}

export interface InvoiceTotals {
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

export interface InvoiceState {
  issuedAt: string | null;
  voidedAt: string | null;
  totalMinor: number;
  paidMinor: number;
}

/** Returns `amountMinor × numerator / denominator`, rounded half up in exact arithmetic. */
function multiplyByRatio(amountMinor: number, numerator: number, denominator: number): number {
  const product = BigInt(amountMinor) * BigInt(Math.round(numerator));
  return Number((product + BigInt(denominator / 2)) / BigInt(denominator));
}

export function calculateLineAmount({ qty, unitPriceMinor }: PricedLine): number {
  const scale = 10 ** QUANTITY_DIGITS;
  return multiplyByRatio(unitPriceMinor, qty * scale, scale);
}

/** Rounds each line, then rounds the tax once. The discount is capped at the subtotal. */
export function calculateInvoiceTotals({
  lines,
  discountMinor,
  taxRatePct,
}: InvoicePricing): InvoiceTotals {
  const scale = 10 ** TAX_RATE_DIGITS;
  const subtotalMinor = lines.reduce((sum, line) => sum + calculateLineAmount(line), 0);
  const taxableMinor = Math.max(subtotalMinor - discountMinor, 0);
  const taxMinor = multiplyByRatio(taxableMinor, taxRatePct * scale, 100 * scale);
  return { subtotalMinor, taxMinor, totalMinor: taxableMinor + taxMinor };
}

export function deriveInvoiceStatus(invoice: InvoiceState): InvoiceStatus {
  if (invoice.voidedAt) return 'void';
  if (!invoice.issuedAt) return 'draft';
  if (invoice.paidMinor >= invoice.totalMinor) return 'paid';
  return invoice.paidMinor > 0 ? 'partially_paid' : 'sent';
}

export function getBalanceMinor({ voidedAt, totalMinor, paidMinor }: InvoiceState): number {
  return voidedAt ? 0 : Math.max(totalMinor - paidMinor, 0);
}

/** The amount received beyond the total, or all of it if the invoice is void. */
export function getOverpaidMinor({ voidedAt, totalMinor, paidMinor }: InvoiceState): number {
  return Math.max(paidMinor - (voidedAt ? 0 : totalMinor), 0);
}

/** `today` is the calendar date in the organization's time zone. */
export function getDisplayStatus(
  invoice: InvoiceState & { dueAt: string },
  today: string,
): InvoiceDisplayStatus {
  if (getOverpaidMinor(invoice) > 0) return 'overpaid';
  if (invoice.issuedAt && getBalanceMinor(invoice) > 0 && invoice.dueAt < today) return 'overdue';
  return deriveInvoiceStatus(invoice);
}
