from io import BytesIO

import pytest

from callstride.core.clock import get_current_time
from callstride.invoice_emails import rules
from callstride.mail.outbox import deliver_due_mail
from tests.helpers import build_auth_headers, build_op, push_ops
from tests.invoices.factories import InvoiceFactory

PDF_CONTENT = b"%PDF-1.7 invoice"
TIMESTAMP = "2026-01-05T09:00:00Z"


@pytest.fixture
def pdf_id(client, rep, settings, monkeypatch, tmp_path):
    """The id of a PDF asset whose file is not uploaded yet."""
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    file_fields = {"name": "a.pdf", "mimeType": "application/pdf", "sizeBytes": len(PDF_CONTENT)}
    op = build_op("mediaAsset", type="document", createdAt=TIMESTAMP, **file_fields)
    push_ops(client, rep, [op])
    return op["recordId"]


def build_email_op(invoice, **payload):
    defaults = {
        "invoiceId": str(invoice.id),
        "contactId": str(invoice.contact_id),
        "recipient": "maya@cedar.example",
        "language": "en",
        "createdAt": TIMESTAMP,
    }
    return build_op("invoiceEmail", **(defaults | payload))


def upload_pdf(client, member, pdf_id):
    form = {"id": pdf_id, "file": (BytesIO(PDF_CONTENT), "a.pdf")}
    assert client.post("/media", data=form, headers=build_auth_headers(member)).status_code == 200


def collect_messages(smtp_sink):
    deliver_due_mail()
    return smtp_sink.get_messages()


def test_email_waits_for_its_pdf(client, rep, pdf_id, smtp_sink):
    push_ops(client, rep, [build_email_op(InvoiceFactory(owner=rep), mediaId=pdf_id)])

    assert collect_messages(smtp_sink) == []


def test_upload_mails_the_pdf_with_the_rep_as_reply_address(client, rep, pdf_id, smtp_sink):
    invoice = InvoiceFactory(owner=rep)
    push_ops(client, rep, [build_email_op(invoice, mediaId=pdf_id)])

    upload_pdf(client, rep, pdf_id)

    [message] = collect_messages(smtp_sink)
    [attachment] = message.iter_attachments()
    assert (message["Subject"], message["Reply-To"]) == (
        "Invoice INV-0001 from Acme Sales",
        rep.email,
    )
    assert (attachment.get_filename(), attachment.get_content()) == ("INV-0001.pdf", PDF_CONTENT)
    assert invoice.payment_link_url in message.get_body().get_content()


def test_pdf_attached_twice_is_mailed_once(client, rep, pdf_id, smtp_sink):
    email_op = build_email_op(InvoiceFactory(owner=rep), mediaId=pdf_id)
    upload_pdf(client, rep, pdf_id)

    push_ops(client, rep, [email_op])
    push_ops(client, rep, [build_op("invoiceEmail", email_op["recordId"], mediaId=pdf_id)])

    assert len(collect_messages(smtp_sink)) == 1


def test_void_invoice_is_not_mailed(client, rep, pdf_id, smtp_sink):
    invoice = InvoiceFactory(owner=rep, voided_at=get_current_time())
    push_ops(client, rep, [build_email_op(invoice, mediaId=pdf_id)])

    upload_pdf(client, rep, pdf_id)

    assert collect_messages(smtp_sink) == []


def test_rep_cannot_mail_the_invoice_of_another_rep(client, rep, other_rep):
    [result] = push_ops(client, rep, [build_email_op(InvoiceFactory(owner=other_rep))])

    assert result["code"] == "reference_not_found"


def test_email_over_the_daily_limit_is_rejected(client, rep, monkeypatch):
    monkeypatch.setattr(rules, "MAX_DAILY_EMAILS_PER_MEMBER", 2)
    invoice = InvoiceFactory(owner=rep)
    push_ops(client, rep, [build_email_op(invoice)])

    results = push_ops(client, rep, [build_email_op(invoice), build_email_op(invoice)])

    assert [result["code"] for result in results] == ["applied", "invoice_email_limit"]
