from hashlib import sha256

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from callstride.core.redis_options import REDIS_TIMEOUTS

limiter = Limiter(
    get_remote_address,
    storage_options=REDIS_TIMEOUTS,  # type: ignore[arg-type]  # redis-py also accepts floats.
    in_memory_fallback_enabled=True,
    # Only the first request to detect an outage falls back. Concurrent ones would raise.
    swallow_errors=True,
)

limit_link_requests = limiter.shared_limit("1200 per minute", scope="link_requests")


def hash_limit_key(value: str) -> str:
    """Hash an email or a token, because Flask-Limiter logs the key of an exceeded limit."""
    return sha256(value.encode()).hexdigest()
