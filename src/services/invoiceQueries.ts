import { and, desc, eq, getTableColumns, gte, type SQL, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import {
  type Contact,
  contacts,
  type Invoice,
  invoices,
  type Payment,
  payments,
} from '@/db/schema';
import { AppError } from '@/domain/errors';

import { buildContactFilter } from './contactQueries';

export const INVOICE_TABS = [
  'all',
  'overpaid',
  'unpaid',
  'overdue',
  'paid',
  'draft',
  'void',
] as const;

export type InvoiceTab = (typeof INVOICE_TABS)[number];

/** `paidMinor` includes queued payments. `contact` is null if the customer was deleted. */
export type InvoiceWithContact = Invoice & { syncedPaidMinor: number; contact: Contact | null };

export interface InvoiceFilter {
  /** The calendar date in the organization's time zone. */
  today: string;
  tab?: InvoiceTab;
  query?: string;
  contactId?: string;
}

export interface InvoiceSummary {
  invoiceCount: number;
  overpaidCount: number;
  outstandingMinor: number;
  overdueMinor: number;
}

// drizzle omits table names in a single-table selection, which would make `id` ambiguous.
const PAID_MINOR = sql<number>`(
  SELECT coalesce(sum(amountMinor), 0) FROM ${payments} WHERE invoiceId = ${invoices}.id
)`;
const BALANCE_MINOR = sql`${invoices.totalMinor} - ${PAID_MINOR}`;
const IS_VOID = sql`${invoices.voidedAt} IS NOT NULL`;
const PAYABLE_MINOR = sql`iif(${IS_VOID}, 0, ${invoices.totalMinor})`;
const IS_PAYABLE = sql`${invoices.issuedAt} IS NOT NULL AND ${invoices.voidedAt} IS NULL`;

function buildTabFilters(today: string): Record<InvoiceTab, SQL> {
  return {
    all: sql`TRUE`,
    overpaid: sql`${PAID_MINOR} > ${PAYABLE_MINOR}`,
    unpaid: sql`${IS_PAYABLE} AND ${BALANCE_MINOR} > 0`,
    overdue: sql`${IS_PAYABLE} AND ${invoices.dueAt} < ${today} AND ${BALANCE_MINOR} > 0`,
    paid: sql`${IS_PAYABLE} AND ${BALANCE_MINOR} <= 0`,
    draft: sql`${invoices.issuedAt} IS NULL AND ${invoices.voidedAt} IS NULL`,
    void: IS_VOID,
  };
}

function selectInvoices(
  db: Db,
  filter: SQL | undefined,
  limit: number,
): Promise<InvoiceWithContact[]> {
  return db
    .select({
      ...getTableColumns(invoices),
      paidMinor: PAID_MINOR,
      syncedPaidMinor: invoices.paidMinor,
      contact: contacts,
    })
    .from(invoices)
    .leftJoin(contacts, eq(contacts.id, invoices.contactId))
    .where(filter)
    .orderBy(desc(invoices.createdAt))
    .limit(limit);
}

export async function findInvoice(db: Db, invoiceId: string): Promise<InvoiceWithContact | null> {
  const [invoice = null] = await selectInvoices(db, eq(invoices.id, invoiceId), 1);
  return invoice;
}

export async function getInvoice(db: Db, invoiceId: string): Promise<InvoiceWithContact> {
  const invoice = await findInvoice(db, invoiceId);
  if (!invoice) throw new AppError('record_not_found', `invoiceId=${invoiceId} was not found`);
  return invoice;
}

export async function searchInvoices(
  db: Db,
  { today, tab = 'all', query = '', contactId }: InvoiceFilter,
  limit: number,
): Promise<InvoiceWithContact[]> {
  const matchesContact = await buildContactFilter(db, { query });
  const matchesNumber = sql`instr(${invoices.number}, ${query.trim().toUpperCase()})`;
  const filter = and(
    buildTabFilters(today)[tab],
    matchesContact && sql`(${matchesContact} OR ${matchesNumber})`,
    contactId ? eq(invoices.contactId, contactId) : undefined,
  );
  return selectInvoices(db, filter, limit);
}

export async function summarizeInvoices(db: Db, today: string): Promise<InvoiceSummary> {
  const { overpaid, unpaid, overdue } = buildTabFilters(today);
  const [summary] = await db
    .select({
      invoiceCount: db.$count(invoices),
      overpaidCount: sql<number>`count(*) FILTER (WHERE ${overpaid})`,
      outstandingMinor: sql<number>`total(${BALANCE_MINOR}) FILTER (WHERE ${unpaid})`,
      overdueMinor: sql<number>`total(${BALANCE_MINOR}) FILTER (WHERE ${overdue})`,
    })
    .from(invoices)
    // Most invoices are settled. Excluding them first sums their payments only once.
    .where(sql`${PAID_MINOR} <> ${PAYABLE_MINOR}`);
  // An aggregate without GROUP BY returns exactly one row.
  return summary as InvoiceSummary;
}

export function listPayments(db: Db, invoiceId: string): Promise<Payment[]> {
  return db.select().from(payments).where(eq(payments.invoiceId, invoiceId)).orderBy(payments.at);
}

export async function sumCollectedSince(
  db: Db,
  repId: string,
  startTimeMs: number,
): Promise<number> {
  const [row] = await db
    .select({ amountMinor: sql<number | null>`sum(${payments.amountMinor})` })
    .from(payments)
    .where(and(eq(payments.repId, repId), gte(payments.at, new Date(startTimeMs).toISOString())));
  return row?.amountMinor ?? 0;
}
