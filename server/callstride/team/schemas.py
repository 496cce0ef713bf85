from datetime import datetime
from uuid import UUID

from pydantic import Field

from callstride.check_ins.schemas import CheckInRecord
from callstride.core.schemas import ApiSchema, NormalizedEmail, ShortText
from callstride.organizations.schemas import MemberRecord

MAX_ASSIGNMENT_CONTACT_COUNT = 10_000
MAX_ASSIGNMENT_REP_COUNT = 500


class TeamMember(MemberRecord):
    invited_at: datetime | None
    last_synced_at: datetime | None
    assigned_count: int
    worked_count: int = Field(description="Assigned contacts worked during the period")
    last_check_in: CheckInRecord | None


class TeamOverview(ApiSchema):
    members: list[TeamMember]


class InvitationRequest(ApiSchema):
    email: NormalizedEmail


class AssignmentRequest(ApiSchema):
    contact_ids: list[UUID] = Field(min_length=1, max_length=MAX_ASSIGNMENT_CONTACT_COUNT)
    rep_ids: list[UUID] = Field(
        min_length=1,
        max_length=MAX_ASSIGNMENT_REP_COUNT,
        description="Contacts are distributed round-robin, in the order of both lists",
    )


class AssignmentResult(ApiSchema):
    assigned_count: int
    skipped_count: int = Field(description="Contacts that are deleted or unknown")


class AccountDeletionRequest(ApiSchema):
    organization_name: ShortText | None = Field(
        default=None, description="Required of the last manager, whose organization is deleted too"
    )
