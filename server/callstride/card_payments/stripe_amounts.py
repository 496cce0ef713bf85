"""Converts between ISO 4217 minor units and the units of Stripe's API."""

from fractions import Fraction

from callstride.card_payments.gateway import ProcessorError

STRIPE_UNITS_PER_MINOR_UNIT = {"ISK": Fraction(100), "UGX": Fraction(100), "MGA": Fraction(1, 100)}


def convert_to_stripe_amount(amount_minor: int, currency: str) -> int:
    amount = amount_minor * _get_ratio(currency)
    if amount.denominator != 1:
        raise ProcessorError(
            "processor_refused",
            f"amount_minor={amount_minor} is not a whole Stripe unit of currency={currency}",
        )
    return amount.numerator


def convert_from_stripe_amount(amount: int, currency: str) -> int:
    return round(amount / _get_ratio(currency))


def _get_ratio(currency: str) -> Fraction:
    return STRIPE_UNITS_PER_MINOR_UNIT.get(currency.upper(), Fraction(1))
