from typing import Annotated
from uuid import UUID

from pydantic import Field

from callstride.core.schemas import ApiSchema, RequiredText, SyncedRecord, Timestamp

MAX_REMINDER_MINUTES = 7 * 24 * 60

ReminderMinutes = Annotated[int, Field(ge=0, le=MAX_REMINDER_MINUTES)]


class TaskFields(ApiSchema):
    contact_id: UUID | None = None
    title: RequiredText
    due_at: Timestamp
    remind_minutes_before: ReminderMinutes | None = Field(
        default=None, description="Null disables the reminder"
    )
    done: bool = False


class TaskRecord(SyncedRecord, TaskFields):
    owner_id: UUID
