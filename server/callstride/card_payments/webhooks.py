from uuid import UUID

import sqlalchemy as sa

from callstride.card_payments.accounts import refresh_account_status
from callstride.card_payments.checkouts import reconcile_checkout
from callstride.card_payments.gateway import WebhookEvent
from callstride.card_payments.models import Checkout, ProcessorAccount
from callstride.card_payments.processor import get_gateway
from callstride.core.database import db
from callstride.organizations.models import Organization


def handle_webhook(body: bytes, headers: dict[str, str]) -> None:
    """Apply a signed event. One about an object that Callstride did not create is ignored."""
    event = get_gateway().parse_webhook(body, headers)
    if event is None:
        return
    if event.kind == "checkout_changed":
        _handle_checkout_event(event)
    else:
        _handle_account_event(event)


def _handle_checkout_event(event: WebhookEvent) -> None:
    try:
        checkout_id = UUID(event.checkout_id or "")
    except ValueError:
        return
    checkout = db.session.get(Checkout, checkout_id)
    if checkout and checkout.account_id == event.account_id:
        reconcile_checkout(checkout)


def _handle_account_event(event: WebhookEvent) -> None:
    account = db.session.scalar(
        sa.select(ProcessorAccount).where(ProcessorAccount.external_id == event.account_id)
    )
    if account is None:
        return
    organization = db.session.get_one(Organization, account.org_id)
    if event.kind == "account_disconnected":
        db.session.delete(account)
        db.session.execute(
            sa.update(Checkout)
            .where(Checkout.status == "open", Checkout.account_id == event.account_id)
            .values(status="expired")
        )
    refresh_account_status(organization)
