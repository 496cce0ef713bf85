"""Rules for towns that share a name."""

from collections.abc import Iterable, Sequence

from callstride.geocoding.distance import HasCoordinates, calculate_distance_m
from callstride.geocoding.models import Town
from callstride.geocoding.parsing import LARGE_TOWN_POPULATION

MAJOR_CITY_POPULATION = 1_000_000
DOMINANT_POPULATION_RATIO = 20
TOWN_RADIUS_M = 20_000
MAJOR_CITY_RADIUS_M = 50_000


def is_within_town(point: HasCoordinates, town: Town) -> bool:
    radius_m = MAJOR_CITY_RADIUS_M if town.population >= MAJOR_CITY_POPULATION else TOWN_RADIUS_M
    return calculate_distance_m(point, town) <= radius_m


def select_distinct_towns(rows: Iterable[Town]) -> list[Town]:
    """Return one row for each town, most populous first."""
    sorted_rows = sorted(rows, key=lambda row: (-row.population, row.lat))
    primary_rows = [row for row in sorted_rows if not row.is_alias]
    towns: list[Town] = []
    for row in sorted_rows:
        # Aliases include historic names, which must not compete with another town's own name.
        is_shadowed = row.is_alias and primary_rows and not _is_duplicate(row, primary_rows)
        if not is_shadowed and not _is_duplicate(row, towns):
            towns.append(row)
    return towns


def find_dominant_town(towns: Sequence[Town], *, has_foreign_namesake: bool) -> Town | None:
    """Return the town that an unqualified name denotes. `towns` is sorted by population."""
    if len(towns) == 1 and not has_foreign_namesake:
        return towns[0]
    second_population = towns[1].population if len(towns) > 1 else 0
    min_population = max(LARGE_TOWN_POPULATION, DOMINANT_POPULATION_RATIO * second_population)
    return towns[0] if towns and towns[0].population >= min_population else None


def _is_duplicate(row: Town, towns: Sequence[Town]) -> bool:
    return any(row.region == town.region and _is_same_town(row, town) for town in towns)


def _is_same_town(row: Town, town: Town) -> bool:
    # A row without a population is the center of postal areas, which can be far from the town.
    if town.population and not row.population:
        return calculate_distance_m(row, town) <= MAJOR_CITY_RADIUS_M
    return is_within_town(row, town)
