from dataclasses import replace
from uuid import uuid4

import pytest

from callstride.organizations.models import Member
from tests.access.entity_rules import PRIVATE_ENTITIES
from tests.access.records import PRIVATE_TEXT, find_leaked_values, read_rows
from tests.access.route_rules import MANAGER_ROUTES, MEMBER_ROUTES, PUBLIC_ROUTES, SESSION_ROUTES
from tests.factories import MemberFactory
from tests.helpers import build_auth_headers, get_row

# These end a membership, so they are called last, in this order.
FINAL_ROUTES = [
    "DELETE /team/invitations/{member_id}",
    "DELETE /team/members/{member_id}",
    "POST /account/deletion",
]
# Only the author of an asset can upload its file.
RULES_FOR_MANAGER = SESSION_ROUTES | {
    "POST /media": replace(SESSION_ROUTES["POST /media"], status=404)
}


@pytest.fixture
def invited_rep(organization):
    return MemberFactory(organization=organization, status="invited")


@pytest.fixture
def call_routes(client, rep, invited_rep, record_ids):
    """Sends each route a valid request that names the records of `rep`."""

    def call_route(route, caller):
        method, path = route.format(
            contact_id=record_ids["contact"],
            asset_id=record_ids["mediaAsset"],
            member_id=invited_rep.id if "/invitations/" in route else rep.id,
        ).split()
        options = SESSION_ROUTES[route].build_options(record_ids)
        headers = build_auth_headers(caller) if caller else {}
        return client.open(path, method=method, headers=headers, buffered=True, **options)

    def call_all_routes(routes, caller):
        ordered_routes = [route for route in routes if route not in FINAL_ROUTES]
        ordered_routes += [route for route in FINAL_ROUTES if route in routes]
        return {route: call_route(route, caller) for route in ordered_routes}

    assert call_route("POST /media", rep).status_code == 200
    return call_all_routes


def get_statuses(responses):
    return {route: response.status_code for route, response in responses.items()}


def get_error_codes(responses):
    return {route: (response.json or {}).get("code") for route, response in responses.items()}


def find_leaks(responses, hidden_ids):
    return {
        route: values
        for route, response in responses.items()
        if (values := find_leaked_values(response, hidden_ids))
    }


def build_outsider_statuses(rules):
    return {route: 404 if rule.names_record else rule.status for route, rule in rules.items()}


def test_public_routes_reveal_nothing_without_their_secret(client, record_ids):
    responses = {}
    for route in PUBLIC_ROUTES:
        method, path = route.format(token=uuid4().hex, path="contacts").split()
        responses[route] = client.open(path, method=method, json={}, buffered=True)

    assert get_statuses(responses) == PUBLIC_ROUTES
    assert find_leaks(responses, record_ids.values()) == {}


def test_anonymous_caller_is_refused_by_every_other_route(call_routes):
    responses = call_routes(SESSION_ROUTES, None)

    assert get_error_codes(responses) == dict.fromkeys(SESSION_ROUTES, "unauthorized")


def test_removed_rep_is_refused_by_every_route(call_routes, rep):
    rep.status = "removed"

    responses = call_routes(SESSION_ROUTES, rep)

    assert get_error_codes(responses) == dict.fromkeys(SESSION_ROUTES, "access_removed")


def test_rep_is_refused_by_every_manager_route(call_routes, rep):
    responses = call_routes(MANAGER_ROUTES, rep)

    assert get_error_codes(responses) == dict.fromkeys(MANAGER_ROUTES, "forbidden")


@pytest.mark.parametrize(
    ("caller_name", "rules"),
    [("rep", MEMBER_ROUTES), ("manager", RULES_FOR_MANAGER)],
    ids=["rep", "manager"],
)
class TestPermittedCaller:
    def test_is_served(self, request, call_routes, caller_name, rules):
        responses = call_routes(rules, request.getfixturevalue(caller_name))

        assert get_statuses(responses) == {route: rule.status for route, rule in rules.items()}
        assert PRIVATE_TEXT in find_leaked_values(responses["GET /sync"], [])

    def test_is_refused_only_writes_in_a_read_only_organization(
        self, request, call_routes, organization, caller_name, rules
    ):
        organization.billing_status = "past_due"

        responses = call_routes(rules, request.getfixturevalue(caller_name))

        assert get_statuses(responses) == {
            route: 402 if rule.requires_writable else rule.status for route, rule in rules.items()
        }


def test_other_rep_neither_reads_nor_changes_private_records(call_routes, record_ids, other_rep):
    previous_rows = read_rows(record_ids)

    responses = call_routes(MEMBER_ROUTES, other_rep)

    assert get_statuses(responses) == build_outsider_statuses(MEMBER_ROUTES)
    assert find_leaks(responses, [record_ids[name] for name in PRIVATE_ENTITIES]) == {}
    assert read_rows(record_ids) == previous_rows


def test_other_organization_neither_reads_nor_changes_any_record(
    call_routes, record_ids, invited_rep, foreign_manager
):
    previous_rows = read_rows(record_ids)

    responses = call_routes(SESSION_ROUTES, foreign_manager)

    assert get_statuses(responses) == build_outsider_statuses(SESSION_ROUTES)
    assert find_leaks(responses, record_ids.values()) == {}
    assert read_rows(record_ids) == previous_rows
    assert get_row(Member, invited_rep.id).status == "invited"


@pytest.mark.parametrize(
    "path",
    [
        "/contacts?ownerId={member}",
        "/contacts/export?ownerId={member}",
        "/check-ins?repId={member}&startDate=2020-01-01&endDate=2099-12-31",
        "/reports/activity?repId={member}&startDate=2020-01-01&endDate=2099-12-31",
    ],
)
def test_filter_by_a_rep_of_another_organization_matches_nothing(
    client, record_ids, foreign_manager, path
):
    response = client.get(path.format(**record_ids), headers=build_auth_headers(foreign_manager))

    assert response.status_code == 200
    assert find_leaked_values(response, record_ids.values()) == []
