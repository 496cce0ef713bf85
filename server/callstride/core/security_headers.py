from flask import Response

from callstride.core.config import get_settings

DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "frame-ancestors 'none'",
    # The path of a pay, media or unsubscribe link holds its token.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
    "X-Robots-Tag": "noindex",
}
HSTS_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


def add_security_headers(response: Response) -> Response:
    """Add each of DEFAULT_HEADERS that the route has not set."""
    for name, value in DEFAULT_HEADERS.items():
        response.headers.setdefault(name, value)
    if get_settings().uses_https:
        response.headers["Strict-Transport-Security"] = f"max-age={HSTS_MAX_AGE_SECONDS}"
    return response
