from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from callstride.contacts.models import GeocodePrecision, Outcome, Stage
from callstride.core.schemas import (
    NO_NUL_PATTERN,
    ApiSchema,
    LongText,
    ShortText,
    SyncedRecord,
    Timestamp,
)

AddressText = Annotated[str, Field(max_length=1000, pattern=NO_NUL_PATTERN)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ContactDetails(ApiSchema):
    first_name: ShortText
    last_name: ShortText
    phones: list[ShortText] = Field(default=[], max_length=20)
    email: ShortText | None = None
    address: AddressText | None = None
    city: ShortText | None = None
    company: ShortText | None = None
    stage: Stage = "lead"
    tags: list[ShortText] = Field(default=[], max_length=50)
    notes: LongText = ""
    dnc: bool = False


class ContactFields(ContactDetails):
    owner_id: UUID
    lat: Latitude | None = None
    lng: Longitude | None = None
    geocode_precision: GeocodePrecision | None = None
    import_id: UUID | None = None
    created_at: Timestamp


class ContactRecord(SyncedRecord, ContactFields):
    # Normalization and Salesforce can extend the value beyond the limits on input.
    phones: list[str] = Field(default=[])
    time_zones: list[str]
    external_ids: dict[str, str]
    last_outcome: Outcome | None
    last_called_at: datetime | None
