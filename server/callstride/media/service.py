from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa
from blinker import Signal
from werkzeug.datastructures import FileStorage

from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.media.entities import MEDIA_ASSET
from callstride.media.models import MediaAsset
from callstride.media.storage import store_file
from callstride.organizations.models import Member
from callstride.organizations.read_only import require_writable
from callstride.organizations.versioning import allocate_sync_version, update_record
from callstride.sync.visibility import build_visibility_filter

# Receivers are called with (asset, sync_version=...) inside the transaction that marks the asset
# as uploaded, under the organization's lock.
media_uploaded = Signal()


def get_visible_asset(member: Member, asset_id: UUID) -> MediaAsset:
    return _get_file_asset(asset_id, build_visibility_filter(MEDIA_ASSET, member))


def save_upload(member: Member, asset_id: UUID, upload: FileStorage) -> None:
    """Store the file of an asset that `member` created. A repeated upload changes nothing."""
    require_writable(member.organization)
    # The author has the only copy, so the upload is accepted after the contact is reassigned.
    asset = _get_file_asset(asset_id, MediaAsset.created_by == member.id)
    if asset.upload_state == "uploaded":
        return
    try:
        storage_path = store_file(asset, upload)
    except ApiError:
        _commit_upload_result(asset, storage_path=None)
        raise
    _commit_upload_result(asset, storage_path)


def _commit_upload_result(asset: MediaAsset, storage_path: str | None) -> None:
    sync_version = allocate_sync_version(asset.org_id)
    # A concurrent upload of the same asset can commit while this one waits for the lock.
    db.session.refresh(asset)
    if asset.upload_state != "uploaded":
        upload_state = "uploaded" if storage_path else "failed"
        update_record(asset, sync_version, upload_state=upload_state, storage_path=storage_path)
        if storage_path:
            media_uploaded.send(asset, sync_version=sync_version)
    db.session.commit()


def _get_file_asset(asset_id: UUID, access_filter: sa.ColumnElement[bool]) -> MediaAsset:
    asset = db.session.scalar(
        sa.select(MediaAsset).where(
            MediaAsset.id == asset_id, MediaAsset.type != "url", ~MediaAsset.deleted, access_filter
        )
    )
    if asset is None:
        raise ApiError(
            HTTPStatus.NOT_FOUND, "record_not_found", f"asset_id={asset_id} was not found"
        )
    return asset
