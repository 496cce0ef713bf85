"""Tracks open sockets, so that one ends together with its session or membership."""

from collections.abc import Sequence
from functools import partial

import sqlalchemy as sa

from callstride.auth.models import AuthSession, SocketConnection
from callstride.core.database import db, run_after_commit
from callstride.core.realtime import get_socketio


def disconnect_sockets(session_filter: sa.ColumnElement[bool]) -> None:
    """After commit, disconnect the sockets of each AuthSession that matches `session_filter`."""
    query = sa.select(SocketConnection.id).join(AuthSession).where(session_filter)
    run_after_commit(partial(_close_sockets, db.session.scalars(query).all()))


def _close_sockets(socket_ids: Sequence[str]) -> None:
    socketio = get_socketio()
    for socket_id in socket_ids:
        # The client's next request tells it why its access ended.
        socketio.emit("changed", to=socket_id)
        socketio.server.disconnect(socket_id)  # type: ignore[attr-defined]  # Not in the stubs.
