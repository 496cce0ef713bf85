import re

import pytest

from tests.helpers import build_create_contact_op


@pytest.fixture
def sign_in(client, smtp_sink):
    def create_session(email):
        client.post("/auth/request-code", json={"email": email})
        code = re.search(r"\d{6}", smtp_sink.get_message(-1)["Subject"])[0]
        return client.post("/auth/session", json={"email": email, "code": code})

    return create_session


def post_op(client, headers):
    return client.post("/sync/ops", json={"ops": [build_create_contact_op()]}, headers=headers)


def test_session_cookie_is_http_only_secure_and_same_site(client, sign_in, manager):
    sign_in(manager.email)

    cookie = client.get_cookie("callstride_session")
    assert (cookie.http_only, cookie.secure, cookie.same_site) == (True, True, "Strict")


def test_cookie_authenticates_a_read(client, sign_in, manager):
    sign_in(manager.email)

    assert client.get("/auth/session").json["member"]["id"] == str(manager.id)


def test_cookie_with_the_csrf_header_authenticates_a_write(client, sign_in, manager):
    sign_in(manager.email)

    response = post_op(client, {"X-XSRF-TOKEN": client.get_cookie("XSRF-TOKEN").value})

    assert response.status_code == 200


@pytest.mark.parametrize("headers", [{}, {"X-XSRF-TOKEN": "incorrect"}])
def test_write_without_the_csrf_token_is_refused(client, sign_in, manager, headers):
    sign_in(manager.email)

    assert post_op(client, headers).status_code == 401


def test_rep_is_refused(sign_in, rep):
    assert sign_in(rep.email).json["code"] == "manager_required"


def test_unknown_email_creates_no_organization(sign_in):
    assert sign_in("nobody@acme.example").json["code"] == "no_organization"


def test_client_side_route_gets_the_entry_page_with_a_content_security_policy(
    client, settings, monkeypatch, tmp_path
):
    (tmp_path / "index.html").write_text("<title>Callstride</title>")
    monkeypatch.setattr(settings, "dashboard_directory", tmp_path)

    response = client.get("/dashboard/contacts")

    assert response.text == "<title>Callstride</title>"
    assert "script-src 'self';" in response.headers["Content-Security-Policy"]
