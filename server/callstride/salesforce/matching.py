"""Finds the contact and link that belong to a pulled record."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from callstride.contacts.duplicates import find_contact_ids_by_key, get_duplicate_keys
from callstride.contacts.models import Contact
from callstride.contacts.phone_numbers import is_callable
from callstride.core.bulk import RowValues, match_ids
from callstride.core.database import db
from callstride.salesforce.mapping import convert_to_contact_values
from callstride.salesforce.models import ObjectType, SalesforceLink
from callstride.salesforce.run import SyncRun


def load_links(org_id: UUID, salesforce_ids: Iterable[str]) -> dict[str | None, SalesforceLink]:
    links = db.session.scalars(
        sa.select(SalesforceLink).where(
            SalesforceLink.org_id == org_id,
            SalesforceLink.salesforce_id == sa.any_(sa.literal([*salesforce_ids], ARRAY(sa.Text))),
        )
    )
    return {link.salesforce_id: link for link in links}


def load_contacts(contact_ids: Collection[UUID]) -> dict[UUID, RowValues]:
    rows = db.session.execute(
        sa.select(Contact.__table__)
        .where(match_ids(Contact.id, contact_ids))
        .order_by(Contact.created_at)
    )
    return {row["id"]: dict(row) for row in rows.mappings()}


class ContactMatcher:
    """Matches records that have no link, given as contact values, with existing contacts."""

    def __init__(self, run: SyncRun, unlinked_values: Sequence[RowValues]) -> None:
        keys = {key for values in unlinked_values for key in _get_keys(values)}
        contact_ids = set().union(*find_contact_ids_by_key(run.org_id, keys).values())
        self._contacts_by_key: dict[str, list[RowValues]] = defaultdict(list)
        for contact in load_contacts(contact_ids).values():
            self.add_contact(contact)
        links = sa.select(SalesforceLink).where(match_ids(SalesforceLink.contact_id, contact_ids))
        self.links_by_contact_id = {link.contact_id: link for link in db.session.scalars(links)}

    def add_contact(self, contact: RowValues) -> None:
        for key in _get_keys(contact):
            self._contacts_by_key[key].append(contact)

    def find_contact(self, values: RowValues) -> RowValues | None:
        """Return a contact of the same person, preferring one that has no record yet."""
        matches = [
            contact
            for key in _get_keys(values)
            for contact in self._contacts_by_key.get(key, [])
            # Colleagues share a switchboard number, and linking them would overwrite one of them.
            if not is_callable(key) or _has_compatible_name(contact, values)
        ]
        return min(matches, key=self.has_record, default=None)

    def has_record(self, contact: RowValues) -> bool:
        link = self.links_by_contact_id.get(contact["id"])
        return link is not None and link.salesforce_id is not None and not link.is_detached


class UnconfirmedCreates:
    """Links whose create request got no reply. Salesforce may have created their records."""

    def __init__(self, run: SyncRun) -> None:
        links = db.session.scalars(
            sa.select(SalesforceLink).where(
                SalesforceLink.org_id == run.org_id,
                SalesforceLink.salesforce_id.is_(None),
                SalesforceLink.error_code.is_(None),
            )
        )
        self._links: dict[tuple[object, ...], list[SalesforceLink]] = defaultdict(list)
        for link in links:
            values = convert_to_contact_values(link.remote_fields, run.country)
            self._links[_build_fingerprint(link.object_type, values)].append(link)

    def pop_link(self, object_type: ObjectType, values: RowValues) -> SalesforceLink | None:
        links = self._links.get(_build_fingerprint(object_type, values))
        return links.pop() if links else None


def _get_keys(values: RowValues) -> list[str]:
    return sorted(get_duplicate_keys(values["phones"], values["email"]), key=is_callable)


def _has_compatible_name(contact: RowValues, values: RowValues) -> bool:
    name_pairs = [
        (contact["last_name"], values["last_name"]),
        (contact["first_name"][:1], values["first_name"][:1]),
    ]
    return all(local.lower() == remote.lower() for local, remote in name_pairs if local and remote)


def _build_fingerprint(object_type: ObjectType, values: RowValues) -> tuple[object, ...]:
    names = (values["first_name"], values["last_name"])
    return (object_type, *names, values["email"], *values["phones"])
