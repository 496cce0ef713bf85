from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.clock import get_current_time
from callstride.core.models import Model

DeliveryStatus = Literal["queued", "sent", "failed", "skipped"]


class DeliveryState:
    """Columns of a table whose rows `deliver_batch` sends."""

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    status: Mapped[DeliveryStatus] = mapped_column(default="queued")
    # Why the mail is delayed, failed or skipped.
    reason: Mapped[str | None]
    deferral_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]

    def finish_delivery(self, status: DeliveryStatus, reason: str | None = None) -> None:
        self.status = status
        self.reason = reason
        self.sent_at = get_current_time() if status == "sent" else None

    def postpone_delivery(self, reason: str | None, next_attempt_at: datetime) -> None:
        self.reason = reason
        self.next_attempt_at = next_attempt_at


class OutboxEntry(DeliveryState, Model):
    __tablename__ = "outbox_entries"

    org_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("organizations.id", ondelete="CASCADE")
    )
    # A serialized `Mail`.
    content: Mapped[dict[str, Any]]
