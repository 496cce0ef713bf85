from datetime import datetime
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from callstride.core.schemas import (
    MAX_SAFE_INTEGER,
    ApiSchema,
    SyncedRecord,
    Timestamp,
)
from callstride.media.models import MediaType, UploadState

# File names and MIME types are written to HTTP and mail headers, so they exclude line breaks.
FileName = Annotated[str, Field(max_length=255, pattern=r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]+$")]
MimeType = Annotated[str, Field(max_length=255, pattern=r"^[a-z0-9_.+-]+/[a-z0-9_.+-]+$")]
WebUrl = Annotated[str, Field(max_length=2000, pattern=r"^https?://[^\x00-\x20]+$")]


class MediaAssetFields(ApiSchema):
    contact_id: UUID | None = None
    type: MediaType
    name: FileName
    mime_type: MimeType
    size_bytes: int = Field(ge=0, le=MAX_SAFE_INTEGER)
    url: WebUrl | None = None
    created_at: Timestamp


class MediaAssetRecord(SyncedRecord, MediaAssetFields):
    created_by: UUID
    upload_state: UploadState


class UploadRequest(ApiSchema):
    id: UUID = Field(description="The id of a mediaAsset that the caller has synced")
    file: UploadFile


class UploadResponse(ApiSchema):
    id: UUID
    url: str = Field(description="Requires the bearer token")


class MediaLink(ApiSchema):
    url: str
    expires_at: datetime
