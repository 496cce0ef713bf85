"""Schemathesis generates valid and invalid requests from the OpenAPI file. None may cause a 5xx.

FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer or a different run.
"""

import os

import hypothesis
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, strategies

from tests.access.openapi import OPENAPI_DOCUMENT, OPERATIONS
from tests.access.records import build_payloads
from tests.access.route_rules import SESSION_ROUTES
from tests.helpers import build_auth_headers, build_op, push_ops

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
ROUTES_WITH_INPUT = [
    route
    for route, operation in OPERATIONS.items()
    if operation.get("parameters") or "requestBody" in operation
]


@pytest.fixture(scope="module")
def schema():
    # A generated Authorization header would end the request before its input is read.
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_dict(OPENAPI_DOCUMENT, config=config)


@pytest.fixture(autouse=True)
def _raise_rate_limits(settings, monkeypatch):
    monkeypatch.setattr(settings, "request_limit_per_member", "1000000 per minute")
    monkeypatch.setattr(settings, "sign_in_limit_per_address", "1000000 per minute")


def run_examples(strategy, check_example):
    apply_settings = hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        # Shrinking would replay requests against data that earlier examples have changed.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    hypothesis.seed(SEED)(apply_settings(hypothesis.given(strategy)(check_example)))()


@pytest.mark.usefixtures("_create_town")
@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_generated_request_causes_no_server_error(app, client, schema, manager, route):
    method, path = route.split()
    cases = strategies.one_of(map(schema[path][method].as_strategy, schemathesis.GenerationMode))
    headers = build_auth_headers(manager)

    def check_case(case):
        assert case.call(app=app, session=client, headers=headers).status_code < 500

    run_examples(cases, check_case)


def test_records_with_generated_values_can_be_read(client, schema, manager, record_ids):
    """Generated ids match no record, so these ops put generated values into valid payloads."""
    payloads = build_payloads(record_ids)

    def push_case(case):
        ops = []
        for op in case.body["ops"]:
            name = op["entity"]
            values = {key: value for key, value in op["payload"].items() if not key.endswith("Id")}
            ops.append(build_op(name, record_ids[name]) | {"payload": values})
            ops.append(build_op(name) | {"payload": payloads.get(name, {}) | values})
        push_ops(client, manager, ops)

    cases = schema["/sync/ops"]["POST"].as_strategy()
    run_examples(cases.filter(lambda case: isinstance(case.body, dict)), push_case)

    headers = build_auth_headers(manager)
    statuses = {
        client.get(route.split()[1], headers=headers, **rule.build_options(record_ids)).status_code
        for route, rule in SESSION_ROUTES.items()
        if route.startswith("GET") and "{" not in route
    }
    assert statuses == {200}
