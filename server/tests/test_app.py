import pytest
from pydantic import ValidationError

from callstride.settings import Settings


def test_settings_require_a_secret_key(settings, monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump(exclude={"secret_key"}))


def test_unknown_route_uses_the_error_format(client):
    response = client.get("/missing")

    assert response.json == {"code": "not_found", "message": "Not Found", "detail": {}}


def test_health_check_succeeds_without_authentication(client):
    assert client.get("/health").status_code == 204
