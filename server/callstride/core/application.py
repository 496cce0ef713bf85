"""The application class, which replaces the Flask defaults that are unsafe for a public API."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any

from apiflask import APIFlask
from flask import request
from flask.json.provider import DefaultJSONProvider

from callstride.core.redaction import redact_exception
from callstride.core.security_headers import add_security_headers

# Authentication raises the limit for the current request.
MAX_ANONYMOUS_REQUEST_BYTES = 512 * 1024


class DepthLimitedJSONProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            # Flask converts only ValueError to status 400.
            raise ValueError("JSON nesting exceeds the recursion limit") from error


class Application(APIFlask):
    json_provider_class = DepthLimitedJSONProvider

    def __init__(self) -> None:
        super().__init__(
            "callstride",
            title="Callstride API",
            version="1",
            docs_path=None,
            spec_path=None,
            static_folder=None,  # type: ignore[arg-type]  # APIFlask passes it on to Flask.
        )
        self.config["MAX_CONTENT_LENGTH"] = MAX_ANONYMOUS_REQUEST_BYTES
        self.after_request(add_security_headers)

    def async_to_sync(self, func: Callable[..., Coroutine[Any, Any, Any]]) -> Callable[..., Any]:
        """Run Flask-SQLAlchemy-Lite's async teardown without starting a thread for each request."""
        return lambda *args, **kwargs: asyncio.run(func(*args, **kwargs))

    def log_exception(self, exc_info: tuple[Any, Any, Any]) -> None:
        """Log the route's pattern, because the path that Flask logs can hold a token."""
        error = redact_exception(exc_info[1])
        self.logger.error("Exception on %s %s", request.method, request.url_rule, exc_info=error)
