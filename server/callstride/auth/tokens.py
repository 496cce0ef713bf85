"""Issues and verifies session tokens."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
import sqlalchemy as sa

from callstride.auth.models import AuthSession
from callstride.auth.sockets import disconnect_sockets
from callstride.core.clock import get_current_time
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "session"


def issue_token(member: Member) -> str:
    auth_session = AuthSession(member_id=member.id, expires_at=get_current_time() + TOKEN_LIFETIME)
    db.session.add(auth_session)
    db.session.flush()
    claims = {"jti": str(auth_session.id), "exp": auth_session.expires_at, "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, _load_signing_key(), TOKEN_ALGORITHM)


def verify_token(token: str) -> AuthSession:
    try:
        claims = jwt.decode(token, _load_signing_key(), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "unauthorized", "token is missing, invalid or expired"
        ) from error
    auth_session = db.session.get(AuthSession, UUID(claims["jti"]))
    if auth_session is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "unauthorized", "token is revoked")
    require_membership(auth_session.member)
    return auth_session


def revoke_session(auth_session: AuthSession) -> None:
    is_revoked = AuthSession.id == auth_session.id
    disconnect_sockets(is_revoked)
    db.session.execute(sa.delete(AuthSession).where(is_revoked))
    db.session.commit()


def require_membership(member: Member) -> None:
    if member.status == "removed":
        raise ApiError(HTTPStatus.FORBIDDEN, "access_removed", f"member_id={member.id} is removed")


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)
