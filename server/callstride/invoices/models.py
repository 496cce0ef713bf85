from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index

InvoiceStatus = Literal["draft", "sent", "partially_paid", "paid", "void"]
PaymentMethod = Literal["card", "cash", "check"]

UNPAID_STATUSES: tuple[InvoiceStatus, ...] = ("sent", "partially_paid")
# Included in indexes, so that the finance report aggregates without reading table rows.
REPORT_COLUMNS = ["status", "contact_id", "total_minor", "paid_minor"]


class Invoice(SyncedModel):
    __tablename__ = "invoices"
    __table_args__ = (
        build_sync_index(),
        sa.UniqueConstraint("org_id", "sequence_number"),
        sa.Index(None, "org_id", "issued_at", postgresql_include=REPORT_COLUMNS),
        sa.Index(
            None,
            "org_id",
            "due_at",
            "sequence_number",
            postgresql_include=REPORT_COLUMNS,
            postgresql_where=sa.text(f"status IN {UNPAID_STATUSES}"),
        ),
    )

    contact_id: Mapped[UUID] = mapped_column(index=True)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    discount_minor: Mapped[int] = mapped_column(default=0)
    tax_rate_pct: Mapped[float] = mapped_column(default=0.0)
    due_at: Mapped[date]
    note: Mapped[str] = mapped_column(default="")
    issued_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]

    subtotal_minor: Mapped[int]
    tax_minor: Mapped[int]
    total_minor: Mapped[int]
    paid_minor: Mapped[int] = mapped_column(default=0)
    status: Mapped[InvoiceStatus] = mapped_column(default="draft")

    # Set once, when the invoice leaves draft.
    sequence_number: Mapped[int | None]
    number: Mapped[str | None]
    customer_name: Mapped[str | None]
    customer_address: Mapped[str | None]
    pay_token: Mapped[str | None] = mapped_column(unique=True)
    payment_link_url: Mapped[str | None]

    @property
    def balance_minor(self) -> int:
        return self.total_minor - self.paid_minor if self.status in UNPAID_STATUSES else 0


class Payment(SyncedModel):
    """Append-only. A correction or refund is a negative row with `reversed_payment_id`."""

    __tablename__ = "payments"
    __table_args__ = (
        build_sync_index(),
        sa.Index(None, "org_id", "at", postgresql_include=["contact_id", "amount_minor"]),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    # Copied from the invoice before commit, so that the payment follows the contact's owner.
    contact_id: Mapped[UUID | None] = mapped_column(index=True)
    # The member credited with the amount. A reversal has the value of the reversed payment.
    rep_id: Mapped[UUID]
    amount_minor: Mapped[int]
    method: Mapped[PaymentMethod]
    reference: Mapped[str] = mapped_column(default="")
    at: Mapped[datetime]
    reversed_payment_id: Mapped[UUID | None]
    external_id: Mapped[str | None] = mapped_column(unique=True)
