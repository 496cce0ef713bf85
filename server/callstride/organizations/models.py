from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from callstride.core.clock import get_current_time
from callstride.core.models import SyncedModel, build_sync_index
from callstride.core.translations import Language

BillingStatus = Literal["trial", "active", "past_due", "canceled"]
Industry = Literal[
    "real_estate",
    "insurance",
    "pharmaceutical",
    "collections",
    "multi_level_marketing",
    "installation_repair",
    "other",
]
MemberRole = Literal["manager", "rep"]
MemberStatus = Literal["invited", "active", "removed"]


class Organization(SyncedModel):
    """`sync_version` is also the counter that stamps every other row of the organization."""

    __tablename__ = "organizations"

    org_id: Mapped[UUID] = mapped_column(sa.Computed("id", persisted=True), index=True)
    sync_version: Mapped[int] = mapped_column(default=1)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    name: Mapped[str] = mapped_column(default="")
    country: Mapped[str] = mapped_column(default="US")
    currency: Mapped[str] = mapped_column(default="USD")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    industry: Mapped[Industry] = mapped_column(default="other")
    postal_address: Mapped[str] = mapped_column(default="")
    calling_start_minute: Mapped[int] = mapped_column(default=8 * 60)
    calling_end_minute: Mapped[int] = mapped_column(default=21 * 60)
    seat_count: Mapped[int] = mapped_column(default=0)
    billing_status: Mapped[BillingStatus] = mapped_column(default="trial")
    trial_ends_at: Mapped[datetime]
    salesforce_connected: Mapped[bool] = mapped_column(default=False)
    card_payments_enabled: Mapped[bool] = mapped_column(default=False)

    @property
    def is_read_only(self) -> bool:
        if self.billing_status == "trial":
            return self.trial_ends_at <= get_current_time()
        return self.billing_status != "active"


class Member(SyncedModel):
    __tablename__ = "members"
    __table_args__ = (
        build_sync_index(),
        sa.Index(
            "uq_members_current_email",
            "email",
            unique=True,
            postgresql_where=sa.text("status <> 'removed'"),
        ),
    )

    email: Mapped[str] = mapped_column(index=True)
    name: Mapped[str] = mapped_column(default="")
    role: Mapped[MemberRole]
    status: Mapped[MemberStatus]
    locale: Mapped[Language] = mapped_column(default="en")
    invited_at: Mapped[datetime | None]
    joined_at: Mapped[datetime | None]
    last_synced_at: Mapped[datetime | None]

    organization: Mapped[Organization] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_manager(self) -> bool:
        return self.role == "manager"
