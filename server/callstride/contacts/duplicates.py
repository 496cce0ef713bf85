"""Duplicate matching: contacts are duplicates if they share a callable number or an email."""

from collections.abc import Collection, Iterable
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from callstride.contacts.models import Contact
from callstride.contacts.phone_numbers import is_callable
from callstride.core.database import db


def get_duplicate_keys(stored_phones: Iterable[str], email: str | None) -> set[str]:
    email_key = (email or "").strip().lower()
    return set(filter(is_callable, stored_phones)) | ({email_key} if email_key else set())


def find_contact_ids_by_key(org_id: UUID, keys: Collection[str]) -> dict[str, set[UUID]]:
    """Map each of `keys` that a contact of the organization has to the ids of those contacts."""
    if not keys:
        return {}
    contact_keys = sa.func.array_append(Contact.phones, sa.func.lower(sa.func.trim(Contact.email)))
    key = sa.func.unnest(contact_keys).column_valued("key", joins_implicitly=True)
    requested_keys = sa.select(sa.func.unnest(sa.literal(list(keys), ARRAY(sa.Text))))
    # IS TRUE makes the subquery a hash lookup. As a join, it is planned as a nested loop over
    # every pair of contact and key while a bulk import has outdated the table's statistics.
    query = sa.select(Contact.id, key).where(
        Contact.org_id == org_id, ~Contact.deleted, key.in_(requested_keys).is_(True)
    )
    contact_ids: dict[str, set[UUID]] = {}
    for contact_id, matched_key in db.session.execute(query):
        contact_ids.setdefault(matched_key, set()).add(contact_id)
    return contact_ids
