import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { type ContactIdentity, getFullName } from '@/domain/contacts';
import { TAX_RATE_DIGITS } from '@/domain/invoices';
import { convertToMajorUnits, getCurrencyDigits } from '@/domain/money';
import { type CountryCode, formatPhoneNumber } from '@/domain/phoneNumbers';
import { resolveTimeZone } from '@/domain/timeZones';

import { isolateLeftToRight } from './bidi';

const LATIN_CURRENCY_SYMBOL_PATTERN = /[A-Z]\S*/;

/** A Date, an ISO timestamp, or a `YYYY-MM-DD` calendar date. */
type DateInput = Date | string;

export interface Formatters {
  formatNumber(value: number): string;
  formatPercent(ratio: number): string;
  /** "$1,180.80", in the organization's currency with its ISO 4217 digits. */
  formatMoney(amountMinor: number): string;
  /** "$1,181", for chart axes. */
  formatRoundedMoney(amountMinor: number): string;
  /** "8.875%". */
  formatTaxRate(taxRatePct: number): string;
  /** "Jan 8", with the year if it is not the current one. */
  formatDate(date: DateInput): string;
  /** "Jan 8, 2027". */
  formatDateWithYear(date: DateInput): string;
  /** "Friday, January 8". */
  formatLongDate(date: DateInput): string;
  formatTime(date: DateInput, timeZone?: string): string;
  /** "Today", "Tomorrow", "Yesterday", "3 days ago", or the date. */
  formatRelativeDay(date: DateInput): string;
  /** "Today, 11:30 AM". */
  formatDateTime(date: DateInput): string;
  /** "about 2 min". */
  formatApproximateDuration(seconds: number): string;
  formatPhone(storedPhone: string): string;
  formatContactName(contact: ContactIdentity): string;
}

// Constructing an Intl formatter takes milliseconds on Hermes.
const currencyFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

function formatDateParts(
  locale: string,
  date: DateInput,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = locale + JSON.stringify(options);
  const dateFormat = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat.format(parseDate(date));
}

function formatCurrency(
  locale: string,
  amountMinor: number,
  currency: string,
  digits: number,
): string {
  const cacheKey = locale + currency + digits;
  const currencyFormat =
    currencyFormats.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  currencyFormats.set(cacheKey, currencyFormat);
  return currencyFormat
    .format(convertToMajorUnits(amountMinor, currency))
    .replace(LATIN_CURRENCY_SYMBOL_PATTERN, isolateLeftToRight);
}

export function createFormatters(
  t: TFunction,
  locale: string,
  country: CountryCode,
  currency: string,
): Formatters {
  function formatDate(date: DateInput): string {
    const year = isThisYear(parseDate(date)) ? undefined : 'numeric';
    return formatDateParts(locale, date, { year, month: 'short', day: 'numeric' });
  }

  function formatTime(date: DateInput, timeZone?: string): string {
    return formatDateParts(locale, date, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: timeZone && resolveTimeZone(timeZone),
    });
  }

  function formatRelativeDay(date: DateInput): string {
    const elapsedDays = differenceInCalendarDays(new Date(), parseDate(date));
    if (elapsedDays === -1) return t('time.tomorrow');
    if (elapsedDays === 0) return t('time.today');
    if (elapsedDays === 1) return t('time.yesterday');
    if (elapsedDays > 1 && elapsedDays < 7) return t('time.daysAgo', { count: elapsedDays });
    return formatDate(date);
  }

  function formatPhone(storedPhone: string): string {
    return isolateLeftToRight(formatPhoneNumber(storedPhone, country));
  }

  return {
    formatNumber: (value) => value.toLocaleString(locale),
    formatPercent: (ratio) => ratio.toLocaleString(locale, { style: 'percent' }),
    formatMoney: (amountMinor) =>
      formatCurrency(locale, amountMinor, currency, getCurrencyDigits(currency)),
    formatRoundedMoney: (amountMinor) => formatCurrency(locale, amountMinor, currency, 0),
    formatTaxRate: (taxRatePct) =>
      (taxRatePct / 100).toLocaleString(locale, {
        style: 'percent',
        maximumFractionDigits: TAX_RATE_DIGITS,
      }),
    formatDate,
    formatDateWithYear: (date) =>
      formatDateParts(locale, date, { year: 'numeric', month: 'short', day: 'numeric' }),
    formatLongDate: (date) =>
      formatDateParts(locale, date, { weekday: 'long', month: 'long', day: 'numeric' }),
    formatTime,
    formatRelativeDay,
    formatDateTime: (date) =>
      t('time.dayAndTime', { day: formatRelativeDay(date), time: formatTime(date) }),
    formatApproximateDuration: (seconds) =>
      seconds < 60
        ? t('time.aboutSeconds', { seconds: Math.max(seconds, 1) })
        : t('time.aboutMinutes', { minutes: Math.round(seconds / 60) }),
    formatPhone,
    formatContactName: (contact) => getFullName(contact) || formatPhone(contact.phones[0] ?? ''),
  };
}
