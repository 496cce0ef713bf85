import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

import phonenumbers
from phonenumbers import timezone

E164_PATTERN = re.compile(r"^\+[1-9][0-9]{5,14}$")
# A spreadsheet's scientific notation has lost digits, so the number is unrecoverable.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]e[+-]?[0-9]+$", re.IGNORECASE)
# Rewrites spellings before parsing. The app applies the same table.
TEXT_REPLACEMENTS = [
    # Text direction marks, which surround a number copied from an address book.
    (re.compile(r"[\u200e\u200f\u202a-\u202e\u2066-\u2069]"), ""),
    # RFC 3966 parameters.
    (re.compile(r"(?i)^(?:tel:)?([^+;]*)((?:;[^;]*)*?);phone-context=(\+[^;]*)"), r"\3 \1\2"),
    (re.compile(r"(?i);(?!ext=)[a-z-]+=[^;]*"), ""),
    # A plus sign before another one or before an international dialing prefix.
    (re.compile(r"^\+\s*(?=[+0])"), ""),
    # A number that was exported as a float.
    (re.compile(r"^(\d{7,15})\.0$"), r"\1"),
    # French and Portuguese extension labels, and a second extension.
    (re.compile(r"(?i)\b(?:poste|ramal)\b"), "ext"),
    (re.compile(r"/ ?x.*"), ""),
]
# Excludes a label before or after the number.
NUMBER_PATTERN = re.compile(r"[+\d].*[\d#]", re.DOTALL)
# A non-geographic number, such as a toll-free one, maps to every zone of its country code.
MAX_TIME_ZONE_COUNT = 4


# Parsing is slow, and a Salesforce sync normalizes each number of a page several times.
@lru_cache(maxsize=10_000)
def normalize_phone_number(text: str, country: str) -> str | None:
    """Return the E.164 form of `text`, or None if it is not a complete phone number."""
    text = unicodedata.normalize("NFKC", text).strip()
    for pattern, replacement in TEXT_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    match = NUMBER_PATTERN.search(text)
    # phonenumbers converts letters to keypad digits, which would turn a remark into a number.
    if not match or phonenumbers.is_alpha_number(match[0]):
        return None
    if SCIENTIFIC_NOTATION_PATTERN.search(text):
        return None
    try:
        number = phonenumbers.parse(match[0], country)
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
