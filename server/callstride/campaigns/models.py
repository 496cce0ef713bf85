from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index

DialMode = Literal["sweep", "prospecting", "fastdial"]
CampaignStatus = Literal["draft", "active", "paused", "completed"]


class Campaign(SyncedModel):
    __tablename__ = "campaigns"
    __table_args__ = (build_sync_index(),)

    owner_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    list_id: Mapped[UUID | None]
    # Set instead of list_id to call the contacts that another campaign did not reach.
    source_campaign_id: Mapped[UUID | None]
    mode: Mapped[DialMode]
    answer_template_id: Mapped[UUID | None]
    no_answer_template_id: Mapped[UUID | None]
    call_script: Mapped[str] = mapped_column(default="")
    status: Mapped[CampaignStatus] = mapped_column(default="draft")
    queue: Mapped[list[UUID]] = mapped_column(default=[])
    cursor: Mapped[int] = mapped_column(default=0)
    # Maps each exclusion reason to the number of contacts omitted from the queue at start.
    exclusion_counts: Mapped[dict[str, Any]] = mapped_column(default={})
    created_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
