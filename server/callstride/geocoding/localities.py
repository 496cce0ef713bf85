"""Resolves the town and postal code of parsed addresses against the reference data."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Literal

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from callstride.core.database import db
from callstride.geocoding.models import PostalCode, Town
from callstride.geocoding.parsing import ParsedAddress, TownCandidate, iterate_town_candidates
from callstride.geocoding.streets import Street, parse_street
from callstride.geocoding.tokens import build_key, has_digit
from callstride.geocoding.towns import (
    MAJOR_CITY_POPULATION,
    find_dominant_town,
    is_within_town,
    select_distinct_towns,
)


@dataclass(frozen=True, slots=True, kw_only=True)
class Locality:
    """A town or postal code in which an address can lie."""

    lat: float
    lng: float
    precision: Literal["postal", "city"]
    town_key: str
    postal_code_key: str = ""
    street: Street | None
    # An ambiguous locality matches only if it contains the exact street address.
    is_ambiguous: bool = False


class ContradictoryAddressError(Exception):
    """The address has a known town and a known postal code that lies outside that town."""


class Gazetteer:
    """The towns and postal codes that a batch of addresses can refer to, read in two queries."""

    def __init__(self, parses: Iterable[ParsedAddress]) -> None:
        name_keys: set[str] = set()
        code_keys: set[str] = set()
        for parsed in parses:
            code_keys.update(parsed.postal_code_keys)
            for candidate in iterate_town_candidates(parsed):
                name_keys.add(candidate.name_key)
                code_keys.update(candidate.postal_code_keys)
        self._towns: dict[str, list[Town]] = defaultdict(list)
        for town in db.session.scalars(
            sa.select(Town).where(_match_keys(Town.name_key, name_keys))
        ):
            self._towns[town.name_key].append(town)
        code_query = sa.select(PostalCode).where(_match_keys(PostalCode.code_key, code_keys))
        self._postal_codes = {
            (code.country, code.code_key): code for code in db.session.scalars(code_query)
        }

    def find_localities(self, parses: Iterable[ParsedAddress]) -> list[Locality]:
        try:
            return next(filter(None, map(self._resolve_parse, parses)), [])
        except ContradictoryAddressError:
            return []

    def _resolve_parse(self, parsed: ParsedAddress) -> list[Locality]:
        for candidate in iterate_town_candidates(parsed):
            postal_code = self._find_postal_code(parsed.country, candidate.postal_code_keys)
            towns = self._towns[candidate.name_key]
            if postal_code and (
                build_key(postal_code.town_name) == candidate.name_key
                or any(is_within_town(postal_code, town) for town in towns)
            ):
                return _build_postal_localities(parsed, candidate, postal_code)
            if candidate.is_inferred:
                # Many villages have a common word as their name: "12 Main St North".
                towns = [town for town in towns if town.population]
            if towns and candidate.is_delimited:
                localities = _build_town_localities(parsed, candidate, towns)
                if localities and postal_code:
                    raise ContradictoryAddressError
                return [] if postal_code else localities
        return self._resolve_postal_code_alone(parsed)

    def _resolve_postal_code_alone(self, parsed: ParsedAddress) -> list[Locality]:
        postal_code = self._find_postal_code(parsed.country, parsed.postal_code_keys)
        # After text with no number, the code could be a house number or belong to a foreign town.
        is_certain = parsed.region or not parsed.segments or has_digit(parsed.segments[-1])
        if not postal_code or parsed.requires_town or not is_certain:
            return []
        candidate = TownCandidate("", parsed.segments, parsed.postal_code_keys)
        return _build_postal_localities(parsed, candidate, postal_code)

    def _find_postal_code(self, country: str, keys: Sequence[str]) -> PostalCode | None:
        return next(filter(None, (self._postal_codes.get((country, key)) for key in keys)), None)


def _match_keys(column: sa.SQLColumnExpression[str], keys: set[str]) -> sa.ColumnElement[bool]:
    return sa.any_(sa.literal(list(keys), ARRAY(sa.Text))) == column


def _build_postal_localities(
    parsed: ParsedAddress, candidate: TownCandidate, postal_code: PostalCode
) -> list[Locality]:
    if parsed.region and postal_code.region and parsed.region != postal_code.region:
        return []
    locality = Locality(
        lat=postal_code.lat,
        lng=postal_code.lng,
        precision="postal",
        town_key=candidate.name_key,
        postal_code_key=candidate.postal_code_keys[-1],
        street=parse_street(candidate.street_segments),
    )
    return [locality]


def _build_town_localities(
    parsed: ParsedAddress, candidate: TownCandidate, named_towns: Sequence[Town]
) -> list[Locality]:
    towns = select_distinct_towns(
        town
        for town in named_towns
        if town.country == parsed.country
        and parsed.region in ("", town.region)
        and town.population >= parsed.min_town_population
    )
    is_country_known = parsed.is_country_stated or parsed.region or parsed.min_town_population
    foreign_cities = select_distinct_towns(
        town
        for town in ([] if is_country_known else named_towns)
        if town.country != parsed.country and town.population >= MAJOR_CITY_POPULATION
    )
    if not towns and not candidate.street_segments:
        towns, foreign_cities = foreign_cities, []
    dominant_town = find_dominant_town(towns, has_foreign_namesake=bool(foreign_cities))
    street = parse_street(candidate.street_segments)
    return [
        Locality(
            lat=town.lat,
            lng=town.lng,
            precision="city",
            town_key=candidate.name_key,
            street=street,
            is_ambiguous=town is not dominant_town,
        )
        for town in towns
    ]
