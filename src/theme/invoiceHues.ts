import type { InvoiceDisplayStatus } from '@/domain/invoices';

import type { Hue } from './tokens';

export const INVOICE_STATUS_HUES: Record<InvoiceDisplayStatus, Hue> = {
  draft: 'slate',
  sent: 'blue',
  partially_paid: 'amber',
  paid: 'green',
  overdue: 'red',
  overpaid: 'violet',
  void: 'slate',
};

export const FINANCE_SERIES_HUES = { invoiced: 'blue', paid: 'green' } satisfies Record<
  string,
  Hue
>;
