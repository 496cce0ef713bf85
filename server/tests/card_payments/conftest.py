import pytest
from flask import Flask
from pydantic import SecretStr

from callstride.card_payments.models import ProcessorAccount
from callstride.core.database import db
from callstride_dev.stand_ins.card_processor import URL_PREFIX, register_processor
from callstride_dev.stand_ins.card_processor.processor import SECRET_KEY, WEBHOOK_SECRET, Processor
from tests.helpers import serve_on_loopback
from tests.invoices.factories import InvoiceFactory


@pytest.fixture
def webhooks():
    """The signed webhooks that the processor has emitted. A test decides when to deliver them."""
    return []


@pytest.fixture
def processor(settings, monkeypatch, webhooks):
    stand_in = Processor(webhooks.append)
    app = Flask(__name__)
    register_processor(app, stand_in)
    monkeypatch.setattr(settings, "stripe_secret_key", SecretStr(SECRET_KEY))
    monkeypatch.setattr(settings, "stripe_webhook_secret", SecretStr(WEBHOOK_SECRET))
    with serve_on_loopback(app) as base_url:
        monkeypatch.setattr(settings, "stripe_api_url", base_url + URL_PREFIX)
        yield stand_in


@pytest.fixture
def invoice(organization, rep):
    """A sent invoice for 118.80, of an organization with a connected account."""
    organization.card_payments_enabled = True
    db.session.add(ProcessorAccount(org_id=organization.id, external_id="acct_acme"))
    return InvoiceFactory(owner=rep, total_minor=11880)


@pytest.fixture
def start_checkout(client, processor):
    def post_pay_page(invoice):
        response = client.post(f"/pay/{invoice.pay_token}")
        return processor.sessions[response.location.rpartition("/")[2]]

    return post_pay_page


@pytest.fixture
def deliver_webhook(app):
    return lambda webhook: app.test_client().post(
        "/webhooks/card-payments", data=webhook.body, headers=webhook.headers
    )
