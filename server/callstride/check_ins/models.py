from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index


class CheckIn(SyncedModel):
    __tablename__ = "check_ins"
    __table_args__ = (build_sync_index(), sa.Index(None, "rep_id", "at"))

    rep_id: Mapped[UUID]
    contact_id: Mapped[UUID | None] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    address: Mapped[str | None]
    # Whether `address` is only the name of the nearest town.
    is_address_approximate: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str | None]
    at: Mapped[datetime]
