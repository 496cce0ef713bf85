"""Queries for the activity feed, campaign progress and check-ins."""

import sqlalchemy as sa

from callstride.activities.entities import ACTIVITY
from callstride.activities.models import Activity
from callstride.campaigns.entities import CAMPAIGN
from callstride.campaigns.models import Campaign
from callstride.check_ins.entities import CHECK_IN
from callstride.check_ins.models import CheckIn
from callstride.contacts.models import Contact
from callstride.contacts.names import DISPLAY_NAME
from callstride.core.database import db
from callstride.dashboard.schemas import (
    ActivityFeed,
    CampaignProgressList,
    CheckInList,
    CheckInQuery,
)
from callstride.organizations.models import Member
from callstride.sync.serialization import get_record_columns
from callstride.sync.visibility import build_visibility_filter

FEED_LENGTH = 30
MAX_CAMPAIGN_COUNT = 50
MAX_CHECK_IN_COUNT = 1000

CONTACT_NAME = DISPLAY_NAME.label("contact_name")


def get_activity_feed(manager: Member) -> ActivityFeed:
    rows = db.session.execute(
        sa.select(*get_record_columns(ACTIVITY), CONTACT_NAME)
        .outerjoin(Contact, (Contact.id == Activity.contact_id) & ~Contact.deleted)
        .where(build_visibility_filter(ACTIVITY, manager))
        .order_by(Activity.at.desc())
        .limit(FEED_LENGTH)
    )
    return ActivityFeed(activities=rows.all())


def list_running_campaigns(manager: Member) -> CampaignProgressList:
    rows = db.session.execute(
        sa.select(
            Campaign.id,
            Campaign.name,
            Campaign.owner_id,
            Campaign.mode,
            Campaign.status,
            Campaign.cursor,
            sa.func.cardinality(Campaign.queue).label("queue_length"),
        )
        .where(
            build_visibility_filter(CAMPAIGN, manager),
            Campaign.status.in_(["active", "paused"]),
            ~Campaign.deleted,
        )
        .order_by(Campaign.status, Campaign.created_at.desc(), Campaign.id)
        .limit(MAX_CAMPAIGN_COUNT)
    )
    return CampaignProgressList(campaigns=rows.all())


def list_check_ins(manager: Member, query: CheckInQuery) -> CheckInList:
    rows = db.session.execute(
        sa.select(*get_record_columns(CHECK_IN), CONTACT_NAME)
        .outerjoin(Contact, (Contact.id == CheckIn.contact_id) & ~Contact.deleted)
        .where(
            build_visibility_filter(CHECK_IN, manager),
            query.build_time_filter(CheckIn.at, manager.organization.time_zone),
            CheckIn.rep_id == query.rep_id if query.rep_id else sa.true(),
        )
        .order_by(CheckIn.at.desc())
        .limit(MAX_CHECK_IN_COUNT + 1)
    ).all()
    return CheckInList(check_ins=rows[:MAX_CHECK_IN_COUNT], has_more=len(rows) > MAX_CHECK_IN_COUNT)
