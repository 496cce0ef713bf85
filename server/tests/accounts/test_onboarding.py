import pytest

from tests.factories import MemberFactory
from tests.helpers import build_auth_headers

PROFILE = {
    "memberName": "Dana Whitfield",
    "name": "Whitfield Solar",
    "country": "MX",
    "currency": "MXN",
    "timeZone": "America/Mexico_City",
    "industry": "installation_repair",
}


def post_onboarding(client, member, **overrides):
    return client.post("/onboarding", json=PROFILE | overrides, headers=build_auth_headers(member))


def test_onboarding_stores_the_profile(client):
    manager = MemberFactory(role="manager", organization__is_onboarded=False)

    account = post_onboarding(client, manager).json

    assert account["member"]["name"] == "Dana Whitfield"
    assert account["organization"].items() >= {"currency": "MXN", "isOnboarded": True}.items()


def test_repeated_onboarding_does_not_change_the_currency(client, manager):
    assert post_onboarding(client, manager).json["organization"]["currency"] == "USD"


@pytest.mark.parametrize("field_name", ["country", "currency", "timeZone"])
def test_unknown_code_is_refused(client, manager, field_name):
    response = post_onboarding(client, manager, **{field_name: "ZZZZ"})

    assert list(response.json["detail"]["json"]) == [field_name]


def test_rep_cannot_onboard(client, rep):
    assert post_onboarding(client, rep).status_code == 403


def test_regions_are_localized(client, manager):
    response = client.get("/regions?locale=es", headers=build_auth_headers(manager))

    assert {"code": "DE", "name": "Alemania", "currency": "EUR"} in response.json["countries"]
