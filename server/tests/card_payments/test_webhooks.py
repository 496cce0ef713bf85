from dataclasses import replace
from functools import partial

import pytest
import sqlalchemy as sa
from stripe import WebhookSignature

from callstride.card_payments.tasks import reconcile_open_checkouts
from callstride.core.database import db
from callstride.invoices.models import Invoice, Payment
from callstride.push.models import PushMessage
from callstride_dev.stand_ins.card_processor.processor import WEBHOOK_SECRET
from tests.helpers import get_row, pull_page, run_concurrently
from tests.invoices.factories import PaymentFactory


@pytest.fixture
def paid_session(processor, start_checkout, invoice):
    session = start_checkout(invoice)
    processor.pay_session(session)
    return session


def get_payment_amounts():
    return db.session.scalars(sa.select(Payment.amount_minor).order_by(Payment.at)).all()


@pytest.mark.usefixtures("paid_session")
def test_webhook_pays_the_invoice_and_notifies_the_owner(client, rep, webhooks, deliver_webhook):
    cursor = pull_page(client, rep)["cursor"]

    deliver_webhook(webhooks[0])

    records = pull_page(client, rep, cursor)["records"]
    assert (records["invoice"][0]["status"], records["payment"][0]["method"]) == ("paid", "card")
    assert records["activity"][0]["meta"]["amountMinor"] == 11880
    assert db.session.scalars(sa.select(PushMessage.member_id)).all() == [rep.id]


@pytest.mark.usefixtures("paid_session")
def test_webhook_delivered_twice_creates_one_payment(webhooks, deliver_webhook):
    responses = run_concurrently([partial(deliver_webhook, webhooks[0])] * 2)

    assert [response.status_code for response in responses] == [204, 204]
    assert get_payment_amounts() == [11880]


def test_each_partial_refund_adds_a_reversal(processor, paid_session, webhooks, deliver_webhook):
    for amount in (1000, 500):
        processor.refund_session(paid_session, amount)
        deliver_webhook(webhooks[-1])

    assert get_payment_amounts() == [11880, -1000, -500]


def test_refund_may_arrive_before_its_payment(processor, paid_session, webhooks, deliver_webhook):
    processor.refund_session(paid_session, 11880)

    for webhook in reversed(webhooks):
        deliver_webhook(webhook)

    assert get_payment_amounts() == [11880, -11880]


@pytest.mark.usefixtures("paid_session")
def test_card_payment_after_cash_is_recorded_as_an_overpayment(invoice, webhooks, deliver_webhook):
    PaymentFactory(invoice=invoice, amount_minor=5000)

    deliver_webhook(webhooks[0])

    assert get_row(Invoice, invoice.id).paid_minor == 16880


@pytest.mark.usefixtures("paid_session")
@pytest.mark.parametrize(
    "sign_body",
    [
        partial(WebhookSignature.generate_signature_header, secret="whsec_other"),
        partial(WebhookSignature.generate_signature_header, secret=WEBHOOK_SECRET, timestamp=1),
        lambda _body: "",
        lambda _body: "t=1,v1=é",
    ],
    ids=["wrong secret", "expired", "missing", "not ASCII"],
)
def test_invalid_signature_is_refused(webhooks, deliver_webhook, sign_body):
    webhook = replace(webhooks[0], headers={"Stripe-Signature": sign_body(webhooks[0].body)})

    assert deliver_webhook(webhook).status_code == 400
    assert get_payment_amounts() == []


@pytest.mark.parametrize("changes", [{"account_id": "acct_other"}, {"metadata": {}}])
def test_foreign_checkout_is_ignored(processor, paid_session, webhooks, deliver_webhook, changes):
    processor.pay_session(replace(paid_session, **changes))

    assert deliver_webhook(webhooks[-1]).status_code == 204
    assert get_payment_amounts() == []


@pytest.mark.usefixtures("paid_session")
def test_webhook_fails_during_an_outage_so_it_is_resent(processor, webhooks, deliver_webhook):
    processor.is_unavailable = True

    assert deliver_webhook(webhooks[0]).json["code"] == "processor_unavailable"


@pytest.mark.usefixtures("paid_session")
def test_periodic_task_finds_a_payment_whose_webhook_was_lost():
    reconcile_open_checkouts()

    assert get_payment_amounts() == [11880]


def test_read_only_organization_still_gets_paid(
    organization, invoice, processor, start_checkout, webhooks, deliver_webhook
):
    organization.billing_status = "canceled"
    db.session.commit()

    processor.pay_session(start_checkout(invoice))
    deliver_webhook(webhooks[0])

    assert get_row(Invoice, invoice.id).status == "paid"
