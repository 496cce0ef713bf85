from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.core.bulk import RowValues, match_ids
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.invoices.ledger import recalculate_invoices
from callstride.invoices.models import Invoice, Payment
from callstride.sync.entity import Change, Op, PushContext, PushRules


class PaymentRules(PushRules):
    """Accepts every positive payment, even one that overpays or follows a void."""

    def __init__(self, context: PushContext, ops: Sequence[Op]) -> None:
        super().__init__(context, ops)
        invoice_ids = (op.values["invoice_id"] for op in ops if "invoice_id" in op.values)
        query = sa.select(Payment.__table__).where(match_ids(Payment.invoice_id, invoice_ids))
        self._payments: dict[UUID, RowValues] = {
            row["id"]: dict(row) for row in db.session.execute(query).mappings()
        }

    def prepare_change(self, change: Change) -> None:
        payment = change.current
        if payment["reversed_payment_id"]:
            payment["rep_id"] = self._get_reversed_payment(payment)["rep_id"]
        elif payment["amount_minor"] <= 0:
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "invalid_input",
                f"amount_minor={payment['amount_minor']} is not positive",
            )
        payment["at"] = min(payment["at"], self.context.now)
        self._payments[payment["id"]] = payment

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        payments = [change.current for change in changes]
        db.session.execute(
            sa.update(Payment.__table__)
            .where(match_ids(Payment.id, (payment["id"] for payment in payments)))
            .where(Payment.invoice_id == Invoice.id)
            .values(contact_id=Invoice.contact_id)
        )
        invoice_ids = {payment["invoice_id"] for payment in payments}
        recalculate_invoices(invoice_ids, self.context.sync_version)

    def _get_reversed_payment(self, reversal: RowValues) -> RowValues:
        payment_id = reversal["reversed_payment_id"]
        if not self.context.member.is_manager:
            raise ApiError(HTTPStatus.FORBIDDEN, "forbidden", "role=rep may not reverse a payment")
        payment = self._payments.get(payment_id)
        if payment is None or not _is_exact_reversal(reversal, payment):
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "invalid_input",
                f"invoice_id, method or amount_minor does not reverse payment_id={payment_id}",
            )
        if any(row["reversed_payment_id"] == payment_id for row in self._payments.values()):
            raise ApiError(
                HTTPStatus.CONFLICT,
                "payment_already_reversed",
                f"payment_id={payment_id} already has a reversal",
            )
        return payment


def _is_exact_reversal(reversal: RowValues, payment: RowValues) -> bool:
    return bool(
        reversal["invoice_id"] == payment["invoice_id"]
        and reversal["method"] == payment["method"]
        and -reversal["amount_minor"] == payment["amount_minor"] > 0
    )
