from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import sqlalchemy as sa

from callstride.core.clock import get_current_time
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.messages.models import EmailMessage
from callstride.messages.schemas import EmailQuota
from callstride.organizations.models import Organization


def get_day_start(organization: Organization, day_offset: int = 0) -> datetime:
    time_zone = ZoneInfo(organization.time_zone)
    today = get_current_time().astimezone(time_zone).date()
    return datetime.combine(today + timedelta(days=day_offset), time.min, time_zone)


def get_email_quota(organization: Organization) -> EmailQuota:
    daily_limit = get_settings().daily_email_limit
    is_leased = (EmailMessage.next_attempt_at > get_current_time()) & EmailMessage.reason.is_(None)
    used_count = db.session.execute(
        sa.select(sa.func.count()).where(
            EmailMessage.org_id == organization.id,
            (EmailMessage.sent_at >= get_day_start(organization)) | is_leased,
        )
    ).scalar_one()
    return EmailQuota(daily_limit=daily_limit, remaining_count=max(daily_limit - used_count, 0))
