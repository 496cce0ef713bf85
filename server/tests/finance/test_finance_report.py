from datetime import date, datetime

import pytest
import time_machine

from tests.factories import OrganizationFactory
from tests.helpers import build_auth_headers
from tests.invoices.factories import InvoiceFactory, PaymentFactory

IN_PERIOD = datetime.fromisoformat("2026-03-05T15:00Z")
BEFORE_PERIOD = datetime.fromisoformat("2026-02-05T15:00Z")


@pytest.fixture
def organization():
    return OrganizationFactory(time_zone="America/Chicago")


def get_report(client, member, start_date="2026-03-01", end_date="2026-03-31"):
    query = {"startDate": start_date, "endDate": end_date}
    headers = build_auth_headers(member)
    return client.get("/reports/finance", query_string=query, headers=headers).json


def get_totals(report):
    return report["invoicedMinor"], report["paidMinor"], report["outstandingMinor"]


def test_totals_omit_drafts_and_voids_but_include_every_payment(client, manager):
    InvoiceFactory(owner=manager, issued_at=None)
    for fields, amount_minor in [
        ({"issued_at": IN_PERIOD, "total_minor": 11880}, 5000),
        ({"issued_at": IN_PERIOD, "voided_at": IN_PERIOD}, 300),
        ({"issued_at": BEFORE_PERIOD}, 20),
    ]:
        invoice = InvoiceFactory(owner=manager, **fields)
        PaymentFactory(invoice=invoice, amount_minor=amount_minor, at=IN_PERIOD)

    assert get_totals(get_report(client, manager)) == (11880, 5320, 6880)


def test_overpayment_does_not_reduce_the_balance_of_other_invoices(client, manager):
    InvoiceFactory(owner=manager, issued_at=IN_PERIOD, total_minor=1000)
    overpaid_invoice = InvoiceFactory(owner=manager, issued_at=IN_PERIOD, total_minor=1000)
    PaymentFactory(invoice=overpaid_invoice, amount_minor=1500)

    assert get_report(client, manager)["outstandingMinor"] == 1000


def test_rep_sees_only_the_money_of_their_contacts(client, rep, other_rep):
    for owner in (rep, other_rep):
        invoice = InvoiceFactory(owner=owner, issued_at=IN_PERIOD, due_at=date(2026, 3, 6))
        PaymentFactory(invoice=invoice, at=IN_PERIOD)

    report = get_report(client, rep)

    assert get_totals(report) == (11880, 5000, 6880)
    assert [row["number"] for row in report["overdueInvoices"]] == ["INV-0001"]


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2026-03-11T02:00Z", 0), ("2026-03-11T05:00Z", 1)]
)
def test_invoice_becomes_overdue_at_the_organization_midnight(client, manager, now, expected_count):
    InvoiceFactory(owner=manager, issued_at=BEFORE_PERIOD, due_at=date(2026, 3, 10))

    with time_machine.travel(datetime.fromisoformat(now)):
        report = get_report(client, manager)

    assert report["overdueCount"] == expected_count


def test_invoice_belongs_to_its_day_in_the_organization_time_zone(client, manager):
    InvoiceFactory(owner=manager, issued_at=datetime.fromisoformat("2026-03-11T02:00Z"))

    buckets = get_report(client, manager)["buckets"]

    assert [row["startDate"] for row in buckets if row["invoicedMinor"]] == ["2026-03-10"]


@pytest.mark.parametrize(
    ("end_date", "expected_second_bucket"),
    [
        ("2026-03-31", ("2026-03-05", "2026-03-05")),
        ("2026-05-31", ("2026-03-09", "2026-03-15")),
        ("2027-03-03", ("2026-04-01", "2026-04-30")),
        ("2199-12-31", ("2027-01-01", "2027-12-31")),
    ],
)
def test_bucket_length_follows_the_period(client, manager, end_date, expected_second_bucket):
    bucket = get_report(client, manager, "2026-03-04", end_date)["buckets"][1]

    assert (bucket["startDate"], bucket["endDate"]) == expected_second_bucket
