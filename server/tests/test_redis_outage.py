import socket

import pytest

from callstride.core.jobs import create_celery
from callstride.core.realtime import get_socketio
from callstride.mail.outbox import deliver_due_mail
from tests.helpers import (
    build_auth_headers,
    build_create_contact_op,
    get_record_ids,
    pull_page,
    push_ops,
)


@pytest.fixture(autouse=True, params=["refusing", "hanging"])
def _replace_redis(request, app, settings, monkeypatch, manager):
    """Depends on `manager`, so that its creation does not wait for Redis."""
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if request.param == "hanging":
            redis_socket.listen()
        redis_url = f"redis://127.0.0.1:{redis_socket.getsockname()[1]}"
        celery = create_celery(app, settings.model_copy(update={"redis_url": redis_url}))
        app.extensions["celery"].set_default()
        app.extensions["celery"].set_current()
        monkeypatch.setitem(app.extensions, "celery", celery)
        manager_state = {"redis_url": redis_url, "connected": False, "redis": None, "pubsub": None}
        for name, value in manager_state.items():
            monkeypatch.setattr(get_socketio().server.manager, name, value)
        yield


def test_sync_works_without_redis(client, manager):
    op = build_create_contact_op()

    push_ops(client, manager, [op])

    assert get_record_ids(pull_page(client, manager), "contact") == [op["recordId"]]


def test_rule_12_mail_queued_without_redis_leaves_afterwards(client, manager, smtp_sink):
    email = "noah@acme.example"
    client.post("/team/invitations", json={"email": email}, headers=build_auth_headers(manager))

    deliver_due_mail()

    assert [message["To"] for message in smtp_sink.get_messages()] == [email]
