from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index


class Task(SyncedModel):
    __tablename__ = "tasks"
    __table_args__ = (build_sync_index(),)

    owner_id: Mapped[UUID] = mapped_column(index=True)
    contact_id: Mapped[UUID | None] = mapped_column(index=True)
    title: Mapped[str]
    due_at: Mapped[datetime]
    remind_minutes_before: Mapped[int | None]
    done: Mapped[bool] = mapped_column(default=False)
