from datetime import timedelta
from unittest.mock import Mock

import pytest

from callstride.contacts.models import Contact
from callstride.core.clock import get_current_time
from callstride.geocoding.service import geocode_addresses
from callstride.geocoding.tasks import geocode_pending_contacts
from tests.factories import ContactFactory
from tests.geocoding.factories import TownFactory
from tests.helpers import build_create_contact_op, build_op, get_row, pull_page, push_ops

AUSTIN_PIN = {"city": "Austin", "lat": 30.27, "lng": -97.74, "geocode_precision": "city"}
EXACT_PIN_PAYLOAD = {"lat": 30.5, "lng": -97.5, "geocodePrecision": "exact"}


@pytest.fixture(autouse=True)
def _create_reference_data():
    TownFactory()


def get_pin(contact):
    row = get_row(Contact, contact.id)
    return row.lat, row.lng, row.geocode_precision


@pytest.mark.parametrize(("payload", "expected_job_count"), [({"city": "Austin"}, 1), ({}, 0)])
def test_push_enqueues_one_job_if_it_has_addresses(
    app, client, rep, monkeypatch, payload, expected_job_count
):
    send_task = Mock()
    monkeypatch.setattr(app.extensions["celery"], "send_task", send_task)

    push_ops(client, rep, [build_create_contact_op(**payload) for _ in range(3)])

    task_names = [call.args[0] for call in send_task.call_args_list]
    assert task_names.count(geocode_pending_contacts.name) == expected_job_count


def test_geocoded_pin_reaches_the_phone(client, rep):
    ContactFactory(owner=rep, address="600 Congress Ave", city="Austin")
    cursor = pull_page(client, rep)["cursor"]

    geocode_pending_contacts()

    [record] = pull_page(client, rep, cursor)["records"]["contact"]
    assert (record["lat"], record["lng"], record["geocodePrecision"]) == (30.27, -97.74, "city")


def test_unknown_address_is_marked_not_found_once(rep):
    contact = ContactFactory(owner=rep, address="1 Main St, Nowhere")
    geocode_pending_contacts()
    sync_version = get_row(Contact, contact.id).sync_version

    geocode_pending_contacts()

    assert get_pin(contact) == (None, None, "not_found")
    assert get_row(Contact, contact.id).sync_version == sync_version


@pytest.mark.parametrize(
    ("payload", "expected_pin"),
    [({"city": "Waco"}, (None, None, None)), (EXACT_PIN_PAYLOAD, (30.5, -97.5, "exact"))],
)
def test_result_is_discarded_after_a_concurrent_edit(
    client, rep, monkeypatch, payload, expected_pin
):
    contact = ContactFactory(owner=rep, city="Austin")

    def geocode_during_edit(*arguments):
        push_ops(client, rep, [build_op("contact", contact.id, **payload)])
        return geocode_addresses(*arguments)

    monkeypatch.setattr("callstride.geocoding.contacts.geocode_addresses", geocode_during_edit)

    geocode_pending_contacts()

    assert get_pin(contact) == expected_pin


@pytest.mark.parametrize(
    ("payload", "expected_pin"),
    [
        ({"city": "Waco"}, (None, None, None)),
        ({"address": "1 Elm St"}, (None, None, None)),
        ({"notes": "Call first"}, (30.27, -97.74, "city")),
        ({"lat": 30.5, "lng": -97.5}, (30.5, -97.5, "exact")),
    ],
)
def test_edit_keeps_the_pin_consistent(client, rep, payload, expected_pin):
    contact = ContactFactory(owner=rep, **AUSTIN_PIN)

    push_ops(client, rep, [build_op("contact", contact.id, **payload)])

    assert get_pin(contact) == expected_pin


@pytest.mark.parametrize("arrival_order", [1, -1])
@pytest.mark.parametrize(
    ("pin_age_hours", "expected_pin"), [(1, (30.5, -97.5, "exact")), (3, (None, None, None))]
)
def test_later_of_pin_and_address_edit_wins(
    client, rep, arrival_order, pin_age_hours, expected_pin
):
    contact = ContactFactory(owner=rep, **AUSTIN_PIN)
    pin_time = get_current_time() - timedelta(hours=pin_age_hours)
    address_time = get_current_time() - timedelta(hours=2)
    ops = [
        build_op("contact", contact.id, updated_at=pin_time, **EXACT_PIN_PAYLOAD),
        build_op("contact", contact.id, updated_at=address_time, city="Waco"),
    ]

    push_ops(client, rep, ops[::arrival_order])

    assert get_pin(contact) == expected_pin


@pytest.mark.parametrize("payload", [{"lat": 30.5}, {"lat": 91, "lng": 0}])
def test_invalid_pin_is_rejected(client, rep, payload):
    [result] = push_ops(client, rep, [build_create_contact_op(**payload)])

    assert result["code"] == "invalid_input"
