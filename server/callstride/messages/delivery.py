"""Delivers the email that members send to contacts."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.core.bulk import match_ids
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.dnc.service import IS_CONTACT_BLOCKED
from callstride.mail.delivery import BATCH_SIZE, Delivery, deliver_batch
from callstride.media.models import MediaAsset
from callstride.messages.content import build_mail
from callstride.messages.models import BulkSend, EmailMessage, EmailOptOut
from callstride.messages.queue import build_due_filter
from callstride.messages.quota import get_day_start, get_email_quota
from callstride.messages.results import publish_results
from callstride.organizations.models import Member, Organization
from callstride.organizations.versioning import allocate_sync_version

# An upload releases its email at once. This interval detects an attachment that was deleted.
UPLOAD_CHECK_INTERVAL = timedelta(hours=1)

IS_UNSUBSCRIBED = sa.exists().where(
    EmailOptOut.org_id == EmailMessage.org_id,
    EmailOptOut.email == sa.func.lower(EmailMessage.recipient),
)
CAN_SENDER_SEE_CONTACT = (Member.status == "active") & (
    (Member.role == "manager") | (Contact.owner_id == Member.id)
)
SKIP_REASON = sa.case(
    (EmailMessage.bulk_send_id.is_(None), None),
    (BulkSend.status == "canceled", "canceled"),
    (Contact.deleted | ~CAN_SENDER_SEE_CONTACT, "contact_unavailable"),
    (IS_CONTACT_BLOCKED, "do_not_call"),
    (IS_UNSUBSCRIBED, "unsubscribed"),
)


def deliver_next_batch(org_id: UUID) -> bool:
    """Deliver up to BATCH_SIZE due messages, and return whether another batch should follow."""
    due_messages = sa.select(EmailMessage).where(EmailMessage.org_id == org_id, build_due_filter())
    if not db.session.scalar(sa.select(due_messages.exists())):
        return False
    allocate_sync_version(org_id)
    # A single email does not wait for a bulk send to finish.
    order = (EmailMessage.bulk_send_id.is_not(None), EmailMessage.next_attempt_at)
    messages = db.session.scalars(due_messages.order_by(*order).limit(BATCH_SIZE)).all()
    deliveries = _prepare_deliveries(db.session.get_one(Organization, org_id), messages)
    is_smtp_available = deliver_batch(deliveries) if deliveries else True
    publish_results(messages, allocate_sync_version(org_id))
    db.session.commit()
    return is_smtp_available


def _prepare_deliveries(
    organization: Organization, messages: Sequence[EmailMessage]
) -> list[Delivery]:
    """Return the messages to send now, and set the reason on each of the others."""
    rows = db.session.execute(
        sa.select(EmailMessage, Member, MediaAsset, SKIP_REASON)
        .join(Member, Member.id == EmailMessage.sender_id)
        .join(Contact, Contact.id == EmailMessage.contact_id)
        .outerjoin(BulkSend, BulkSend.id == EmailMessage.bulk_send_id)
        .outerjoin(MediaAsset, MediaAsset.id == EmailMessage.media_id)
        .where(match_ids(EmailMessage.id, (message.id for message in messages)))
        .where(EmailMessage.status == "queued")
    ).all()
    remaining_count = get_email_quota(organization).remaining_count
    deliveries: list[Delivery] = []
    for message, sender, asset, skip_reason in rows:
        if skip_reason:
            message.finish_delivery("skipped", skip_reason)
        elif message.bulk_send_id and not organization.postal_address.strip():
            message.finish_delivery("failed", "no_postal_address")
        elif asset and asset.deleted:
            message.finish_delivery("failed", "attachment_missing")
        elif asset and asset.upload_state != "uploaded":
            message.postpone_delivery("awaiting_upload", get_current_time() + UPLOAD_CHECK_INTERVAL)
        elif len(deliveries) >= remaining_count:
            message.postpone_delivery("daily_limit", get_day_start(organization, day_offset=1))
        else:
            deliveries.append((message, build_mail(message, sender, asset)))
    return deliveries
