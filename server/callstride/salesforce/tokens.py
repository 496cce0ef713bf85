"""Stores a connection's tokens encrypted, and refreshes them one worker at a time."""

from base64 import urlsafe_b64encode
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.salesforce.errors import SalesforceError
from callstride.salesforce.models import SalesforceConnection
from callstride.salesforce.oauth import Grant, exchange_refresh_token


def lock_connection(org_id: UUID) -> SalesforceConnection | None:
    """Reload the row and lock it until commit. Call this before `allocate_sync_version`."""
    return db.session.get(
        SalesforceConnection, org_id, with_for_update=True, populate_existing=True
    )


def store_grant(connection: SalesforceConnection, grant: Grant) -> None:
    cipher = _build_cipher()
    connection.encrypted_access_token = cipher.encrypt(grant.access_token.encode()).decode()
    connection.encrypted_refresh_token = cipher.encrypt(grant.refresh_token.encode()).decode()
    connection.instance_url = grant.instance_url


def decrypt_token(encrypted_token: str) -> str:
    try:
        return _build_cipher().decrypt(encrypted_token).decode()
    except InvalidToken as error:
        raise SalesforceError(
            "salesforce_reconnect", "encrypted_token is empty or uses another SECRET_KEY"
        ) from error


def refresh_tokens(connection: SalesforceConnection, expired_access_token: str) -> None:
    """Replace the tokens of `connection` and commit, unless another worker already has.

    Refresh tokens are single-use, and Salesforce revokes the whole grant if one is replayed.
    """
    db.session.refresh(connection, with_for_update=True)
    if decrypt_token(connection.encrypted_access_token) == expired_access_token:
        refresh_token = decrypt_token(connection.encrypted_refresh_token)
        store_grant(connection, exchange_refresh_token(connection.environment, refresh_token))
    db.session.commit()


def _build_cipher() -> Fernet:
    secret_key = get_settings().secret_key.get_secret_value().encode()
    key = HKDF(SHA256(), length=32, salt=None, info=b"salesforce-tokens").derive(secret_key)
    return Fernet(urlsafe_b64encode(key))
