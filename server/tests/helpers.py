from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier, Thread
from uuid import uuid4

from flask import current_app
from werkzeug.serving import make_server

from callstride.auth.tokens import issue_token
from callstride.core.clock import get_current_time
from callstride.core.database import db


def build_auth_headers(member):
    token = issue_token(member)
    db.session.commit()
    return {"Authorization": f"Bearer {token}"}


def build_op(entity, record_id=None, *, op="upsert", updated_at=None, **payload):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "recordId": str(record_id or uuid4()),
        "op": op,
        "payload": payload,
        "updatedAt": (updated_at or get_current_time()).isoformat(),
    }


def build_create_contact_op(**payload):
    defaults = {"firstName": "Maya", "lastName": "Alvarez", "createdAt": "2027-01-04T09:00:00Z"}
    return build_op("contact", **(defaults | payload))


def push_ops(client, member, ops):
    response = client.post("/sync/ops", json={"ops": ops}, headers=build_auth_headers(member))
    assert response.status_code == 200, response.json
    return response.json["results"]


def pull_page(client, member, since="", limit=2000):
    query = {"since": since, "limit": limit}
    response = client.get("/sync", query_string=query, headers=build_auth_headers(member))
    assert response.status_code == 200, response.json
    return response.json


def get_record_ids(page, entity):
    return [record["id"] for record in page["records"].get(entity, [])]


def get_row(model, record_id):
    """Read the committed state of a row, bypassing the test session's identity map."""
    return db.session.get(model, record_id, populate_existing=True)


def run_concurrently(functions):
    """Call `functions` in parallel threads that start together, and return their results."""
    barrier = Barrier(len(functions))
    contexts = [current_app.app_context() for _ in functions]

    def run_function(function, context):
        with context:
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions, contexts))


@contextmanager
def serve_on_loopback(app):
    """Serve `app` on a free port, and yield its base URL."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
