import json
from dataclasses import astuple
from pathlib import Path

import pytest

from callstride.core.money import format_money, get_currency_digits
from callstride.invoices.totals import calculate_invoice_totals, derive_invoice_status

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors" / "money.json").read_text())


@pytest.mark.parametrize("case", VECTORS["totals"], ids=lambda case: case["name"])
def test_totals_match_the_shared_vectors(case):
    totals = calculate_invoice_totals(case["lines"], case["discountMinor"], case["taxRatePct"])

    assert astuple(totals) == tuple(case["expected"].values())


@pytest.mark.parametrize("case", VECTORS["statuses"])
def test_status_matches_the_shared_vectors(case):
    status = derive_invoice_status(
        is_issued=case["isIssued"],
        is_voided=case["isVoided"],
        total_minor=case["total"],
        paid_minor=case["paid"],
    )

    assert status == case["expected"]


@pytest.mark.parametrize(("digits", "currencies"), VECTORS["currenciesByDigits"].items())
def test_currency_digits_match_the_shared_vectors(digits, currencies):
    assert set(map(get_currency_digits, currencies.split())) == {int(digits)}


@pytest.mark.parametrize(
    ("amount_minor", "currency", "language", "expected"),
    [
        (118080, "USD", "en", "$1,180.80"),
        (2500, "JPY", "en", "¥2,500"),
        (1250, "RSD", "en", "RSD12.50"),
        (1005, "KWD", "en", "KWD1.005"),
        (11880, "EUR", "es", "118,80\N{NO-BREAK SPACE}€"),
    ],
)
def test_money_is_formatted_with_iso_digits(amount_minor, currency, language, expected):
    assert format_money(amount_minor, currency, language) == expected
