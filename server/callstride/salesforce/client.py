"""The REST API calls that a sync makes. The caller must hold no database lock."""

from collections.abc import Iterator, Sequence
from http import HTTPStatus
from typing import Any, Literal

from callstride.salesforce.errors import SalesforceError
from callstride.salesforce.models import ErrorCode, ObjectType, SalesforceConnection
from callstride.salesforce.tokens import decrypt_token, refresh_tokens
from callstride.salesforce.transport import send_request

JsonObject = dict[str, Any]

API_PATH = "/services/data/v62.0"
MAX_WRITE_BATCH_SIZE = 200
TIMEOUT_SECONDS = 120
ERROR_CODES: dict[str, ErrorCode] = {
    "API_CURRENTLY_DISABLED": "salesforce_no_access",
    "API_DISABLED_FOR_ORG": "salesforce_no_access",
    "INVALID_SESSION_ID": "salesforce_reconnect",
    "NOT_FOUND": "salesforce_no_access",
    "REQUEST_LIMIT_EXCEEDED": "salesforce_api_limit",
}


class SalesforceClient:
    def __init__(self, connection: SalesforceConnection) -> None:
        self._connection = connection

    def describe_fields(self, object_type: ObjectType) -> list[JsonObject]:
        return list(self._call_api("GET", f"{API_PATH}/sobjects/{object_type}/describe")["fields"])

    def query_pages(self, query: str) -> Iterator[list[JsonObject]]:
        """Run `query` now, including deleted records, and fetch its later pages on iteration."""
        return self._iterate_pages(
            self._call_api("GET", f"{API_PATH}/queryAll", params={"q": query})
        )

    def save_records(
        self, method: Literal["POST", "PATCH"], records: Sequence[JsonObject]
    ) -> list[JsonObject]:
        """Return one result per record. The status is 200 even if some records are refused."""
        body = {"allOrNone": False, "records": records}
        return list(self._call_api(method, f"{API_PATH}/composite/sobjects", json=body))

    def _iterate_pages(self, page: JsonObject) -> Iterator[list[JsonObject]]:
        yield page["records"]
        while not page["done"]:
            locator = page["nextRecordsUrl"].rsplit("/", 1)[-1]
            page = self._call_api("GET", f"{API_PATH}/query/{locator}")
            yield page["records"]

    def _call_api(self, method: str, path: str, can_refresh: bool = True, **options: Any) -> Any:
        access_token = decrypt_token(self._connection.encrypted_access_token)
        # Assignment rules run by default, and would change the owner of each updated lead.
        headers = {"Authorization": f"Bearer {access_token}", "Sforce-Auto-Assign": "FALSE"}
        url = self._connection.instance_url + path
        status, body = send_request(method, url, TIMEOUT_SECONDS, headers=headers, **options)
        if status == HTTPStatus.OK:
            return body
        if status == HTTPStatus.UNAUTHORIZED and can_refresh:
            refresh_tokens(self._connection, access_token)
            return self._call_api(method, path, can_refresh=False, **options)
        error_code = body[0].get("errorCode", "") if isinstance(body, list) and body else ""
        raise SalesforceError(
            ERROR_CODES.get(error_code, "salesforce_unavailable"),
            f"path={path} returned status={status} error_code={error_code}",
        )
