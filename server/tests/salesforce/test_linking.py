import pytest

from callstride.salesforce.client import SalesforceClient
from callstride.salesforce.errors import SalesforceError
from tests.factories import ContactFactory
from tests.salesforce.helpers import (
    create_lead,
    edit_only_contact,
    get_only_contact,
    list_contacts,
    run_sync,
)


def test_lead_becomes_a_contact_of_the_manager(salesforce, client, manager):
    address = {"Street": "600 Congress Ave", "City": "Austin", "State": "TX", "PostalCode": "78701"}
    lead = create_lead(salesforce, Phone="(415) 555-0111", **address)

    run_sync(client, manager)

    contact = get_only_contact()
    assert (contact.owner_id, contact.stage) == (manager.id, "lead")
    assert contact.phones == ["+14155550111"]
    assert contact.address == "600 Congress Ave, Austin, TX 78701"
    assert contact.external_ids == {"salesforce": lead["Id"]}


@pytest.mark.parametrize(
    ("stage", "expected_type"),
    [("lead", "Lead"), ("prospect", "Lead"), ("client", "Contact"), ("contact", "Contact")],
)
def test_new_contact_is_created_by_stage(salesforce, client, manager, rep, stage, expected_type):
    ContactFactory(owner=rep, stage=stage, company="Northwind")

    run_sync(client, manager)

    [record] = salesforce.records.values()
    assert (record["type"], record["LastName"]) == (expected_type, "Alvarez")
    assert get_only_contact().external_ids == {"salesforce": record["Id"]}


def test_contacts_of_other_organizations_are_not_sent(salesforce, client, manager):
    ContactFactory()

    run_sync(client, manager)

    assert salesforce.records == {}


def test_placeholder_for_a_required_field_does_not_return(salesforce, client, manager):
    ContactFactory(owner=manager, first_name="", last_name="", phones=["+14155550111"])
    run_sync(client, manager)
    [lead] = salesforce.records.values()
    salesforce.update_record(lead["Id"], FirstName="Maya")

    run_sync(client, manager)

    contact = get_only_contact()
    assert (lead["LastName"], lead["Company"]) == ("[not provided]", "[not provided]")
    assert (contact.first_name, contact.last_name, contact.company) == ("Maya", "", None)


def test_existing_contact_is_linked_without_losing_details(salesforce, client, manager, rep):
    ContactFactory(owner=rep, email="Maya@example.com", phones=["+14155550112"], notes="Has a dog")
    lead = create_lead(
        salesforce, Email="maya@example.com", Phone="415-555-0111", Description="VIP"
    )

    run_sync(client, manager)

    contact = get_only_contact()
    assert (contact.owner_id, contact.phones) == (rep.id, ["+14155550111", "+14155550112"])
    assert contact.notes == lead["Description"] == "Has a dog\n\nVIP"
    assert (lead["Phone"], lead["MobilePhone"]) == ("415-555-0111", "+14155550112")


def test_colleagues_who_share_a_number_stay_separate(salesforce, client, manager):
    ContactFactory(owner=manager, phones=["+14155550111"])
    create_lead(salesforce, FirstName="Noah", LastName="Fischer", Phone="415-555-0111")

    run_sync(client, manager)

    assert [contact.first_name for contact in list_contacts()] == ["Maya", "Noah"]


def test_converted_lead_stays_one_person(salesforce, client, manager):
    lead = create_lead(salesforce)
    run_sync(client, manager)
    edit_only_contact(client, manager, firstName="Mia")
    record = salesforce.convert_lead(lead["Id"])

    run_sync(client, manager)

    assert get_only_contact().external_ids == {"salesforce": record["Id"]}
    assert record["FirstName"] == "Mia"


def test_lead_converted_into_an_existing_contact_stays_one_person(salesforce, client, manager):
    lead = create_lead(salesforce, Email="maya@example.com")
    record = salesforce.create_record("Contact", LastName="Alvarez", Email="maya@example.com")
    run_sync(client, manager)
    salesforce.convert_lead(lead["Id"], record["Id"])

    run_sync(client, manager)

    assert get_only_contact().external_ids == {"salesforce": record["Id"]}


def test_link_follows_a_merge(salesforce, client, manager):
    lead = create_lead(salesforce, Email="maya@example.com")
    run_sync(client, manager)
    master = create_lead(salesforce, Email="maya@example.com")
    salesforce.delete_record(lead["Id"], master["Id"])

    run_sync(client, manager)

    assert get_only_contact().external_ids == {"salesforce": master["Id"]}


def test_deletion_in_salesforce_does_not_spread(salesforce, client, manager):
    lead = create_lead(salesforce)
    run_sync(client, manager)
    salesforce.delete_record(lead["Id"])
    edit_only_contact(client, manager, firstName="Mia")

    run_sync(client, manager)

    assert get_only_contact().first_name == "Mia"
    assert salesforce.api_write_count == 0


def test_deletion_in_the_app_does_not_spread(salesforce, client, manager):
    lead = create_lead(salesforce)
    run_sync(client, manager)
    edit_only_contact(client, manager, op="delete")
    salesforce.update_record(lead["Id"], FirstName="Mia")

    run_sync(client, manager)

    assert list_contacts() == []
    assert not lead["IsDeleted"]


def test_create_without_a_reply_is_not_repeated(salesforce, client, manager, monkeypatch):
    ContactFactory(owner=manager)
    save_records = SalesforceClient.save_records

    def save_and_time_out(*arguments):
        save_records(*arguments)
        raise SalesforceError("salesforce_unavailable", "method=POST failed with ReadTimeout")

    with monkeypatch.context() as patch:
        patch.setattr(SalesforceClient, "save_records", save_and_time_out)
        run_sync(client, manager)

    run_sync(client, manager)

    [record_id] = salesforce.records
    assert get_only_contact().external_ids == {"salesforce": record_id}
