from callstride.core.translations import load_translations
from callstride.mail.message import Mail, MailAttachment
from callstride.media.links import create_signed_link
from callstride.media.models import MediaAsset
from callstride.media.storage import get_file_path
from callstride.messages.models import EmailMessage
from callstride.messages.opt_outs import build_unsubscribe_url
from callstride.organizations.models import Member

# A larger file is sent as an expiring link.
MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024


def build_mail(message: EmailMessage, sender: Member, asset: MediaAsset | None) -> Mail:
    """Build a plain-text mail, in which a merged value cannot become markup."""
    organization = sender.organization
    translations = load_translations("messages", sender.locale)
    paragraphs = [message.body]
    attachments = []
    if asset and (asset.url or asset.size_bytes > MAX_ATTACHMENT_BYTES):
        paragraphs.append(asset.url or create_signed_link(asset).url)
    elif asset:
        attachments.append(MailAttachment(asset.name, asset.mime_type, get_file_path(asset)))
    unsubscribe_url = build_unsubscribe_url(message) if message.bulk_send_id else None
    if unsubscribe_url:
        footer = translations["bulk_footer"].format(
            company=organization.name,
            postal_address=organization.postal_address,
            url=unsubscribe_url,
        )
        paragraphs.append(f"--\n{footer}")
    return Mail(
        recipient=message.recipient,
        subject=message.subject,
        text="\n\n".join(paragraphs),
        reply_to=sender.email,
        sender_name=translations["sender_name"].format(name=sender.name, company=organization.name),
        attachments=attachments,
        unsubscribe_url=unsubscribe_url,
    )
