from collections.abc import Collection
from dataclasses import asdict
from typing import NamedTuple

import orjson
import sqlalchemy as sa

from callstride.core.database import db
from callstride.geocoding.distance import build_bounding_box
from callstride.geocoding.localities import Locality
from callstride.geocoding.schemas import GeocodeResult
from callstride.geocoding.towns import MAJOR_CITY_RADIUS_M

# For each lookup, selects the points of the street whose house number is nearest to the typed one.
NEAREST_POINTS_QUERY = sa.text("""
    SELECT lookup.index, nearest.*
    FROM json_to_recordset(CAST(:lookups AS json)) AS lookup(
        index int, house_number int, street_key text, street_type text, unit_key text,
        town_key text, postal_code_key text, south float8, north float8, west float8, east float8
    ), LATERAL (
        SELECT point.lat, point.lng, point.street_type, point.unit_key,
            point.house_number = lookup.house_number AS is_exact
        FROM address_points AS point
        WHERE point.street_key = lookup.street_key
            AND point.lat BETWEEN lookup.south AND lookup.north
            AND point.lng BETWEEN lookup.west AND lookup.east
            AND (lookup.street_type IN ('', point.street_type) OR point.street_type = '')
            AND (point.town_key = NULLIF(lookup.town_key, '')
                OR point.postal_code_key = NULLIF(lookup.postal_code_key, ''))
        ORDER BY abs(point.house_number - lookup.house_number),
            point.postal_code_key <> lookup.postal_code_key, point.town_key <> lookup.town_key
        FETCH FIRST ROW WITH TIES
    ) AS nearest
    ORDER BY nearest.unit_key <> lookup.unit_key, nearest.unit_key, nearest.lat
""")


class PointLookup(NamedTuple):
    locality: Locality
    unit_key: str


def find_address_points(lookups: Collection[PointLookup]) -> dict[PointLookup, GeocodeResult]:
    """Return the imported point of each lookup's house, or else of its street, in one query."""
    indexed_lookups = list(lookups)
    parameters = [
        {
            "index": index,
            "unit_key": unit_key,
            "town_key": locality.town_key,
            "postal_code_key": locality.postal_code_key,
            **asdict(locality.street),
            **build_bounding_box(locality, MAJOR_CITY_RADIUS_M)._asdict(),
        }
        for index, (locality, unit_key) in enumerate(indexed_lookups)
        if locality.street
    ]
    rows = db.session.execute(NEAREST_POINTS_QUERY, {"lookups": orjson.dumps(parameters).decode()})
    points_by_index: dict[int, list[sa.RowMapping]] = {}
    for row in rows.mappings():
        points_by_index.setdefault(row["index"], []).append(row)
    return {
        indexed_lookups[index]: _build_result(points[0])
        for index, points in points_by_index.items()
        # "12 Oak" is ambiguous if the town has both a 12 Oak Street and a 12 Oak Avenue.
        if len({point["street_type"] for point in points}) == 1
    }


def _build_result(point: sa.RowMapping) -> GeocodeResult:
    return GeocodeResult(
        lat=point["lat"], lng=point["lng"], precision="address" if point["is_exact"] else "street"
    )
