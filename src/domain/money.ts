// Amounts are integers in the currency's ISO 4217 minor unit.

export const MAX_AMOUNT_MINOR = 10 ** 13 - 1;

const DEFAULT_CURRENCY_DIGITS = 2;

// Intl uses CLDR's digits, which differ from ISO 4217 and between devices.
const CURRENCIES_BY_DIGITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};
const CURRENCY_DIGITS = new Map(
  Object.entries(CURRENCIES_BY_DIGITS).flatMap(([digits, currencies]) =>
    currencies.split(' ').map((currency) => [currency, Number(digits)] as const),
  ),
);

export function getCurrencyDigits(currency: string): number {
  return CURRENCY_DIGITS.get(currency) ?? DEFAULT_CURRENCY_DIGITS;
}

/** For display only. Arithmetic stays in minor units. */
export function convertToMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getCurrencyDigits(currency);
}
