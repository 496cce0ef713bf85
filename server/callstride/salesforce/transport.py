from typing import Any

import requests

from callstride.salesforce.errors import SalesforceError

CONNECT_TIMEOUT_SECONDS = 5


def send_request(method: str, url: str, timeout_seconds: int, **options: Any) -> tuple[int, Any]:
    """Return the status and JSON body. There is no retry: refreshes and creates cannot repeat."""
    timeout = (CONNECT_TIMEOUT_SECONDS, timeout_seconds)
    try:
        response = requests.request(method, url, timeout=timeout, allow_redirects=False, **options)
        return response.status_code, response.json() if response.content else {}
    except requests.RequestException as error:
        raise SalesforceError(
            "salesforce_unavailable", f"method={method} failed with {type(error).__name__}"
        ) from error
