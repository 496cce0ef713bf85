"""Keeps at most one open checkout per invoice, for exactly its balance."""

from collections.abc import Sequence
from uuid import UUID, uuid4

import sqlalchemy as sa

from callstride.card_payments.charges import record_charge
from callstride.card_payments.gateway import CheckoutRequest
from callstride.card_payments.models import Checkout, ProcessorAccount
from callstride.card_payments.processor import (
    get_gateway,
    is_processor_configured,
    lock_processor_calls,
)
from callstride.core.bulk import match_ids
from callstride.core.database import db
from callstride.core.jobs import enqueue_after_commit
from callstride.invoices.ledger import invoices_recalculated
from callstride.invoices.models import Invoice
from callstride.organizations.models import Organization

OPEN_CHECKOUTS = sa.select(Checkout).where(Checkout.status == "open")


def get_chargeable_minor(invoice: Invoice) -> int:
    """Return the balance, or 0 if the organization does not accept cards."""
    organization = db.session.get_one(Organization, invoice.org_id)
    accepts_cards = organization.card_payments_enabled and is_processor_configured()
    return invoice.balance_minor if accepts_cards else 0


def find_open_checkout(invoice_id: UUID) -> Checkout | None:
    return db.session.scalar(OPEN_CHECKOUTS.where(Checkout.invoice_id == invoice_id))


def open_checkout(invoice: Invoice) -> str | None:
    """Return the URL of a checkout for the current balance, or None if there is none to pay."""
    if previous_checkout := find_open_checkout(invoice.id):
        reconcile_checkout(previous_checkout)
    lock_processor_calls(invoice.id)
    amount_minor = get_chargeable_minor(invoice)
    checkout = find_open_checkout(invoice.id)
    if checkout is None and amount_minor > 0:
        checkout = _create_checkout(invoice, amount_minor)
    db.session.commit()
    return checkout.url if checkout and checkout.amount_minor == amount_minor else None


def reconcile_checkout(checkout: Checkout) -> None:
    """Apply the processor's current state of `checkout`, and expire it if its amount is outdated.

    Reading the state under a lock, instead of from an event, makes webhooks safe to repeat and to
    reorder.
    """
    gateway = get_gateway()
    lock_processor_calls(checkout.invoice_id)
    state = gateway.fetch_checkout(checkout.account_id, checkout.session_id)
    invoice = db.session.get_one(Invoice, checkout.invoice_id)
    if state.status == "open" and checkout.amount_minor != get_chargeable_minor(invoice):
        gateway.expire_checkout(checkout.account_id, checkout.session_id)
        checkout.status = "expired"
    else:
        checkout.status = state.status
    if state.charge:
        record_charge(invoice, checkout, state.charge)
    db.session.commit()


@invoices_recalculated.connect
def enqueue_checkout_reconciliation(invoices: Sequence[Invoice]) -> None:
    is_affected = match_ids(Checkout.invoice_id, (invoice.id for invoice in invoices))
    for checkout in db.session.scalars(OPEN_CHECKOUTS.where(is_affected)):
        enqueue_after_commit(
            "callstride.card_payments.tasks.reconcile_invoice_checkout", str(checkout.invoice_id)
        )


def _create_checkout(invoice: Invoice, amount_minor: int) -> Checkout:
    checkout_id = uuid4()
    account_id = db.session.get_one(ProcessorAccount, invoice.org_id).external_id
    request = CheckoutRequest(
        checkout_id=str(checkout_id),
        description=str(invoice.number),
        amount_minor=amount_minor,
        currency=db.session.get_one(Organization, invoice.org_id).currency,
        success_url=f"{invoice.payment_link_url}?checkout={checkout_id}",
        cancel_url=str(invoice.payment_link_url),
    )
    session = get_gateway().create_checkout(account_id, request)
    checkout = Checkout(
        id=checkout_id,
        invoice_id=invoice.id,
        account_id=account_id,
        session_id=session.id,
        url=session.url,
        amount_minor=amount_minor,
    )
    db.session.add(checkout)
    return checkout
