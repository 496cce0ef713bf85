"""The dashboard's session cookie, protected by a signed double-submit CSRF token."""

import hmac
from http import HTTPStatus

from flask import Response, request

from callstride.auth.tokens import TOKEN_LIFETIME
from callstride.core.config import get_settings
from callstride.core.errors import ApiError

SESSION_COOKIE = "callstride_session"
# axios copies a cookie of this name into this header for same-origin requests.
CSRF_COOKIE = "XSRF-TOKEN"
CSRF_HEADER = "X-XSRF-TOKEN"
SAFE_METHODS = {"GET", "HEAD", "OPTIONS"}


def set_session_cookies(response: Response, token: str) -> None:
    for name, value in [(SESSION_COOKIE, token), (CSRF_COOKIE, _build_csrf_token(token))]:
        response.set_cookie(
            name,
            value,
            max_age=TOKEN_LIFETIME,
            httponly=name == SESSION_COOKIE,
            samesite="Strict",
            secure=get_settings().uses_https,
        )


def delete_session_cookies(response: Response) -> None:
    response.delete_cookie(SESSION_COOKIE)
    response.delete_cookie(CSRF_COOKIE)


def get_cookie_token() -> str:
    """Return the cookie's token, or "" without one. An unsafe method requires the CSRF header."""
    token = request.cookies.get(SESSION_COOKIE, "")
    if token and request.method not in SAFE_METHODS:
        header_value = request.headers.get(CSRF_HEADER, "")
        if not hmac.compare_digest(header_value.encode(), _build_csrf_token(token).encode()):
            raise ApiError(
                HTTPStatus.UNAUTHORIZED, "unauthorized", f"{CSRF_HEADER} is missing or incorrect"
            )
    return token


def _build_csrf_token(token: str) -> str:
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), f"csrf:{token}".encode(), "sha256").hexdigest()
