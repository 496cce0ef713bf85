from uuid import UUID

import sqlalchemy as sa

from callstride.billing.models import Subscription
from callstride.billing.schemas import BillingOverview, SeatTier
from callstride.billing.seats import count_used_seats
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.organizations.models import Organization


def get_billing_overview(organization: Organization) -> BillingOverview:
    has_trial_ended = organization.billing_status == "trial" and organization.is_read_only
    tiers = [
        SeatTier(product_id=product_id, seat_count=seat_count)
        for product_id, seat_count in get_settings().seat_tiers.items()
    ]
    return BillingOverview(
        status="past_due" if has_trial_ended else organization.billing_status,
        trial_ends_at=organization.trial_ends_at,
        seat_count=organization.seat_count,
        used_seat_count=count_used_seats(organization.id),
        subscription=find_effective_subscription(organization.id),
        tiers=sorted(tiers, key=lambda tier: tier.seat_count),
    )


def find_effective_subscription(org_id: UUID) -> Subscription | None:
    """Return the active subscription with the most seats, or else the last to expire."""
    active_seat_count = sa.case((Subscription.status == "active", Subscription.seat_count), else_=0)
    successor = Subscription.__table__.alias()
    is_replaced = sa.exists().where(
        successor.c.org_id == org_id, successor.c.replaced_purchase_id == Subscription.purchase_id
    )
    return db.session.scalar(
        sa.select(Subscription)
        .where(Subscription.org_id == org_id, ~is_replaced)
        .order_by(active_seat_count.desc(), Subscription.expires_at.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
