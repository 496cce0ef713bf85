from datetime import timedelta

import pytest

from callstride.salesforce import tasks
from callstride.salesforce.sync import run_due_sync
from callstride_dev.stand_ins.salesforce.sample_records import add_generated_records
from tests.factories import ContactFactory
from tests.helpers import build_create_contact_op, push_ops, run_concurrently
from tests.salesforce.helpers import (
    create_lead,
    edit_only_contact,
    get_connection_status,
    get_only_contact,
    list_contacts,
    run_sync,
    run_worker,
)

# A describe and a query for each of Lead and Contact.
BASE_CALL_COUNT = 4


def test_first_sync_reads_every_page(salesforce, client, manager):
    add_generated_records(salesforce, 10)
    salesforce.page_size = 2

    status = run_sync(client, manager)

    assert (status["pulledCount"], status["linkedCount"], status["pushedCount"]) == (10, 10, 0)


def test_later_sync_reads_only_changed_records(clock, salesforce, client, manager):
    add_generated_records(salesforce, 10)
    clock.shift(timedelta(hours=1))
    run_sync(client, manager)
    salesforce.page_size, salesforce.api_call_count = 1, 0

    run_sync(client, manager)

    assert salesforce.api_call_count == BASE_CALL_COUNT


def test_writes_are_sent_in_batches_of_200(salesforce, client, manager):
    stages = ["lead", "client"] * 101
    push_ops(client, manager, [build_create_contact_op(stage=stage) for stage in stages])

    run_sync(client, manager)

    assert (len(salesforce.records), salesforce.api_call_count) == (202, BASE_CALL_COUNT + 2)


def test_refused_record_is_reported_and_the_rest_are_sent(salesforce, client, manager):
    refused_contact = ContactFactory(owner=manager, first_name="M" * 41)
    ContactFactory(owner=manager)

    status = run_sync(client, manager)

    [error] = status["recordErrors"]
    assert (error["contactId"], error["errorCode"]) == (str(refused_contact.id), "STRING_TOO_LONG")
    assert status["pushedCount"] == 1


def test_scheduled_sync_does_not_repeat_a_refused_write(clock, salesforce, client, manager):
    ContactFactory(owner=manager, first_name="M" * 41)
    run_sync(client, manager)
    clock.shift(timedelta(minutes=16))

    run_worker(manager)

    assert salesforce.api_write_count == 1


def test_corrected_contact_is_sent_and_its_error_is_cleared(salesforce, client, manager):
    ContactFactory(owner=manager, first_name="M" * 41)
    run_sync(client, manager)
    edit_only_contact(client, manager, firstName="Maya")

    status = run_sync(client, manager)

    assert (status["recordErrors"], status["linkedCount"]) == ([], 1)


def test_hidden_dnc_field_is_reported_and_the_rest_syncs(salesforce, client, manager):
    salesforce.hidden_fields = {"DoNotCall"}
    ContactFactory(owner=manager, dnc=True)

    status = run_sync(client, manager)

    assert (status["hasDncAccess"], status["pushedCount"]) == (False, 1)


def test_field_that_becomes_visible_is_read_for_old_records(clock, salesforce, client, manager):
    salesforce.hidden_fields = {"DoNotCall"}
    create_lead(salesforce, DoNotCall=True)
    clock.shift(timedelta(hours=1))
    run_sync(client, manager)
    salesforce.hidden_fields = set()

    run_sync(client, manager)

    assert get_only_contact().dnc


def test_opt_out_is_sent_once_its_field_becomes_visible(salesforce, client, manager):
    salesforce.hidden_fields = {"DoNotCall"}
    lead = create_lead(salesforce)
    run_sync(client, manager)
    edit_only_contact(client, manager, dnc=True)
    run_sync(client, manager)
    salesforce.hidden_fields = set()

    run_sync(client, manager)

    assert lead["DoNotCall"]


def test_field_that_becomes_hidden_is_not_cleared(salesforce, client, manager):
    lead = create_lead(salesforce, Email="maya@example.com")
    run_sync(client, manager)
    salesforce.hidden_fields = {"Email"}
    salesforce.update_record(lead["Id"], FirstName="Mia")

    run_sync(client, manager)

    assert get_only_contact().email == "maya@example.com"


def test_sync_resumes_after_the_api_limit(salesforce, client, manager):
    add_generated_records(salesforce, 10)
    salesforce.page_size, salesforce.api_call_limit = 2, BASE_CALL_COUNT
    limited_status = run_sync(client, manager)
    salesforce.api_call_limit = 100

    status = run_sync(client, manager)

    assert (limited_status["errorCode"], limited_status["linkedCount"]) == (
        "salesforce_api_limit",
        2,
    )
    assert (status["errorCode"], len(list_contacts())) == (None, 10)


def test_concurrent_jobs_sync_once(salesforce, manager):
    ContactFactory(owner=manager)

    run_concurrently([lambda: run_due_sync(manager.org_id)] * 3)

    assert len(salesforce.records) == 1


def test_read_only_organization_does_not_sync(clock, salesforce, client, manager):
    clock.shift(timedelta(days=8))

    run_worker(manager)

    assert get_connection_status(client, manager)["errorCode"] == "read_only"
    assert salesforce.api_call_count == 0


@pytest.mark.parametrize(("elapsed_minutes", "expected_job_count"), [(10, 0), (16, 1)])
def test_sync_is_scheduled_every_15_minutes(
    clock, salesforce, client, manager, monkeypatch, elapsed_minutes, expected_job_count
):
    enqueued_org_ids = []
    monkeypatch.setattr(tasks.sync_organization, "delay", enqueued_org_ids.append)
    run_sync(client, manager)
    clock.shift(timedelta(minutes=elapsed_minutes))

    tasks.enqueue_due_syncs.run()

    assert len(enqueued_org_ids) == expected_job_count
