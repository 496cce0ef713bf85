import sqlalchemy as sa
from babel.dates import format_date

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.core.money import format_money
from callstride.core.translations import load_translations
from callstride.invoice_emails.models import InvoiceEmail
from callstride.invoices.models import Invoice
from callstride.mail.message import Mail, MailAttachment
from callstride.mail.outbox import enqueue_mail
from callstride.media.models import MediaAsset
from callstride.media.service import media_uploaded
from callstride.media.storage import get_file_path
from callstride.organizations.models import Member
from callstride.organizations.versioning import update_record


@media_uploaded.connect
def send_emails_of_uploaded_pdf(asset: MediaAsset, sync_version: int) -> None:
    send_ready_emails(InvoiceEmail.media_id == asset.id, sync_version)


def send_ready_emails(email_filter: sa.ColumnElement[bool], sync_version: int) -> None:
    """Move each unsent email that matches `email_filter` and has its PDF to the outbox."""
    query = (
        sa.select(InvoiceEmail, Invoice, MediaAsset)
        .join(Invoice, Invoice.id == InvoiceEmail.invoice_id)
        .join(MediaAsset, MediaAsset.id == InvoiceEmail.media_id)
        .where(
            email_filter,
            InvoiceEmail.sent_at.is_(None),
            Invoice.status.not_in(["draft", "void"]),
            MediaAsset.storage_path.is_not(None),
        )
    )
    for email, invoice, pdf in db.session.execute(query).all():
        enqueue_mail(_build_mail(email, invoice, pdf), org_id=email.org_id)
        update_record(email, sync_version, sent_at=get_current_time())


def _build_mail(email: InvoiceEmail, invoice: Invoice, pdf: MediaAsset) -> Mail:
    sender = db.session.get_one(Member, email.created_by)
    organization = sender.organization
    text = load_translations("invoice_emails", email.language)
    values = {
        "number": invoice.number,
        "seller": organization.name,
        "sender": sender.name,
        "total": format_money(invoice.total_minor, organization.currency, email.language),
        "balance": format_money(invoice.balance_minor, organization.currency, email.language),
        "date": format_date(invoice.due_at, "long", email.language),
        "url": invoice.payment_link_url,
    }
    is_payable = invoice.balance_minor > 0
    paragraph_names = [
        "introduction",
        "balance" if is_payable else "paid",
        "pay_link" if is_payable and organization.card_payments_enabled else "view_link",
        "closing",
    ]
    return Mail(
        recipient=email.recipient,
        subject=text["subject"].format_map(values),
        text="\n\n".join(text[name].format_map(values) for name in paragraph_names),
        reply_to=sender.email,
        sender_name=organization.name,
        attachments=[
            MailAttachment(f"{invoice.number}.pdf", "application/pdf", get_file_path(pdf))
        ],
    )
