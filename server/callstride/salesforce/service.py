"""The status that Settings shows, and its Sync now button."""

from urllib.parse import urlsplit
from uuid import UUID

import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.organizations.models import Organization
from callstride.organizations.read_only import require_writable
from callstride.salesforce.models import SalesforceConnection, SalesforceLink
from callstride.salesforce.schemas import ConnectionStatus, RecordError, SalesforceStatus
from callstride.salesforce.sync import is_sync_due, schedule_sync
from callstride.salesforce.tokens import lock_connection

MAX_LISTED_ERRORS = 50


def get_status(org_id: UUID) -> SalesforceStatus:
    connection = db.session.get(SalesforceConnection, org_id)
    return SalesforceStatus(
        is_configured=bool(get_settings().salesforce_client_id),
        connection=_build_status(connection) if connection and connection.connected_at else None,
    )


def request_sync(organization: Organization) -> None:
    """Start a sync that also repeats the writes which Salesforce refused."""
    require_writable(organization)
    connection = lock_connection(organization.id)
    if connection and connection.connected_at:
        db.session.execute(
            sa.update(SalesforceLink)
            .where(SalesforceLink.org_id == organization.id, SalesforceLink.error_code.is_not(None))
            .values(contact_version=0)
        )
        schedule_sync(connection)
    db.session.commit()


def _build_status(connection: SalesforceConnection) -> ConnectionStatus:
    links = (
        sa.select()
        .join_from(SalesforceLink, Contact, Contact.id == SalesforceLink.contact_id)
        .where(SalesforceLink.org_id == connection.org_id)
        .where(~SalesforceLink.is_detached, ~Contact.deleted)
    )
    linked_count, error_count = db.session.execute(
        links.add_columns(
            sa.func.count(SalesforceLink.salesforce_id), sa.func.count(SalesforceLink.error_code)
        )
    ).one()
    error_rows = db.session.execute(
        links.add_columns(Contact.first_name, Contact.last_name, Contact.phones)
        .add_columns(
            SalesforceLink.contact_id, SalesforceLink.error_code, SalesforceLink.error_message
        )
        .where(SalesforceLink.error_code.is_not(None))
        .order_by(Contact.updated_at.desc(), Contact.id)
        .limit(MAX_LISTED_ERRORS)
    )
    return ConnectionStatus(
        environment=connection.environment,
        instance_host=urlsplit(connection.instance_url).netloc,
        is_syncing=is_sync_due(connection),
        last_synced_at=connection.last_synced_at,
        error_code=connection.error_code,
        has_dnc_access=connection.has_dnc_access,
        linked_count=linked_count,
        pulled_count=connection.pulled_count,
        pushed_count=connection.pushed_count,
        record_error_count=error_count,
        record_errors=[RecordError.model_validate(row) for row in error_rows],
    )
