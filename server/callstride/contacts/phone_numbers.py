import re
from collections.abc import Iterable

import phonenumbers
from phonenumbers import timezone

E164_PATTERN = re.compile(r"^\+[1-9][0-9]{5,14}$")
# A spreadsheet's scientific notation has lost digits, so the number is unrecoverable.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]e[+-]?[0-9]+$", re.IGNORECASE)
# A non-geographic number, such as a toll-free one, maps to every zone of its country code.
MAX_TIME_ZONE_COUNT = 4


def normalize_phone_number(text: str, country: str) -> str | None:
    """Return the E.164 form of `text`, or None if it is not a complete phone number."""
    if SCIENTIFIC_NOTATION_PATTERN.search(text.strip()):
        return None
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    reason = phonenumbers.is_possible_number_with_reason(number)
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def build_stored_phones(texts: Iterable[str], country: str) -> list[str]:
    """Normalize and deduplicate `texts`.

    Text that cannot be normalized is retained, with a space after a leading plus sign so that
    only callable numbers match E164_PATTERN.
    """
    phones = (
        normalize_phone_number(text, country) or re.sub(r"^\+(?=[0-9]+$)", "+ ", text.strip())
        for text in texts
    )
    return list(dict.fromkeys(filter(None, phones)))


def is_callable(stored_phone: str) -> bool:
    return E164_PATTERN.fullmatch(stored_phone) is not None


def get_time_zones(stored_phones: Iterable[str]) -> list[str]:
    """Return the possible IANA time zones of the first callable number."""
    phone = next(filter(is_callable, stored_phones), None)
    if phone is None:
        return []
    time_zones = timezone.time_zones_for_geographical_number(phonenumbers.parse(phone))
    is_unknown = timezone.UNKNOWN_TIMEZONE in time_zones or len(time_zones) > MAX_TIME_ZONE_COUNT
    return [] if is_unknown else list(time_zones)
