import pytest
from pydantic import SecretStr

from tests.access.records import create_records
from tests.factories import MemberFactory
from tests.geocoding.factories import TownFactory


@pytest.fixture(autouse=True)
def _disable_outside_services(settings, monkeypatch):
    """Credentials in the developer's environment must not send generated input to a vendor."""
    monkeypatch.setattr(settings, "stripe_secret_key", SecretStr(""))
    monkeypatch.setattr(settings, "salesforce_client_id", "")
    monkeypatch.setattr(settings, "app_store_private_key", None)
    monkeypatch.setattr(settings, "play_store_service_account_json", None)


@pytest.fixture(autouse=True)
def _build_dashboard(settings, monkeypatch, tmp_path):
    (tmp_path / "index.html").write_text("<!doctype html>")
    monkeypatch.setattr(settings, "dashboard_directory", tmp_path)


@pytest.fixture
def _create_town():
    """With a town in the table, geocoding does not load the bundled data."""
    TownFactory()


@pytest.fixture
def record_ids(client, manager, rep, _create_town):
    """The ids, by entity name, of records that `rep` created."""
    return create_records(client, rep)


@pytest.fixture
def owner(rep):
    return rep


@pytest.fixture
def foreign_manager():
    return MemberFactory(role="manager")


@pytest.fixture
def removed_rep(organization):
    return MemberFactory(organization=organization, status="removed")
