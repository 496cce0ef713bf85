"""Authentication for routes: `@blueprint.auth_required(token_auth, roles=["manager"])`."""

from typing import cast

from apiflask import HTTPTokenAuth
from flask import g, request
from werkzeug.datastructures import Authorization

from callstride.auth.cookies import get_cookie_token
from callstride.auth.models import AuthSession
from callstride.auth.tokens import verify_token
from callstride.core.config import get_settings
from callstride.core.rate_limits import limiter
from callstride.organizations.models import Member

MAX_MEMBER_REQUEST_BYTES = 16 * 1024 * 1024


class BearerOrCookieAuth(HTTPTokenAuth):
    def authenticate(self, auth: Authorization | None, _stored_password: None) -> AuthSession:
        g.auth_session = verify_token(auth.token if auth and auth.token else get_cookie_token())
        _apply_member_limits()
        return get_current_session()


token_auth = BearerOrCookieAuth()
token_auth.get_user_roles(lambda auth_session: auth_session.member.role)


def get_current_session() -> AuthSession:
    return cast(AuthSession, g.auth_session)


def get_current_member() -> Member:
    return get_current_session().member


def get_member_limit_key() -> str:
    return str(get_current_session().member_id)


@limiter.shared_limit(
    lambda: get_settings().request_limit_per_member,
    scope="member_requests",
    key_func=get_member_limit_key,
)
def _apply_member_limits() -> None:
    """Count the request against the member's rate limit, and allow a larger body."""
    request.max_content_length = MAX_MEMBER_REQUEST_BYTES
