from collections.abc import Collection, Sequence
from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.contacts.rules import contacts_written
from callstride.core.bulk import match_ids
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.media.models import MAX_FILE_BYTES, MediaAsset
from callstride.sync.entity import Change, PushContext, PushRules


class MediaAssetRules(PushRules):
    def prepare_change(self, change: Change) -> None:
        asset = change.current
        if (asset["type"] == "url") != (asset["url"] is not None):
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "invalid_input",
                f"url is required for type=url and refused otherwise; got type={asset['type']}",
            )
        if asset["type"] == "url":
            asset["upload_state"] = "uploaded"
        elif asset["size_bytes"] > MAX_FILE_BYTES:
            asset["upload_state"] = "failed"

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        # An offline phone can attach media to a contact that has been deleted meanwhile.
        contact_ids = {change.current["contact_id"] for change in changes} - {None}
        _delete_orphaned_media(contact_ids, self.context)


@contacts_written.connect
def delete_media_of_deleted_contacts(context: PushContext, changes: Sequence[Change]) -> None:
    contact_ids = [change.current["id"] for change in changes if change.current["deleted"]]
    _delete_orphaned_media(contact_ids, context)


def _delete_orphaned_media(contact_ids: Collection[UUID], context: PushContext) -> None:
    """Soft-delete the media of each deleted contact among `contact_ids`."""
    if not contact_ids:
        return
    deleted_ids = sa.select(Contact.id).where(match_ids(Contact.id, contact_ids), Contact.deleted)
    db.session.execute(
        sa.update(MediaAsset.__table__)
        .where(MediaAsset.contact_id.in_(deleted_ids), ~MediaAsset.deleted)
        .values(deleted=True, sync_version=context.sync_version, updated_at=context.now)
    )
