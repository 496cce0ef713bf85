from datetime import date

import factory

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.invoices.ledger import recalculate_invoices
from callstride.invoices.models import Invoice, Payment
from tests.factories import ContactFactory, SyncedFactory
from tests.helpers import build_op


class InvoiceFactory(SyncedFactory):
    """An issued invoice. Pass `issued_at=None` for a draft."""

    class Meta:
        model = Invoice

    class Params:
        contact = factory.SubFactory(ContactFactory, owner=factory.SelfAttribute("..owner"))

    contact_id = factory.SelfAttribute("contact.id")
    created_by = factory.SelfAttribute("owner.id")
    created_at = factory.LazyFunction(get_current_time)
    issued_at = factory.LazyFunction(get_current_time)
    due_at = date(2099, 3, 10)
    total_minor = 11880
    subtotal_minor = factory.SelfAttribute("total_minor")
    tax_minor = 0
    lines = factory.LazyAttribute(lambda row: [build_line(row.total_minor)])

    @classmethod
    def _after_postgeneration(cls, invoice, *_args, **_kwargs):
        recalculate_invoices([invoice.id], invoice.sync_version)
        db.session.commit()


class PaymentFactory(SyncedFactory):
    class Meta:
        model = Payment

    class Params:
        owner = None
        invoice = factory.SubFactory(InvoiceFactory)

    org_id = factory.SelfAttribute("invoice.org_id")
    invoice_id = factory.SelfAttribute("invoice.id")
    contact_id = factory.SelfAttribute("invoice.contact_id")
    rep_id = factory.SelfAttribute("invoice.created_by")
    amount_minor = 5000
    method = "cash"
    at = factory.LazyFunction(get_current_time)

    @classmethod
    def _after_postgeneration(cls, payment, *_args, **_kwargs):
        recalculate_invoices([payment.invoice_id], payment.sync_version)
        db.session.commit()


def build_line(unit_price_minor, qty=1):
    return {"description": "Installation", "qty": qty, "unitPriceMinor": unit_price_minor}


def build_invoice_op(contact, **payload):
    defaults = {
        "contactId": str(contact.id),
        "lines": [build_line(11880)],
        "dueAt": "2027-03-10",
        "createdAt": "2026-01-04T09:00:00Z",
    }
    return build_op("invoice", **(defaults | payload))


def build_payment_op(invoice_id, amount_minor, **payload):
    defaults = {
        "invoiceId": str(invoice_id),
        "amountMinor": amount_minor,
        "method": "cash",
        "at": get_current_time().isoformat(),
    }
    return build_op("payment", **(defaults | payload))
