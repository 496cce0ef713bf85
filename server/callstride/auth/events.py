import sqlalchemy as sa
from flask import request, session
from flask_socketio import join_room

from callstride.auth.cookies import get_cookie_token
from callstride.auth.models import SocketConnection
from callstride.auth.tokens import verify_token
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.core.realtime import get_member_room, get_organization_room


def authenticate_socket(auth: object = None) -> bool:
    """Join the member's rooms, or return False to refuse the connection."""
    token = str(auth.get("token", "")) if isinstance(auth, dict) else ""
    try:
        auth_session = verify_token(token or get_cookie_token())
    except ApiError:
        return False
    db.session.add(SocketConnection(id=_get_socket_id(), auth_session_id=auth_session.id))
    db.session.commit()
    member = auth_session.member
    # Flask-SocketIO keeps one session per socket, which later event handlers read.
    session["member_id"] = member.id
    join_room(get_organization_room(member.org_id))
    join_room(get_member_room(member.id))
    return True


def delete_socket_connection(_reason: object = None) -> None:
    # This can run in an after-commit callback, where `db.session` accepts no statement.
    with db.engine.begin() as connection:
        connection.execute(sa.delete(SocketConnection).filter_by(id=_get_socket_id()))


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO sets it.


EVENT_HANDLERS = {"connect": authenticate_socket, "disconnect": delete_socket_connection}
