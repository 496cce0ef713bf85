import gzip
import json

import pytest
import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.geocoding.distance import Coordinates
from callstride.geocoding.models import AddressPoint
from callstride.geocoding.reverse import reverse_geocode
from callstride.geocoding.service import geocode_addresses
from tests.factories import ContactFactory
from tests.geocoding.factories import PostalCodeFactory, TownFactory
from tests.helpers import get_row

ADDRESS_CSV = b"""LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID
-97.74,30.201,600,CONGRESS AV,,AUSTIN,,,78701,1
-97.74,30.202,600,CONGRESS AV,B,AUSTIN,,,78701,2
-97.74,30.211,12,W 5TH ST,,AUSTIN,,,78701-1234,3
-97.74,30.221,7,OAK ST,,AUSTIN,,,78701,4
-97.74,30.231,7,OAK WY,,AUSTIN,,,78701,5
-97.68,30.501,9,ELM ST,,ROUND ROCK,,,78664,6
,,1,MISSING ST,,AUSTIN,,,78701,7
-97.74,91,1,POLAR ST,,AUSTIN,,,78701,8
"""
POSTAL_TEXT = (
    "GB\tRG1\tReading\tEngland\tENG\tBerkshire\t1\t\t\t51.4\t-0.97\t4\n"
    "GB\tRG1\tColey\tEngland\tENG\tBerkshire\t1\t\t\t51.5\t-0.97\t4\n"
    "DE\t01067\tDresden\tSachsen\tSN\t\t\t\t\t51.06\t13.72\t4\n"
)
ADDRESS_COMMAND = ("import-addresses", "--country", "US", "--region", "TX")


@pytest.fixture
def import_file(app, tmp_path):
    TownFactory()
    PostalCodeFactory()

    def run_command(content, file_name="source.csv", command=ADDRESS_COMMAND):
        path = tmp_path / file_name
        path.write_bytes(content)
        return app.test_cli_runner().invoke(args=["geocode", *command, str(path)])

    return run_command


def geocode_to_lat(address, home_country="US"):
    [result] = geocode_addresses([(address, None)], home_country)
    return result.lat, result.precision


def count_address_points():
    return db.session.scalar(sa.select(sa.func.count()).select_from(AddressPoint))


@pytest.mark.parametrize(
    ("address", "expected_result"),
    [
        ("600 Congress Avenue, Austin, TX 78701", (30.201, "address")),
        ("600 congress ave. austin tx", (30.201, "address")),
        ("Acme Inc, 600 Congress, Suite 9, Austin", (30.201, "address")),
        ("600 Congress Ave #B, Austin, TX", (30.202, "address")),
        ("12 West Fifth Street 78701", (30.211, "address")),
        ("7 Oak Way, Austin", (30.231, "address")),
        ("640 Congress Ave, Austin", (30.201, "street")),
        ("7 Oak, Austin", (30.27, "city")),
        ("12 E 5th St, Austin", (30.27, "city")),
        ("9 Elm St, Austin, TX 78701", (30.271, "postal")),
    ],
)
def test_imported_points_refine_an_address(import_file, address, expected_result):
    import_file(ADDRESS_CSV)

    assert geocode_to_lat(address) == expected_result


@pytest.mark.parametrize("number", ["1216.0", "1,216", "1216 1/2", "1216A"])
def test_house_number_is_read_as_an_integer(import_file, number):
    import_file(f'LON,LAT,NUMBER,STREET,CITY\n-97.74,30.201,"{number}",ELM ST,AUSTIN'.encode())

    assert geocode_to_lat("1216 Elm St, Austin") == (30.201, "address")


def test_import_reports_skipped_rows(import_file):
    assert "6 imported, 2 skipped" in import_file(ADDRESS_CSV).output


def test_repeated_import_adds_no_rows(import_file):
    import_file(ADDRESS_CSV)
    result = import_file(ADDRESS_CSV)

    assert (result.exit_code, count_address_points()) == (0, 6)


def test_compressed_geojson_is_imported(import_file):
    properties = {"number": "600", "street": "Congress Ave", "city": "Austin", "unit": None}
    features = [
        {"type": "Feature", "properties": properties, "geometry": geometry}
        for geometry in [{"type": "Point", "coordinates": [-97.74, 30.201]}, None]
    ]

    import_file(gzip.compress("\n".join(map(json.dumps, features)).encode()), "source.geojson.gz")

    assert geocode_to_lat("600 Congress Ave, Austin") == (30.201, "address")


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "lacks columns", id="empty"),
        pytest.param(b"name,phone\nMaya,555", "lacks columns", id="other_csv"),
        pytest.param(b"LON,LAT,NUMBER,STREET\n", "no valid rows", id="header_only"),
        pytest.param(b'{"type": "FeatureCollection"}', "one GeoJSON Feature", id="collection"),
        pytest.param(ADDRESS_CSV * 40 + b"\xff", "utf-8", id="invalid_encoding"),
        pytest.param(ADDRESS_CSV + b'1,1,1,"Open', "unexpected end", id="unclosed_quote"),
    ],
)
def test_invalid_file_imports_nothing(import_file, content, expected_message):
    result = import_file(content)

    assert expected_message in result.output
    assert (result.exit_code, count_address_points()) == (1, 0)


def test_unknown_country_is_refused(import_file):
    result = import_file(ADDRESS_CSV, command=["import-addresses", "--country", "USA"])

    assert "USA is not an ISO 3166 code" in result.output


@pytest.mark.parametrize(
    ("address", "country", "expected_result"),
    [
        ("1 High St, Reading, Berkshire RG1 1AA", "GB", (51.45, "postal")),
        ("Coley", "GB", (51.5, "city")),
        ("Altmarkt 1, 01067 Dresden", "DE", (51.06, "postal")),
    ],
)
def test_postal_import_adds_codes_and_towns(import_file, address, country, expected_result):
    import_file(POSTAL_TEXT.encode(), "source.txt", ["import-postal-codes"])

    assert geocode_to_lat(address, country) == expected_result


@pytest.mark.parametrize(
    ("lat", "expected_result"),
    [(30.2005, ("600 Congress Av, Austin, TX", False)), (30.2, ("Austin, TX", True)), (35, None)],
)
def test_reverse_geocoding_names_a_street_only_within_75_m(import_file, lat, expected_result):
    import_file(ADDRESS_CSV)

    assert reverse_geocode(Coordinates(lat, -97.74)) == expected_result


@pytest.mark.parametrize(("precision", "expected_lat"), [("city", 30.201), ("exact", 30.27)])
def test_refresh_improves_only_approximate_pins(app, import_file, precision, expected_lat):
    contact = ContactFactory(
        address="600 Congress Ave, Austin", lat=30.27, lng=-97.74, geocode_precision=precision
    )
    import_file(ADDRESS_CSV)

    app.test_cli_runner().invoke(args=["geocode", "refresh-contacts"])

    assert get_row(Contact, contact.id).lat == expected_lat
