from datetime import datetime
from typing import Annotated

from pydantic import Field

from callstride.billing.models import Store
from callstride.billing.stores import StoreSchema
from callstride.core.schemas import ApiSchema
from callstride.organizations.models import BillingStatus

MAX_NOTIFICATION_LENGTH = 100_000

# The id becomes a URL path segment, so it cannot contain a separator or start with a dot.
PurchaseId = Annotated[str, Field(max_length=1000, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$")]


class SeatTier(ApiSchema):
    product_id: str
    seat_count: int


class SubscriptionSummary(ApiSchema):
    store: Store
    product_id: str
    expires_at: datetime
    will_renew: bool


class BillingOverview(ApiSchema):
    status: BillingStatus
    trial_ends_at: datetime
    seat_count: int
    used_seat_count: int
    subscription: SubscriptionSummary | None
    tiers: list[SeatTier]


class PurchaseRequest(ApiSchema):
    store: Store
    purchase_id: PurchaseId = Field(description="Apple's transaction id or Google's purchase token")


class AppStoreNotification(StoreSchema):
    signed_payload: str = Field(max_length=MAX_NOTIFICATION_LENGTH)


class PubSubMessage(StoreSchema):
    data: str = Field(max_length=MAX_NOTIFICATION_LENGTH)


class PlayStoreNotification(StoreSchema):
    message: PubSubMessage
