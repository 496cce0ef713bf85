from datetime import timedelta

import pytest

from callstride.contacts.models import Contact
from callstride.core.clock import get_current_time
from tests.factories import ContactFactory
from tests.helpers import build_op, get_row, push_ops


@pytest.fixture
def contact(rep):
    return ContactFactory(owner=rep)


@pytest.fixture
def edit_contact(client, rep, contact):
    start_time = get_current_time()

    def push_edit(offset_minutes, **payload):
        updated_at = start_time + timedelta(minutes=offset_minutes)
        op = build_op("contact", contact.id, updated_at=updated_at, **payload)
        return push_ops(client, rep, [op])[0]

    return push_edit


def test_rule_10_older_edit_loses_and_returns_the_current_row(edit_contact):
    edit_contact(-1, city="Plano")

    result = edit_contact(-5, city="Waco")

    assert (result["code"], result["record"]["city"]) == ("superseded", "Plano")


def test_rule_10_conflicts_are_resolved_per_field(edit_contact, contact):
    edit_contact(-1, city="Plano")

    edit_contact(-5, city="Waco", company="Atlas")

    row = get_row(Contact, contact.id)
    assert (row.city, row.company) == ("Plano", "Atlas")


def test_rule_10_later_arrival_wins_a_tie(edit_contact, contact):
    edit_contact(-1, city="Plano")

    edit_contact(-1, city="Waco")

    assert get_row(Contact, contact.id).city == "Waco"


def test_rule_10_future_timestamp_is_clamped(client, rep, edit_contact, contact):
    edit_contact(24 * 60, city="Plano")

    push_ops(client, rep, [build_op("contact", contact.id, city="Waco")])

    assert get_row(Contact, contact.id).city == "Waco"


def test_rule_10_deletion_is_final(edit_contact, contact):
    edit_contact(-5, op="delete")

    edit_contact(-1, city="Waco")

    row = get_row(Contact, contact.id)
    assert (row.deleted, row.city) == (True, None)
