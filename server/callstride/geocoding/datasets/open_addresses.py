"""Reads OpenAddresses extracts: CSV with a header, or one GeoJSON Feature on each line."""

import csv
from collections.abc import Iterable, Iterator
from itertools import chain
from string import capwords

import orjson

from callstride.core.bulk import RowValues
from callstride.geocoding.areas import find_region, format_town
from callstride.geocoding.datasets.loading import (
    MAX_FIELD_LENGTH,
    ImportCounts,
    parse_coordinates,
    upsert_rows,
)
from callstride.geocoding.models import AddressPoint
from callstride.geocoding.postal_codes import build_area_key
from callstride.geocoding.streets import extract_unit, parse_street, remove_fraction
from callstride.geocoding.tokens import build_key, split_segments

REQUIRED_FIELDS = ["lon", "lat", "number", "street"]
FIELDS = [*REQUIRED_FIELDS, "unit", "city", "region", "postcode"]
NUMBER_FIRST_COUNTRIES = {"AU", "CA", "FR", "GB", "IE", "IN", "NZ", "SG", "US", "ZA"}

Record = dict[str, str]


def import_open_addresses(lines: Iterable[str], country: str, region: str) -> ImportCounts:
    counts = ImportCounts()

    def iterate_rows() -> Iterator[RowValues]:
        for record in _read_records(lines):
            if row := _build_row(record, country, region):
                counts.imported_count += 1
                yield row
            else:
                counts.skipped_count += 1

    upsert_rows(AddressPoint.__table__, iterate_rows())
    return counts


def _read_records(lines: Iterable[str]) -> Iterator[Record]:
    content_lines = filter(str.strip, lines)
    first_line = next(content_lines, "")
    records: Iterable[RowValues]
    if first_line.lstrip().startswith("{"):
        records = map(_parse_feature, chain([first_line], content_lines))
    else:
        header = [name.strip().lower() for name in next(csv.reader([first_line]))]
        if missing_fields := [name for name in REQUIRED_FIELDS if name not in header]:
            raise ValueError(f"the header lacks columns={missing_fields}")
        records = csv.DictReader(content_lines, header, strict=True)
    for record in records:
        yield {name: str(record.get(name) or "").strip() for name in FIELDS}


def _parse_feature(line: str) -> RowValues:
    match orjson.loads(line):
        case {"properties": dict(properties), "geometry": {"coordinates": [lon, lat, *_]}}:
            return {**properties, "lon": str(lon), "lat": str(lat)}
        case {"type": "Feature"}:
            return {}
    raise ValueError("expected one GeoJSON Feature on each line")


def _build_row(record: Record, country: str, default_region: str) -> RowValues | None:
    coordinates = parse_coordinates(record["lat"], record["lon"])
    if not coordinates or not record["number"] or max(map(len, record.values())) > MAX_FIELD_LENGTH:
        return None
    number = remove_fraction(record["number"]).replace(",", "")
    street = parse_street(split_segments(f"{number} {record['street']}"))
    if not street:
        return None
    return {
        **coordinates._asdict(),
        "house_number": street.house_number,
        "street_key": street.street_key,
        "street_type": street.street_type,
        "unit_key": extract_unit(record["unit"])[1] or build_key(record["unit"]),
        "town_key": build_key(record["city"]),
        "postal_code_key": build_area_key(remove_fraction(record["postcode"])),
        "label": _format_label(record, country, record["region"] or default_region),
    }


def _format_label(record: Record, country: str, region_name: str) -> str:
    street, town = (
        capwords(name) if name.isupper() else name for name in (record["street"], record["city"])
    )
    number = record["number"]
    line = f"{number} {street}" if country in NUMBER_FIRST_COUNTRIES else f"{street} {number}"
    town_label = format_town(town, find_region(country, region_name), country)
    return f"{line}, {town_label}" if town_label else line
