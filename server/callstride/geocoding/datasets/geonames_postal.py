"""Reads GeoNames postal code files: 12 tab-separated columns, without a header or quoting."""

from collections.abc import Iterable

from callstride.geocoding.areas import find_region, get_country_codes
from callstride.geocoding.datasets.loading import MAX_FIELD_LENGTH, ImportCounts, parse_coordinates
from callstride.geocoding.datasets.postal_entries import PostalEntry, save_postal_entries

COLUMN_COUNT = 12


def import_geonames_postal(lines: Iterable[str]) -> ImportCounts:
    results = [_parse_line(line) for line in lines if line.strip()]
    entries = [entry for entry in results if entry]
    save_postal_entries(entries)
    return ImportCounts(len(entries), len(results) - len(entries))


def _parse_line(line: str) -> PostalEntry | None:
    fields = [field.strip() for field in line.split("\t")]
    if len(fields) != COLUMN_COUNT or max(map(len, fields)) > MAX_FIELD_LENGTH:
        return None
    country, code, town_name, *admin_fields, lat, lng, _accuracy = fields
    coordinates = parse_coordinates(lat, lng)
    if not (coordinates and code and town_name and country in get_country_codes()):
        return None
    region = find_region(country, admin_fields[0])
    return PostalEntry(country, code, town_name, region, "/".join(admin_fields), coordinates)
