import { execFileSync } from 'node:child_process';

import { buildInvoiceFormValues, buildInvoiceSchema, mergeItemTaxRate } from '../invoiceForm';

const FORMAT = { currencyDigits: 2, separator: '.' };
const LINE = { itemId: null, description: 'Installation', qty: '1', unitPriceMinor: '20.00' };
const VALID_VALUES = {
  ...buildInvoiceFormValues({ contactId: 'contact-1' }, FORMAT, '2027-02-24'),
  lines: [LINE],
};

test('parses every number with the decimal comma of the locale', () => {
  const lines = [{ ...LINE, qty: '1,75', unitPriceMinor: '38,46' }];
  const values = { ...VALID_VALUES, lines, discountMinor: '67,31', taxRatePct: '8,875' };

  const details = buildInvoiceSchema({ ...FORMAT, separator: ',' }).parse(values);

  expect(details).toMatchObject({
    lines: [{ qty: 1.75, unitPriceMinor: 3846 }],
    discountMinor: 6731,
    taxRatePct: 8.875,
  });
});

test.each([
  ['contactId', 'chooseCustomer', { contactId: '' }],
  ['lines', 'noLines', { lines: [] }],
  ['lines', 'totalTooLarge', { lines: [{ ...LINE, qty: '1000', unitPriceMinor: '9999999999' }] }],
  ['lines.0.unitPriceMinor', 'amount', { lines: [{ ...LINE, unitPriceMinor: '-5' }] }],
  ['lines.0.qty', 'quantity', { lines: [{ ...LINE, qty: '0' }] }],
  ['lines.0.qty', 'quantity', { lines: [{ ...LINE, qty: '1.0005' }] }],
  ['discountMinor', 'amount', { discountMinor: '-1' }],
  ['discountMinor', 'discount', { discountMinor: '20.01' }],
  ['taxRatePct', 'taxRate', { taxRatePct: '101' }],
  ['taxRatePct', 'chooseTaxRate', { taxRateChoices: [0, 8] }],
])('%s gets the error %s', (path, messageName, fields) => {
  const { error } = buildInvoiceSchema(FORMAT).safeParse({ ...VALID_VALUES, ...fields });

  expect(error.issues.map((issue) => [issue.path.join('.'), issue.message])).toEqual([
    [path, `validation.${messageName}`],
  ]);
});

test.each([
  ['prefills an empty rate', '', [], '8'],
  ['keeps an equal typed rate', '8', [], '8'],
  ['clears a different typed rate', '5', [], ''],
  ['clears the rate of an earlier item', '0', [0], ''],
  ['keeps the choice between the same rates', '0', [0, 8], '0'],
])('adding an item at 8%% %s', (_name, taxRatePct, taxRateChoices, expectedText) => {
  expect(mergeItemTaxRate({ taxRatePct, taxRateChoices }, 8, FORMAT).taxRatePct).toBe(expectedText);
});

// Jest cannot change its own time zone, so the conversions run in a child process.
const DUE_DATE_SCRIPT = `
  const { parseISO } = require('date-fns/parseISO');
  const { buildInvoiceFormValues, buildInvoiceSchema } = require('./src/domain/invoiceForm');
  const { formatCalendarDate } = require('./src/domain/periods');
  let [values, format] = JSON.parse(process.argv[1]);
  for (const today of ['2027-02-24', '2027-02-25', '2027-02-26']) {
    const dueAt = formatCalendarDate(parseISO(values.dueAt));
    const details = buildInvoiceSchema(format).parse({ ...values, dueAt });
    values = buildInvoiceFormValues(details, format, today);
  }
  process.stdout.write(values.dueAt);
`;

test.each(['Pacific/Pitcairn', 'Pacific/Tongatapu'])(
  'a due date saved three times in %s is unchanged',
  (timeZone) => {
    const args = ['-r', 'tsx/cjs', '-e', DUE_DATE_SCRIPT, JSON.stringify([VALID_VALUES, FORMAT])];

    const dueAt = execFileSync(process.execPath, args, { env: { TZ: timeZone }, encoding: 'utf8' });

    expect(dueAt).toBe('2027-03-10');
  },
);
