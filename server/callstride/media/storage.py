"""Stores each asset's files in `MEDIA_DIRECTORY/<org_id>/<asset_id>/`."""

import os
import shutil
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from callstride.core.config import get_settings
from callstride.core.errors import ApiError
from callstride.media.images import IMAGE_MIME_TYPES, write_thumbnail
from callstride.media.models import MAX_FILE_BYTES, MediaAsset

# secure_filename strips leading dots, so no uploaded file has this name.
THUMBNAIL_NAME = ".thumbnail.webp"
MAX_STORED_NAME_LENGTH = 100


def get_file_path(asset: MediaAsset) -> Path:
    if asset.storage_path is None:
        raise ApiError(
            HTTPStatus.NOT_FOUND, "media_not_uploaded", f"asset_id={asset.id} has no stored file"
        )
    return _get_media_directory() / asset.storage_path


def get_thumbnail_path(asset: MediaAsset) -> Path:
    return get_file_path(asset).with_name(THUMBNAIL_NAME)


def store_file(asset: MediaAsset, upload: FileStorage) -> str:
    """Validate and store `upload`, and return its `storage_path`. A refused file is not kept."""
    file_name = secure_filename(asset.name)[-MAX_STORED_NAME_LENGTH:] or "file"
    storage_path = f"{asset.org_id}/{asset.id}/{file_name}"
    file_path = _get_media_directory() / storage_path
    file_path.parent.mkdir(parents=True, exist_ok=True)
    # Renaming from a staging directory keeps a partial file from being served.
    with TemporaryDirectory(dir=file_path.parent) as staging_directory:
        staged_path = Path(staging_directory, file_name)
        _write_durably(upload, staged_path)
        _validate_size(asset, staged_path.stat().st_size)
        if asset.mime_type in IMAGE_MIME_TYPES:
            write_thumbnail(staged_path, staged_path.with_name(THUMBNAIL_NAME))
        for path in Path(staging_directory).iterdir():
            path.replace(file_path.with_name(path.name))
    return storage_path


def delete_organization_files(org_id: UUID) -> None:
    organization_directory = _get_media_directory() / str(org_id)
    if organization_directory.exists():
        shutil.rmtree(organization_directory)


def _get_media_directory() -> Path:
    return get_settings().media_directory.absolute()


def _write_durably(upload: FileStorage, path: Path) -> None:
    with path.open("wb") as output_file:
        upload.save(output_file)
        output_file.flush()
        os.fsync(output_file.fileno())


def _validate_size(asset: MediaAsset, received_bytes: int) -> None:
    if received_bytes > MAX_FILE_BYTES:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "request_too_large",
            f"received_bytes={received_bytes} exceeds {MAX_FILE_BYTES}",
        )
    if received_bytes != asset.size_bytes:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "media_corrupt",
            f"received_bytes={received_bytes} differs from size_bytes={asset.size_bytes}",
        )
