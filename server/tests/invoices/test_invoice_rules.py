from functools import partial

import pytest

from callstride.invoices.models import Invoice
from tests.factories import ContactFactory
from tests.helpers import (
    build_auth_headers,
    build_create_contact_op,
    build_op,
    get_record_ids,
    get_row,
    pull_page,
    push_ops,
    run_concurrently,
)
from tests.invoices.factories import InvoiceFactory, PaymentFactory, build_invoice_op, build_line

TIMESTAMP = "2026-01-05T09:00:00Z"


def test_server_calculates_the_totals_of_a_draft(client, rep):
    lines = [build_line(5000, qty=2), build_line(2000)]
    op = build_invoice_op(ContactFactory(owner=rep), lines=lines, discountMinor=1000, taxRatePct=8)

    push_ops(client, rep, [op])

    [record] = pull_page(client, rep)["records"]["invoice"]
    assert (record["subtotalMinor"], record["taxMinor"], record["totalMinor"]) == (
        12000,
        880,
        11880,
    )
    assert (record["status"], record["number"], record["dueAt"]) == ("draft", None, "2027-03-10")


@pytest.mark.parametrize(
    ("payload", "expected_code"),
    [
        ({"lines": []}, "invalid_input"),
        ({"lines": [build_line(-1)]}, "invalid_input"),
        ({"lines": [build_line(100, qty=0)]}, "invalid_input"),
        ({"lines": [build_line(100, qty=1.0005)]}, "invalid_input"),
        ({"lines": [build_line(10**12, qty=1000)]}, "invalid_input"),
        ({"discountMinor": 11881}, "discount_exceeds_subtotal"),
        ({"totalMinor": 1}, "invalid_input"),
        ({"number": "INV-0009"}, "invalid_input"),
        ({"status": "paid"}, "invalid_input"),
    ],
)
def test_invalid_invoice_is_rejected(client, rep, payload, expected_code):
    [result] = push_ops(client, rep, [build_invoice_op(ContactFactory(owner=rep), **payload)])

    assert result["code"] == expected_code


def test_two_reps_syncing_together_get_consecutive_numbers(app, rep, other_rep):
    ops = {
        member: build_invoice_op(ContactFactory(owner=member), issuedAt=TIMESTAMP)
        for member in (rep, other_rep)
    }
    requests = [
        partial(
            app.test_client().post,
            "/sync/ops",
            json={"ops": [op]},
            headers=build_auth_headers(member),
        )
        for member, op in ops.items()
    ]

    run_concurrently(requests)

    numbers = {get_row(Invoice, op["recordId"]).number for op in ops.values()}
    assert numbers == {"INV-0001", "INV-0002"}


def test_drafts_rejected_ops_and_other_organizations_consume_no_number(client, rep):
    InvoiceFactory()
    contact = ContactFactory(owner=rep)
    rejected_op = build_invoice_op(contact, issuedAt=TIMESTAMP, discountMinor=99999)
    issued_op = build_invoice_op(contact, issuedAt=TIMESTAMP)

    push_ops(client, rep, [build_invoice_op(contact), rejected_op, issued_op])

    assert get_row(Invoice, issued_op["recordId"]).number == "INV-0001"


def test_issued_invoice_keeps_the_customer_details_after_a_contact_edit(client, rep):
    contact_op = build_create_contact_op(company="Cedar Dental", address="12 Elm St", city="Waco")
    invoice_op = build_invoice_op(
        ContactFactory(owner=rep), contactId=contact_op["recordId"], issuedAt=TIMESTAMP
    )
    push_ops(client, rep, [contact_op, invoice_op])

    push_ops(client, rep, [build_op("contact", contact_op["recordId"], firstName="Mia")])

    invoice = get_row(Invoice, invoice_op["recordId"])
    assert invoice.customer_name == "Maya Alvarez"
    assert invoice.customer_address == "Cedar Dental\n12 Elm St\nWaco"


@pytest.mark.parametrize(
    "change",
    [{"lines": [build_line(1)]}, {"taxRatePct": 5}, {"dueAt": "2030-01-01"}, {"op": "delete"}],
)
def test_issued_invoice_is_frozen(client, rep, change):
    invoice = InvoiceFactory(owner=rep)

    [result] = push_ops(client, rep, [build_op("invoice", invoice.id, **change)])

    assert result["code"] == "invoice_frozen"


@pytest.mark.parametrize("issued_at", [TIMESTAMP, None])
def test_issue_time_is_written_once(client, rep, issued_at):
    invoice = InvoiceFactory(owner=rep)
    expected_time = invoice.issued_at

    push_ops(client, rep, [build_op("invoice", invoice.id, issuedAt=issued_at)])

    assert get_row(Invoice, invoice.id).issued_at == expected_time


def test_void_invoice_keeps_its_number(client, rep):
    invoice = InvoiceFactory(owner=rep)

    push_ops(client, rep, [build_op("invoice", invoice.id, voidedAt=TIMESTAMP)])

    invoice = get_row(Invoice, invoice.id)
    assert (invoice.status, invoice.number) == ("void", "INV-0001")


def test_invoice_with_a_payment_cannot_be_voided(client, rep):
    payment = PaymentFactory(invoice__owner=rep)

    [result] = push_ops(client, rep, [build_op("invoice", payment.invoice_id, voidedAt=TIMESTAMP)])

    assert result["code"] == "invoice_has_payments"


def test_rep_does_not_pull_the_invoices_or_payments_of_another_rep(client, rep, other_rep):
    PaymentFactory(invoice__owner=other_rep)

    page = pull_page(client, rep)

    assert get_record_ids(page, "invoice") + get_record_ids(page, "payment") == []
