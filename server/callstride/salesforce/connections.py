"""Connects an organization to Salesforce, and disconnects it."""

import logging
import secrets
from datetime import timedelta
from http import HTTPStatus

import sqlalchemy as sa

from callstride.core.clock import get_current_time
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member, Organization
from callstride.organizations.read_only import require_writable
from callstride.organizations.versioning import allocate_sync_version, update_record
from callstride.salesforce import oauth
from callstride.salesforce.errors import SalesforceError
from callstride.salesforce.models import Environment, SalesforceAuthorization, SalesforceConnection
from callstride.salesforce.sync import schedule_sync
from callstride.salesforce.tokens import decrypt_token, lock_connection, store_grant

logger = logging.getLogger(__name__)

AUTHORIZATION_LIFETIME = timedelta(minutes=15)


def start_authorization(manager: Member, environment: Environment) -> str:
    """Return the address of Salesforce's sign-in page for a new OAuth flow."""
    require_writable(manager.organization)
    if not get_settings().salesforce_client_id:
        raise ApiError(
            HTTPStatus.CONFLICT, "salesforce_not_configured", "SALESFORCE_CLIENT_ID is not set"
        )
    now = get_current_time()
    authorization = SalesforceAuthorization(
        state=secrets.token_urlsafe(32),
        code_verifier=secrets.token_urlsafe(64),
        member_id=manager.id,
        environment=environment,
        expires_at=now + AUTHORIZATION_LIFETIME,
    )
    db.session.execute(
        sa.delete(SalesforceAuthorization).where(SalesforceAuthorization.expires_at < now)
    )
    db.session.add(authorization)
    db.session.commit()
    return oauth.build_authorization_url(
        environment, authorization.state, authorization.code_verifier
    )


def find_authorization(state: str) -> SalesforceAuthorization | None:
    """Return the unexpired flow with `state`, if its member is still a manager."""
    return db.session.scalar(
        sa.select(SalesforceAuthorization)
        .join(SalesforceAuthorization.member)
        .where(
            SalesforceAuthorization.state == state,
            SalesforceAuthorization.expires_at > get_current_time(),
            Member.role == "manager",
            Member.status == "active",
        )
        .with_for_update(of=SalesforceAuthorization)
    )


def complete_authorization(authorization: SalesforceAuthorization, code: str) -> bool:
    """Exchange `code`, store the connection and start a sync. Return False if that is refused."""
    manager, environment = authorization.member, authorization.environment
    db.session.delete(authorization)
    db.session.commit()
    try:
        grant = oauth.exchange_code(environment, code, authorization.code_verifier)
    except SalesforceError as error:
        logger.warning("Salesforce authorization of org_id=%s failed: %s", manager.org_id, error)
        return False
    connection = _prepare_connection(manager.organization, grant.salesforce_org_id)
    connection.environment, connection.error_code = environment, None
    connection.connected_by, connection.connected_at = manager.id, get_current_time()
    store_grant(connection, grant)
    schedule_sync(connection)
    db.session.add(connection)
    _set_connected_flag(manager.organization, is_connected=True)
    db.session.commit()
    return True


def disconnect_organization(organization: Organization) -> None:
    """Erase the tokens and ask Salesforce to revoke them. No contact or record is deleted."""
    connection = lock_connection(organization.id)
    if connection is None or connection.connected_at is None:
        return
    encrypted_refresh_token = connection.encrypted_refresh_token
    connection.encrypted_access_token = connection.encrypted_refresh_token = ""
    connection.connected_at = connection.next_sync_at = None
    _set_connected_flag(organization, is_connected=False)
    db.session.commit()
    try:
        oauth.revoke_token(connection.environment, decrypt_token(encrypted_refresh_token))
    except SalesforceError as error:
        logger.warning("Salesforce token of org_id=%s was not revoked: %s", organization.id, error)


def _prepare_connection(organization: Organization, salesforce_org_id: str) -> SalesforceConnection:
    connection = lock_connection(organization.id)
    if connection and connection.salesforce_org_id == salesforce_org_id:
        return connection
    if connection:
        # The deletion cascades to the links, whose ids are meaningless in another Salesforce org.
        db.session.delete(connection)
        db.session.flush()
    return SalesforceConnection(org_id=organization.id, salesforce_org_id=salesforce_org_id)


def _set_connected_flag(organization: Organization, is_connected: bool) -> None:
    sync_version = allocate_sync_version(organization.id)
    db.session.refresh(organization)
    update_record(organization, sync_version, salesforce_connected=is_connected)
