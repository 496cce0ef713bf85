from flask import session
from flask_socketio import join_room

from callstride.auth.cookies import get_cookie_token
from callstride.auth.tokens import verify_token
from callstride.core.errors import ApiError
from callstride.core.realtime import get_member_room, get_organization_room


def authenticate_socket(auth: object = None) -> bool:
    """Join the member's rooms, or return False to refuse the connection."""
    token = str(auth.get("token", "")) if isinstance(auth, dict) else ""
    try:
        member = verify_token(token or get_cookie_token()).member
    except ApiError:
        return False
    # Flask-SocketIO keeps one session per socket, which later event handlers read.
    session["member_id"] = member.id
    join_room(get_organization_room(member.org_id))
    join_room(get_member_room(member.id))
    return True


EVENT_HANDLERS = {"connect": authenticate_socket}
