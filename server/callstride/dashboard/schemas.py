from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from callstride.activities.schemas import ActivityRecord
from callstride.auth.schemas import Account
from callstride.campaigns.models import CampaignStatus, DialMode
from callstride.check_ins.schemas import CheckInRecord
from callstride.contacts.models import Stage
from callstride.contacts.schemas import ContactDetails, ContactRecord
from callstride.core.schemas import ApiSchema, RequiredText, ShortText
from callstride.organizations.schemas import MemberRecord
from callstride.reports.periods import PeriodQuery

MAX_IMPORT_ROW_COUNT = 5000


class DashboardSession(Account):
    members: list[MemberRecord]
    is_read_only: bool
    google_maps_key: str | None


class ContactQuery(ApiSchema):
    terms: ShortText = Field(default="", description="Normalized search terms, space-separated")
    stage: Stage | None = None
    owner_id: UUID | None = None
    tag: ShortText | None = None
    import_id: UUID | None = None


class ContactPageQuery(ContactQuery):
    sort: Literal["name", "company", "stage", "lastCalledAt", "createdAt"] = "name"
    is_descending: bool = False
    page_index: int = Field(default=0, ge=0, le=1_000_000)
    page_size: int = Field(default=50, ge=1, le=200)


class ContactRow(ContactRecord):
    is_blocked: bool


class ContactPage(ApiSchema):
    contacts: list[ContactRow]
    total_count: int


class ContactExport(ApiSchema):
    contacts: list[ContactDetails]


class ContactIds(ApiSchema):
    contact_ids: list[UUID]


class ContactTags(ApiSchema):
    tags: list[str]


class ImportRequest(ApiSchema):
    file_name: ShortText
    list_name: RequiredText | None = None
    contacts: Annotated[list[ContactDetails], Field(max_length=MAX_IMPORT_ROW_COUNT)]


class ImportResult(ApiSchema):
    import_id: UUID
    duplicate_keys: list[str | None] = Field(
        description="Per contact: null if imported, else the phone or email that matched,"
        " or an empty string if an earlier import of the same rows created it"
    )


class FeedEntry(ActivityRecord):
    contact_name: str | None


class ActivityFeed(ApiSchema):
    activities: list[FeedEntry]


class CampaignProgress(ApiSchema):
    id: UUID
    name: str
    owner_id: UUID
    mode: DialMode
    status: CampaignStatus
    cursor: int
    queue_length: int


class CampaignProgressList(ApiSchema):
    campaigns: list[CampaignProgress]


class CheckInQuery(PeriodQuery):
    rep_id: UUID | None = None


class CheckInEntry(CheckInRecord):
    contact_name: str | None


class CheckInList(ApiSchema):
    check_ins: list[CheckInEntry]
    has_more: bool
