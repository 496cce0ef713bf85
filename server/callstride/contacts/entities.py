from typing import Any

import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.contacts.rules import ContactRules
from callstride.contacts.schemas import ContactFields, ContactRecord
from callstride.sync.entity import MEMBER_REFERENCE, IdExpression, Reference, SyncedEntity

# Work that a rep logged offline is accepted after the contact is reassigned.
CONTACT_REFERENCE = Reference("contact", allows_former_owner=True)
PARENT_CONTACT = Contact.__table__.alias("parent")


def match_owned_contact(
    contact_id: sa.SQLColumnExpression[Any], rep_id: IdExpression
) -> sa.ColumnElement[bool]:
    """Build the `rep_filter` condition of a record that follows its contact's owner."""
    return sa.exists().where(PARENT_CONTACT.c.id == contact_id, PARENT_CONTACT.c.owner_id == rep_id)


CONTACT = SyncedEntity(
    name="contact",
    model=Contact,
    record_schema=ContactRecord,
    fields_schema=ContactFields,
    rep_filter=lambda rep_id: Contact.owner_id == rep_id,
    author_column="owner_id",
    references={"owner_id": MEMBER_REFERENCE},
    immutable_columns=("created_at", "import_id"),
    rules=ContactRules,
)

ENTITIES = [CONTACT]
