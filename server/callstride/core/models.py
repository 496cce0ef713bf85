from datetime import datetime
from typing import Any, ClassVar, Literal
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from callstride.core.clock import get_current_time


class Model(DeclarativeBase):
    __table__: ClassVar[sa.Table]

    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: sa.Text,
        Literal: sa.Text,
        int: sa.BigInteger,
        float: sa.Double,
        datetime: sa.DateTime(timezone=True),
        list[str]: ARRAY(sa.Text),
        list[UUID]: ARRAY(sa.Uuid),
        dict[str, Any]: JSONB,
    }


class SyncedModel(Model):
    """Columns that the sync protocol requires of every synced table."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    org_id: Mapped[UUID] = mapped_column(sa.ForeignKey("organizations.id", ondelete="CASCADE"))
    sync_version: Mapped[int]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Maps each column edited since creation to the epoch milliseconds of its latest edit.
    field_updated_at: Mapped[dict[str, Any]] = mapped_column(default={})
    deleted: Mapped[bool] = mapped_column(default=False)


def build_sync_index() -> sa.Index:
    """Build the index that a pull scans. Every synced table lists it in `__table_args__`."""
    return sa.Index(None, "org_id", "sync_version", "id")
