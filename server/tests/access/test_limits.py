"""The limits that docs/security.md states."""

from io import BytesIO

import pytest

from tests.access.openapi import OPENAPI_DOCUMENT, OPERATIONS
from tests.helpers import build_auth_headers, build_create_contact_op, push_ops

KIB = 1024
MIB = 1024 * KIB
FIXED_LENGTH_KEYWORDS = {"const", "enum", "format"}
SIZE_KEYWORDS = {"string": "maxLength", "array": "maxItems"}


def find_unbounded_schemas(node, location):
    """Yield the location of each string, array or map under `node` that has no size limit."""
    if isinstance(node, list):
        node = dict(enumerate(node))
    if not isinstance(node, dict):
        return
    if "$ref" in node:
        location = node["$ref"].rpartition("/")[2]
        node = OPENAPI_DOCUMENT["components"]["schemas"][location]
    size_keyword = SIZE_KEYWORDS.get(str(node.get("type")))
    if node.get("additionalProperties") and "enum" not in node.get("propertyNames", {}):
        size_keyword = "maxProperties"
    if size_keyword and not node.keys() & {size_keyword, *FIXED_LENGTH_KEYWORDS}:
        yield location
    for key in node.keys() - {"responses"}:
        yield from find_unbounded_schemas(node[key], f"{location}.{key}")


def test_every_text_list_and_map_of_a_request_has_a_limit():
    inputs = {
        route: [
            operation.get("requestBody"),
            *(item for item in operation.get("parameters", []) if item["in"] == "query"),
        ]
        for route, operation in OPERATIONS.items()
    }

    assert list(find_unbounded_schemas(inputs, "")) == []


@pytest.mark.parametrize(
    ("path", "content_length"),
    [
        ("/auth/request-code", 512 * KIB + 1),
        ("/webhooks/card-payments", 512 * KIB + 1),
        ("/sync/ops", 16 * MIB + 1),
        ("/media", 101 * MIB),
    ],
)
def test_oversized_request_is_refused_before_its_body_is_read(client, rep, path, content_length):
    body = BytesIO(b"{}")

    response = client.post(
        path,
        input_stream=body,
        content_type="multipart/form-data; boundary=part",
        environ_overrides={"CONTENT_LENGTH": str(content_length)},
        headers=build_auth_headers(rep),
    )

    assert (response.json["code"], body.tell()) == ("request_too_large", 0)


def test_full_batch_with_long_notes_is_accepted(client, rep):
    ops = [build_create_contact_op(notes="n" * 2000) for _ in range(1000)]

    assert {result["code"] for result in push_ops(client, rep, ops)} == {"applied"}


@pytest.mark.parametrize(
    ("path", "field_name", "item_count"),
    [
        ("/sync/ops", "ops", 1001),
        ("/contacts/import", "contacts", 5001),
        ("/team/assignments", "contactIds", 10_001),
    ],
)
def test_oversized_batch_is_refused_with_one_error(client, manager, path, field_name, item_count):
    body = {field_name: [{}] * item_count}

    response = client.post(path, json=body, headers=build_auth_headers(manager))

    [message] = response.json["detail"]["json"][field_name]
    assert f"at most {item_count - 1} items" in message


def test_request_limit_spans_the_routes_and_tokens_of_one_member(
    client, settings, monkeypatch, rep, other_rep
):
    monkeypatch.setattr(settings, "request_limit_per_member", "2 per minute")
    requests = [(rep, "/sync"), (rep, "/email-quota"), (rep, "/sync"), (other_rep, "/sync")]

    responses = [client.get(path, headers=build_auth_headers(caller)) for caller, path in requests]

    assert [response.status_code for response in responses] == [200, 200, 429, 200]


@pytest.mark.parametrize(("path", "limit"), [("/contacts/export", 60), ("/card-payments", 60)])
def test_expensive_route_has_a_lower_limit(client, manager, path, limit):
    headers = build_auth_headers(manager)

    statuses = [client.get(path, headers=headers).status_code for _ in range(limit + 1)]

    assert statuses == [200] * limit + [429]
