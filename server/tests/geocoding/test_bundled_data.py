from callstride.geocoding.datasets.bundled import ensure_bundled_data
from callstride.geocoding.service import geocode_addresses


def test_world_cities_and_zip_codes_resolve_without_an_import():
    addresses = ["Marfa, TX 79843", "Marfa, Texas", "München, Germany", "東京, Japan", "Portland"]

    ensure_bundled_data()
    results = geocode_addresses([(address, None) for address in addresses], "US")

    assert [row and (round(row.lat), round(row.lng), row.precision) for row in results] == [
        (30, -104, "postal"),
        (30, -104, "city"),
        (48, 12, "city"),
        (36, 140, "city"),
        None,
    ]
