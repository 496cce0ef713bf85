"""Runs an organization's sync and schedules the next one."""

import logging
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.core.jobs import enqueue_after_commit
from callstride.organizations.models import Organization
from callstride.salesforce.errors import SalesforceError
from callstride.salesforce.models import ErrorCode, SalesforceConnection
from callstride.salesforce.pull import pull_records
from callstride.salesforce.push import push_contacts
from callstride.salesforce.run import SyncRun
from callstride.salesforce.tokens import lock_connection

logger = logging.getLogger(__name__)

SYNC_TASK_NAME = "salesforce.sync_organization"
SYNC_INTERVAL = timedelta(minutes=15)
API_LIMIT_DELAY = timedelta(hours=1)


def schedule_sync(connection: SalesforceConnection) -> None:
    connection.next_sync_at = get_current_time()
    enqueue_after_commit(SYNC_TASK_NAME, str(connection.org_id))


def is_sync_due(connection: SalesforceConnection) -> bool:
    """Return True from the time that a sync is scheduled for until it has finished."""
    return connection.next_sync_at is not None and connection.next_sync_at <= get_current_time()


def run_due_sync(org_id: UUID) -> None:
    """Sync if it is due and no other worker is syncing the organization."""
    lock_key = sa.func.hashtextextended(f"salesforce:{org_id}", 0)
    # The sync commits many times, so a separate transaction holds the lock.
    with db.engine.begin() as lock_transaction:
        if not lock_transaction.scalar(sa.select(sa.func.pg_try_advisory_xact_lock(lock_key))):
            return
        connection = db.session.get(SalesforceConnection, org_id)
        while connection and is_sync_due(connection):
            _sync_connection(connection)
            connection = db.session.get(SalesforceConnection, org_id, populate_existing=True)


def _sync_connection(connection: SalesforceConnection) -> None:
    org_id, scheduled_at = connection.org_id, connection.next_sync_at
    error_code: ErrorCode | None = "salesforce_unavailable"
    try:
        _exchange_records(connection)
        error_code = None
    except SalesforceError as error:
        logger.warning("Salesforce sync of org_id=%s failed: %s", org_id, error)
        error_code = error.code
    finally:
        db.session.rollback()
        # Another value means that a manager requested a sync or changed the connection meanwhile.
        if lock_connection(org_id) and connection.next_sync_at == scheduled_at:
            _schedule_next_sync(connection, error_code)
        db.session.commit()


def _exchange_records(connection: SalesforceConnection) -> None:
    organization = db.session.get_one(Organization, connection.org_id)
    if organization.is_read_only:
        raise SalesforceError("read_only", "the organization is read-only")
    run = SyncRun(connection, organization)
    # Pulling first resolves conflicts, and links contacts that a push would duplicate.
    pull_records(run)
    push_contacts(run)
    run.begin_link_writes()
    connection.last_synced_at = get_current_time()
    connection.pulled_count, connection.pushed_count = run.pulled_count, run.pushed_count
    connection.has_dnc_access = len(run.dnc_object_types) == len(run.schemas)
    db.session.commit()


def _schedule_next_sync(connection: SalesforceConnection, error_code: ErrorCode | None) -> None:
    delay = API_LIMIT_DELAY if error_code == "salesforce_api_limit" else SYNC_INTERVAL
    needs_reconnection = error_code == "salesforce_reconnect"
    connection.next_sync_at = None if needs_reconnection else get_current_time() + delay
    connection.error_code = error_code
