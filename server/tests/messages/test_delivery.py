from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from callstride.activities.models import Activity
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.messages import delivery
from tests.factories import ActivityFactory, ContactFactory, DncEntryFactory
from tests.helpers import (
    build_auth_headers,
    build_op,
    get_row,
    pull_page,
    push_ops,
    run_concurrently,
)
from tests.messages.helpers import deliver_due_email, get_delivery_state, push_email


def test_email_is_plain_text_with_the_rep_as_reply_to(client, rep, smtp_sink):
    push_email(client, rep, body="Hi <b>Maya</b>")

    deliver_due_email()

    [message] = smtp_sink.get_messages()
    assert message["Reply-To"] == rep.email
    assert message.get_content_type() == "text/plain"
    assert message.get_content().strip() == "Hi <b>Maya</b>"


def test_concurrent_workers_deliver_once_to_each_recipient(
    client, rep, bulk_send, smtp_sink, monkeypatch
):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 2)
    recipients = [f"lead{index}@northwind.example" for index in range(7)]
    for recipient in recipients:
        push_email(client, rep, bulk_send, recipient=recipient)

    run_concurrently([deliver_due_email] * 3)

    assert sorted(message["To"] for message in smtp_sink.get_messages()) == recipients


def test_phone_pulls_the_status_and_activity_of_a_bulk_email(client, rep, bulk_send):
    push_email(client, rep, bulk_send, subject="Your renewal")
    cursor = pull_page(client, rep)["cursor"]

    deliver_due_email()

    records = pull_page(client, rep, cursor)["records"]
    assert [message["status"] for message in records["emailMessage"]] == ["sent"]
    assert [activity["meta"]["label"] for activity in records["activity"]] == ["Your renewal"]


def test_smtp_outage_delays_email_and_loses_none(client, rep, smtp_sink, monkeypatch, time_machine):
    message_id = push_email(client, rep)
    monkeypatch.setattr(smtp_sink, "is_unavailable", True)
    deliver_due_email()
    state_during_outage = get_delivery_state(message_id)
    monkeypatch.undo()
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    deliver_due_email()

    assert state_during_outage == ("queued", "deferred")
    assert len(smtp_sink.get_messages()) == 1


def test_worker_crash_after_sending_does_not_repeat_the_email(
    client, rep, bulk_send, smtp_sink, time_machine
):
    push_email(client, rep, bulk_send)
    with (
        patch.object(delivery, "publish_results", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        deliver_due_email()
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    deliver_due_email()

    assert len(smtp_sink.get_messages()) == 1
    assert len(pull_page(client, rep)["records"]["activity"]) == 1


@pytest.mark.parametrize(
    ("recipient", "expected_reason"),
    [
        ("gone@northwind.example", "rejected"),
        ("not an address", "invalid_address"),
        ("maya@northwind.example\r\nBcc: lee@acme.example", "invalid_address"),
    ],
)
def test_undeliverable_email_fails_and_marks_its_activity(
    client, rep, smtp_sink, monkeypatch, recipient, expected_reason
):
    monkeypatch.setitem(smtp_sink.refusals, "gone@northwind.example", "550 No such user")
    activity = ActivityFactory(owner=rep, type="email", meta={"event": "emailQueued"})
    message_id = push_email(client, rep, recipient=recipient, activityId=str(activity.id))

    deliver_due_email()

    assert get_delivery_state(message_id) == ("failed", expected_reason)
    assert get_row(Activity, activity.id).meta == {"event": "emailFailed"}


def test_number_listed_after_confirmation_skips_only_bulk_email(client, rep, bulk_send):
    contact = ContactFactory(owner=rep, phones=["+14155550111"])
    bulk_message_id = push_email(client, rep, bulk_send, contact)
    single_message_id = push_email(client, rep, contact=contact)
    DncEntryFactory(owner=rep, phone="+14155550111")

    deliver_due_email()

    assert get_delivery_state(bulk_message_id) == ("skipped", "do_not_call")
    assert get_delivery_state(single_message_id) == ("sent", None)


@pytest.mark.parametrize(("column_name", "value"), [("deleted", True), ("owner_id", UUID(int=1))])
def test_deleted_or_reassigned_contact_is_skipped(client, rep, bulk_send, column_name, value):
    contact = ContactFactory(owner=rep)
    message_id = push_email(client, rep, bulk_send, contact)
    setattr(contact, column_name, value)
    db.session.commit()

    deliver_due_email()

    assert get_delivery_state(message_id) == ("skipped", "contact_unavailable")


@pytest.mark.parametrize(
    ("statuses", "expected_state"),
    [
        (["paused"], ("queued", None)),
        (["paused", "active"], ("sent", None)),
        (["paused", "canceled"], ("skipped", "canceled")),
    ],
)
def test_bulk_send_status_controls_delivery(client, rep, bulk_send, statuses, expected_state):
    message_id = push_email(client, rep, bulk_send)

    for status in statuses:
        push_ops(client, rep, [build_op("bulkSend", bulk_send.id, status=status)])
        deliver_due_email()

    assert get_delivery_state(message_id) == expected_state


def test_retry_sends_only_the_failed_email(client, rep, bulk_send, smtp_sink, monkeypatch):
    push_email(client, rep, bulk_send, recipient="maya@northwind.example")
    push_email(client, rep, bulk_send, recipient="lee@northwind.example")
    monkeypatch.setitem(smtp_sink.refusals, "lee@northwind.example", "550 Blocked")
    deliver_due_email()
    monkeypatch.undo()

    push_ops(client, rep, [build_op("bulkSend", bulk_send.id, retriedAt="2027-01-04T10:00:00Z")])
    deliver_due_email()

    recipients = [message["To"] for message in smtp_sink.get_messages()]
    assert recipients == ["maya@northwind.example", "lee@northwind.example"]


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_state"), [(59, ("queued", "daily_limit")), (61, ("sent", None))]
)
def test_email_over_the_daily_limit_waits_for_local_midnight(
    client, rep, settings, monkeypatch, time_machine, elapsed_minutes, expected_state
):
    monkeypatch.setattr(settings, "daily_email_limit", 1)
    time_machine.move_to(
        datetime(2020, 1, 6, 23, tzinfo=ZoneInfo("America/Chicago")).astimezone(UTC)
    )
    push_email(client, rep)
    deliver_due_email()
    message_id = push_email(client, rep)
    deliver_due_email()
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    deliver_due_email()

    assert get_delivery_state(message_id) == expected_state


def test_quota_counts_the_email_of_the_whole_organization(client, rep, manager, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    push_email(client, manager)
    deliver_due_email()

    response = client.get("/email-quota", headers=build_auth_headers(rep))

    assert response.json == {"dailyLimit": 5000, "remainingCount": 4999}
