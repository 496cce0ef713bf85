"""Splits an address from its end: country, postal code, region, town, street.

Text alone is ambiguous ("Ct" is Court or Connecticut), so each function yields every plausible
parse, best first. `localities` selects the first that the reference data confirms.
"""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from math import inf

from callstride.geocoding.areas import get_countries_by_key, get_region_names, get_regions_by_key
from callstride.geocoding.postal_codes import extract_postal_code
from callstride.geocoding.streets import STREET_ENDINGS
from callstride.geocoding.tokens import (
    Segments,
    Tokens,
    has_digit,
    iterate_trailing_keys,
    remove_last_tokens,
)

LARGE_TOWN_POPULATION = 100_000
CITY_STATES = {"GI", "HK", "MC", "MO", "SG"}


@dataclass(frozen=True, slots=True)
class TownCandidate:
    name_key: str
    street_segments: Segments
    postal_code_keys: tuple[str, ...]
    # False if the name could be the end of the street, as in "12 Sam Houston".
    is_delimited: bool = True
    # True if only a word such as "St" delimits the name, which may then continue the street.
    is_inferred: bool = False


@dataclass(frozen=True, slots=True, kw_only=True)
class ParsedAddress:
    country: str
    # The text before the region, postal code and country.
    segments: Segments
    is_country_stated: bool = False
    region: str = ""
    is_region_certain: bool = False
    postal_code_keys: tuple[str, ...] = ()
    requires_town: bool = False
    # A smaller town matches only if the postal code confirms it.
    min_town_population: float = 0


def parse_address(address: Segments, city: Segments, home_country: str) -> Iterator[ParsedAddress]:
    """An address with its own town and its region or postal code takes precedence over `city`."""
    if city:
        for parsed in _parse_country(address, home_country):
            if parsed.is_region_certain or parsed.postal_code_keys or parsed.is_country_stated:
                yield replace(parsed, requires_town=True)
        address = _insert_city(address, city, home_country)
    yield from _parse_country(address, home_country)


def iterate_town_candidates(parsed: ParsedAddress) -> Iterator[TownCandidate]:
    for preceding, name_key in iterate_trailing_keys(parsed.segments):
        is_whole_segment = len(preceding) < len(parsed.segments)
        street_segments, keys = preceding, parsed.postal_code_keys
        if not keys and not is_whole_segment:
            street_segments, keys = extract_postal_code(preceding)
        follows_postal_code = bool(street_segments) and street_segments != preceding
        is_separate = is_whole_segment or follows_postal_code
        yield TownCandidate(
            name_key,
            street_segments,
            keys,
            is_delimited=is_separate
            or _is_complete_street(preceding[-1], parsed.is_region_certain),
            is_inferred=not (is_separate or parsed.region),
        )


def _is_complete_street(tokens: Tokens, is_region_certain: bool) -> bool:
    if len(tokens) > 2 and tokens[-1] in STREET_ENDINGS:
        return True
    return len(tokens) > 1 and has_digit(tokens if is_region_certain else tokens[-1:])


def _insert_city(address: Segments, city: Segments, home_country: str) -> Segments:
    """Insert `city` before the segments that hold only a region, postal code or country."""
    if address and address[-1][-len(city[0]) :] == city[0]:
        return remove_last_tokens(address, len(city[0])) + city
    parses = _parse_country(address[1:], home_country)
    index = 1 + min(
        (len(parsed.segments) for parsed in parses if not parsed.requires_town), default=0
    )
    return address[:index] + city + address[index:]


def _parse_country(segments: Segments, home_country: str) -> Iterator[ParsedAddress]:
    domestic_parses = _parse_region(ParsedAddress(country=home_country, segments=segments))
    for preceding, key in iterate_trailing_keys(segments):
        country = home_country if key == home_country.lower() else get_countries_by_key().get(key)
        if country:
            parsed = ParsedAddress(country=country, segments=preceding, is_country_stated=True)
            yield from _parse_region(parsed)
            if country in CITY_STATES:
                yield replace(parsed, segments=segments)
            # A country's name can also be, or end, a region's name (Georgia, New Mexico).
            yield from (parsed for parsed in domestic_parses if parsed.region)
            return
    yield from domestic_parses


def _parse_region(parsed: ParsedAddress) -> Iterator[ParsedAddress]:
    segments, postal_code_keys = extract_postal_code(parsed.segments)
    parsed = replace(parsed, segments=segments, postal_code_keys=postal_code_keys)
    regional_parses = list(_match_region(parsed))
    yield from regional_parses
    if any(regional.is_region_certain for regional in regional_parses):
        return
    yield parsed
    strict = replace(parsed, requires_town=True, min_town_population=LARGE_TOWN_POPULATION)
    for country in get_region_names():
        if country != parsed.country and not parsed.is_country_stated:
            yield from _match_region(replace(strict, country=country))
    if segments and segments[-1][-1] not in STREET_ENDINGS:
        # The last token or segment can be a county or province that the reference data lacks.
        for preceding in [remove_last_tokens(segments, 1), segments[:-1]]:
            yield replace(strict, segments=preceding, min_town_population=inf)


def _match_region(parsed: ParsedAddress) -> Iterator[ParsedAddress]:
    for preceding, key in iterate_trailing_keys(parsed.segments):
        if region := get_regions_by_key(parsed.country).get(key):
            is_certain = key not in STREET_ENDINGS or not has_digit(parsed.segments[-1])
            follows_town = 0 < len(preceding) < len(parsed.segments) and not has_digit(
                preceding[-1]
            )
            if not follows_town:
                # The name can be, or end, a town of that region (New York, New Delhi).
                yield replace(parsed, region=region, requires_town=True)
            yield replace(parsed, segments=preceding, region=region, is_region_certain=is_certain)
            return
