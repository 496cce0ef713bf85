"""Makes delivery results visible to phones, timelines and reports."""

from collections.abc import Sequence

from callstride.activities.models import Activity
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.messages.models import EmailMessage
from callstride.organizations.versioning import update_record


def publish_results(messages: Sequence[EmailMessage], sync_version: int) -> None:
    now = get_current_time()
    for message in messages:
        message.sync_version = sync_version
        message.updated_at = now
        if message.status == "queued":
            continue
        message.next_attempt_at = None
        if message.activity_id:
            _update_activity(message, sync_version)
        elif message.status == "sent":
            _create_activity(message, sync_version)


def _update_activity(message: EmailMessage, sync_version: int) -> None:
    activity = db.session.get_one(Activity, message.activity_id)
    if activity.rep_id == message.sender_id:
        event = "emailSent" if message.status == "sent" else "emailFailed"
        update_record(activity, sync_version, meta=activity.meta | {"event": event})


def _create_activity(message: EmailMessage, sync_version: int) -> None:
    db.session.add(
        Activity(
            org_id=message.org_id,
            sync_version=sync_version,
            rep_id=message.sender_id,
            contact_id=message.contact_id,
            type="media_sent" if message.media_id else "email",
            at=message.sent_at,
            meta={"event": "emailSent", "label": message.subject},
        )
    )
