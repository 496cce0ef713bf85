from datetime import datetime
from typing import Any, Literal
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from callstride.core.models import Model
from callstride.organizations.models import Member

Environment = Literal["production", "sandbox"]
ObjectType = Literal["Lead", "Contact"]
ErrorCode = Literal[
    "read_only",
    "salesforce_api_limit",
    "salesforce_no_access",
    "salesforce_reconnect",
    "salesforce_unavailable",
]


class SalesforceAuthorization(Model):
    """An OAuth flow that a manager has started and not finished."""

    __tablename__ = "salesforce_authorizations"

    state: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(sa.ForeignKey("members.id", ondelete="CASCADE"))
    environment: Mapped[Environment]
    code_verifier: Mapped[str]
    expires_at: Mapped[datetime]

    member: Mapped[Member] = relationship()


class SalesforceConnection(Model):
    """The row outlives a disconnection, so that reconnecting resumes with the same links."""

    __tablename__ = "salesforce_connections"

    org_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    environment: Mapped[Environment]
    salesforce_org_id: Mapped[str]
    instance_url: Mapped[str]
    encrypted_access_token: Mapped[str]
    encrypted_refresh_token: Mapped[str]
    connected_by: Mapped[UUID]
    # None while disconnected.
    connected_at: Mapped[datetime | None]
    # Maps each object type to the `since` time and the `fields` of its next query.
    cursors: Mapped[dict[str, Any]] = mapped_column(default={})
    # None while disconnected or waiting for a reconnection.
    next_sync_at: Mapped[datetime | None]
    last_synced_at: Mapped[datetime | None]
    pulled_count: Mapped[int] = mapped_column(default=0)
    pushed_count: Mapped[int] = mapped_column(default=0)
    has_dnc_access: Mapped[bool] = mapped_column(default=True)
    error_code: Mapped[ErrorCode | None]


class SalesforceLink(Model):
    """Pairs a contact with a record. A difference from either snapshot is an unsynced edit."""

    __tablename__ = "salesforce_links"
    __table_args__ = (sa.UniqueConstraint("salesforce_id", "org_id"),)

    contact_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("salesforce_connections.org_id", ondelete="CASCADE"), index=True
    )
    object_type: Mapped[ObjectType]
    # None until Salesforce confirms the record's creation.
    salesforce_id: Mapped[str | None]
    remote_fields: Mapped[dict[str, Any]]
    local_values: Mapped[dict[str, Any]]
    # The contact's `sync_version` when it was last compared with `local_values`.
    contact_version: Mapped[int] = mapped_column(default=0)
    # True from the pairing with an existing record until that record is merged into the contact.
    is_new_match: Mapped[bool] = mapped_column(default=False)
    # True if the record was deleted. The contact is retained and is not sent again.
    is_detached: Mapped[bool] = mapped_column(default=False)
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
