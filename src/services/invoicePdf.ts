import type { Organization, Payment } from '@/db/schema';
import { AppError } from '@/domain/errors';
import type { InvoiceDetails } from '@/domain/invoiceForm';
import { type InvoiceDocument, type LabeledValue, renderInvoiceHtml } from '@/domain/invoiceHtml';
import {
  calculateInvoiceTotals,
  calculateLineAmount,
  deriveInvoiceStatus,
  getBalanceMinor,
  type InvoiceState,
} from '@/domain/invoices';
import { formatCalendarDate } from '@/domain/periods';
import { convertToTimeZone } from '@/domain/timeZones';
import type { LocalFile } from '@/gateways/files';
import { i18n } from '@/i18n';
import { createFormatters } from '@/i18n/formatters';
import {
  buildTotalRows,
  getCustomerName,
  getInvoiceTitle,
  getPaymentTitle,
} from '@/i18n/invoiceText';
import { THEMES } from '@/theme/tokens';

import { getAccount } from './account';
import { getContact } from './contactQueries';
import { getInvoice, type InvoiceWithContact, listPayments } from './invoiceQueries';
import type { Session } from './session';

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const LETTER_LAYOUT = { width: 612, height: 792, margin: 40 };
const A4_LAYOUT = { width: 595, height: 842, margin: 40 };

const UNSAVED_FIELDS = {
  number: null,
  issuedAt: null,
  voidedAt: null,
  customerName: null,
  customerAddress: null,
  paymentLinkUrl: null,
  paidMinor: 0,
};

type PrintableInvoice = InvoiceDetails &
  InvoiceState &
  Pick<InvoiceWithContact, 'contact' | keyof typeof UNSAVED_FIELDS>;

function getAddressLines({ customerAddress, contact }: PrintableInvoice): string[] {
  const isCityInAddress = contact?.address?.includes(`, ${contact.city}`);
  const contactLines = [contact?.company, contact?.address, isCityInAddress ? null : contact?.city];
  return (customerAddress?.split('\n') ?? contactLines).flatMap((line) => line || []);
}

function buildDocument(
  organization: Organization,
  invoice: PrintableInvoice,
  payments: Payment[],
): InvoiceDocument {
  const { t, language } = i18n;
  const formatters = createFormatters(t, language, organization.country, organization.currency);
  const { formatMoney, formatNumber, formatDateWithYear } = formatters;
  const formatDay = (timestamp: string): string =>
    formatDateWithYear(formatCalendarDate(convertToTimeZone(timestamp, organization.timeZone)));
  const status = deriveInvoiceStatus(invoice);
  const balanceMinor = getBalanceMinor(invoice);
  const balance = {
    label: t('invoices.balance'),
    value: formatMoney(balanceMinor),
    isEmphasized: true,
  };
  const paymentRows = payments.map((payment): LabeledValue => ({
    label: [getPaymentTitle(t, payment), formatDay(payment.at)].join(' · '),
    value: formatMoney(-payment.amountMinor),
  }));
  const isPayableByCard = organization.cardPaymentsEnabled && balanceMinor > 0;
  const linkLabel = t(isPayableByCard ? 'invoicePdf.payOnline' : 'invoicePdf.viewOnline');
  return {
    language,
    direction: i18n.dir(),
    title: t('entities.invoice'),
    number: getInvoiceTitle(t, invoice),
    stamp: status === 'paid' || status === 'void' ? t(`invoiceStatuses.${status}`) : null,
    seller: { name: organization.name, addressLines: organization.postalAddress.split('\n') },
    customerLabel: t('invoicePdf.billTo'),
    customer: {
      name: getCustomerName(t, formatters, invoice),
      addressLines: getAddressLines(invoice),
    },
    dates: [
      ...(invoice.issuedAt
        ? [{ label: t('invoices.issued'), value: formatDay(invoice.issuedAt) }]
        : []),
      { label: t('invoices.dueDate'), value: formatDateWithYear(invoice.dueAt) },
    ],
    balance,
    columnLabels: {
      description: t('invoices.description'),
      quantity: t('invoices.quantity'),
      unitPrice: t('items.unitPrice'),
      amount: t('invoices.amount'),
    },
    lines: invoice.lines.map((line) => ({
      description: line.description,
      quantity: formatNumber(line.qty),
      unitPrice: formatMoney(line.unitPriceMinor),
      amount: formatMoney(calculateLineAmount(line)),
    })),
    totals: [
      ...buildTotalRows(t, formatters, invoice),
      ...(payments.length > 0 ? [...paymentRows, balance] : []),
    ],
    note: invoice.note ? { label: t('invoicePdf.note'), value: invoice.note } : null,
    link: invoice.paymentLinkUrl ? { label: linkLabel, value: invoice.paymentLinkUrl } : null,
    closing: t('invoicePdf.closing'),
  };
}

async function printInvoice(
  session: Session,
  invoice: PrintableInvoice,
  payments: Payment[],
): Promise<LocalFile> {
  const { organization } = await getAccount(session.database.db, session.memberId);
  const html = renderInvoiceHtml(
    buildDocument(organization, invoice, payments),
    THEMES.light.colors,
  );
  const layout = LETTER_COUNTRIES.includes(organization.country) ? LETTER_LAYOUT : A4_LAYOUT;
  const fileName = `${getInvoiceTitle(i18n.t, invoice)}.pdf`;
  try {
    return await session.gateways.print.createPdf(fileName, html, layout);
  } catch (error) {
    throw new AppError('pdf_failed', `Printing fileName=${fileName} failed with ${error}`);
  }
}

export async function createInvoicePdf(session: Session, invoiceId: string): Promise<LocalFile> {
  // One transaction keeps the balance consistent with the listed payments.
  const { invoice, payments } = await session.database.runTransaction(async (db) => ({
    invoice: await getInvoice(db, invoiceId),
    payments: await listPayments(db, invoiceId),
  }));
  return printInvoice(session, invoice, payments);
}

export async function previewInvoice(session: Session, invoiceId: string): Promise<void> {
  await session.gateways.print.previewPdf(await createInvoicePdf(session, invoiceId));
}

export async function previewUnsavedInvoice(
  session: Session,
  details: InvoiceDetails,
): Promise<void> {
  const contact = await getContact(session.database.db, details.contactId);
  const invoice = { ...UNSAVED_FIELDS, ...details, ...calculateInvoiceTotals(details), contact };
  await session.gateways.print.previewPdf(await printInvoice(session, invoice, []));
}
