"""The single definition of which records a member can see."""

from typing import Any, Protocol

import sqlalchemy as sa

from callstride.core.database import db
from callstride.sync.entity import IdExpression, SyncedEntity
from callstride.sync.models import Revocation


class Viewer(Protocol):
    """A Member, or bind parameters that represent one in a cached statement."""

    @property
    def id(self) -> IdExpression: ...
    @property
    def org_id(self) -> IdExpression: ...
    @property
    def is_manager(self) -> bool: ...


def build_visibility_filter(entity: SyncedEntity, viewer: Viewer) -> sa.ColumnElement[bool]:
    """Match the rows of `entity` that `viewer` can see, including soft-deleted rows."""
    organization_filter = entity.table.c.org_id == viewer.org_id
    if viewer.is_manager or entity.rep_filter is None:
        return organization_filter
    return organization_filter & entity.rep_filter(viewer.id)


def record_revocations(
    entity: SyncedEntity,
    member_id: sa.SQLColumnExpression[Any],
    row_filter: sa.ColumnElement[bool],
    sync_version: int,
) -> None:
    """Make the phone of `member_id` drop each row matching `row_filter` that it cannot see."""
    rows = sa.select(
        member_id, sa.literal(entity.name), entity.table.c.id, sa.literal(sync_version)
    ).where(row_filter)
    db.session.execute(
        sa.insert(Revocation).from_select(
            ["member_id", "entity", "record_id", "sync_version"], rows
        )
    )
