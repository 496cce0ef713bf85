from datetime import timedelta
from uuid import UUID

from celery import shared_task

from callstride.card_payments.checkouts import (
    OPEN_CHECKOUTS,
    find_open_checkout,
    reconcile_checkout,
)
from callstride.card_payments.gateway import ProcessorError
from callstride.card_payments.models import Checkout
from callstride.card_payments.processor import is_processor_configured
from callstride.core.database import db


@shared_task
def reconcile_invoice_checkout(invoice_id: str) -> None:
    checkout = find_open_checkout(UUID(invoice_id))
    if checkout is None or not is_processor_configured():
        return
    try:
        reconcile_checkout(checkout)
    except ProcessorError:
        # The checkout stays open, so `reconcile_open_checkouts` retries it.
        db.session.rollback()


@shared_task
def reconcile_open_checkouts() -> None:
    """Find payments whose webhook was lost, and outdated checkouts whose job was lost."""
    query = OPEN_CHECKOUTS.with_only_columns(Checkout.invoice_id)
    for invoice_id in db.session.scalars(query).all():
        reconcile_invoice_checkout.run(str(invoice_id))


PERIODIC_TASKS = [(reconcile_open_checkouts, timedelta(minutes=10))]
