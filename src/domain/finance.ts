import type { ApiSchemas } from './apiTypes';
import { getCurrencyDigits } from './money';

export type FinanceReport = ApiSchemas['FinanceReport'];
export type FinanceBucket = FinanceReport['buckets'][number];
export type OverdueInvoice = FinanceReport['overdueInvoices'][number];

export const FINANCE_SERIES = ['invoiced', 'paid'] as const;

export function hasAmounts({ invoicedMinor, paidMinor }: FinanceBucket): boolean {
  return Boolean(invoicedMinor || paidMinor);
}

/** Returns the top, middle and bottom of a chart axis in minor units, each a round amount. */
export function getAxisTicks(buckets: FinanceBucket[], currency: string): [number, number, number] {
  const amounts = buckets.flatMap(({ invoicedMinor = 0, paidMinor = 0 }) => [
    invoicedMinor,
    paidMinor,
  ]);
  const minStep = Math.max(Math.max(...amounts) / 2, 10 ** getCurrencyDigits(currency));
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.ceil(minStep / magnitude) * magnitude;
  return [2 * step, step, 0];
}
