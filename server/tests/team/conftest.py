import pytest

from tests.helpers import build_auth_headers


@pytest.fixture
def call_api(client, manager):
    """Send a request such as "DELETE /team/members/1", as `manager` unless `caller` is given."""

    def send_request(route, caller=manager, **body):
        method, path = route.split()
        return client.open(path, method=method, json=body, headers=build_auth_headers(caller))

    return send_request
