import pytest

from tests.factories import MemberFactory
from tests.helpers import pull_page
from tests.messages.factories import BulkSendFactory
from tests.messages.helpers import deliver_due_email, get_delivery_state, push_email


@pytest.fixture
def unsubscribe_url(client, rep, bulk_send, smtp_sink):
    push_email(client, rep, bulk_send, recipient="Maya@northwind.example")
    deliver_due_email()
    return smtp_sink.get_message(0)["List-Unsubscribe"].strip("<>")


def test_bulk_email_has_unencoded_one_click_headers(unsubscribe_url, smtp_sink):
    [raw_message] = smtp_sink.raw_messages

    assert f"\r\nList-Unsubscribe: <{unsubscribe_url}>\r\n".encode() in raw_message
    assert b"\r\nList-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n" in raw_message


def test_bulk_email_ends_with_the_postal_address_and_link(unsubscribe_url, smtp_sink):
    lines = smtp_sink.get_message(0).get_content().splitlines()

    assert lines[-2:] == ["600 Congress Ave", f"Unsubscribe: {unsubscribe_url}"]


@pytest.mark.parametrize(
    ("method", "expected_state"), [("GET", ("sent", None)), ("POST", ("skipped", "unsubscribed"))]
)
def test_only_a_post_stops_queued_email(
    client, rep, bulk_send, unsubscribe_url, method, expected_state
):
    message_id = push_email(client, rep, bulk_send, recipient="MAYA@northwind.example")

    response = client.open(unsubscribe_url, method=method)
    deliver_due_email()

    assert response.status_code == 200
    assert get_delivery_state(message_id) == expected_state


def test_repeated_unsubscribe_syncs_one_opt_out(client, other_rep, unsubscribe_url):
    client.post(unsubscribe_url)
    client.post(unsubscribe_url)

    opt_outs = pull_page(client, other_rep)["records"]["emailOptOut"]
    assert [opt_out["email"] for opt_out in opt_outs] == ["maya@northwind.example"]


def test_opt_out_does_not_apply_to_another_organization(client, unsubscribe_url):
    sender = MemberFactory(organization__postal_address="1 Main St")
    message_id = push_email(client, sender, BulkSendFactory(owner=sender))

    client.post(unsubscribe_url)
    deliver_due_email()

    assert get_delivery_state(message_id) == ("sent", None)


def test_truncated_link_unsubscribes_nobody(client, rep, unsubscribe_url):
    response = client.post(unsubscribe_url[:-4])

    assert response.status_code == 404
    assert not pull_page(client, rep)["records"].get("emailOptOut")
