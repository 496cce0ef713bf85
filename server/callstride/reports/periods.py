from datetime import date, datetime, time, timedelta
from http import HTTPStatus
from typing import Annotated, Self
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from pydantic import AfterValidator, model_validator

from callstride.core.errors import ApiError
from callstride.core.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP, ApiSchema


def _validate_date(day: date) -> date:
    if not MIN_TIMESTAMP.date() <= day < MAX_TIMESTAMP.date():
        raise ValueError(f"year={day.year} is outside the range 1970 to 2199")
    return day


PeriodDate = Annotated[date, AfterValidator(_validate_date)]


class PeriodQuery(ApiSchema):
    """An inclusive range of calendar dates in the organization's time zone."""

    start_date: PeriodDate
    end_date: PeriodDate

    @model_validator(mode="after")
    def _reject_reversed_period(self) -> Self:
        if self.start_date > self.end_date:
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "reversed_period",
                f"startDate={self.start_date} is after endDate={self.end_date}",
            )
        return self

    def build_time_filter(
        self, column: sa.SQLColumnExpression[datetime | None], time_zone: str
    ) -> sa.ColumnElement[bool]:
        start_time = datetime.combine(self.start_date, time.min, ZoneInfo(time_zone))
        end_time = datetime.combine(self.end_date + timedelta(days=1), time.min, start_time.tzinfo)
        return (column >= start_time) & (column < end_time)
