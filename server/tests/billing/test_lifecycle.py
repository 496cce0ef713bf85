from base64 import b64encode
from datetime import timedelta

import pytest
import sqlalchemy as sa

from callstride.billing.models import Subscription
from callstride.billing.tasks import expire_trials, reconcile_subscriptions
from callstride.core.clock import get_current_time
from callstride.core.database import db
from tests.factories import OrganizationFactory


@pytest.fixture
def purchase(create_purchase, submit_purchase):
    active_purchase = create_purchase()
    submit_purchase(active_purchase.id)
    return active_purchase


def end_billing_period(**values):
    expires_at = get_current_time() - timedelta(hours=1)
    db.session.execute(sa.update(Subscription).values(expires_at=expires_at, **values))
    db.session.commit()


def test_only_an_ended_trial_becomes_past_due(get_billing_state):
    running_trial = OrganizationFactory()

    expire_trials()

    assert get_billing_state() == ("past_due", 0)
    assert get_billing_state(running_trial.id) == ("trial", 0)


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("in_grace_period", "active"),
        ("canceled", "active"),
        ("on_hold", "past_due"),
        ("expired", "canceled"),
    ],
)
def test_notification_applies_the_state_in_the_store(
    purchase, store_server, send_notification, get_billing_state, state, expected_status
):
    send_notification(store_server.save_purchase(id=purchase.id, state=state))

    assert get_billing_state() == (expected_status, 5)


def test_notification_activates_a_purchase_that_the_app_never_submitted(
    create_purchase, send_notification, get_billing_state
):
    send_notification(create_purchase())

    assert get_billing_state() == ("active", 5)


@pytest.mark.parametrize("fields", [{"product_id": "callstride_seats_50"}, {"id": "1"}])
def test_content_of_a_notification_is_not_trusted(
    purchase, send_notification, get_billing_state, fields
):
    response = send_notification(purchase.model_copy(update=fields))

    assert response.status_code == 204
    assert get_billing_state() == ("active", 5)


def test_notification_during_an_outage_asks_for_a_retry(purchase, store_server, send_notification):
    store_server.is_unavailable = True

    assert send_notification(purchase).status_code == 503


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/webhooks/app-store", {}),
        ("/webhooks/app-store", {"signedPayload": "a.b.c"}),
        ("/webhooks/play-store", {"message": {"data": "é"}}),
        ("/webhooks/play-store", {"message": {"data": "W10="}}),
    ],
)
def test_malformed_notification_is_refused(client, path, body):
    assert client.post(path, json=body).json["code"] == "invalid_input"


def test_play_test_notification_is_accepted(client):
    body = {"message": {"data": b64encode(b'{"testNotification": {}}').decode()}}

    assert client.post("/webhooks/play-store", json=body).status_code == 204


@pytest.mark.parametrize(
    ("state", "expected_status"), [("active", "active"), ("expired", "canceled")]
)
def test_reconciliation_replaces_a_lost_notification(
    purchase, store_server, get_billing_state, state, expected_status
):
    end_billing_period()
    store_server.save_purchase(id=purchase.id, state=state)

    reconcile_subscriptions()

    assert get_billing_state() == (expected_status, 5)


@pytest.mark.usefixtures("purchase")
def test_store_outage_does_not_end_a_subscription(store_server, get_billing_state):
    end_billing_period()
    store_server.is_unavailable = True

    reconcile_subscriptions()

    assert get_billing_state() == ("active", 5)


@pytest.mark.usefixtures("purchase")
def test_expired_subscription_unknown_to_the_store_is_canceled(get_billing_state):
    end_billing_period(purchase_id="1")

    reconcile_subscriptions()

    assert get_billing_state() == ("canceled", 5)
