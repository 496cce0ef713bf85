"""Encodes a mail as MIME."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import EmailPolicy
from pathlib import Path
from uuid import UUID

from email_validator import validate_email

from callstride.core.clock import get_current_time
from callstride.core.config import get_settings

DEFAULT_SENDER_NAME = "Callstride"
# RFC 2045 forbids base64 for these types.
COMPOSITE_TYPES = ("message", "multipart")


@dataclass(frozen=True)
class MailAttachment:
    """A file that is read at delivery, so `path` must be readable by every Celery worker."""

    filename: str
    mime_type: str
    path: Path


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str | None = None
    reply_to: str | None = None
    sender_name: str = DEFAULT_SENDER_NAME
    attachments: Sequence[MailAttachment] = ()
    unsubscribe_url: str | None = None


class UnsubscribeHeaderPolicy(EmailPolicy):
    """Leaves List-Unsubscribe unfolded. Folding encodes a URL longer than 77 characters."""

    def fold_binary(self, name: str, value: str) -> bytes:
        if name == "List-Unsubscribe":
            return f"{name}: {value}{self.linesep}".encode()
        return super().fold_binary(name, value)


MIME_POLICY = UnsubscribeHeaderPolicy(linesep="\r\n", cte_type="7bit")


def encode_address(address: str) -> str:
    """Return `address` with an ASCII domain. Raise ValueError if SMTP cannot carry it."""
    validated = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    return f"{validated.local_part}@{validated.ascii_domain}"


def encode_mail(mail: Mail, mail_id: UUID) -> bytes:
    """Encode `mail`. The Message-ID derives from `mail_id`, so a receiver can drop a repeat."""
    sender = Address(_flatten_header(mail.sender_name), addr_spec=get_settings().mail_sender)
    message = EmailMessage(MIME_POLICY)
    message["From"] = sender
    message["To"] = encode_address(mail.recipient)
    message["Subject"] = _flatten_header(mail.subject)
    message["Date"] = get_current_time()
    message["Message-ID"] = f"<{mail_id.hex}@{sender.domain}>"
    if mail.reply_to:
        message["Reply-To"] = encode_address(mail.reply_to)
    if mail.unsubscribe_url:
        message["List-Unsubscribe"] = f"<{mail.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_content(mail.text)
    if mail.html:
        message.add_alternative(mail.html, subtype="html")
    for attachment in mail.attachments:
        maintype, _, subtype = attachment.mime_type.partition("/")
        if maintype in COMPOSITE_TYPES:
            maintype, subtype = "application", "octet-stream"
        message.add_attachment(
            attachment.path.read_bytes(),
            maintype=maintype,
            subtype=subtype,
            filename=_flatten_header(attachment.filename),
        )
    return message.as_bytes()


def _flatten_header(text: str) -> str:
    # The email package decodes an RFC 2047 encoded word, which could contain a line break.
    return " ".join(text.split()).replace("=?", "= ?")
