from uuid import uuid4

import pytest

from callstride.core.database import db
from callstride.push.service import send_push_message
from tests.helpers import build_auth_headers


@pytest.fixture
def register_socket(connect_socket):
    def create_socket(member):
        socket = connect_socket(build_auth_headers(member))
        socket.emit("push:register")
        return socket

    return create_socket


def get_payloads(socket):
    return [event["args"][0] for event in socket.get_received() if event["name"] == "push"]


def test_only_the_addressee_receives_a_message(register_socket, rep, other_rep):
    socket, other_socket = register_socket(rep), register_socket(other_rep)
    invoice_id = uuid4()

    send_push_message(rep.id, "invoice_paid", record_id=invoice_id)
    db.session.commit()

    (payload,) = get_payloads(socket)
    assert (payload["kind"], payload["recordId"]) == ("invoice_paid", str(invoice_id))
    assert get_payloads(other_socket) == []


def test_message_of_a_rolled_back_savepoint_is_not_emitted(register_socket, rep):
    socket = register_socket(rep)

    savepoint = db.session.begin_nested()
    send_push_message(rep.id, "leads_assigned")
    savepoint.rollback()
    db.session.commit()

    assert get_payloads(socket) == []


def test_missed_message_arrives_on_registration(register_socket, rep):
    send_push_message(rep.id, "leads_assigned", record_count=12)
    db.session.commit()

    assert [payload["recordCount"] for payload in get_payloads(register_socket(rep))] == [12]


@pytest.mark.parametrize(("is_addressee", "expected_message_count"), [(True, 0), (False, 1)])
def test_only_the_addressee_can_acknowledge_a_message(
    register_socket, rep, other_rep, is_addressee, expected_message_count
):
    send_push_message(rep.id, "leads_assigned")
    db.session.commit()
    (payload,) = get_payloads(register_socket(rep))

    register_socket(rep if is_addressee else other_rep).emit("push:acknowledge", payload["id"])

    assert len(get_payloads(register_socket(rep))) == expected_message_count
