from contextlib import suppress
from uuid import UUID

import sqlalchemy as sa
from flask import session

from callstride.core.database import db
from callstride.core.realtime import get_member_room
from callstride.push.models import PushMessage
from callstride.push.service import emit_push_message


def register_socket() -> str:
    """Emit the messages that the member missed, and return the room that receives new ones."""
    member_id = session["member_id"]
    query = sa.select(PushMessage).where(PushMessage.member_id == member_id)
    for message in db.session.scalars(query.order_by(PushMessage.created_at)):
        emit_push_message(message)
    return get_member_room(member_id)


def acknowledge_message(message_id: object = None) -> None:
    with suppress(ValueError):
        db.session.execute(
            sa.delete(PushMessage).where(
                PushMessage.id == UUID(str(message_id)),
                PushMessage.member_id == session["member_id"],
            )
        )
        db.session.commit()


EVENT_HANDLERS = {"push:register": register_socket, "push:acknowledge": acknowledge_message}
