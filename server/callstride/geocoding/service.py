from collections.abc import Mapping, Sequence
from http import HTTPStatus

from callstride.core.errors import ApiError
from callstride.geocoding.address_points import PointLookup, find_address_points
from callstride.geocoding.datasets.bundled import ensure_bundled_data
from callstride.geocoding.localities import Gazetteer
from callstride.geocoding.parsing import parse_address
from callstride.geocoding.schemas import GeocodeRequest, GeocodeResult
from callstride.geocoding.streets import extract_unit
from callstride.geocoding.tokens import split_segments


def geocode_address(request: GeocodeRequest, home_country: str) -> GeocodeResult:
    ensure_bundled_data()
    [result] = geocode_addresses([(request.address, request.city)], home_country)
    if result is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "address_not_found", "address is unknown or ambiguous")
    return result


def geocode_addresses(
    addresses: Sequence[tuple[str | None, str | None]], home_country: str
) -> list[GeocodeResult | None]:
    """Geocode (address, city) pairs. `home_country` applies to those that name no country."""
    parsed_addresses = []
    for address, city in addresses:
        text, unit_key = extract_unit(address or "")
        parses = parse_address(split_segments(text), split_segments(city or ""), home_country)
        parsed_addresses.append((list(parses), unit_key))
    gazetteer = Gazetteer(parsed for parses, _ in parsed_addresses for parsed in parses)
    lookup_groups = [
        [PointLookup(locality, unit_key) for locality in gazetteer.find_localities(parses)]
        for parses, unit_key in parsed_addresses
    ]
    points = find_address_points({lookup for lookups in lookup_groups for lookup in lookups})
    return [_select_result(lookups, points) for lookups in lookup_groups]


def _select_result(
    lookups: Sequence[PointLookup], points: Mapping[PointLookup, GeocodeResult]
) -> GeocodeResult | None:
    exact_points = {
        (point.lat, point.lng): point
        for point in map(points.get, lookups)
        if point and point.precision == "address"
    }
    if len(exact_points) == 1:
        return next(iter(exact_points.values()))
    for lookup in lookups:
        if not lookup.locality.is_ambiguous:
            return points.get(lookup) or GeocodeResult.model_validate(lookup.locality)
    return None
