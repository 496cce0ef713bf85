from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from callstride.campaigns.models import CampaignStatus, DialMode
from callstride.core.schemas import (
    MAX_SAFE_INTEGER,
    ApiSchema,
    LongText,
    RequiredText,
    SyncedRecord,
    Timestamp,
)

MAX_QUEUE_LENGTH = 10_000

ExclusionReason = Literal["dnc", "not_callable", "other_owner", "already_contacted"]
ContactCount = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class CampaignFields(ApiSchema):
    owner_id: UUID
    name: RequiredText
    list_id: UUID | None = None
    source_campaign_id: UUID | None = None
    mode: DialMode
    answer_template_id: UUID | None = None
    no_answer_template_id: UUID | None = None
    call_script: LongText = ""
    status: CampaignStatus = "draft"
    queue: list[UUID] = Field(default=[], max_length=MAX_QUEUE_LENGTH)
    cursor: int = Field(default=0, ge=0, le=MAX_QUEUE_LENGTH)
    exclusion_counts: dict[ExclusionReason, ContactCount] = Field(default={})
    created_at: Timestamp
    started_at: Timestamp | None = None


class CampaignRecord(SyncedRecord, CampaignFields):
    pass
