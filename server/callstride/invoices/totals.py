from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from callstride.invoices.models import InvoiceStatus


@dataclass(frozen=True)
class InvoiceTotals:
    subtotal_minor: int
    tax_minor: int
    total_minor: int


def calculate_invoice_totals(
    lines: Iterable[Mapping[str, Any]], discount_minor: int, tax_rate_pct: float
) -> InvoiceTotals:
    """Round each line, then round the tax once. The discount is capped at the subtotal."""
    subtotal_minor = sum(map(calculate_line_amount, lines))
    taxable_minor = max(subtotal_minor - discount_minor, 0)
    tax_minor = _round_half_up(taxable_minor * Decimal(str(tax_rate_pct)) / 100)
    return InvoiceTotals(subtotal_minor, tax_minor, taxable_minor + tax_minor)


def calculate_line_amount(line: Mapping[str, Any]) -> int:
    return _round_half_up(Decimal(str(line["qty"])) * line["unitPriceMinor"])


def derive_invoice_status(
    *, is_issued: bool, is_voided: bool, total_minor: int, paid_minor: int
) -> InvoiceStatus:
    if is_voided:
        return "void"
    if not is_issued:
        return "draft"
    if paid_minor >= total_minor:
        return "paid"
    return "partially_paid" if paid_minor > 0 else "sent"


def _round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))
