from hashlib import sha256

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

REDIS_TIMEOUT_SECONDS = 1

limiter = Limiter(
    get_remote_address,
    storage_options={
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    },
    in_memory_fallback_enabled=True,
    # Only the first request to detect an outage falls back. Concurrent ones would raise.
    swallow_errors=True,
)

limit_link_requests = limiter.shared_limit("1200 per minute", scope="link_requests")


def hash_limit_key(value: str) -> str:
    """Hash an email or a token, because Flask-Limiter logs the key of an exceeded limit."""
    return sha256(value.encode()).hexdigest()
