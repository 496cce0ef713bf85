from datetime import timedelta

import pytest

from callstride.core.database import db
from callstride.organizations.models import Organization
from callstride.salesforce.client import SalesforceClient
from callstride.salesforce.models import SalesforceConnection
from callstride.salesforce.oauth import is_trusted_instance_url
from tests.factories import ContactFactory
from tests.helpers import build_auth_headers, get_row, run_concurrently
from tests.salesforce.helpers import (
    connect_salesforce,
    get_callback_url,
    get_connection_status,
    request_authorization,
    run_sync,
)


def disconnect_salesforce(client, manager):
    return client.delete("/salesforce/connection", headers=build_auth_headers(manager))


@pytest.mark.parametrize("environment", ["production", "sandbox"])
def test_manager_connects(client, manager, environment):
    response = connect_salesforce(client, manager, environment=environment)

    assert "Salesforce is connected" in response.text
    assert get_connection_status(client, manager)["environment"] == environment
    assert get_row(Organization, manager.org_id).salesforce_connected


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "connection"), ("DELETE", "connection"), ("POST", "sync"), ("POST", "authorizations")],
)
def test_rep_is_refused(client, rep, method, path):
    response = client.open(f"/salesforce/{path}", method=method, headers=build_auth_headers(rep))

    assert response.status_code == 403


def test_server_without_a_client_id_refuses_to_connect(client, manager, settings, monkeypatch):
    monkeypatch.setattr(settings, "salesforce_client_id", "")

    assert request_authorization(client, manager).json["code"] == "salesforce_not_configured"


def test_callback_names_the_organization_before_connecting(client, manager):
    response = client.get(get_callback_url(client, manager))

    assert "Connect Salesforce to Acme Sales?" in response.text
    assert get_connection_status(client, manager) is None


def test_denied_access_is_explained(client, manager):
    response = client.get(get_callback_url(client, manager, decision="deny"))

    assert "Go back to Callstride to try again" in response.text


def test_callback_is_single_use(client, manager):
    callback_url = get_callback_url(client, manager)
    client.post(callback_url)

    assert client.post(callback_url).status_code == 404


def test_callback_expires(client, manager, clock):
    callback_url = get_callback_url(client, manager)

    clock.shift(timedelta(minutes=16))

    assert client.post(callback_url).status_code == 404


@pytest.mark.parametrize(
    ("instance_url", "is_expected_trusted"),
    [
        ("https://acme.my.salesforce.com", True),
        ("https://acme--qa.sandbox.my.salesforce.com", True),
        ("http://acme.my.salesforce.com", False),
        ("https://acme.salesforce.com.example", False),
        ("https://other.example/.salesforce.com", False),
    ],
)
def test_only_salesforce_hosts_are_trusted(instance_url, is_expected_trusted):
    assert is_trusted_instance_url(instance_url, "https://login.example") is is_expected_trusted


def test_tokens_are_encrypted_at_rest(salesforce, stand_in, manager):
    [grant] = stand_in.grants

    stored_text = str(vars(get_row(SalesforceConnection, manager.org_id)))

    assert grant.access_token not in stored_text
    assert grant.refresh_tokens[0] not in stored_text


def test_rotated_refresh_token_is_stored(salesforce, stand_in, client, manager):
    [grant] = stand_in.grants
    grant.access_token = "expired"
    run_sync(client, manager)
    grant.access_token = "expired"

    status = run_sync(client, manager)

    assert status["errorCode"] is None
    assert len(grant.refresh_tokens) == 3


def test_concurrent_workers_refresh_once(salesforce, stand_in, manager):
    [grant] = stand_in.grants
    grant.access_token = "expired"

    def call_api():
        connection = db.session.get(SalesforceConnection, manager.org_id)
        return SalesforceClient(connection).describe_fields("Lead")

    results = run_concurrently([call_api] * 4)

    assert all(results)
    assert len(grant.refresh_tokens) == 2


def test_revoked_access_requires_reconnection(salesforce, stand_in, client, manager):
    stand_in.grants.clear()

    status = run_sync(client, manager)

    assert (status["errorCode"], status["isSyncing"]) == ("salesforce_reconnect", False)


def test_disconnecting_revokes_the_grant(salesforce, stand_in, client, manager):
    disconnect_salesforce(client, manager)

    assert stand_in.grants == []
    assert get_connection_status(client, manager) is None
    assert not get_row(Organization, manager.org_id).salesforce_connected


def test_reconnecting_the_same_org_creates_no_duplicates(salesforce, client, manager):
    ContactFactory(owner=manager)
    run_sync(client, manager)
    disconnect_salesforce(client, manager)

    connect_salesforce(client, manager)
    status = run_sync(client, manager)

    assert (status["linkedCount"], len(salesforce.records)) == (1, 1)


def test_connecting_another_org_sends_the_contacts_again(salesforce, stand_in, client, manager):
    ContactFactory(owner=manager)
    run_sync(client, manager)

    connect_salesforce(client, manager, username="admin@other.example")
    run_sync(client, manager)

    assert len(stand_in.get_org("admin@other.example").records) == 1
