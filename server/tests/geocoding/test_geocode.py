import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from callstride.core.database import db
from callstride.geocoding.service import geocode_addresses
from tests.geocoding.factories import PostalCodeFactory, TownFactory
from tests.helpers import build_auth_headers

TOWN_FIELDS = ("name", "region", "country", "lat", "lng", "population")
TOWNS = [
    ("Austin", "TX", "US", 30.27, -97.74, 960_000),
    ("Austin", "MN", "US", 43.67, -92.97, 25_000),
    ("Houston", "TX", "US", 29.76, -95.36, 2_300_000),
    ("Springfield", "IL", "US", 39.80, -89.64, 114_000),
    ("Springfield", "MO", "US", 37.22, -93.30, 169_000),
    ("Saint Louis", "MO", "US", 38.63, -90.20, 280_000),
    ("New York", "NY", "US", 40.71, -74.01, 8_800_000),
    ("Windsor", "CT", "US", 41.85, -72.64, 29_000),
    ("Atlanta", "GA", "US", 33.75, -84.39, 500_000),
    ("Paris", "TX", "US", 33.66, -95.56, 25_000),
    ("Italy", "TX", "US", 32.18, -96.88, 0),
    ("North", "SC", "US", 33.62, -81.10, 0),
    ("Paris", "", "FR", 48.85, 2.35, 2_100_000),
    ("München", "", "DE", 48.14, 11.58, 1_500_000),
    ("Toronto", "ON", "CA", 43.71, -79.40, 2_800_000),
]
LABELS_BY_LAT = {lat: f"{name} {region or country}" for name, region, country, lat, *_ in TOWNS}
LABELS_BY_LAT[PostalCodeFactory.lat] = "78701"


@pytest.fixture(autouse=True)
def _create_reference_data():
    db.session.add_all(
        TownFactory.build(**dict(zip(TOWN_FIELDS, row, strict=True))) for row in TOWNS
    )
    PostalCodeFactory()


def geocode_to_label(address, city=None, home_country="US"):
    [result] = geocode_addresses([(address, city)], home_country)
    return result and LABELS_BY_LAT[result.lat]


def post_geocode(client, member, address):
    return client.post("/geocode", json={"address": address}, headers=build_auth_headers(member))


@pytest.mark.parametrize(
    ("address", "expected_label"),
    [
        ("600 Congress Ave, Austin, TX 78701", "78701"),
        ("600 congress ave apt 4 austin tx 78701-1234 usa", "78701"),
        ("600 Congress Ave\nAustin, Texas", "Austin TX"),
        ("12 Britt Ct 78701", "78701"),
        ("78701 Katy Fwy, Houston, TX", "Houston TX"),
        ("PO Box 78701, Houston, TX", "Houston TX"),
        ("12 Main St Houston", "Houston TX"),
        ("Austin", "Austin TX"),
        ("Austin, MN", "Austin MN"),
        ("Springfield, Illinois", "Springfield IL"),
        ("St. Louis, MO 00000", "Saint Louis MO"),
        ("350 5th Ave, New York", "New York NY"),
        ("12 Main St Windsor CT", "Windsor CT"),
        ("Atlanta, Georgia", "Atlanta GA"),
        ("Paris, TX", "Paris TX"),
        ("5 rue de Rivoli, 75001 Paris, France", "Paris FR"),
        ("Marienplatz 1, 80331 Munchen, Alemania", "München DE"),
        ("290 Bremner Blvd, Toronto, ON M5V 3L9", "Toronto ON"),
    ],
)
def test_address_resolves_to_its_town_or_postal_code(address, expected_label):
    assert geocode_to_label(address) == expected_label


@pytest.mark.parametrize(
    "address",
    [
        "",
        "123 Main St",
        "12 Main St, Springfield",
        "12 Main St, Paris",
        "12 Main St, Nowhere, New York",
        "12 Main St, Houston, TX 78701",
        "12 Main St, Austin, MN 78701",
        "12 Main St Windsor CT 78701",
        "12 Main St North",
        "12 Old Windsor Ct",
        "12 Sam Houston",
        "78701 Austin Pkwy",
        "County Road 78701",
        "Via Roma 1, Nowhere, Italy",
    ],
)
def test_unknown_ambiguous_or_contradictory_address_is_not_found(address):
    assert geocode_to_label(address) is None


@pytest.mark.parametrize(
    ("address", "city", "expected_label"),
    [
        (None, "Houston", "Houston TX"),
        ("12 Austin Ave", "Houston", "Houston TX"),
        ("12 Windsor Ct", "Houston", "Houston TX"),
        ("12 Main St, MO", "Springfield", "Springfield MO"),
        ("12 Main St, TX, 78701, USA", "Austin", "78701"),
        ("12 Main St, Houston, TX", "Austin", "Houston TX"),
    ],
)
def test_city_field_completes_the_address(address, city, expected_label):
    assert geocode_to_label(address, city) == expected_label


def test_home_country_applies_to_an_address_without_a_country():
    assert geocode_to_label("5 rue de Rivoli, Paris", home_country="FR") == "Paris FR"


@settings(max_examples=60, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(st.lists(st.sampled_from(["12", "Ct", "Austin", "78701", ",", "#", "USA", "²", "9" * 30])))
def test_any_token_order_gives_the_named_town_or_nothing(tokens):
    assert geocode_to_label(" ".join(tokens), "Austin") in (None, "Austin TX", "78701")


def test_route_returns_coordinates_and_precision(client, rep):
    response = post_geocode(client, rep, "Austin, TX 78701")

    assert response.json == {"lat": 30.271, "lng": -97.742, "precision": "postal"}


@pytest.mark.parametrize(
    ("address", "expected_status", "expected_code"),
    [
        ("Springfield", 404, "address_not_found"),
        ("Aus\0tin", 422, "invalid_input"),
        pytest.param("a" * 1001, 422, "invalid_input", id="too_long"),
    ],
)
def test_route_reports_a_failure(client, rep, address, expected_status, expected_code):
    response = post_geocode(client, rep, address)

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
