from datetime import timedelta

import pytest
from flask import Flask

from callstride.core.clock import get_current_time
from callstride.organizations.models import Organization
from callstride.settings.billing import BillingSettings
from callstride_dev.stand_ins import StandInContext
from callstride_dev.stand_ins.stores import attach_stand_in
from callstride_dev.stand_ins.stores.controls import WEBHOOKS
from callstride_dev.stand_ins.stores.purchases import Purchase
from tests.factories import OrganizationFactory
from tests.helpers import build_auth_headers, get_row, serve_on_loopback


class StoreServer:
    """The store stand-ins, attached to the `app` that `base_url` serves."""

    def __init__(self, app, base_url, data_directory):
        self.is_unavailable = False
        self.app = app
        self.app.before_request(lambda: ("", 503) if self.is_unavailable else None)
        environment = attach_stand_in(
            self.app, StandInContext(base_url, "", "", data_directory, None)
        )
        self.settings = BillingSettings(
            **{name.lower(): value for name, value in environment.items()}
        )

    def save_purchase(self, **fields):
        response = self.app.test_client().post("/stores/purchases", json=fields)
        return Purchase.model_validate(response.json)


@pytest.fixture(scope="session")
def store_server(tmp_path_factory):
    app = Flask(__name__)
    with serve_on_loopback(app) as base_url:
        yield StoreServer(app, base_url, tmp_path_factory.mktemp("stores"))


@pytest.fixture(autouse=True)
def _use_store_server(store_server, settings, monkeypatch):
    for name, value in store_server.settings:
        monkeypatch.setattr(settings, name, value)
    store_server.is_unavailable = False


@pytest.fixture
def organization():
    """An organization whose trial has ended."""
    return OrganizationFactory(trial_ends_at=get_current_time() - timedelta(days=1))


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    return request.param


@pytest.fixture
def create_purchase(store_server, store, organization):
    defaults = {"store": store, "productId": "callstride_seats_5", "accountId": organization.id}
    return lambda **fields: store_server.save_purchase(**(defaults | fields))


@pytest.fixture
def submit_purchase(client, manager, store):
    def post_purchase(purchase_id, caller=manager):
        body = {"store": store, "purchaseId": purchase_id}
        return client.post("/billing/purchases", json=body, headers=build_auth_headers(caller))

    return post_purchase


@pytest.fixture
def send_notification(client):
    def post_notification(purchase):
        path, build_notification = WEBHOOKS[purchase.store]
        return client.post(path, json=build_notification(purchase))

    return post_notification


@pytest.fixture
def get_billing_state(organization):
    def read_state(org_id=organization.id):
        row = get_row(Organization, org_id)
        return row.billing_status, row.seat_count

    return read_state
