"""The write lock and version stamps that order changes to an organization's synced tables."""

from functools import partial
from uuid import UUID

import sqlalchemy as sa

from callstride.core.clock import convert_to_epoch_ms, get_current_time
from callstride.core.database import db, run_after_commit
from callstride.core.models import SyncedModel
from callstride.core.realtime import emit_change_event
from callstride.organizations.models import Organization


def allocate_sync_version(org_id: UUID, *, notifies_organization: bool = True) -> int:
    """Lock the organization until commit and return the version for the rows about to change.

    Call this before reading the rows to be written. The row lock makes version order equal
    commit order, so no network call may happen between this call and the commit.
    Without `notifies_organization`, the caller emits the change event.
    """
    sync_version = db.session.execute(
        sa.update(Organization)
        .where(Organization.id == org_id)
        .values(sync_version=Organization.sync_version + 1)
        .returning(Organization.sync_version)
    ).scalar_one()
    if notifies_organization:
        run_after_commit(partial(emit_change_event, org_id))
    return sync_version


def update_record(record: SyncedModel, sync_version: int, **values: object) -> None:
    """Apply a server-side edit, stamped so that an older offline edit cannot overwrite it."""
    now = get_current_time()
    for column_name, value in values.items():
        setattr(record, column_name, value)
    edit_times = dict.fromkeys(values, convert_to_epoch_ms(now))
    record.field_updated_at = record.field_updated_at | edit_times
    record.updated_at = now
    record.sync_version = sync_version
