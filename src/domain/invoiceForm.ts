import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';

import {
  calculateInvoiceTotals,
  type InvoiceLine,
  type InvoicePricing,
  type PricedLine,
} from './invoices';
import { MAX_AMOUNT_MINOR } from './money';
import {
  buildNumberSchema,
  formatAmountInput,
  formatNumberInput,
  type InputFormat,
  parseAmount,
  parseOptionalAmount,
  parseQuantity,
  parseTaxRate,
} from './moneyForms';
import { formatCalendarDate } from './periods';
import { buildTextSchema, requiredTextSchema } from './validation';

export const MAX_LINE_COUNT = 200;
export const PAYMENT_TERM_DAYS = [0, 14, 30];

const DEFAULT_TERM_DAYS = 14;
const MAX_NOTE_LENGTH = 2000;

export interface InvoiceDetails {
  contactId: string;
  lines: InvoiceLine[];
  discountMinor: number;
  taxRatePct: number;
  dueAt: string;
  note: string;
}

export interface LineFormValues {
  itemId: string | null;
  description: string;
  qty: string;
  unitPriceMinor: string;
}

export interface InvoiceFormValues extends Record<Exclude<keyof InvoiceDetails, 'lines'>, string> {
  lines: LineFormValues[];
  /** The rates that apply to the added items. With more than one, the user must choose. */
  taxRateChoices: number[];
}

export function getDueDate(today: string, termDays: number): string {
  return formatCalendarDate(addDays(parseISO(today), termDays));
}

export function buildInvoiceFormValues(
  invoice: Partial<InvoiceDetails>,
  format: InputFormat,
  today: string,
): InvoiceFormValues {
  const { contactId = '', lines = [], discountMinor, taxRatePct, note = '' } = invoice;
  return {
    contactId,
    lines: lines.map((line) => buildLineFormValues(line, format)),
    discountMinor: discountMinor ? formatAmountInput(discountMinor, format) : '',
    taxRatePct: taxRatePct === undefined ? '' : formatNumberInput(taxRatePct, format),
    taxRateChoices: [],
    dueAt: invoice.dueAt ?? getDueDate(today, DEFAULT_TERM_DAYS),
    note,
  };
}

export function buildLineFormValues(line: InvoiceLine, format: InputFormat): LineFormValues {
  return {
    itemId: line.itemId ?? null,
    description: line.description,
    qty: formatNumberInput(line.qty, format),
    unitPriceMinor: formatAmountInput(line.unitPriceMinor, format),
  };
}

/** Prefills the tax rate from an added item, or clears it if the item's rate conflicts. */
export function mergeItemTaxRate(
  values: Pick<InvoiceFormValues, 'taxRatePct' | 'taxRateChoices'>,
  itemRatePct: number,
  format: InputFormat,
): typeof values {
  if (values.taxRateChoices.includes(itemRatePct)) return values;
  const currentRatePct = values.taxRatePct.trim() ? parseTaxRate(values.taxRatePct, format) : null;
  const taxRateChoices = [
    ...new Set([...values.taxRateChoices, currentRatePct ?? itemRatePct, itemRatePct]),
  ];
  const taxRatePct = taxRateChoices.length === 1 ? formatNumberInput(itemRatePct, format) : '';
  return { taxRatePct, taxRateChoices };
}

/** For live totals: a field that is not valid yet counts as zero. */
export function estimateLine(line: LineFormValues, format: InputFormat): PricedLine {
  return {
    qty: parseQuantity(line.qty, format) ?? 0,
    unitPriceMinor: parseAmount(line.unitPriceMinor, format) ?? 0,
  };
}

export function estimatePricing(
  values: Pick<InvoiceFormValues, keyof InvoicePricing>,
  format: InputFormat,
): InvoicePricing {
  return {
    lines: values.lines.map((line) => estimateLine(line, format)),
    discountMinor: parseAmount(values.discountMinor, format) ?? 0,
    taxRatePct: parseTaxRate(values.taxRatePct, format) ?? 0,
  };
}

export function buildInvoiceSchema(
  format: InputFormat,
): z.ZodMiniType<InvoiceDetails, InvoiceFormValues> {
  const taxChoiceSchema = z.custom<InvoiceFormValues>().check(
    z.refine((values) => values.taxRateChoices.length < 2 || values.taxRatePct.trim() !== '', {
      path: ['taxRatePct'],
      error: 'validation.chooseTaxRate',
    }),
  );
  const lineSchema = z.object({
    itemId: z.nullable(z.string()),
    description: requiredTextSchema,
    qty: buildNumberSchema(parseQuantity, format, 'validation.quantity'),
    unitPriceMinor: buildNumberSchema(parseAmount, format, 'validation.amount'),
  });
  const detailsSchema: z.ZodMiniType<InvoiceDetails, Omit<InvoiceFormValues, 'taxRateChoices'>> = z
    .object({
      contactId: z.string().check(z.minLength(1, 'validation.chooseCustomer')),
      lines: z.array(lineSchema).check(z.minLength(1, 'validation.noLines')),
      discountMinor: buildNumberSchema(parseOptionalAmount, format, 'validation.amount'),
      taxRatePct: buildNumberSchema(parseTaxRate, format, 'validation.taxRate'),
      dueAt: z.string(),
      note: buildTextSchema(MAX_NOTE_LENGTH),
    })
    .check(
      z.refine(isDiscountWithinSubtotal, { path: ['discountMinor'], error: 'validation.discount' }),
      z.refine(isTotalWithinLimit, { path: ['lines'], error: 'validation.totalTooLarge' }),
    );
  return z.pipe(taxChoiceSchema, detailsSchema as z.ZodMiniType<InvoiceDetails, InvoiceFormValues>);
}

function isDiscountWithinSubtotal(pricing: InvoicePricing): boolean {
  return pricing.discountMinor <= calculateInvoiceTotals(pricing).subtotalMinor;
}

function isTotalWithinLimit(pricing: InvoicePricing): boolean {
  const { subtotalMinor, totalMinor } = calculateInvoiceTotals(pricing);
  return Math.max(subtotalMinor, totalMinor) <= MAX_AMOUNT_MINOR;
}
