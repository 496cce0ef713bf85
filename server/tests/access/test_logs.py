import logging
import re

import pytest
import sqlalchemy as sa

from callstride.core.database import db
from callstride.mail.message import Mail
from callstride.mail.outbox import deliver_due_mail, enqueue_mail
from callstride.mail.tasks import deliver_outbox
from callstride.media.links import create_signed_link
from tests.helpers import build_create_contact_op
from tests.invoices.factories import InvoiceFactory
from tests.media.factories import MediaAssetFactory

EMAIL = "maya@private.example"
PHONE = "+14155550142"


@pytest.fixture(autouse=True)
def _log_as_in_production(app, caplog, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    # The SMTP sink logs each command that it receives.
    caplog.set_level(logging.WARNING, "mail.log")
    caplog.set_level(logging.DEBUG)


@pytest.fixture
def _refuse_recipients(smtp_sink, monkeypatch):
    monkeypatch.setitem(smtp_sink.refusals, EMAIL, f"550 <{EMAIL}>: User unknown")


def raise_database_error(*_arguments):
    """PostgreSQL quotes the failing row in the error's DETAIL."""
    db.session.execute(
        sa.text("INSERT INTO sign_in_codes (email) VALUES (:email)"), {"email": EMAIL}
    )


def test_sign_in_and_sync_log_no_code_token_or_contact_data(client, smtp_sink, caplog):
    ops = [build_create_contact_op(phones=[PHONE]), build_create_contact_op(stage=PHONE)]

    client.post("/auth/request-code", json={"email": EMAIL})
    code = re.search(r"\d{6}", smtp_sink.get_message(0)["Subject"])[0]
    token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json["token"]
    client.post("/sync/ops", json={"ops": ops}, headers={"Authorization": f"Bearer {token}"})

    assert [value for value in (EMAIL, PHONE, code, token) if value in caplog.text] == []


def test_database_error_in_a_request_is_logged_without_its_row(client, monkeypatch, caplog):
    monkeypatch.setattr("callstride.auth.routes.issue_code", raise_database_error)

    response = client.post("/auth/request-code", json={"email": EMAIL})

    assert response.json["code"] == "server_error"
    assert "NotNullViolation(sqlstate=23502" in caplog.text
    assert "in raise_database_error" in caplog.text
    assert EMAIL not in caplog.text + response.text


def test_database_error_in_a_job_is_logged_without_its_row(monkeypatch, caplog):
    monkeypatch.setattr("callstride.mail.tasks.deliver_due_mail", raise_database_error)

    deliver_outbox.apply()

    assert "NotNullViolation" in caplog.text
    assert EMAIL not in caplog.text


def test_error_on_a_signed_link_is_logged_without_its_token(client, rep, monkeypatch, caplog):
    token = create_signed_link(MediaAssetFactory(owner=rep)).url.rpartition("/")[2]
    monkeypatch.setattr("callstride.media.routes.find_linked_asset", raise_database_error)

    client.get(f"/m/{token}")

    assert "GET /m/<token>" in caplog.text
    assert token not in caplog.text


def test_exceeded_limit_of_a_pay_link_is_logged_without_its_token(client, rep, caplog):
    token = InvoiceFactory(owner=rep).pay_token

    for _ in range(21):
        client.post(f"/pay/{token}")

    assert "exceeded" in caplog.text
    assert token not in caplog.text


@pytest.mark.usefixtures("_refuse_recipients")
def test_smtp_refusal_of_a_code_is_not_logged_with_the_recipient(client, caplog):
    response = client.post("/auth/request-code", json={"email": EMAIL})

    assert response.status_code == 422
    assert EMAIL not in caplog.text


@pytest.mark.usefixtures("_refuse_recipients")
def test_smtp_refusal_of_queued_mail_is_logged_without_the_recipient(caplog):
    enqueue_mail(Mail(recipient=EMAIL, subject="Invoice", text="Thank you"))
    db.session.commit()

    deliver_due_mail()

    assert "reason=rejected" in caplog.text
    assert EMAIL not in caplog.text
