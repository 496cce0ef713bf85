"""Derives an organization's billing status from the stores.

Neither the app nor a notification is trusted. Each supplies only a purchase id, whose state is
then read from the store's API.
"""

from contextlib import suppress
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from callstride.billing import app_store, play_store
from callstride.billing.models import Store, Subscription
from callstride.billing.overview import find_effective_subscription
from callstride.billing.stores import InvalidPurchaseError, StoreSubscription
from callstride.core.clock import get_current_time
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Organization
from callstride.organizations.versioning import allocate_sync_version, update_record

STORE_CLIENTS = {"app_store": app_store, "play_store": play_store}


def refresh_subscription(store: Store, purchase_id: str, org_id: UUID | None = None) -> None:
    """Apply the store's state of `purchase_id`. If `org_id` is given, it must be the purchaser."""
    fetched_at = get_current_time()
    fetched: StoreSubscription = STORE_CLIENTS[store].fetch_subscription(purchase_id)
    if fetched.product_id not in get_settings().seat_tiers:
        raise InvalidPurchaseError(f"product_id={fetched.product_id} is not in SEAT_TIERS")
    organization = _find_purchaser(fetched.account_id)
    if organization is None or org_id not in (None, organization.id):
        raise InvalidPurchaseError(
            "purchase_id belongs to another organization", "purchase_of_other_organization"
        )
    _save_subscription(store, fetched, organization.id, fetched_at)
    if fetched.needs_acknowledgement and fetched.status == "active":
        play_store.acknowledge_subscription(fetched)


def handle_notification(store: Store, encoded_payload: str) -> None:
    try:
        purchase_id = STORE_CLIENTS[store].parse_notified_purchase_id(encoded_payload)
    except ValueError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", "notification payload is malformed"
        ) from error
    if purchase_id is not None:
        # An error response would make the store retry a notification that can never apply.
        with suppress(InvalidPurchaseError):
            refresh_subscription(store, purchase_id)


def cancel_subscription(subscription: Subscription) -> None:
    sync_version = allocate_sync_version(subscription.org_id)
    subscription.status = "canceled"
    _update_billing_status(subscription.org_id, sync_version)
    db.session.commit()


def _find_purchaser(account_id: str) -> Organization | None:
    try:
        org_id = UUID(account_id)
    except ValueError:
        return None
    query = sa.select(Organization).where(Organization.id == org_id, ~Organization.deleted)
    return db.session.scalar(query)


def _save_subscription(
    store: Store, fetched: StoreSubscription, org_id: UUID, fetched_at: datetime
) -> None:
    # Apple keeps the purchase id when the same Apple Account subscribes for another organization.
    previous = db.session.get(Subscription, (store, fetched.purchase_id))
    org_ids = sorted({org_id, previous.org_id if previous else org_id})
    sync_versions = {locked_id: allocate_sync_version(locked_id) for locked_id in org_ids}
    values = {
        "org_id": org_id,
        "product_id": fetched.product_id,
        "seat_count": get_settings().seat_tiers[fetched.product_id],
        "status": fetched.status,
        "expires_at": fetched.expires_at,
        "will_renew": fetched.will_renew,
        "replaced_purchase_id": fetched.replaced_purchase_id,
        "fetched_at": fetched_at,
    }
    db.session.execute(
        insert(Subscription)
        .values(store=store, purchase_id=fetched.purchase_id, **values)
        .on_conflict_do_update(
            index_elements=["store", "purchase_id"],
            set_=values,
            # Concurrent fetches can reach the lock out of order.
            where=Subscription.fetched_at <= fetched_at,
        )
    )
    for locked_id, sync_version in sync_versions.items():
        _update_billing_status(locked_id, sync_version)
    db.session.commit()


def _update_billing_status(org_id: UUID, sync_version: int) -> None:
    subscription = find_effective_subscription(org_id)
    update_record(
        db.session.get_one(Organization, org_id, populate_existing=True),
        sync_version,
        billing_status=subscription.status if subscription else "canceled",
        seat_count=subscription.seat_count if subscription else 0,
    )
