import re

from callstride.geocoding.tokens import Segments, remove_last_tokens, split_segments

TRAILING_CODE_PATTERN = re.compile(
    r"""(?:^|\ )(
        \d{5}\ \d{3,4} | \d{3}\ \d{2,4} | \d{2,4}\ \d{3} | \d{4}\ [a-z]{2} | \d{4,9}
        | [a-z]{1,2}\d[a-z\d]? (?:\ ?\d[a-z\d]{2})?
    )$""",
    re.VERBOSE,
)
ZIP_PLUS_FOUR_LENGTH = 9


def extract_postal_code(segments: Segments) -> tuple[Segments, tuple[str, ...]]:
    """Remove a trailing postal code. Return its full key, then the key of its wider area.

    Reference data has only the first part of a ZIP+4, British or Canadian code.
    """
    match = TRAILING_CODE_PATTERN.search(" ".join(segments[-1][-2:])) if segments else None
    if not match:
        return segments, ()
    parts = match[1].split()
    full_key = "".join(parts)
    if len(full_key) == ZIP_PLUS_FOUR_LENGTH:
        area_key = full_key[:5]
    elif full_key[0].isalpha() and len(full_key) > 4:
        area_key = full_key[:-3]
    else:
        area_key = parts[0]
    return remove_last_tokens(segments, len(parts)), (full_key, area_key)


def build_area_key(postal_code: str) -> str:
    _, keys = extract_postal_code(split_segments(postal_code))
    return keys[-1] if keys else ""
