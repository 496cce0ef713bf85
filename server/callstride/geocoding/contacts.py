"""Stores the pins of contacts. A contact whose `geocode_precision` is NULL awaits geocoding."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.contacts.pins import PIN_COLUMNS
from callstride.core.bulk import RowValues, match_ids, update_rows
from callstride.core.database import db
from callstride.geocoding.schemas import GeocodeResult
from callstride.geocoding.service import geocode_addresses
from callstride.organizations.models import Organization
from callstride.organizations.versioning import allocate_sync_version

BATCH_SIZE = 1000
ADDRESS_QUERY = sa.select(Contact.id, Contact.address, Contact.city, Contact.geocode_precision)


def list_organization_ids(contact_filter: sa.ColumnElement[bool]) -> Sequence[UUID]:
    return db.session.scalars(sa.select(Contact.org_id).where(contact_filter).distinct()).all()


def geocode_contacts(org_id: UUID, contact_filter: sa.ColumnElement[bool]) -> None:
    """Geocode the organization's contacts that match `contact_filter`, committing each batch."""
    country = db.session.scalar(sa.select(Organization.country).where(Organization.id == org_id))
    query = ADDRESS_QUERY.where(Contact.org_id == org_id, contact_filter).order_by(Contact.id)
    lock_id = sa.func.hashtextextended(f"geocode_contacts:{org_id}", 0)
    batch_query = query
    while country:
        # Without this lock, concurrent jobs of one import would geocode the same contacts.
        db.session.execute(sa.select(sa.func.pg_advisory_xact_lock(lock_id)))
        contacts = db.session.execute(batch_query.limit(BATCH_SIZE)).all()
        if not contacts:
            break
        results = geocode_addresses([(row.address, row.city) for row in contacts], country)
        _save_results(org_id, dict(zip(map(tuple, contacts), results, strict=True)))
        db.session.commit()
        batch_query = query.where(Contact.id > contacts[-1].id)
    db.session.commit()


def _save_results(org_id: UUID, results: dict[tuple[Any, ...], GeocodeResult | None]) -> None:
    """Save each result whose key, a row of ADDRESS_QUERY, is unchanged."""
    sync_version = allocate_sync_version(org_id)
    current_rows = db.session.execute(
        ADDRESS_QUERY.where(match_ids(Contact.id, (contact_id for contact_id, *_ in results)))
    )
    rows = [
        {"id": row.id, "sync_version": sync_version, **_build_pin(results[tuple(row)])}
        for row in current_rows
        if tuple(row) in results
    ]
    update_rows(Contact.__table__, rows, [*PIN_COLUMNS, "sync_version"])


def _build_pin(result: GeocodeResult | None) -> RowValues:
    if result is None:
        return {"lat": None, "lng": None, "geocode_precision": "not_found"}
    return {"lat": result.lat, "lng": result.lng, "geocode_precision": result.precision}
