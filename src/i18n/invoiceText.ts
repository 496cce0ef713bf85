import type { TFunction } from 'i18next';

import type { ContactIdentity } from '@/domain/contacts';
import type { LabeledValue } from '@/domain/invoiceHtml';
import { calculateInvoiceTotals, type InvoicePricing, type PaymentMethod } from '@/domain/invoices';

import type { Formatters } from './formatters';

export function getInvoiceTitle(
  t: TFunction,
  { number, issuedAt }: { number: string | null; issuedAt: string | null },
): string {
  return number ?? t(issuedAt ? 'invoices.numberPending' : 'invoices.draftTitle');
}

/** Prefers the name that the server copied when it numbered the invoice. */
export function getCustomerName(
  t: TFunction,
  { formatContactName }: Formatters,
  { customerName, contact }: { customerName: string | null; contact: ContactIdentity | null },
): string {
  return customerName || (contact ? formatContactName(contact) : t('invoices.deletedCustomer'));
}

export function getPaymentTitle(
  t: TFunction,
  {
    method,
    amountMinor,
    reference,
  }: { method: PaymentMethod; amountMinor: number; reference: string },
): string {
  if (amountMinor < 0) return t(method === 'card' ? 'payments.refund' : 'payments.reversal');
  return reference ? t('payments.numberedCheck', { reference }) : t(`paymentMethods.${method}`);
}

/** The rows from subtotal to total, without a discount or tax that does not apply. */
export function buildTotalRows(
  t: TFunction,
  { formatMoney, formatTaxRate }: Formatters,
  pricing: InvoicePricing,
): LabeledValue[] {
  const { discountMinor, taxRatePct } = pricing;
  const { subtotalMinor, taxMinor, totalMinor } = calculateInvoiceTotals(pricing);
  const taxLabel = t('invoices.taxAtRate', { rate: formatTaxRate(taxRatePct) });
  return [
    { label: t('invoices.subtotal'), value: formatMoney(subtotalMinor) },
    discountMinor > 0 && { label: t('invoices.discount'), value: formatMoney(-discountMinor) },
    taxRatePct > 0 && { label: taxLabel, value: formatMoney(taxMinor) },
    { label: t('invoices.total'), value: formatMoney(totalMinor), isEmphasized: true },
  ].filter((row) => row !== false);
}
