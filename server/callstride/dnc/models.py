from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index


class DncEntry(SyncedModel):
    """One member's opt-out of a number. A number is blocked while it has any entry."""

    __tablename__ = "dnc_entries"
    __table_args__ = (build_sync_index(), sa.Index(None, "org_id", "phone"))

    phone: Mapped[str]
    reason: Mapped[str] = mapped_column(default="")
    added_by: Mapped[UUID]
    added_at: Mapped[datetime]
