"""Amounts are integers in the currency's ISO 4217 minor unit."""

from decimal import Decimal
from typing import Annotated

from babel import Locale
from babel.numbers import parse_pattern
from pydantic import AfterValidator, Field

MAX_AMOUNT_MINOR = 10**13 - 1
DEFAULT_CURRENCY_DIGITS = 2

# Babel and Intl use CLDR's digits, which differ from ISO 4217 and between their versions.
CURRENCIES_BY_DIGITS = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF UYW",
}
CURRENCY_DIGITS = {
    currency: digits
    for digits, currencies in CURRENCIES_BY_DIGITS.items()
    for currency in currencies.split()
}


def get_currency_digits(currency: str) -> int:
    return CURRENCY_DIGITS.get(currency, DEFAULT_CURRENCY_DIGITS)


def format_money(amount_minor: int, currency: str, language: str) -> str:
    digits = get_currency_digits(currency)
    locale = Locale.parse(language)
    pattern = parse_pattern(locale.currency_formats["standard"].pattern)
    pattern.frac_prec = (digits, digits)
    amount = Decimal(amount_minor).scaleb(-digits)
    return str(pattern.apply(amount, locale, currency=currency, currency_digits=False))


def limit_decimals(max_digits: int) -> AfterValidator:
    def validate_decimals(value: float) -> float:
        if round(value, max_digits) != value:
            raise ValueError(f"value={value} has more than max_digits={max_digits} decimals")
        return value

    return AfterValidator(validate_decimals)


AmountMinor = Annotated[int, Field(ge=0, le=MAX_AMOUNT_MINOR)]
TaxRatePct = Annotated[float, Field(ge=0, le=100), limit_decimals(4)]
Quantity = Annotated[float, Field(gt=0, le=1_000_000), limit_decimals(3)]
