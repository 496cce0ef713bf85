from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.signals import worker_ready

from callstride.contacts.rules import contacts_written
from callstride.core.jobs import enqueue_after_commit
from callstride.geocoding.contacts import geocode_contacts, list_organization_ids
from callstride.geocoding.datasets.bundled import ensure_bundled_data
from callstride.geocoding.models import IS_GEOCODE_PENDING
from callstride.sync.entity import Change, PushContext


@shared_task
def geocode_pending_contacts(org_id: str | None = None) -> None:
    """Geocode the pending contacts of one organization, or of all if `org_id` is None."""
    ensure_bundled_data()
    for pending_org_id in [UUID(org_id)] if org_id else list_organization_ids(IS_GEOCODE_PENDING):
        geocode_contacts(pending_org_id, IS_GEOCODE_PENDING)


@contacts_written.connect
def _enqueue_after_write(context: PushContext, changes: Sequence[Change]) -> None:
    rows = (change.current for change in changes)
    if any(row["geocode_precision"] is None and (row["address"] or row["city"]) for row in rows):
        enqueue_after_commit(geocode_pending_contacts.name, str(context.member.org_id))


@worker_ready.connect
def _enqueue_on_startup(**_signal_arguments: object) -> None:
    """Load the bundled data into a new database before the first check-in needs it."""
    geocode_pending_contacts.delay()


PERIODIC_TASKS = [(geocode_pending_contacts, timedelta(minutes=1))]
