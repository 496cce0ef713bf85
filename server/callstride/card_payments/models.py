from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.card_payments.gateway import CheckoutStatus
from callstride.core.clock import get_current_time
from callstride.core.models import Model


class ProcessorAccount(Model):
    """The organization's own account at the card processor."""

    __tablename__ = "processor_accounts"

    org_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    external_id: Mapped[str] = mapped_column(unique=True)
    is_paused: Mapped[bool] = mapped_column(default=False)


class Checkout(Model):
    """One hosted payment page of the processor, for a fixed amount."""

    __tablename__ = "checkouts"
    __table_args__ = (
        sa.Index(
            "uq_checkouts_open_invoice_id",
            "invoice_id",
            unique=True,
            postgresql_where=sa.text("status = 'open'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    invoice_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("invoices.id", ondelete="CASCADE"), index=True
    )
    account_id: Mapped[str]
    session_id: Mapped[str]
    url: Mapped[str]
    amount_minor: Mapped[int]
    status: Mapped[CheckoutStatus] = mapped_column(default="open")
    refunded_minor: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
