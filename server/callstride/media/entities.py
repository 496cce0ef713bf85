from callstride.contacts.entities import CONTACT_REFERENCE, match_owned_contact
from callstride.media.models import MediaAsset
from callstride.media.rules import MediaAssetRules
from callstride.media.schemas import MediaAssetFields, MediaAssetRecord
from callstride.sync.entity import Reference, SyncedEntity

MEDIA_REFERENCE = Reference("mediaAsset", allows_former_owner=True)

MEDIA_ASSET = SyncedEntity(
    name="mediaAsset",
    model=MediaAsset,
    record_schema=MediaAssetRecord,
    fields_schema=MediaAssetFields,
    # An asset without a contact, such as a template's attachment, belongs to the organization.
    rep_filter=lambda rep_id: (
        MediaAsset.contact_id.is_(None) | match_owned_contact(MediaAsset.contact_id, rep_id)
    ),
    author_column="created_by",
    references={"contact_id": CONTACT_REFERENCE},
    update_permission="nobody",
    delete_permission="author",
    rules=MediaAssetRules,
)

ENTITIES = [MEDIA_ASSET]
