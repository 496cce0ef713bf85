"""Selects the email that is due, and makes waiting email due again."""

from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.core.jobs import enqueue_after_commit
from callstride.media.models import MediaAsset
from callstride.messages.models import BulkSend, EmailMessage


def build_due_filter() -> sa.ColumnElement[bool]:
    is_paused = sa.exists().where(
        BulkSend.id == EmailMessage.bulk_send_id, BulkSend.status == "paused"
    )
    return (EmailMessage.next_attempt_at <= get_current_time()) & ~is_paused


def list_org_ids_with_due_email() -> Sequence[UUID]:
    query = sa.select(EmailMessage.org_id).where(build_due_filter()).distinct()
    return db.session.scalars(query).all()


def request_delivery(org_id: UUID) -> None:
    enqueue_after_commit("callstride.messages.tasks.deliver_email", str(org_id))


def release_waiting_email(row_filter: sa.ColumnElement[bool]) -> None:
    # A queued row without a reason is either due already or leased to a worker.
    db.session.execute(
        sa.update(EmailMessage.__table__)
        .where(row_filter, EmailMessage.status == "queued", EmailMessage.reason.is_not(None))
        .where(EmailMessage.next_attempt_at > get_current_time())
        .values(next_attempt_at=get_current_time())
    )


def release_email_with_attachment(asset: MediaAsset, **_signal_values: object) -> None:
    release_waiting_email(
        (EmailMessage.org_id == asset.org_id) & (EmailMessage.media_id == asset.id)
    )
    request_delivery(asset.org_id)


def requeue_failed_email(bulk_send_id: UUID, sync_version: int) -> None:
    now = get_current_time()
    db.session.execute(
        sa.update(EmailMessage.__table__)
        .where(EmailMessage.bulk_send_id == bulk_send_id, EmailMessage.status == "failed")
        .where(EmailMessage.next_attempt_at.is_(None))
        .values(
            status="queued",
            reason=None,
            deferral_count=0,
            next_attempt_at=now,
            updated_at=now,
            sync_version=sync_version,
        )
    )
