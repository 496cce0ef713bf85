from datetime import datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

import phonenumbers
from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from callstride.core.schemas import ApiSchema, ShortText, SyncedRecord
from callstride.core.translations import Language
from callstride.organizations.models import BillingStatus, Industry, MemberRole, MemberStatus

_get_time_zones = cache(available_timezones)


def _validate_country(country: str) -> str:
    if country not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"country={country!r} is not an ISO 3166 alpha-2 code")
    return country


def _validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise ValueError(f"currency={currency!r} is not an ISO 4217 code")
    return currency


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in _get_time_zones():
        raise ValueError(f"time_zone={time_zone!r} is not an IANA time zone")
    return time_zone


CountryCode = Annotated[ShortText, AfterValidator(_validate_country)]
CurrencyCode = Annotated[ShortText, AfterValidator(_validate_currency)]
TimeZoneName = Annotated[ShortText, AfterValidator(_validate_time_zone)]
MinuteOfDay = Annotated[int, Field(ge=0, le=24 * 60)]


class OrganizationFields(ApiSchema):
    name: ShortText
    time_zone: TimeZoneName
    industry: Industry
    postal_address: ShortText
    calling_start_minute: MinuteOfDay
    calling_end_minute: MinuteOfDay


class OrganizationRecord(SyncedRecord, OrganizationFields):
    is_onboarded: bool
    country: str
    currency: str
    seat_count: int
    billing_status: BillingStatus
    trial_ends_at: datetime
    salesforce_connected: bool
    card_payments_enabled: bool


class MemberFields(ApiSchema):
    name: ShortText
    locale: Language


class MemberRecord(SyncedRecord, MemberFields):
    email: str
    role: MemberRole
    status: MemberStatus
    joined_at: datetime | None
