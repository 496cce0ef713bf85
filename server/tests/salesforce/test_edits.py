from datetime import timedelta

import pytest
import sqlalchemy as sa

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.dnc.models import DncEntry
from callstride.organizations.models import Organization
from tests.factories import DncEntryFactory
from tests.helpers import build_op, get_row, push_ops
from tests.salesforce.helpers import create_lead, edit_only_contact, get_only_contact, run_sync

ONE_MINUTE = timedelta(minutes=1)


@pytest.fixture
def lead(clock, salesforce, client, manager):
    """A Lead that has been synced to the organization's only contact."""
    address = {"Street": "600 Congress Ave", "City": "Austin", "State": "TX", "PostalCode": "78701"}
    record = create_lead(salesforce, MobilePhone="(415) 555-0111", **address)
    run_sync(client, manager)
    clock.shift(ONE_MINUTE)
    return record


def test_edits_of_different_fields_reach_both_sides(lead, salesforce, client, manager):
    edit_only_contact(client, manager, firstName="Mia")
    salesforce.update_record(lead["Id"], Company="Contoso")

    run_sync(client, manager)

    assert (lead["FirstName"], get_only_contact().company) == ("Mia", "Contoso")


def test_further_sync_writes_nothing(lead, salesforce, client, manager):
    edit_only_contact(client, manager, email="Maya@Example.com", notes="Call back ", city="Buda")
    salesforce.update_record(lead["Id"], Phone="415.555.0112")
    run_sync(client, manager)
    sync_version = get_row(Organization, manager.org_id).sync_version

    run_sync(client, manager)

    assert salesforce.api_write_count == 1
    assert get_row(Organization, manager.org_id).sync_version == sync_version


def test_later_edit_in_salesforce_wins(lead, salesforce, client, manager, clock):
    edit_only_contact(client, manager, firstName="Earlier", phones=["+14155550112"])
    clock.shift(ONE_MINUTE)
    salesforce.update_record(lead["Id"], FirstName="Later", MobilePhone="415-555-0113")

    run_sync(client, manager)

    assert lead["FirstName"] == get_only_contact().first_name == "Later"
    assert get_only_contact().phones == ["+14155550113"]


def test_later_edit_in_the_app_wins(lead, salesforce, client, manager, clock):
    salesforce.update_record(lead["Id"], FirstName="Earlier")
    clock.shift(ONE_MINUTE)
    edit_only_contact(client, manager, firstName="Later")

    run_sync(client, manager)

    assert lead["FirstName"] == get_only_contact().first_name == "Later"


@pytest.mark.parametrize(
    ("offset", "expected_name"), [(ONE_MINUTE, "Offline"), (-ONE_MINUTE, "Remote")]
)
def test_offline_edit_is_ordered_by_its_own_time(
    lead, salesforce, client, manager, clock, offset, expected_name
):
    salesforce.update_record(lead["Id"], FirstName="Remote")
    edited_at = get_current_time() + offset
    clock.shift(5 * ONE_MINUTE)
    run_sync(client, manager)

    edit_only_contact(client, manager, firstName="Offline", updated_at=edited_at)
    run_sync(client, manager)

    assert lead["FirstName"] == get_only_contact().first_name == expected_name


def test_cleared_field_is_cleared_in_the_app(lead, salesforce, client, manager):
    salesforce.update_record(lead["Id"], MobilePhone=None)

    run_sync(client, manager)

    assert get_only_contact().phones == []


def test_number_that_salesforce_has_no_field_for_is_retained(lead, salesforce, client, manager):
    edit_only_contact(client, manager, phones=["+14155550111", "+14155550112", "+14155550113"])
    run_sync(client, manager)
    salesforce.update_record(lead["Id"], Phone="415-555-0199")

    run_sync(client, manager)

    assert get_only_contact().phones == ["+14155550199", "+14155550111", "+14155550113"]


@pytest.mark.parametrize(
    ("address", "expected_fields"),
    [
        ("12 Lavaca St, Austin, TX 78701", ("12 Lavaca St", "TX", "78701")),
        ("5 Rue de Rivoli, Paris", ("5 Rue de Rivoli, Paris", None, None)),
        (None, (None, None, None)),
    ],
)
def test_address_edit_retains_the_matching_fields(lead, client, manager, address, expected_fields):
    edit_only_contact(client, manager, address=address)

    run_sync(client, manager)

    assert (lead["Street"], lead["State"], lead["PostalCode"]) == expected_fields


def test_opt_out_in_salesforce_beats_a_later_edit(lead, salesforce, client, manager, clock):
    salesforce.update_record(lead["Id"], DoNotCall=True)
    clock.shift(ONE_MINUTE)
    edit_only_contact(client, manager, dnc=False)

    run_sync(client, manager)

    assert get_only_contact().dnc
    assert db.session.scalars(sa.select(DncEntry.phone)).all() == ["+14155550111"]


def test_listed_number_opts_the_record_out(lead, client, manager):
    DncEntryFactory(owner=manager, phone="+14155550111")

    run_sync(client, manager)

    assert lead["DoNotCall"]


def test_opt_out_cleared_only_in_salesforce_returns(lead, salesforce, client, manager):
    edit_only_contact(client, manager, dnc=True)
    run_sync(client, manager)
    salesforce.update_record(lead["Id"], DoNotCall=False)

    run_sync(client, manager)

    assert (lead["DoNotCall"], get_only_contact().dnc) == (True, True)


@pytest.mark.parametrize("is_cleared_in_salesforce", [False, True])
def test_opt_out_ends_only_if_cleared_on_both_sides(
    lead, salesforce, client, manager, is_cleared_in_salesforce
):
    salesforce.update_record(lead["Id"], DoNotCall=True)
    run_sync(client, manager)
    edit_only_contact(client, manager, dnc=False)
    entry_id = db.session.scalar(sa.select(DncEntry.id))
    push_ops(client, manager, [build_op("dncEntry", entry_id, op="delete")])
    salesforce.update_record(lead["Id"], DoNotCall=not is_cleared_in_salesforce)

    run_sync(client, manager)

    assert lead["DoNotCall"] == get_only_contact().dnc == (not is_cleared_in_salesforce)


def test_opt_out_is_sent_although_another_field_is_refused(lead, client, manager):
    edit_only_contact(client, manager, dnc=True, firstName="M" * 41)

    status = run_sync(client, manager)

    assert (lead["DoNotCall"], status["recordErrorCount"]) == (True, 1)


def test_opt_out_of_a_duplicate_record_blocks_the_contact(lead, salesforce, client, manager):
    create_lead(salesforce, Phone="415-555-0111", DoNotCall=True)

    run_sync(client, manager)

    assert get_only_contact().dnc
