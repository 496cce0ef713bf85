"""Transactional mail, such as invitations and invoices. Opt-outs and limits do not apply."""

from uuid import UUID

import sqlalchemy as sa
from pydantic import TypeAdapter

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.core.jobs import enqueue_after_commit
from callstride.mail.delivery import BATCH_SIZE, deliver_batch
from callstride.mail.message import Mail
from callstride.mail.models import OutboxEntry

mail_adapter = TypeAdapter(Mail)


def enqueue_mail(mail: Mail, *, org_id: UUID | None = None) -> None:
    """Add `mail` to the caller's transaction. Deleting the organization `org_id` discards it."""
    content = mail_adapter.dump_python(mail, mode="json")
    db.session.add(OutboxEntry(org_id=org_id, content=content, next_attempt_at=get_current_time()))
    enqueue_after_commit("callstride.mail.tasks.deliver_outbox")


def deliver_due_mail() -> None:
    due_entries = (
        sa.select(OutboxEntry)
        .where(OutboxEntry.status == "queued", OutboxEntry.next_attempt_at <= get_current_time())
        .order_by(OutboxEntry.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while entries := db.session.scalars(due_entries).all():
        deliveries = [(entry, mail_adapter.validate_python(entry.content)) for entry in entries]
        if not deliver_batch(deliveries):
            break
    db.session.execute(sa.delete(OutboxEntry).where(OutboxEntry.status != "queued"))
    db.session.commit()
