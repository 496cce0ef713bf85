from uuid import UUID

from callstride.core.schemas import ApiSchema, RequiredText, SyncedRecord, Timestamp
from callstride.lists.models import ListKind


class ContactListFields(ApiSchema):
    name: RequiredText
    kind: ListKind
    created_at: Timestamp


class ContactListRecord(SyncedRecord, ContactListFields):
    created_by: UUID


class ListMembershipFields(ApiSchema):
    list_id: UUID
    contact_id: UUID


class ListMembershipRecord(SyncedRecord, ListMembershipFields):
    pass
