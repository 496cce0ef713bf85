from uuid import UUID

from pydantic import Field

from callstride.activities.models import ActivityType
from callstride.contacts.models import Outcome
from callstride.core.schemas import (
    ApiSchema,
    LongText,
    SafeInteger,
    ShortText,
    SyncedRecord,
    Timestamp,
)

MetaValue = LongText | bool | SafeInteger | float | None


class ActivityFields(ApiSchema):
    contact_id: UUID | None = None
    campaign_id: UUID | None = None
    type: ActivityType
    outcome: Outcome | None = None
    at: Timestamp
    meta: dict[ShortText, MetaValue] = Field(default={}, max_length=20)


class ActivityRecord(SyncedRecord, ActivityFields):
    rep_id: UUID
    # Email delivery can add a key beyond the limit on input.
    meta: dict[ShortText, MetaValue] = Field(default={})


class TimelineQuery(ApiSchema):
    before: Timestamp
    before_id: UUID = Field(default=UUID(int=0), description="Breaks ties between equal times")


class TimelinePage(ApiSchema):
    activities: list[ActivityRecord]
    has_more: bool
