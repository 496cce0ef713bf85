from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from callstride.finance.schemas import FinanceBucket
from callstride.reports.periods import PeriodQuery

MAX_DAYS_FOR_DAILY_BUCKETS = 31
MAX_DAYS_FOR_WEEKLY_BUCKETS = 126
MAX_DAYS_FOR_MONTHLY_BUCKETS = 915


def build_buckets(period: PeriodQuery) -> list[FinanceBucket]:
    day_count = (period.end_date - period.start_date).days + 1
    days = (period.start_date + timedelta(days=offset) for offset in range(1, day_count))
    start_dates = [period.start_date, *(day for day in days if _is_bucket_start(day, day_count))]
    end_dates = [*(day - timedelta(days=1) for day in start_dates[1:]), period.end_date]
    return [
        FinanceBucket(start_date=start_date, end_date=end_date)
        for start_date, end_date in zip(start_dates, end_dates, strict=True)
    ]


def build_bucket_index(
    column: sa.SQLColumnExpression[datetime | None], buckets: list[FinanceBucket], time_zone: str
) -> sa.Label[int]:
    """Build the index in `buckets` of a timestamp, without a time zone conversion per row."""
    start_times = [
        datetime.combine(bucket.start_date, time.min, ZoneInfo(time_zone)) for bucket in buckets
    ]
    thresholds = sa.literal(start_times, ARRAY(sa.DateTime(timezone=True)))
    return (sa.func.width_bucket(column, thresholds) - 1).label("bucket_index")


def _is_bucket_start(day: date, day_count: int) -> bool:
    if day_count <= MAX_DAYS_FOR_DAILY_BUCKETS:
        return True
    if day_count <= MAX_DAYS_FOR_WEEKLY_BUCKETS:
        return day.weekday() == 0
    return day.day == 1 and (day_count <= MAX_DAYS_FOR_MONTHLY_BUCKETS or day.month == 1)
