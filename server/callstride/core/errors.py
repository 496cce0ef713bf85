from http import HTTPStatus
from typing import Any

from apiflask import HTTPError
from flask import Response, jsonify

from callstride.core.schemas import ApiSchema

DEFAULT_ERROR_CODES = {
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    413: "request_too_large",
    422: "invalid_input",
    429: "rate_limited",
    500: "server_error",
}


class ErrorBody(ApiSchema):
    """The body of every error response. Clients translate `code`; `message` is for developers."""

    code: str
    message: str
    detail: dict[str, Any]


class ApiError(HTTPError):
    def __init__(self, status: HTTPStatus, code: str, message: str) -> None:
        super().__init__(message=message)
        # HTTPError rejects a status for which Werkzeug has no exception class, such as 402.
        self.status_code = status.value
        self.code = code


def render_error(error: HTTPError) -> Response:
    default_code = DEFAULT_ERROR_CODES.get(error.status_code, "bad_request")
    response = jsonify(
        code=error.code if isinstance(error, ApiError) else default_code,
        message=error.message,
        detail=error.detail,
    )
    response.status_code = error.status_code
    response.headers.extend(
        {name: value for name, value in dict(error.headers).items() if name != "Content-Type"}
    )
    return response
