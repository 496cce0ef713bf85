from functools import partial

import pytest

from callstride.card_payments.tasks import reconcile_open_checkouts
from callstride.core.clock import get_current_time
from tests.helpers import build_op, push_ops, run_concurrently
from tests.invoices.factories import InvoiceFactory, PaymentFactory


def test_opening_the_page_shows_the_balance_and_creates_nothing(client, processor, invoice):
    PaymentFactory(invoice=invoice, amount_minor=5000)

    page = client.get(f"/pay/{invoice.pay_token}").text

    assert "$68.80" in page
    assert processor.sessions == {}


def test_markup_in_the_customer_name_is_shown_as_text(client):
    invoice = InvoiceFactory(contact__first_name="<b>Maya")

    page = client.get(f"/pay/{invoice.pay_token}").text

    assert "&lt;b&gt;Maya" in page
    assert "<b>" not in page


def test_page_follows_the_browser_language(client, invoice):
    page = client.get(f"/pay/{invoice.pay_token}", headers={"Accept-Language": "es-MX"}).text

    assert "Factura INV-0001" in page


def test_page_offers_no_card_without_a_configured_processor(client, invoice):
    page = client.post(f"/pay/{invoice.pay_token}", follow_redirects=True).text

    assert "pay by cash or check" in page
    assert "<button" not in page


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("token", ["unknown", "%00"])
def test_unknown_token_is_not_found(client, method, token):
    assert client.open(f"/pay/{token}", method=method).status_code == 404


@pytest.mark.usefixtures("invoice")
@pytest.mark.parametrize(
    ("currency", "expected_amount"),
    [("USD", 25000), ("JPY", 25000), ("ISK", 2500000), ("MGA", 250)],
)
def test_amount_is_converted_to_the_processor_unit(start_checkout, rep, currency, expected_amount):
    rep.organization.currency = currency

    session = start_checkout(InvoiceFactory(owner=rep, total_minor=25000))

    assert (session.amount, session.account_id) == (expected_amount, "acct_acme")


@pytest.mark.usefixtures("invoice")
def test_invoice_for_2500_yen_shows_no_decimals_and_charges_2500(client, start_checkout, rep):
    rep.organization.currency = "JPY"
    yen_invoice = InvoiceFactory(owner=rep, total_minor=2500)

    assert "¥2,500<" in client.get(f"/pay/{yen_invoice.pay_token}").text
    assert start_checkout(yen_invoice).amount == 2500


def test_concurrent_requests_share_one_checkout(app, processor, invoice):
    path = f"/pay/{invoice.pay_token}"

    responses = run_concurrently([partial(app.test_client().post, path) for _ in range(3)])

    assert len({response.location for response in responses}) == len(processor.sessions) == 1


def test_cash_payment_replaces_the_checkout_with_one_for_the_balance(start_checkout, invoice):
    first_session = start_checkout(invoice)
    PaymentFactory(invoice=invoice, amount_minor=5000)

    second_session = start_checkout(invoice)

    assert (first_session.status, second_session.amount) == ("expired", 6880)


def test_void_expires_the_open_checkout(client, start_checkout, rep, invoice):
    session = start_checkout(invoice)
    void_op = build_op("invoice", invoice.id, voidedAt=get_current_time().isoformat())
    push_ops(client, rep, [void_op])

    reconcile_open_checkouts()

    assert session.status == "expired"


def test_customer_cannot_pay_twice_before_the_webhook(client, processor, start_checkout, invoice):
    processor.pay_session(start_checkout(invoice))

    page = client.post(f"/pay/{invoice.pay_token}", follow_redirects=True).text

    assert "This invoice is paid" in page
    assert len(processor.sessions) == 1


def test_return_before_the_webhook_shows_a_confirming_state(client, start_checkout, invoice):
    page = client.get(start_checkout(invoice).success_url).text

    assert "Confirming your payment" in page


@pytest.mark.usefixtures("processor")
def test_balance_below_the_processor_minimum_is_explained(client, invoice):
    PaymentFactory(invoice=invoice, amount_minor=11879)

    assert "pay another way" in client.post(f"/pay/{invoice.pay_token}").text


def test_processor_outage_offers_a_retry(client, processor, invoice):
    processor.is_unavailable = True

    assert "Try again in a moment" in client.post(f"/pay/{invoice.pay_token}").text
