"""Normalizes typed addresses and reference data alike, so that their keys compare equal."""

import re
from collections.abc import Iterable, Iterator
from unicodedata import normalize

Tokens = tuple[str, ...]
# The comma-separated parts of an address. None is empty.
Segments = tuple[Tokens, ...]

MAX_NAME_TOKEN_COUNT = 6
IGNORED_CHARACTER_PATTERN = re.compile(r"[\u0300-\u036f'’‘`]")
TOKEN_PATTERN = re.compile(r"[^\s!-/:-@\[-_{-~\u2010-\u2015]+")
SEGMENT_SEPARATOR_PATTERN = re.compile(r"[,;\n،、]| - ")
DIGIT_PATTERN = re.compile(r"[0-9]")
NAME_ABBREVIATIONS = {
    "saint": "st",
    "sainte": "ste",
    "fort": "ft",
    "mount": "mt",
    "heights": "hts",
    "junior": "jr",
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
}


def split_tokens(text: str) -> Tokens:
    unaccented_text = IGNORED_CHARACTER_PATTERN.sub("", normalize("NFKD", text).casefold())
    return tuple(TOKEN_PATTERN.findall(unaccented_text))


def split_segments(text: str) -> Segments:
    return tuple(filter(None, map(split_tokens, SEGMENT_SEPARATOR_PATTERN.split(text))))


def join_key(tokens: Iterable[str]) -> str:
    """Join without spaces, so that "McKinney" equals "Mc Kinney"."""
    return "".join([NAME_ABBREVIATIONS.get(token, token) for token in tokens])


def build_key(text: str) -> str:
    return join_key(split_tokens(text))


def has_digit(tokens: Iterable[str]) -> bool:
    return any(map(DIGIT_PATTERN.search, tokens))


def remove_last_tokens(segments: Segments, token_count: int) -> Segments:
    remaining_tokens = segments[-1][:-token_count]
    return (*segments[:-1], remaining_tokens) if remaining_tokens else segments[:-1]


def iterate_trailing_keys(segments: Segments) -> Iterator[tuple[Segments, str]]:
    """Yield (preceding segments, key) for each ending of the last segment, longest first."""
    tokens = segments[-1] if segments else ()
    for token_count in range(min(len(tokens), MAX_NAME_TOKEN_COUNT), 0, -1):
        yield remove_last_tokens(segments, token_count), join_key(tokens[-token_count:])
