from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index

MediaType = Literal["image", "audio", "video", "document", "url"]
UploadState = Literal["pending", "uploaded", "failed"]

MAX_FILE_BYTES = 100 * 1024 * 1024


class MediaAsset(SyncedModel):
    __tablename__ = "media_assets"
    __table_args__ = (build_sync_index(),)

    contact_id: Mapped[UUID | None] = mapped_column(index=True)
    type: Mapped[MediaType]
    name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    url: Mapped[str | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    upload_state: Mapped[UploadState] = mapped_column(default="pending")
    # Relative to MEDIA_DIRECTORY. None until the file is uploaded.
    storage_path: Mapped[str | None]
