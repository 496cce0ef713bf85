from datetime import timedelta

import pytest

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.mail.message import Mail, MailAttachment
from callstride.mail.outbox import deliver_due_mail, enqueue_mail
from tests.helpers import run_concurrently


def commit_mail(**fields):
    defaults = {"recipient": "maya@northwind.example", "subject": "Hello", "text": "Hi Maya"}
    enqueue_mail(Mail(**(defaults | fields)))
    db.session.commit()


def test_rule_12_committed_mail_is_delivered_once(smtp_sink):
    commit_mail()

    run_concurrently([deliver_due_mail, deliver_due_mail, deliver_due_mail])
    deliver_due_mail()

    assert [message["To"] for message in smtp_sink.get_messages()] == ["maya@northwind.example"]


def test_rule_12_rolled_back_mail_is_not_delivered(smtp_sink):
    enqueue_mail(Mail(recipient="maya@northwind.example", subject="Hello", text="Hi"))
    db.session.rollback()

    deliver_due_mail()

    assert smtp_sink.get_messages() == []


def test_mail_carries_its_html_and_attachment(smtp_sink, tmp_path):
    path = tmp_path / "stored"
    path.write_bytes(b"%PDF-1.7")
    commit_mail(html="<p>Hi</p>", attachments=[MailAttachment("Año.pdf", "application/pdf", path)])

    deliver_due_mail()

    [message] = smtp_sink.get_messages()
    [attachment] = message.iter_attachments()
    assert message.get_body(("html",)).get_content().strip() == "<p>Hi</p>"
    assert (attachment.get_filename(), attachment.get_content()) == ("Año.pdf", b"%PDF-1.7")


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Maya\r\nBcc: lee@acme.example", "Maya Bcc: lee@acme.example"),
        ("Maya\u2028Alvarez", "Maya Alvarez"),
        ('Smith, "Jones" <& Co>', 'Smith, "Jones" <& Co>'),
        ("=?utf-8?q?a=0Ab?=", "= ?utf-8?q?a=0Ab?="),
        ("José 山田", "José 山田"),
    ],
)
def test_user_text_stays_text_in_headers(smtp_sink, text, expected_text):
    commit_mail(subject=text, sender_name=text)

    deliver_due_mail()

    [message] = smtp_sink.get_messages()
    [sender] = message["From"].addresses
    assert message["Subject"] == expected_text
    assert (sender.display_name, sender.addr_spec) == (expected_text, "hello@callstride.example")


def test_deferred_recipient_is_retried_without_delaying_others(
    smtp_sink, monkeypatch, time_machine
):
    commit_mail(recipient="full@northwind.example")
    commit_mail(recipient="maya@northwind.example")
    monkeypatch.setitem(smtp_sink.refusals, "full@northwind.example", "452 Mailbox full")
    deliver_due_mail()
    monkeypatch.undo()
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    deliver_due_mail()

    recipients = [message["To"] for message in smtp_sink.get_messages()]
    assert recipients == ["maya@northwind.example", "full@northwind.example"]


def test_mail_waits_while_its_attachment_is_unreadable(smtp_sink, tmp_path, time_machine):
    path = tmp_path / "unmounted"
    commit_mail(attachments=[MailAttachment("Quote.pdf", "application/pdf", path)])
    deliver_due_mail()
    path.write_bytes(b"%PDF-1.7")
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    deliver_due_mail()

    [message] = smtp_sink.get_messages()
    assert [part.get_filename() for part in message.iter_attachments()] == ["Quote.pdf"]
