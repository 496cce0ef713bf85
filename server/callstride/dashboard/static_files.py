"""Serves the built dashboard from the API's origin."""

from flask import Response, send_from_directory

from callstride.core.config import get_settings

ASSET_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
BASE_POLICY = {
    "default-src": "'self'",
    "script-src": "'self'",
    # The dialog and toast libraries insert style elements at run time.
    "style-src": "'self' 'unsafe-inline'",
    "img-src": "'self' data:",
    "font-src": "'self'",
    "connect-src": "'self'",
    "worker-src": "'self'",
    "object-src": "'none'",
    "base-uri": "'none'",
    "form-action": "'self'",
    "frame-ancestors": "'none'",
}
GOOGLE_HOSTS = "https://*.googleapis.com https://*.gstatic.com"
GOOGLE_MAPS_SOURCES = {
    "script-src": "https://maps.googleapis.com https://maps.gstatic.com",
    "style-src": "https://fonts.googleapis.com",
    "img-src": GOOGLE_HOSTS,
    "font-src": "https://fonts.gstatic.com",
    "connect-src": f"{GOOGLE_HOSTS} data: blob:",
    "worker-src": "blob:",
}


def send_dashboard_file(path: str) -> Response:
    """Send a content-hashed asset, or the entry page for any client-side route."""
    directory = get_settings().dashboard_directory
    if path.startswith("assets/"):
        return send_from_directory(directory, path, max_age=ASSET_MAX_AGE_SECONDS)
    response = send_from_directory(directory, "index.html")
    response.headers["Content-Security-Policy"] = _build_content_security_policy()
    # Google checks the Referer against the restrictions of the Maps key.
    response.headers["Referrer-Policy"] = "strict-origin"
    return response


def _build_content_security_policy() -> str:
    extra_sources = GOOGLE_MAPS_SOURCES if get_settings().google_maps_browser_key else {}
    return "; ".join(
        f"{directive} {sources} {extra_sources.get(directive, '')}".strip()
        for directive, sources in BASE_POLICY.items()
    )
