from datetime import datetime
from typing import Literal
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import Model

Store = Literal["app_store", "play_store"]
SubscriptionStatus = Literal["active", "past_due", "canceled"]


class Subscription(Model):
    """A store's latest reported state of one subscription."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's original transaction id, or Google's purchase token.
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    product_id: Mapped[str]
    seat_count: Mapped[int]
    status: Mapped[SubscriptionStatus]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    # Google issues a new purchase token for a tier change, and can still report the old as active.
    replaced_purchase_id: Mapped[str | None]
    fetched_at: Mapped[datetime]
