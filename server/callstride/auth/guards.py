"""Authentication for routes: `@blueprint.auth_required(token_auth, roles=["manager"])`."""

from typing import cast

from apiflask import HTTPTokenAuth

from callstride.auth.models import AuthSession
from callstride.auth.tokens import verify_token
from callstride.organizations.models import Member

token_auth = HTTPTokenAuth()
token_auth.verify_token(verify_token)
token_auth.get_user_roles(lambda auth_session: auth_session.member.role)


def get_current_session() -> AuthSession:
    return cast(AuthSession, token_auth.current_user)


def get_current_member() -> Member:
    return get_current_session().member
