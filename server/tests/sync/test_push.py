from functools import partial
from unittest.mock import Mock

import pytest
import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.contacts.rules import ContactRules
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.core.realtime import get_socketio
from callstride.dnc.models import DncEntry
from tests.factories import ContactFactory, DncEntryFactory
from tests.helpers import (
    build_auth_headers,
    build_create_contact_op,
    build_op,
    get_row,
    push_ops,
    run_concurrently,
)


def get_statuses(results):
    return [result["status"] for result in results]


def test_rule_6_concurrent_pushes_get_consecutive_versions(app, rep):
    ops = [build_create_contact_op() for _ in range(5)]

    run_concurrently([partial(push_ops, app.test_client(), rep, [op]) for op in ops])

    versions = sorted(db.session.scalars(sa.select(Contact.sync_version)))
    assert versions == list(range(versions[0], versions[0] + 5))


def test_rule_8_organization_and_author_come_from_the_token(client, rep):
    op = build_op("dncEntry", phone="+14155550111", addedAt=get_current_time().isoformat())

    push_ops(client, rep, [op])

    entry = get_row(DncEntry, op["recordId"])
    assert (entry.org_id, entry.added_by) == (rep.org_id, rep.id)


def test_rule_8_edit_of_a_hidden_contact_reveals_nothing(client, rep, other_rep):
    contact = ContactFactory(owner=other_rep)

    [result] = push_ops(client, rep, [build_op("contact", contact.id, firstName="Eve")])

    assert (result["status"], result["record"]) == (404, None)


def test_rule_8_reference_to_a_hidden_contact_is_rejected(client, rep, other_rep):
    contact = ContactFactory(owner=other_rep)
    op = build_op("activity", type="note", at=get_current_time().isoformat(), contactId=contact.id)

    assert push_ops(client, rep, [op])[0]["code"] == "reference_not_found"


def test_rule_8_rep_cannot_reassign_a_contact(client, rep, other_rep):
    op = build_op("contact", ContactFactory(owner=rep).id, ownerId=other_rep.id)

    assert get_statuses(push_ops(client, rep, [op])) == [403]


def test_rule_8_undeclared_field_is_rejected(client, rep):
    op = build_op("member", rep.id, role="manager")

    assert get_statuses(push_ops(client, rep, [op])) == [422]


@pytest.mark.parametrize(("writer_name", "expected_status"), [("manager", 200), ("rep", 403)])
def test_only_a_manager_edits_the_organization(client, request, writer_name, expected_status):
    writer = request.getfixturevalue(writer_name)
    op = build_op("organization", writer.org_id, name="Renamed")

    assert get_statuses(push_ops(client, writer, [op])) == [expected_status]


@pytest.mark.parametrize(
    ("writer_name", "expected_status"), [("rep", 200), ("manager", 200), ("other_rep", 403)]
)
def test_only_the_author_or_a_manager_clears_an_opt_out(
    client, rep, request, writer_name, expected_status
):
    op = build_op("dncEntry", DncEntryFactory(owner=rep).id, op="delete")

    results = push_ops(client, request.getfixturevalue(writer_name), [op])

    assert get_statuses(results) == [expected_status]


@pytest.mark.parametrize(
    "invalid_op",
    [
        build_create_contact_op(firstName="NUL\x00"),
        build_create_contact_op(firstName="\ud800"),
        build_create_contact_op(firstName=None),
        build_create_contact_op(stage="unknown"),
        build_op("unknownEntity"),
        "not an object",
    ],
)
def test_rule_9_invalid_op_does_not_reject_its_batch(client, rep, invalid_op):
    results = push_ops(client, rep, [invalid_op, build_create_contact_op()])

    assert get_statuses(results) == [422, 200]


def test_rule_9_database_error_is_isolated_to_its_op(client, rep, monkeypatch):
    def violate_not_null_constraint(_rules, change):
        if change.current["first_name"] == "Invalid":
            change.current["stage"] = None

    monkeypatch.setattr(ContactRules, "prepare_change", violate_not_null_constraint)
    ops = [build_create_contact_op(firstName=name) for name in ["Ana", "Invalid", "Ben"]]

    assert get_statuses(push_ops(client, rep, ops)) == [200, 422, 200]


def test_rule_9_repeated_op_has_no_effect(client, rep):
    contact = ContactFactory(owner=rep)
    edit_time = get_current_time()
    first_op = build_op("contact", contact.id, updated_at=edit_time, city="Waco")
    second_op = build_op("contact", contact.id, updated_at=edit_time, city="Plano")
    push_ops(client, rep, [first_op, second_op])

    [result] = push_ops(client, rep, [first_op])

    assert (result["code"], result["record"]["city"]) == ("already_applied", "Plano")


def test_partial_edit_does_not_create_a_record(client, rep):
    [result] = push_ops(client, rep, [build_op("contact", city="Waco")])

    assert result["code"] == "record_not_found"


def test_batch_over_the_size_limit_is_refused(client, rep):
    response = client.post("/sync/ops", json={"ops": [{}] * 1001}, headers=build_auth_headers(rep))

    assert response.status_code == 422


def test_rule_12_change_event_has_no_payload(client, manager, rep, monkeypatch):
    emit = Mock()
    monkeypatch.setattr(get_socketio(), "emit", emit)

    push_ops(client, rep, [build_create_contact_op()])

    emit.assert_called_once_with("changed", to=[f"member:{manager.id}"])


@pytest.mark.usefixtures("manager")
def test_rule_12_change_event_follows_the_commit(client, rep, monkeypatch):
    committed_counts = []

    def record_committed_count(*_args, **_kwargs):
        with db.engine.connect() as connection:
            committed_counts.append(connection.scalar(sa.select(sa.func.count(Contact.id))))

    monkeypatch.setattr(get_socketio(), "emit", record_committed_count)

    push_ops(client, rep, [build_create_contact_op()])

    assert committed_counts == [1]
