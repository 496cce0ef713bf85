from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import Model


class ProcessedOp(Model):
    """The id of an applied op, committed with the op's effect."""

    __tablename__ = "processed_ops"

    # No foreign key: its check doubles the cost of an insert, and a push locks the organization.
    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)


class Revocation(Model):
    """Marks a record that may have left the visibility of `member_id`."""

    __tablename__ = "revocations"
    __table_args__ = (
        sa.Index(None, "member_id", "sync_version", "id"),
        sa.Index(None, "member_id", "record_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=sa.func.gen_random_uuid())
    member_id: Mapped[UUID] = mapped_column(sa.ForeignKey("members.id", ondelete="CASCADE"))
    entity: Mapped[str]
    record_id: Mapped[UUID]
    sync_version: Mapped[int]
