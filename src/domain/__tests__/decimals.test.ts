import fc from 'fast-check';

import { formatDecimal, getDecimalSeparator, parseDecimal } from '../decimals';
import { MAX_AMOUNT_MINOR } from '../money';

test.each([
  ['en', '50', 2, 5000],
  ['en', ' 1.15 ', 2, 115],
  ['en', '.5', 2, 50],
  ['en', '1,234.56', 2, 123456],
  ['en', '2,500', 0, 2500],
  ['en', '12,5', 2, 1250],
  ['es', '12,5', 2, 1250],
  ['es', '12.50', 2, 1250],
  ['de', '1.234', 2, 123400],
  ['de', '1,234', 3, 1234],
  ['ar-EG', '١٢٫٥', 2, 1250],
  ['ja', '２５００', 0, 2500],
])('in %s, %j with %i digits is %i', (locale, text, digits, expected) => {
  expect(parseDecimal(text, digits, getDecimalSeparator(locale))).toBe(expected);
});

test.each([
  ['', 2],
  ['.', 2],
  ['-5', 2],
  ['1e3', 2],
  ['1.2.3', 2],
  ['1.005', 2],
  ['25.5', 0],
  ['1,250', 3],
])('%j with %i digits is refused', (text, digits) => {
  expect(parseDecimal(text, digits, '.')).toBeNull();
});

test('a formatted amount parses to the same value', () => {
  const roundTrip = fc.property(
    fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
    fc.constantFrom(0, 2, 3, 4),
    fc.constantFrom('.', ','),
    (amountMinor, digits, separator) => {
      const text = formatDecimal(amountMinor, digits, separator);

      expect(parseDecimal(text, digits, separator)).toBe(amountMinor);
    },
  );

  fc.assert(roundTrip);
});
