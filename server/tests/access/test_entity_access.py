import pytest
from pydantic.alias_generators import to_camel

from callstride.sync.entity import get_entities
from tests.access.entity_rules import ENTITY_RULES, PRIVATE_ENTITIES
from tests.access.records import build_payloads, create_records
from tests.helpers import build_auth_headers, build_op, get_record_ids, pull_page, push_ops

SHARED_ENTITIES = ENTITY_RULES.keys() - PRIVATE_ENTITIES


def push_named_ops(client, caller, ops):
    return dict(zip(ops, push_ops(client, caller, list(ops.values())), strict=True))


def build_empty_ops(record_ids, op):
    return {name: build_op(name, record_id, op=op) for name, record_id in record_ids.items()}


@pytest.mark.parametrize(
    ("caller_name", "expected_names"),
    [
        ("owner", set(ENTITY_RULES)),
        ("manager", set(ENTITY_RULES)),
        ("other_rep", SHARED_ENTITIES),
        ("foreign_manager", set()),
    ],
)
def test_pull_returns_only_visible_records(
    request, client, record_ids, caller_name, expected_names
):
    page = pull_page(client, request.getfixturevalue(caller_name))

    pulled_names = {name for name in record_ids if record_ids[name] in get_record_ids(page, name)}
    assert pulled_names == expected_names


@pytest.mark.parametrize("caller_name", ["owner", "other_rep", "foreign_manager"])
@pytest.mark.parametrize(("op", "rule_field"), [("upsert", "editors"), ("delete", "deleters")])
def test_only_permitted_callers_change_a_record(
    request, client, record_ids, caller_name, op, rule_field
):
    caller = request.getfixturevalue(caller_name)

    results = push_named_ops(client, caller, build_empty_ops(record_ids, op))

    assert {name for name, result in results.items() if result["status"] not in (403, 404)} == {
        name for name, rule in ENTITY_RULES.items() if caller_name in getattr(rule, rule_field)
    }


@pytest.mark.parametrize(
    ("caller_name", "hidden_names"),
    [("other_rep", PRIVATE_ENTITIES), ("foreign_manager", list(ENTITY_RULES))],
)
class TestHiddenRecord:
    def test_is_absent_from_the_result_of_an_op(
        self, request, client, record_ids, caller_name, hidden_names
    ):
        ops = [build_op(name, record_ids[name]) for name in hidden_names]

        results = push_ops(client, request.getfixturevalue(caller_name), ops)

        assert {result["code"] for result in results} == {"record_not_found"}
        assert not any(result["record"] for result in results)

    def test_cannot_be_referenced(self, request, client, record_ids, caller_name, hidden_names):
        caller = request.getfixturevalue(caller_name)
        ops = {
            (name, column_name): build_op(
                name, **payload | {to_camel(column_name): record_ids[reference.entity_name]}
            )
            for name, payload in build_payloads(create_records(client, caller)).items()
            for column_name, reference in get_entities()[name].references.items()
            if reference.entity_name in hidden_names
        }

        results = push_named_ops(client, caller, ops)

        codes = {key: result["code"] for key, result in results.items()}
        assert ("task", "contact_id") in codes
        assert codes == dict.fromkeys(ops, "reference_not_found")


def test_every_writable_id_column_is_a_checked_reference():
    unchecked_columns = {
        f"{entity.name}.{column_name}"
        for entity in get_entities().values()
        for column_name in entity.fields_schema.model_fields
        if column_name.endswith("_id") and column_name not in entity.references
    }

    # No query joins on the first two, and PaymentRules checks the third.
    assert unchecked_columns == {
        "activity.campaign_id",
        "contact.import_id",
        "payment.reversed_payment_id",
    }


def test_read_only_organization_accepts_only_new_dnc_entries(
    client, record_ids, organization, manager
):
    organization.billing_status = "past_due"
    headers = build_auth_headers(manager)
    ops = [
        *(build_op(name, **payload) for name, payload in build_payloads(record_ids).items()),
        *build_empty_ops(record_ids, "upsert").values(),
        *build_empty_ops(record_ids, "delete").values(),
    ]

    responses = [client.post("/sync/ops", json={"ops": [op]}, headers=headers) for op in ops]

    assert {
        (op["entity"], op["op"])
        for op, response in zip(ops, responses, strict=True)
        if response.status_code != 402
    } == {("dncEntry", "upsert")}
