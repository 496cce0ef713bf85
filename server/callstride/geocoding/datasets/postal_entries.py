from collections import defaultdict
from collections.abc import Callable, Hashable, Iterator, Sequence
from operator import attrgetter
from statistics import median
from typing import NamedTuple

from callstride.core.bulk import RowValues
from callstride.geocoding.datasets.loading import upsert_rows
from callstride.geocoding.distance import Coordinates
from callstride.geocoding.models import PostalCode, Town
from callstride.geocoding.tokens import build_key


class PostalEntry(NamedTuple):
    """One town that a postal code serves."""

    country: str
    code: str
    town_name: str
    region: str
    # Distinguishes towns of one name within a region.
    district: str
    coordinates: Coordinates


def save_postal_entries(entries: Sequence[PostalEntry]) -> None:
    """Save each postal code and each town at the median position of its entries."""
    code_rows = (
        {**location, "code_key": build_key(entry.code), "town_name": entry.town_name}
        for entry, location in _merge_entries(entries, attrgetter("country", "code"))
    )
    upsert_rows(PostalCode.__table__, code_rows)
    get_town_key = attrgetter("country", "region", "district", "town_name")
    town_rows = (
        {
            **location,
            "name_key": build_key(entry.town_name),
            "name": entry.town_name,
            "population": 0,
            "is_alias": False,
        }
        for entry, location in _merge_entries(entries, get_town_key)
    )
    upsert_rows(Town.__table__, town_rows)


def _merge_entries(
    entries: Sequence[PostalEntry], get_key: Callable[[PostalEntry], Hashable]
) -> Iterator[tuple[PostalEntry, RowValues]]:
    groups: dict[Hashable, list[PostalEntry]] = defaultdict(list)
    for entry in entries:
        groups[get_key(entry)].append(entry)
    for group in groups.values():
        lat, lng = map(median, zip(*(entry.coordinates for entry in group), strict=True))
        entry = group[0]
        yield entry, {"country": entry.country, "region": entry.region, "lat": lat, "lng": lng}
