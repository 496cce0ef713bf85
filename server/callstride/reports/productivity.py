from dataclasses import dataclass
from uuid import UUID

import sqlalchemy as sa

from callstride.activities.entities import ACTIVITY
from callstride.activities.models import IS_NOT_BLOCKED, Activity, ActivityType
from callstride.contacts.entities import CONTACT
from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.organizations.models import Member
from callstride.reports.periods import PeriodQuery
from callstride.sync.visibility import build_visibility_filter

NON_WORK_TYPES: list[ActivityType] = ["import", "create"]


@dataclass(frozen=True)
class Productivity:
    assigned_count: int = 0
    worked_count: int = 0


def build_activity_filter(
    viewer: Member, period: PeriodQuery, rep_id: UUID | None
) -> sa.ColumnElement[bool]:
    """Match the activities that a report counts. A `rep_id` of None selects every member."""
    return sa.and_(
        build_visibility_filter(ACTIVITY, viewer),
        period.build_time_filter(Activity.at, viewer.organization.time_zone),
        IS_NOT_BLOCKED,
        Activity.rep_id == rep_id if rep_id else sa.true(),
    )


def calculate_productivity(
    viewer: Member, period: PeriodQuery, rep_id: UUID | None = None
) -> dict[UUID, Productivity]:
    """Count each owner's contacts, and those that the owner worked on during `period`.

    A member who owns no contact has no entry.
    """
    worked = (
        sa.select(Activity.rep_id, Activity.contact_id)
        .where(build_activity_filter(viewer, period, rep_id), Activity.type.not_in(NON_WORK_TYPES))
        .distinct()
        .subquery()
    )
    query = (
        sa.select(Contact.owner_id, sa.func.count(), sa.func.count(worked.c.contact_id))
        .outerjoin(
            worked, (worked.c.contact_id == Contact.id) & (worked.c.rep_id == Contact.owner_id)
        )
        .where(build_visibility_filter(CONTACT, viewer), ~Contact.deleted)
        .where(Contact.owner_id == rep_id if rep_id else sa.true())
        .group_by(Contact.owner_id)
    )
    return {
        owner_id: Productivity(assigned_count, worked_count)
        for owner_id, assigned_count, worked_count in db.session.execute(query)
    }
