from uuid import uuid4

import pytest

from callstride.contacts.models import Contact
from callstride.core.clock import get_current_time
from tests.factories import ContactFactory
from tests.helpers import build_create_contact_op, build_op, get_row, push_ops


def test_phones_are_normalized_with_the_organization_country(client, rep):
    op = build_create_contact_op(phones=["(415) 555-0111", "front desk"])

    push_ops(client, rep, [op])

    assert get_row(Contact, op["recordId"]).phones == ["+14155550111", "front desk"]


@pytest.mark.parametrize(
    ("phone", "expected_time_zones"),
    [("+12125550123", ["America/New_York"]), ("+18005550123", []), ("unknown", [])],
)
def test_time_zones_are_derived_from_the_number(client, rep, phone, expected_time_zones):
    op = build_create_contact_op(phones=[phone])

    push_ops(client, rep, [op])

    assert get_row(Contact, op["recordId"]).time_zones == expected_time_zones


@pytest.mark.parametrize("payload", [{"phones": ["415.555.0111"]}, {"email": "MAYA@acme.example"}])
def test_imported_duplicate_is_rejected_without_revealing_the_match(
    client, rep, other_rep, payload
):
    match = ContactFactory(owner=other_rep, phones=["+14155550111"], email="Maya@acme.example")

    [result] = push_ops(client, rep, [build_create_contact_op(importId=uuid4(), **payload)])

    assert result["code"] == "duplicate_contact"
    assert str(match.id) not in str(result)


def test_imported_rows_are_checked_against_their_own_batch(client, rep):
    ops = [build_create_contact_op(importId=uuid4(), phones=["+14155550111"]) for _ in range(2)]

    results = push_ops(client, rep, ops)

    assert [result["code"] for result in results] == ["applied", "duplicate_contact"]


def test_contact_deleted_earlier_in_the_batch_is_not_a_duplicate(client, rep):
    contact = ContactFactory(owner=rep, phones=["+14155550111"])
    import_op = build_create_contact_op(importId=uuid4(), phones=["+14155550111"])

    results = push_ops(client, rep, [build_op("contact", contact.id, op="delete"), import_op])

    assert results[1]["code"] == "applied"


def test_contact_without_an_import_id_may_share_a_number(client, rep):
    ContactFactory(owner=rep, phones=["+14155550111"])

    [result] = push_ops(client, rep, [build_create_contact_op(phones=["+14155550111"])])

    assert result["code"] == "applied"


def test_last_outcome_follows_call_time_not_arrival_order(client, rep):
    contact = ContactFactory(owner=rep)

    for outcome, at in [("connected", "2027-01-05T10:00:00Z"), ("busy", "2027-01-04T10:00:00Z")]:
        op = build_op("activity", type="call", contactId=contact.id, outcome=outcome, at=at)
        push_ops(client, rep, [op])

    assert get_row(Contact, contact.id).last_outcome == "connected"


def test_call_dated_in_the_future_does_not_outrank_later_calls(client, rep):
    contact = ContactFactory(owner=rep)
    call = {"type": "call", "contactId": contact.id}
    push_ops(client, rep, [build_op("activity", **call, outcome="busy", at="2199-01-01T00:00:00Z")])
    now = get_current_time().isoformat()

    push_ops(client, rep, [build_op("activity", **call, outcome="connected", at=now)])

    assert get_row(Contact, contact.id).last_outcome == "connected"
