from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index

ListKind = Literal["static", "dynamic"]


class ContactList(SyncedModel):
    __tablename__ = "contact_lists"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    kind: Mapped[ListKind]
    criteria: Mapped[dict[str, Any] | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]


class ListMembership(SyncedModel):
    __tablename__ = "list_memberships"
    __table_args__ = (build_sync_index(),)

    list_id: Mapped[UUID] = mapped_column(index=True)
    contact_id: Mapped[UUID] = mapped_column(index=True)
