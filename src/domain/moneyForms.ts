// Numeric field rules, and the item and payment forms. Each message is a translation key.
import * as z from 'zod/mini';

import { type DecimalSeparator, formatDecimal, parseDecimal } from './decimals';
import { QUANTITY_DIGITS, TAX_RATE_DIGITS } from './invoices';
import { MAX_AMOUNT_MINOR } from './money';
import { requiredTextSchema, shortTextSchema } from './validation';

export const MANUAL_PAYMENT_METHODS = ['cash', 'check'] as const;

const MAX_QUANTITY = 1_000_000;
const MAX_TAX_RATE_PCT = 100;

export interface InputFormat {
  currencyDigits: number;
  separator: DecimalSeparator;
}

/** Returns null for text that is not a valid value of the field. */
type FieldParser = (text: string, format: InputFormat) => number | null;

function parseNumber(
  text: string,
  { separator }: InputFormat,
  digits: number,
  maxValue: number,
): number | null {
  const scaledValue = parseDecimal(text, digits, separator);
  return scaledValue === null || scaledValue > maxValue * 10 ** digits
    ? null
    : scaledValue / 10 ** digits;
}

export const parseAmount: FieldParser = (text, { currencyDigits, separator }) => {
  const amountMinor = parseDecimal(text, currencyDigits, separator);
  return amountMinor !== null && amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : null;
};

export const parseOptionalAmount: FieldParser = (text, format) =>
  parseAmount(text.trim() || '0', format);

const parsePositiveAmount: FieldParser = (text, format) => parseAmount(text, format) || null;

export const parseQuantity: FieldParser = (text, format) =>
  parseNumber(text, format, QUANTITY_DIGITS, MAX_QUANTITY) || null;

// A rate is below 1,000, so either separator is a decimal separator.
export const parseTaxRate: FieldParser = (text, format) =>
  parseNumber(
    text.trim().replace(/[.,]/, format.separator) || '0',
    format,
    TAX_RATE_DIGITS,
    MAX_TAX_RATE_PCT,
  );

export function formatAmountInput(amountMinor: number, format: InputFormat): string {
  return formatDecimal(amountMinor, format.currencyDigits, format.separator);
}

export function formatNumberInput(value: number, { separator }: InputFormat): string {
  return String(value).replace('.', separator);
}

export function buildNumberSchema(
  parseField: FieldParser,
  format: InputFormat,
  message: string,
): z.ZodMiniType<number, string> {
  return z.pipe(
    z.transform((text: string) => parseField(text, format)),
    z.custom<number>((value) => value !== null, message) as z.ZodMiniType<number, number | null>,
  );
}

export interface ItemDetails {
  name: string;
  sku: string | null;
  unitPriceMinor: number;
  taxRatePct: number;
}

export type ItemFormValues = Record<keyof ItemDetails, string>;

export function buildItemSchema(format: InputFormat): z.ZodMiniType<ItemDetails, ItemFormValues> {
  return z.object({
    name: requiredTextSchema,
    sku: z.pipe(
      shortTextSchema,
      z.transform((sku) => sku || null),
    ),
    unitPriceMinor: buildNumberSchema(parseAmount, format, 'validation.amount'),
    taxRatePct: buildNumberSchema(parseTaxRate, format, 'validation.taxRate'),
  });
}

export function buildItemFormValues(item: ItemDetails | null, format: InputFormat): ItemFormValues {
  return {
    name: item?.name ?? '',
    sku: item?.sku ?? '',
    unitPriceMinor: item ? formatAmountInput(item.unitPriceMinor, format) : '',
    taxRatePct: item ? formatNumberInput(item.taxRatePct, format) : '',
  };
}

export interface PaymentDetails {
  amountMinor: number;
  method: (typeof MANUAL_PAYMENT_METHODS)[number];
  reference: string;
}

type PaymentFormValues = Omit<PaymentDetails, 'amountMinor'> & { amountMinor: string };

export function buildPaymentSchema(
  format: InputFormat,
): z.ZodMiniType<PaymentDetails, PaymentFormValues> {
  return z.object({
    amountMinor: buildNumberSchema(parsePositiveAmount, format, 'validation.positiveAmount'),
    method: z.enum(MANUAL_PAYMENT_METHODS),
    reference: shortTextSchema,
  });
}
