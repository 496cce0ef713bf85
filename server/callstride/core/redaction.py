"""Keeps exception messages out of the logs.

A library's message can quote its input: a PostgreSQL row, an SMTP recipient or a signed URL.
"""

import psycopg


class RedactedError(Exception):
    """Replaces an exception, and names only the types in its chain of causes."""


def redact_exception(error: BaseException) -> RedactedError:
    """Return an exception with the traceback of `error` and none of its messages."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    description = ", caused by ".join(map(_describe_exception, chain))
    return RedactedError(description).with_traceback(error.__traceback__)


def _describe_exception(error: BaseException) -> str:
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error):
        return f"{type_name}(sqlstate={error.sqlstate}, constraint={error.diag.constraint_name})"
    if isinstance(error, OSError) and isinstance(error.errno, int):
        return f"{type_name}(errno={error.errno})"
    return type_name
