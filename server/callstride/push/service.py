"""Sends push messages over Socket.IO. A payload holds ids and counts, never personal data."""

from functools import partial
from uuid import UUID

from callstride.core.database import db, run_after_commit
from callstride.core.realtime import get_member_room, get_socketio
from callstride.push.models import PushKind, PushMessage


def send_push_message(
    member_id: UUID, kind: PushKind, *, record_id: UUID | None = None, record_count: int = 1
) -> None:
    """Store a message in the current transaction and emit it after commit."""
    message = PushMessage(
        member_id=member_id, kind=kind, record_id=record_id, record_count=record_count
    )
    db.session.add(message)
    db.session.flush()
    run_after_commit(partial(_emit_if_committed, message))


def emit_push_message(message: PushMessage) -> None:
    payload = {
        "id": str(message.id),
        "kind": message.kind,
        "recordId": message.record_id and str(message.record_id),
        "recordCount": message.record_count,
    }
    get_socketio().emit("push", payload, to=get_member_room(message.member_id))


def _emit_if_committed(message: PushMessage) -> None:
    # A savepoint rollback expunges the message but keeps the after-commit callback.
    if message in db.session:
        emit_push_message(message)
