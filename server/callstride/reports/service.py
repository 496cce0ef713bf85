from collections import Counter, defaultdict
from dataclasses import dataclass, field
from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.activities.models import Activity, ActivityType
from callstride.contacts.models import Outcome
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member
from callstride.reports.periods import PeriodQuery
from callstride.reports.productivity import (
    Productivity,
    build_activity_filter,
    calculate_productivity,
)
from callstride.reports.schemas import ActivityReport, ActivityReportQuery, RepFigures


@dataclass(frozen=True)
class ActivityCounts:
    by_type: Counter[ActivityType] = field(default_factory=Counter)
    by_outcome: Counter[Outcome] = field(default_factory=Counter)


def build_activity_report(viewer: Member, query: ActivityReportQuery) -> ActivityReport:
    rep_id = _authorize_rep_filter(viewer, query.rep_id)
    counts = _count_activities(viewer, query, rep_id)
    productivity = calculate_productivity(viewer, query, rep_id)
    members = db.session.scalars(
        sa.select(Member)
        .where(Member.org_id == viewer.org_id, Member.id == rep_id if rep_id else sa.true())
        .where((Member.status == "active") | Member.id.in_([*counts, *productivity]))
        .order_by(Member.name, Member.id)
    )
    return ActivityReport(
        outcome_counts=sum((count.by_outcome for count in counts.values()), Counter[Outcome]()),
        activity_counts=sum((count.by_type for count in counts.values()), Counter[ActivityType]()),
        reps=[
            _build_rep_figures(
                member, counts[member.id], productivity.get(member.id, Productivity())
            )
            for member in members
        ],
    )


def _authorize_rep_filter(viewer: Member, rep_id: UUID | None) -> UUID | None:
    if viewer.is_manager:
        return rep_id
    if rep_id not in (None, viewer.id):
        raise ApiError(HTTPStatus.FORBIDDEN, "forbidden", f"role=rep may not read repId={rep_id}")
    return viewer.id


def _count_activities(
    viewer: Member, period: PeriodQuery, rep_id: UUID | None
) -> defaultdict[UUID, ActivityCounts]:
    query = (
        sa.select(Activity.rep_id, Activity.type, Activity.outcome, sa.func.count())
        .where(build_activity_filter(viewer, period, rep_id))
        .group_by(Activity.rep_id, Activity.type, Activity.outcome)
    )
    counts: defaultdict[UUID, ActivityCounts] = defaultdict(ActivityCounts)
    for author_id, activity_type, outcome, row_count in db.session.execute(query):
        counts[author_id].by_type[activity_type] += row_count
        if activity_type == "call" and outcome:
            counts[author_id].by_outcome[outcome] += row_count
    return counts


def _build_rep_figures(
    member: Member, counts: ActivityCounts, productivity: Productivity
) -> RepFigures:
    return RepFigures(
        rep_id=member.id,
        name=member.name or member.email,
        assigned_count=productivity.assigned_count,
        worked_count=productivity.worked_count,
        call_count=counts.by_outcome.total(),
        connected_count=counts.by_outcome["connected"],
        check_in_count=counts.by_type["check_in"],
    )
