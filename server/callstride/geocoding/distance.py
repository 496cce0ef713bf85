from math import asin, cos, degrees, radians, sin, sqrt
from typing import NamedTuple, Protocol

EARTH_RADIUS_M = 6_371_000


class HasCoordinates(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lng(self) -> float: ...


class Coordinates(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    south: float
    north: float
    west: float
    east: float


def calculate_distance_m(first: HasCoordinates, second: HasCoordinates) -> float:
    lat_term = sin(radians(second.lat - first.lat) / 2) ** 2
    lng_term = sin(radians(second.lng - first.lng) / 2) ** 2
    haversine = lat_term + cos(radians(first.lat)) * cos(radians(second.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def build_bounding_box(center: HasCoordinates, radius_m: float) -> BoundingBox:
    lat_offset = degrees(radius_m / EARTH_RADIUS_M)
    lng_offset = lat_offset / cos(radians(center.lat))
    return BoundingBox(
        south=center.lat - lat_offset,
        north=center.lat + lat_offset,
        west=center.lng - lng_offset,
        east=center.lng + lng_offset,
    )
