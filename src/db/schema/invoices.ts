import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Language } from '@/domain/apiTypes';
import { calculateInvoiceTotals, type InvoiceLine, type PaymentMethod } from '@/domain/invoices';
import { normalizeSearchText } from '@/domain/search';

import { defineEntity, syncedColumns } from '../entity';

export const items = sqliteTable(
  'items',
  {
    ...syncedColumns,
    name: text().notNull(),
    sku: text(),
    unitPriceMinor: integer().notNull(),
    taxRatePct: real().notNull().default(0),
    searchText: text().notNull(),
  },
  (table) => [index('itemsBySearchText').on(table.searchText)],
);

export const invoices = sqliteTable(
  'invoices',
  {
    ...syncedColumns,
    contactId: text().notNull(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    discountMinor: integer().notNull().default(0),
    taxRatePct: real().notNull().default(0),
    /** A `YYYY-MM-DD` calendar date. */
    dueAt: text().notNull(),
    issuedAt: text(),
    voidedAt: text(),
    subtotalMinor: integer().notNull(),
    taxMinor: integer().notNull(),
    totalMinor: integer().notNull(),
    /** The server's sum, which omits queued payments. Queries sum the `payments` table. */
    paidMinor: integer().notNull().default(0),
    number: text(),
    customerName: text(),
    customerAddress: text(),
    paymentLinkUrl: text(),
    note: text().notNull().default(''),
    lines: text({ mode: 'json' }).$type<InvoiceLine[]>().notNull(),
  },
  (table) => [
    index('invoicesByCreation').on(table.createdAt),
    index('invoicesByContact').on(table.contactId, table.createdAt),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    ...syncedColumns,
    invoiceId: text().notNull(),
    repId: text().notNull(),
    amountMinor: integer().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    reference: text().notNull().default(''),
    at: text().notNull(),
    reversedPaymentId: text(),
    externalId: text(),
  },
  (table) => [
    index('paymentsByInvoice').on(table.invoiceId, table.amountMinor),
    index('paymentsByRep').on(table.repId, table.at),
  ],
);

export const invoiceEmails = sqliteTable(
  'invoiceEmails',
  {
    ...syncedColumns,
    invoiceId: text().notNull(),
    contactId: text().notNull(),
    recipient: text().notNull(),
    language: text().$type<Language>().notNull(),
    /** The PDF, which the sender's phone renders once the invoice has its number. */
    mediaId: text(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    sentAt: text(),
  },
  (table) => [
    index('invoiceEmailsByInvoice').on(table.invoiceId),
    index('invoiceEmailsByMedia').on(table.mediaId),
  ],
);

/** Invoices whose PDF the user asked to share before they had a number. Local only. */
export const pendingInvoiceShares = sqliteTable('pendingInvoiceShares', {
  invoiceId: text().primaryKey(),
});

export type InvoiceEmail = typeof invoiceEmails.$inferSelect;
export type Item = typeof items.$inferSelect;
export type Invoice = typeof invoices.$inferSelect;
export type Payment = typeof payments.$inferSelect;

export const itemEntity = defineEntity({
  entityName: 'item',
  table: items,
  deriveColumns: ({ name, sku }) => ({ searchText: normalizeSearchText(`${name}\n${sku ?? ''}`) }),
});

export const invoiceEntity = defineEntity({
  entityName: 'invoice',
  table: invoices,
  authorColumn: 'createdBy',
  deriveColumns: calculateInvoiceTotals,
});

export const paymentEntity = defineEntity({
  entityName: 'payment',
  table: payments,
  authorColumn: 'repId',
});

export const invoiceEmailEntity = defineEntity({
  entityName: 'invoiceEmail',
  table: invoiceEmails,
  sendsMail: true,
  authorColumn: 'createdBy',
});
