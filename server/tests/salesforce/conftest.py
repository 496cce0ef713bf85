import pytest
import time_machine
from flask import Flask

from callstride.core.clock import get_current_time
from callstride.settings.salesforce import SalesforceSettings
from callstride_dev.stand_ins.salesforce import attach_salesforce
from callstride_dev.stand_ins.salesforce.state import SalesforceState
from tests.helpers import serve_on_loopback
from tests.salesforce.helpers import USERNAME, connect_salesforce


@pytest.fixture(autouse=True)
def stand_in(settings, monkeypatch):
    """Serves a new Salesforce stand-in on loopback, and points both login URLs at it."""
    app, state = Flask(__name__), SalesforceState(settings.public_url)
    with serve_on_loopback(app) as base_url:
        environment = attach_salesforce(app, base_url, state)
        values = {name.lower(): value for name, value in environment.items()}
        for name, value in SalesforceSettings(**values):
            monkeypatch.setattr(settings, name, value)
        yield state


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
