"""Authentication for routes: `@blueprint.auth_required(token_auth, roles=["manager"])`."""

from typing import cast

from apiflask import HTTPTokenAuth
from werkzeug.datastructures import Authorization

from callstride.auth.cookies import get_cookie_token
from callstride.auth.models import AuthSession
from callstride.auth.tokens import verify_token
from callstride.organizations.models import Member


class BearerOrCookieAuth(HTTPTokenAuth):
    def authenticate(self, auth: Authorization | None, _stored_password: None) -> AuthSession:
        return verify_token(auth.token if auth and auth.token else get_cookie_token())


token_auth = BearerOrCookieAuth()
token_auth.get_user_roles(lambda auth_session: auth_session.member.role)


def get_current_session() -> AuthSession:
    return cast(AuthSession, token_auth.current_user)


def get_current_member() -> Member:
    return get_current_session().member
