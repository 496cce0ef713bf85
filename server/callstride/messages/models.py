from datetime import datetime
from typing import Literal
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index
from callstride.mail.models import DeliveryState

Channel = Literal["sms", "mms", "email"]
BulkSendStatus = Literal["active", "paused", "canceled"]


class Template(SyncedModel):
    __tablename__ = "templates"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    channel: Mapped[Channel]
    subject: Mapped[str | None]
    body: Mapped[str]
    media_id: Mapped[UUID | None]
    created_by: Mapped[UUID]


class BulkSend(SyncedModel):
    """Its recipients are `EmailMessage` rows, or for texts a queue on the sender's phone."""

    __tablename__ = "bulk_sends"
    __table_args__ = (build_sync_index(),)

    channel: Mapped[Channel]
    list_name: Mapped[str]
    template_name: Mapped[str]
    status: Mapped[BulkSendStatus] = mapped_column(default="active")
    # Changing this value queues the failed messages again.
    retried_at: Mapped[datetime | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]


class EmailMessage(SyncedModel, DeliveryState):
    """`next_attempt_at` is cleared once the final status has a sync version."""

    __tablename__ = "email_messages"
    __table_args__ = (
        build_sync_index(),
        sa.Index(None, "org_id", "sent_at"),
        sa.Index(
            None,
            "org_id",
            "next_attempt_at",
            postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
        ),
    )

    sender_id: Mapped[UUID]
    contact_id: Mapped[UUID]
    bulk_send_id: Mapped[UUID | None] = mapped_column(index=True)
    # The activity that the phone logged. The server logs those of a bulk send at delivery.
    activity_id: Mapped[UUID | None]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    media_id: Mapped[UUID | None]
    created_at: Mapped[datetime]


class EmailOptOut(SyncedModel):
    """A lower-case address that unsubscribed from the organization's bulk email."""

    __tablename__ = "email_opt_outs"
    __table_args__ = (build_sync_index(), sa.UniqueConstraint("org_id", "email"))

    email: Mapped[str]
