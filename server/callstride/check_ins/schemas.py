from uuid import UUID

from pydantic import Field

from callstride.contacts.schemas import Latitude, Longitude
from callstride.core.schemas import ApiSchema, ShortText, SyncedRecord, Timestamp


class CheckInFields(ApiSchema):
    contact_id: UUID | None = None
    lat: Latitude
    lng: Longitude
    accuracy_m: float = Field(ge=0)
    note: ShortText | None = None
    at: Timestamp


class CheckInRecord(SyncedRecord, CheckInFields):
    rep_id: UUID
    address: str | None
    is_address_approximate: bool
