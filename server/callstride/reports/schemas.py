from uuid import UUID

from pydantic import Field

from callstride.activities.models import ActivityType
from callstride.contacts.models import Outcome
from callstride.core.schemas import ApiSchema
from callstride.reports.periods import PeriodQuery


class ActivityReportQuery(PeriodQuery):
    rep_id: UUID | None = Field(default=None, description="A rep may pass only their own id")


class RepFigures(ApiSchema):
    rep_id: UUID
    name: str
    assigned_count: int
    worked_count: int
    call_count: int
    connected_count: int
    check_in_count: int


class ActivityReport(ApiSchema):
    outcome_counts: dict[Outcome, int]
    activity_counts: dict[ActivityType, int]
    reps: list[RepFigures]
