from collections.abc import Iterable
from typing import cast
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO


def get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def get_organization_room(org_id: UUID) -> str:
    return f"organization:{org_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def emit_change_event(org_id: UUID) -> None:
    """Prompt the organization's clients to pull. The event has no payload."""
    get_socketio().emit("changed", to=get_organization_room(org_id))


def emit_change_event_to_members(member_ids: Iterable[UUID]) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast to every organization.
    if rooms := [get_member_room(member_id) for member_id in member_ids]:
        get_socketio().emit("changed", to=rooms)  # type: ignore[arg-type]  # Stubs omit lists.
