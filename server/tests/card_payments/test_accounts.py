import pytest
from pydantic import ValidationError

from callstride.organizations.models import Organization
from callstride.settings import Settings
from tests.helpers import build_auth_headers, get_row


def get_status(client, member):
    return client.get("/card-payments", headers=build_auth_headers(member)).json["status"]


def request_onboarding_link(client, member):
    return client.post("/card-payments/onboarding-link", headers=build_auth_headers(member))


def test_cards_are_unavailable_until_the_operator_configures_them(client, manager):
    assert get_status(client, manager) == "unavailable"
    assert request_onboarding_link(client, manager).json["code"] == "cards_unavailable"


def test_secret_key_requires_a_webhook_secret(settings):
    with pytest.raises(ValidationError, match="STRIPE_WEBHOOK_SECRET"):
        Settings(**settings.model_dump() | {"stripe_secret_key": "sk_test_1"})


@pytest.mark.usefixtures("processor")
def test_three_decimal_currency_is_unsupported(client, manager):
    manager.organization.currency = "KWD"

    assert get_status(client, manager) == "unsupported_currency"


def test_rep_cannot_connect_an_account(client, rep):
    assert request_onboarding_link(client, rep).status_code == 403


def test_repeated_onboarding_creates_one_pending_account(client, processor, manager):
    request_onboarding_link(client, manager)
    request_onboarding_link(client, manager)

    assert len(processor.pending_account_ids) == 1
    assert get_status(client, manager) == "pending"


def test_approved_account_enables_cards(client, processor, manager, webhooks, deliver_webhook):
    request_onboarding_link(client, manager)
    processor.activate_account(*processor.pending_account_ids)

    deliver_webhook(webhooks[0])

    assert get_row(Organization, manager.org_id).card_payments_enabled


@pytest.mark.usefixtures("processor")
def test_pausing_removes_the_card_button_from_the_pay_page(client, manager, invoice):
    client.put("/card-payments", json={"isPaused": True}, headers=build_auth_headers(manager))

    assert get_status(client, manager) == "paused"
    assert "<button" not in client.get(f"/pay/{invoice.pay_token}").text


@pytest.mark.usefixtures("invoice")
def test_revoked_access_disconnects_the_account(
    client, processor, manager, webhooks, deliver_webhook
):
    processor.emit_event("account.application.deauthorized", "acct_acme", {"object": "application"})

    deliver_webhook(webhooks[0])

    assert not get_row(Organization, manager.org_id).card_payments_enabled
    assert get_status(client, manager) == "not_connected"
