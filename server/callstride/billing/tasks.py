from datetime import timedelta

import sqlalchemy as sa
from celery import shared_task

from callstride.billing.models import Subscription
from callstride.billing.stores import InvalidPurchaseError, StoreUnavailableError
from callstride.billing.subscriptions import cancel_subscription, refresh_subscription
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.organizations.models import Organization
from callstride.organizations.versioning import allocate_sync_version, update_record

MAX_SUBSCRIPTION_STALENESS = timedelta(days=1)


@shared_task
def expire_trials() -> None:
    query = sa.select(Organization).where(
        Organization.billing_status == "trial", Organization.trial_ends_at <= get_current_time()
    )
    for organization in db.session.scalars(query).all():
        sync_version = allocate_sync_version(organization.id)
        # A purchase can commit while this transaction waits for the organization's lock.
        db.session.refresh(organization)
        if organization.billing_status == "trial":
            update_record(organization, sync_version, billing_status="past_due")
        db.session.commit()


@shared_task
def reconcile_subscriptions() -> None:
    """Refresh the subscriptions whose renewal, expiry or refund notification may have been lost."""
    now = get_current_time()
    is_stale = Subscription.fetched_at < now - MAX_SUBSCRIPTION_STALENESS
    query = sa.select(Subscription).where(
        Subscription.status != "canceled", is_stale | (Subscription.expires_at <= now)
    )
    for subscription in db.session.scalars(query).all():
        try:
            refresh_subscription(subscription.store, subscription.purchase_id)
        except StoreUnavailableError:
            continue
        except InvalidPurchaseError:
            if subscription.expires_at <= now:
                cancel_subscription(subscription)


PERIODIC_TASKS = [
    (expire_trials, timedelta(minutes=1)),
    (reconcile_subscriptions, timedelta(hours=1)),
]
