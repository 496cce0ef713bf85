from collections.abc import Sequence
from dataclasses import asdict
from http import HTTPStatus

from callstride.core.bulk import RowValues
from callstride.core.errors import ApiError
from callstride.core.money import MAX_AMOUNT_MINOR
from callstride.invoices.ledger import recalculate_invoices
from callstride.invoices.totals import calculate_invoice_totals
from callstride.sync.entity import Change, PushRules

FROZEN_COLUMNS = ("lines", "discount_minor", "tax_rate_pct", "due_at", "note", "deleted")
WRITE_ONCE_COLUMNS = ("issued_at", "voided_at")


class InvoiceRules(PushRules):
    def prepare_change(self, change: Change) -> None:
        for column_name in WRITE_ONCE_COLUMNS:
            timestamp = (change.previous or {}).get(column_name) or change.current[column_name]
            change.current[column_name] = timestamp and min(timestamp, self.context.now)
        _check_transition(change)
        _set_totals(change.current)

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        invoice_ids = [change.current["id"] for change in changes]
        recalculate_invoices(invoice_ids, self.context.sync_version)


def _check_transition(change: Change) -> None:
    previous = change.previous
    if previous is None:
        return
    if previous["issued_at"] and any(map(change.has_changed, FROZEN_COLUMNS)):
        raise ApiError(
            HTTPStatus.CONFLICT, "invoice_frozen", f"invoice_id={previous['id']} is not a draft"
        )
    if change.has_changed("voided_at") and previous["paid_minor"] != 0:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "invoice_has_payments",
            f"invoice_id={previous['id']} has paid_minor={previous['paid_minor']}",
        )


def _set_totals(row: RowValues) -> None:
    discount_minor = row["discount_minor"]
    totals = calculate_invoice_totals(row["lines"], discount_minor, row["tax_rate_pct"])
    if discount_minor > totals.subtotal_minor:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "discount_exceeds_subtotal",
            f"discount_minor={discount_minor} exceeds subtotal_minor={totals.subtotal_minor}",
        )
    if max(totals.subtotal_minor, totals.total_minor) > MAX_AMOUNT_MINOR:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "invalid_input",
            f"{totals} exceeds MAX_AMOUNT_MINOR={MAX_AMOUNT_MINOR}",
        )
    row.update(asdict(totals))
