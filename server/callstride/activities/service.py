from uuid import UUID

import sqlalchemy as sa

from callstride.activities.entities import ACTIVITY
from callstride.activities.models import Activity
from callstride.activities.schemas import TimelinePage, TimelineQuery
from callstride.core.database import db
from callstride.organizations.models import Member
from callstride.sync.visibility import build_visibility_filter

PAGE_SIZE = 50


def get_timeline_page(member: Member, contact_id: UUID, query: TimelineQuery) -> TimelinePage:
    activities = db.session.scalars(
        sa.select(Activity)
        .where(
            build_visibility_filter(ACTIVITY, member),
            Activity.contact_id == contact_id,
            sa.tuple_(Activity.at, Activity.id) < (query.before, query.before_id),
        )
        .order_by(Activity.at.desc(), Activity.id.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    return TimelinePage(activities=activities[:PAGE_SIZE], has_more=len(activities) > PAGE_SIZE)
