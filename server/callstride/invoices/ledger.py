"""Derives an invoice's number, paid amount and status. Requires the organization's write lock."""

import secrets
from collections.abc import Collection, Sequence
from uuid import UUID

import sqlalchemy as sa
from blinker import Signal

from callstride.contacts.models import Contact
from callstride.contacts.names import DISPLAY_NAME
from callstride.core.bulk import match_ids
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.invoices.models import Invoice, Payment
from callstride.invoices.totals import derive_invoice_status

# Receivers are called with the list of invoices, inside the writing transaction.
invoices_recalculated = Signal()


def recalculate_invoices(invoice_ids: Collection[UUID], sync_version: int) -> None:
    rows = db.session.execute(
        sa.select(Invoice, sa.func.sum(Payment.amount_minor), sa.func.min(Payment.at))
        .outerjoin(Payment, Payment.invoice_id == Invoice.id)
        .where(match_ids(Invoice.id, invoice_ids))
        .group_by(Invoice.id)
        .order_by(sa.func.coalesce(Invoice.issued_at, sa.func.min(Payment.at)))
        .execution_options(populate_existing=True)
    ).all()
    for invoice, paid_minor, first_paid_at in rows:
        if invoice.deleted and first_paid_at:
            # A payment for a deleted draft must stay visible, so the draft is restored as void.
            invoice.deleted = False
            invoice.voided_at = invoice.updated_at
        invoice.issued_at = invoice.issued_at or first_paid_at
        invoice.paid_minor = int(paid_minor or 0)
        invoice.status = derive_invoice_status(
            is_issued=invoice.issued_at is not None,
            is_voided=invoice.voided_at is not None,
            total_minor=invoice.total_minor,
            paid_minor=invoice.paid_minor,
        )
        invoice.sync_version = sync_version
    invoices = [invoice for invoice, _paid_minor, _first_paid_at in rows]
    _finalize_invoices([row for row in invoices if row.issued_at and row.number is None])
    invoices_recalculated.send(invoices)


def _finalize_invoices(invoices: Sequence[Invoice]) -> None:
    """Assign consecutive numbers and pay links, and copy each customer's current details."""
    if not invoices:
        return
    last_sequence_number = db.session.scalar(
        sa.select(sa.func.max(Invoice.sequence_number)).where(Invoice.org_id == invoices[0].org_id)
    )
    contact_query = sa.select(Contact).where(
        match_ids(Contact.id, (invoice.contact_id for invoice in invoices))
    )
    contacts = {contact.id: contact for contact in db.session.scalars(contact_query)}
    for sequence_number, invoice in enumerate(invoices, start=(last_sequence_number or 0) + 1):
        invoice.sequence_number = sequence_number
        invoice.number = f"INV-{sequence_number:04d}"
        invoice.pay_token = secrets.token_urlsafe(16)
        invoice.payment_link_url = f"{get_settings().public_url}/pay/{invoice.pay_token}"
        _copy_customer_details(invoice, contacts[invoice.contact_id])


def _copy_customer_details(invoice: Invoice, contact: Contact) -> None:
    name_query = sa.select(DISPLAY_NAME).where(Contact.id == contact.id)
    invoice.customer_name = db.session.scalar(name_query) or ""
    address = contact.address or ""
    city = None if f", {contact.city}" in address else contact.city
    invoice.customer_address = "\n".join(filter(None, [contact.company, address, city]))
