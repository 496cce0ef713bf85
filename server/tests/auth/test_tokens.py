from datetime import timedelta

import pytest
import sqlalchemy as sa

from callstride.auth.models import AuthSession
from callstride.auth.tasks import delete_expired_credentials
from callstride.core.clock import get_current_time
from callstride.core.database import db
from tests.helpers import build_auth_headers


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_request_without_a_valid_token_is_refused(client, headers):
    response = client.get("/sync", headers=headers)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_sign_out_revokes_the_token(client, rep):
    headers = build_auth_headers(rep)

    client.post("/auth/sign-out", headers=headers)

    assert client.get("/sync", headers=headers).status_code == 401


def test_token_expires_after_ninety_days(client, rep, time_machine):
    headers = build_auth_headers(rep)

    time_machine.move_to(get_current_time() + timedelta(days=90))

    assert client.get("/sync", headers=headers).status_code == 401


def test_membership_is_checked_on_every_request(client, rep):
    headers = build_auth_headers(rep)
    rep.status = "removed"
    db.session.commit()

    response = client.get("/sync", headers=headers)

    assert (response.status_code, response.json["code"]) == (403, "access_removed")


def test_cleanup_deletes_only_expired_sessions(rep, other_rep, time_machine):
    build_auth_headers(rep)
    time_machine.move_to(get_current_time() + timedelta(days=91))
    build_auth_headers(other_rep)

    delete_expired_credentials()

    assert db.session.scalars(sa.select(AuthSession.member_id)).all() == [other_rep.id]
