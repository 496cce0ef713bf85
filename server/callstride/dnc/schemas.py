from uuid import UUID

from pydantic import Field

from callstride.contacts.phone_numbers import E164_PATTERN
from callstride.core.schemas import ApiSchema, ShortText, SyncedRecord, Timestamp


class DncEntryFields(ApiSchema):
    phone: str = Field(max_length=16, pattern=E164_PATTERN.pattern)
    reason: ShortText = ""
    added_at: Timestamp


class DncEntryRecord(SyncedRecord, DncEntryFields):
    added_by: UUID
