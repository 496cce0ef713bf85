"""Duplicate matching: contacts are duplicates if they share a callable number or an email."""

from collections.abc import Collection, Iterable
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, array

from callstride.contacts.models import Contact
from callstride.contacts.phone_numbers import is_callable
from callstride.core.database import db


def get_duplicate_keys(stored_phones: Iterable[str], email: str | None) -> set[str]:
    email_key = (email or "").strip().lower()
    return set(filter(is_callable, stored_phones)) | ({email_key} if email_key else set())


def find_contact_ids_by_key(org_id: UUID, keys: Collection[str]) -> dict[str, set[UUID]]:
    """Map each of `keys` that a contact of the organization has to the ids of those contacts."""
    key = sa.func.unnest(sa.literal(list(keys), ARRAY(sa.Text))).column_valued("key")
    candidates = sa.select(key, Contact.id).where(Contact.org_id == org_id, ~Contact.deleted)
    query = sa.union_all(
        candidates.where(Contact.phones.contains(array([key]))),
        candidates.where(sa.func.lower(Contact.email) == key),
    )
    contact_ids: dict[str, set[UUID]] = {}
    for matched_key, contact_id in db.session.execute(query):
        contact_ids.setdefault(matched_key, set()).add(contact_id)
    return contact_ids
