from threading import Thread

import pytest
import time_machine
from flask import Flask
from werkzeug.serving import make_server

from callstride.core.clock import get_current_time
from callstride_dev.stand_ins.salesforce import attach_salesforce
from callstride_dev.stand_ins.salesforce.state import SalesforceState
from tests.salesforce.helpers import USERNAME, connect_salesforce


@pytest.fixture(autouse=True)
def stand_in(settings, monkeypatch):
    """Serves a new Salesforce stand-in on loopback, and points both login URLs at it."""
    app, state = Flask(__name__), SalesforceState(settings.public_url)
    server = make_server("127.0.0.1", 0, app, threaded=True)
    environment = attach_salesforce(app, f"http://127.0.0.1:{server.port}", state)
    values = {name.lower(): value for name, value in environment.items()}
    stand_in_settings = type(settings)(**(settings.model_dump() | values))
    for name in values:
        monkeypatch.setattr(settings, name, getattr(stand_in_settings, name))
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}).start()
    yield state
    server.shutdown()


@pytest.fixture
def salesforce(stand_in, client, manager):
    """The Salesforce org that `manager` has connected, with DoNotCall visible."""
    org = stand_in.get_org(USERNAME)
    org.hidden_fields.clear()
    connect_salesforce(client, manager)
    return org


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time()) as traveller:
        yield traveller
