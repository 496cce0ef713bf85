"""Input that Schemathesis does not generate."""

import pytest

from callstride.contacts.models import Contact
from tests.factories import ActivityFactory, ContactFactory
from tests.helpers import build_auth_headers, build_create_contact_op, get_row, push_ops


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param(b"[" * 100_000, 400, id="deep nesting"),
        pytest.param(b"9" * 100_000, 400, id="long integer"),
        pytest.param(b'{"email": "\xff"}', 400, id="invalid UTF-8"),
        pytest.param(rb'{"email": "\ud800@example.com"}', 422, id="surrogate in a value"),
        pytest.param(rb'{"\ud800": 1}', 422, id="surrogate in a key"),
        pytest.param('{"email": "josé@example.com"}'.encode(), 422, id="non-ASCII mailbox"),
    ],
)
def test_malformed_body_is_refused(client, body, expected_status):
    response = client.post("/auth/request-code", data=body, content_type="application/json")

    assert response.status_code == expected_status


@pytest.mark.parametrize("token", ["%00", "%ff", "é", "a.b", "a.b.c", "a" * 5000])
@pytest.mark.parametrize("prefix", ["/pay", "/m", "/unsubscribe", "/dashboard/assets"])
def test_malformed_link_is_not_found(client, prefix, token):
    assert client.get(f"{prefix}/{token}").status_code == 404


@pytest.mark.parametrize(
    "value", ["Bearer", "Bearer é", "Bearer a=b", "Basic YTpi", "Bearer a.b.c"]
)
def test_malformed_authorization_header_is_refused(client, value):
    assert client.get("/sync", headers={"Authorization": value}).status_code == 401


def test_timestamp_with_an_offset_beyond_the_range_of_postgresql_is_accepted(client, rep):
    op = build_create_contact_op(createdAt="2027-01-04T09:00:00+23:00")

    assert push_ops(client, rep, [op])[0]["code"] == "applied"


def test_phone_that_normalization_lengthens_past_the_limit_can_be_read(client, manager, rep):
    push_ops(client, rep, [build_create_contact_op(phones=["+" + "9" * 254])])

    response = client.get("/contacts", headers=build_auth_headers(manager))

    assert response.json["contacts"][0]["phones"] == ["+ " + "9" * 254]


def test_meta_that_the_server_extends_past_the_limit_can_be_read(client, manager):
    ActivityFactory(owner=manager, meta={f"key{index}": index for index in range(21)})

    response = client.get("/activities", headers=build_auth_headers(manager))

    assert len(response.json["activities"][0]["meta"]) == 21


def test_import_matches_and_opts_out_a_number_that_is_not_normalized(client, manager, rep):
    contact = ContactFactory(owner=rep, phones=["+14155550111"])
    row = {"firstName": "Maya", "lastName": "", "phones": ["(415) 555-0111"], "dnc": True}
    body = {"fileName": "leads.csv", "contacts": [row]}

    response = client.post("/contacts/import", json=body, headers=build_auth_headers(manager))

    assert response.json["duplicateKeys"] == ["+14155550111"]
    assert get_row(Contact, contact.id).dnc
