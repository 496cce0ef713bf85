from datetime import datetime
from typing import Any, Literal
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.contacts.models import Outcome
from callstride.core.models import SyncedModel, build_sync_index

ActivityType = Literal[
    "call",
    "sms",
    "email",
    "media_sent",
    "note",
    "stage_change",
    "task_done",
    "invoice_sent",
    "payment",
    "check_in",
    "import",
    "export",
    "create",
    "edit",
    "delete",
    "dnc_change",
]

# A literal, because a prepared statement cannot match a bound parameter to a partial index.
IS_NOT_BLOCKED = sa.text("""NOT meta @> '{"blocked": true}'""")


class Activity(SyncedModel):
    __tablename__ = "activities"
    __table_args__ = (
        build_sync_index(),
        sa.Index(None, "contact_id", "at"),
        # Covers the report queries, which therefore read no table rows.
        sa.Index(
            None,
            "org_id",
            "at",
            postgresql_include=["rep_id", "contact_id", "type", "outcome"],
            postgresql_where=IS_NOT_BLOCKED,
        ),
    )

    rep_id: Mapped[UUID]
    contact_id: Mapped[UUID | None]
    campaign_id: Mapped[UUID | None]
    type: Mapped[ActivityType]
    outcome: Mapped[Outcome | None]
    at: Mapped[datetime]
    meta: Mapped[dict[str, Any]] = mapped_column(default={})
