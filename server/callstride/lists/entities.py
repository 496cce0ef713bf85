from callstride.contacts.entities import CONTACT_REFERENCE, match_owned_contact
from callstride.lists.models import ContactList, ListMembership
from callstride.lists.rules import ContactListRules
from callstride.lists.schemas import (
    ContactListFields,
    ContactListRecord,
    ListMembershipFields,
    ListMembershipRecord,
)
from callstride.sync.entity import Reference, SyncedEntity

CONTACT_LIST = SyncedEntity(
    name="contactList",
    model=ContactList,
    record_schema=ContactListRecord,
    fields_schema=ContactListFields,
    author_column="created_by",
    update_permission="author",
    delete_permission="author",
    immutable_columns=("kind", "created_at"),
    rules=ContactListRules,
)

STATIC_LIST_REFERENCE = Reference(
    "contactList", is_valid_target=lambda row: row["kind"] == "static"
)

LIST_MEMBERSHIP = SyncedEntity(
    name="listMembership",
    model=ListMembership,
    record_schema=ListMembershipRecord,
    fields_schema=ListMembershipFields,
    rep_filter=lambda rep_id: match_owned_contact(ListMembership.contact_id, rep_id),
    references={"list_id": STATIC_LIST_REFERENCE, "contact_id": CONTACT_REFERENCE},
    update_permission="nobody",
)

ENTITIES = [CONTACT_LIST, LIST_MEMBERSHIP]
