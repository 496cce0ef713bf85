"""Writes the payment rows for what the processor reports."""

import sqlalchemy as sa

from callstride.activities.models import Activity
from callstride.card_payments.gateway import Charge
from callstride.card_payments.models import Checkout
from callstride.contacts.models import Contact
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.invoices.ledger import recalculate_invoices
from callstride.invoices.models import Invoice, Payment
from callstride.organizations.versioning import allocate_sync_version
from callstride.push.service import send_push_message


def record_charge(invoice: Invoice, checkout: Checkout, charge: Charge) -> None:
    """Append the part of `charge` that is not recorded yet: the payment, a refund or both."""
    payment = db.session.scalar(sa.select(Payment).where(Payment.external_id == charge.id))
    new_refund_minor = charge.refunded_minor - checkout.refunded_minor
    if payment and new_refund_minor == 0:
        return
    sync_version = allocate_sync_version(invoice.org_id)
    if payment is None:
        owner_id = db.session.get_one(Contact, invoice.contact_id).owner_id
        payment = Payment(rep_id=owner_id, amount_minor=charge.amount_minor, external_id=charge.id)
        _append_payment(invoice, payment, sync_version)
        send_push_message(owner_id, "invoice_paid", record_id=invoice.id)
    if new_refund_minor:
        refund = Payment(
            rep_id=payment.rep_id, amount_minor=-new_refund_minor, reversed_payment_id=payment.id
        )
        _append_payment(invoice, refund, sync_version)
        checkout.refunded_minor = charge.refunded_minor
    recalculate_invoices([invoice.id], sync_version)


def _append_payment(invoice: Invoice, payment: Payment, sync_version: int) -> None:
    payment.invoice_id = invoice.id
    payment.method = "card"
    meta = {
        "event": "cardPaymentReceived" if payment.amount_minor > 0 else "cardPaymentRefunded",
        "label": invoice.number,
        "invoiceId": str(invoice.id),
        "amountMinor": payment.amount_minor,
    }
    activity = Activity(rep_id=payment.rep_id, type="payment", meta=meta)
    for record in (payment, activity):
        record.org_id = invoice.org_id
        record.contact_id = invoice.contact_id
        record.at = get_current_time()
        record.sync_version = sync_version
        db.session.add(record)
    db.session.flush()
