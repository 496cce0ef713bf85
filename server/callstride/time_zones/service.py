"""Localized time zone names. Hermes cannot enumerate time zones."""

from functools import cache
from zoneinfo import available_timezones

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location, get_timezone_name

from callstride.core.translations import Language
from callstride.time_zones.schemas import TimeZone, TimeZoneList

WORLD_TERRITORY = "001"


@cache
def list_time_zones(language: Language) -> TimeZoneList:
    locale = Locale.parse(language)
    valid_codes = available_timezones()
    time_zones = [
        TimeZone(
            code=code,
            city=get_timezone_location(code, locale, return_city=True),
            country=locale.territories[territory],
            name=get_timezone_name(code, locale=locale),
        )
        for code, territory in get_global("zone_territories").items()
        if code in valid_codes and territory != WORLD_TERRITORY and not code.startswith("Etc/")
    ]
    return TimeZoneList(time_zones=sorted(time_zones, key=lambda zone: zone.city))
