from uuid import uuid4

import pytest
from flask import Flask
from flask_socketio import SocketIO

from callstride.core.database import db
from callstride.core.features import import_feature_modules
from callstride.push.service import send_push_message
from tests.helpers import build_auth_headers


@pytest.fixture
def connect_socket(app, monkeypatch):
    """Flask-SocketIO's test client requires a server without a message queue."""
    socketio = SocketIO(Flask(__name__), async_mode="threading")
    monkeypatch.setitem(app.extensions, "socketio", socketio)
    for module in import_feature_modules("events"):
        for event_name, handler in module.EVENT_HANDLERS.items():
            socketio.on_event(event_name, handler)

    def create_socket(member):
        token = build_auth_headers(member)["Authorization"].removeprefix("Bearer ")
        socket = socketio.test_client(app, auth={"token": token})
        socket.emit("push:register")
        return socket

    return create_socket


def get_payloads(socket):
    return [event["args"][0] for event in socket.get_received() if event["name"] == "push"]


def test_only_the_addressee_receives_a_message(connect_socket, rep, other_rep):
    socket, other_socket = connect_socket(rep), connect_socket(other_rep)
    invoice_id = uuid4()

    send_push_message(rep.id, "invoice_paid", record_id=invoice_id)
    db.session.commit()

    (payload,) = get_payloads(socket)
    assert (payload["kind"], payload["recordId"]) == ("invoice_paid", str(invoice_id))
    assert get_payloads(other_socket) == []


def test_message_of_a_rolled_back_savepoint_is_not_emitted(connect_socket, rep):
    socket = connect_socket(rep)

    savepoint = db.session.begin_nested()
    send_push_message(rep.id, "leads_assigned")
    savepoint.rollback()
    db.session.commit()

    assert get_payloads(socket) == []


def test_missed_message_arrives_on_registration(connect_socket, rep):
    send_push_message(rep.id, "leads_assigned", record_count=12)
    db.session.commit()

    assert [payload["recordCount"] for payload in get_payloads(connect_socket(rep))] == [12]


@pytest.mark.parametrize(("is_addressee", "expected_message_count"), [(True, 0), (False, 1)])
def test_only_the_addressee_can_acknowledge_a_message(
    connect_socket, rep, other_rep, is_addressee, expected_message_count
):
    send_push_message(rep.id, "leads_assigned")
    db.session.commit()
    (payload,) = get_payloads(connect_socket(rep))

    connect_socket(rep if is_addressee else other_rep).emit("push:acknowledge", payload["id"])

    assert len(get_payloads(connect_socket(rep))) == expected_message_count
