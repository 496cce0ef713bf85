from uuid import UUID

from itsdangerous import BadSignature, Signer
from sqlalchemy.dialects.postgresql import insert

from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.messages.models import EmailMessage, EmailOptOut
from callstride.organizations.versioning import allocate_sync_version


def build_unsubscribe_url(message: EmailMessage) -> str:
    token = _build_signer().sign(message.id.hex).decode()
    return f"{get_settings().public_url}/unsubscribe/{token}"


def find_message_by_token(token: str) -> EmailMessage | None:
    try:
        message_id = UUID(_build_signer().unsign(token).decode())
    except BadSignature:
        return None
    return db.session.get(EmailMessage, message_id)


def unsubscribe_recipient(message: EmailMessage) -> None:
    db.session.execute(
        insert(EmailOptOut)
        .values(
            org_id=message.org_id,
            sync_version=allocate_sync_version(message.org_id),
            email=message.recipient.lower(),
        )
        .on_conflict_do_nothing()
    )
    db.session.commit()


def _build_signer() -> Signer:
    return Signer(get_settings().secret_key.get_secret_value(), salt="unsubscribe")
