from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.clock import get_current_time
from callstride.core.models import Model

PushKind = Literal["leads_assigned", "invoice_paid"]


class PushMessage(Model):
    """A message that no phone of `member_id` has acknowledged yet."""

    __tablename__ = "push_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[PushKind]
    record_id: Mapped[UUID | None]
    record_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
