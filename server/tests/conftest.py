import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_socketio import SocketIO

from callstride.app import create_app
from callstride.core.database import db
from callstride.core.features import import_feature_modules
from callstride.core.models import Model
from callstride.settings import Settings
from callstride_dev import databases
from callstride_dev.smtp_sink import run_smtp_sink
from tests.factories import MemberFactory, OrganizationFactory


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def smtp_sink():
    with run_smtp_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def settings(smtp_sink, tmp_path_factory):
    """Override a field for one test with `monkeypatch.setattr(settings, ...)`."""
    databases.require_services()
    with databases.create_temporary_database() as database_url:
        yield Settings(
            secret_key="test-only-secret-key-0123456789abcdef",
            database_url=database_url,
            redis_url=databases.REDIS_URL,
            redis_key_prefix=databases.get_database_name(database_url),
            public_url="https://api.callstride.example",
            media_directory=tmp_path_factory.mktemp("media"),
            smtp_host="127.0.0.1",
            smtp_port=smtp_sink.port,
            smtp_security="none",
            mail_sender="hello@callstride.example",
        )


@pytest.fixture(scope="session")
def app(settings):
    application = create_app(settings)
    application.config["PROPAGATE_EXCEPTIONS"] = True
    application.test_client_class = IsolatedClient
    return application


@pytest.fixture(autouse=True)
def _isolate_test(app, settings, smtp_sink):
    with app.app_context():
        yield
        db.session.rollback()
        for table in reversed(Model.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    databases.delete_redis_keys(settings.redis_key_prefix)
    smtp_sink.raw_messages.clear()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def socketio(app, monkeypatch):
    """Flask-SocketIO's test client requires a server without a message queue."""
    server = SocketIO(Flask(__name__), async_mode="threading")
    monkeypatch.setitem(app.extensions, "socketio", server)
    for module in import_feature_modules("events"):
        for event_name, handler in module.EVENT_HANDLERS.items():
            server.on_event(event_name, handler)
    return server


@pytest.fixture
def connect_socket(app, socketio):
    return lambda auth_headers: socketio.test_client(
        app, auth={"token": auth_headers["Authorization"].removeprefix("Bearer ")}
    )


@pytest.fixture
def organization():
    return OrganizationFactory()


@pytest.fixture
def manager(organization):
    return MemberFactory(organization=organization, role="manager")


@pytest.fixture
def rep(organization):
    return MemberFactory(organization=organization)


@pytest.fixture
def other_rep(organization):
    return MemberFactory(organization=organization)
