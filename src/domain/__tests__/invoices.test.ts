import vectors from '../../../test-vectors/money.json';
import { getAxisTicks } from '../finance';
import { calculateInvoiceTotals, deriveInvoiceStatus, getDisplayStatus } from '../invoices';
import { getCurrencyDigits } from '../money';
import { resolvePeriod } from '../periods';

const TIMESTAMP = '2027-03-01T12:00:00.000Z';
const SENT_INVOICE = {
  issuedAt: TIMESTAMP,
  voidedAt: null,
  totalMinor: 100,
  paidMinor: 0,
  dueAt: '2027-03-10',
};

test.each(vectors.totals)('calculateInvoiceTotals $name', ({ expected, ...pricing }) => {
  expect(calculateInvoiceTotals(pricing)).toEqual(expected);
});

test.each(vectors.statuses)('$paid of $total paid is $expected', (vector) => {
  const status = deriveInvoiceStatus({
    issuedAt: vector.isIssued ? TIMESTAMP : null,
    voidedAt: vector.isVoided ? TIMESTAMP : null,
    totalMinor: vector.total,
    paidMinor: vector.paid,
  });

  expect(status).toBe(vector.expected);
});

test.each(Object.entries(vectors.currenciesByDigits))('%s digits: %s', (digits, currencies) => {
  expect(new Set(currencies.split(' ').map(getCurrencyDigits))).toEqual(new Set([Number(digits)]));
});

test.each([
  ['2027-03-11T02:00:00Z', 'sent'],
  ['2027-03-11T06:00:00Z', 'overdue'],
])('at %s, an invoice due 10 March in Chicago is %s', (now, expectedStatus) => {
  const today = resolvePeriod('today', 'America/Chicago', new Date(now)).endDate;

  expect(getDisplayStatus(SENT_INVOICE, today)).toBe(expectedStatus);
});

test.each([
  [{ issuedAt: null }, 'draft'],
  [{ voidedAt: TIMESTAMP }, 'void'],
  [{ paidMinor: 100 }, 'paid'],
  [{ paidMinor: 101 }, 'overpaid'],
  [{ paidMinor: 1, voidedAt: TIMESTAMP }, 'overpaid'],
])('after the due date, %j is shown as %s', (fields, expectedStatus) => {
  expect(getDisplayStatus({ ...SENT_INVOICE, ...fields }, '2027-04-01')).toBe(expectedStatus);
});

test.each([
  [438_000, 'USD', [600_000, 300_000, 0]],
  [40, 'USD', [200, 100, 0]],
  [40, 'JPY', [40, 20, 0]],
])('the chart axis for %i minor units of %s is %j', (paidMinor, currency, expectedTicks) => {
  const bucket = { startDate: '2027-03-01', endDate: '2027-03-01', paidMinor };

  expect(getAxisTicks([bucket], currency)).toEqual(expectedTicks);
});
