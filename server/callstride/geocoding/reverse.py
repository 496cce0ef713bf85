from math import cos, radians
from typing import NamedTuple, TypeVar

import sqlalchemy as sa

from callstride.core.database import db
from callstride.geocoding.areas import format_town
from callstride.geocoding.distance import Coordinates, build_bounding_box, calculate_distance_m
from callstride.geocoding.models import AddressPoint, PostalCode, Town

ADDRESS_RADIUS_M = 75
URBAN_RADIUS_M = 5_000
RURAL_RADIUS_M = 50_000

RowT = TypeVar("RowT", AddressPoint, PostalCode, Town)


class ReverseResult(NamedTuple):
    address: str
    is_approximate: bool = True


def reverse_geocode(position: Coordinates) -> ReverseResult | None:
    """Return the street address at `position`, or else the name of the nearest town."""
    if point := _find_nearest_row(AddressPoint, position, ADDRESS_RADIUS_M):
        return ReverseResult(point.label, is_approximate=False)
    # Rows without a population come from postal data, which also names landmarks and districts.
    city = _find_nearest_row(Town, position, URBAN_RADIUS_M, ~Town.is_alias, Town.population > 0)
    town = city or _find_nearest_row(Town, position, RURAL_RADIUS_M, ~Town.is_alias)
    if town is None:
        return None
    # In a large city a suburb's center can be the nearest, while the ZIP code names the city.
    if town.country == "US" and (
        code := _find_nearest_row(PostalCode, position, URBAN_RADIUS_M, PostalCode.country == "US")
    ):
        return ReverseResult(format_town(code.town_name, code.region, code.country))
    return ReverseResult(format_town(town.name, town.region, town.country))


def _find_nearest_row(
    model: type[RowT], position: Coordinates, radius_m: float, *conditions: sa.ColumnElement[bool]
) -> RowT | None:
    box = build_bounding_box(position, radius_m)
    lat_offset = model.lat - position.lat
    lng_offset = (model.lng - position.lng) * cos(radians(position.lat))
    row = db.session.scalar(
        sa.select(model)
        .where(model.lat.between(box.south, box.north), model.lng.between(box.west, box.east))
        .where(*conditions)
        .order_by(lat_offset * lat_offset + lng_offset * lng_offset)
        .limit(1)
    )
    return row if row and calculate_distance_m(position, row) <= radius_m else None
