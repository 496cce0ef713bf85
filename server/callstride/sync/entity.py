"""The declaration that makes a table synced. A feature lists its own in `entities.ENTITIES`."""

from collections.abc import Callable, Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Literal
from uuid import UUID

import sqlalchemy as sa

from callstride.core.bulk import RowValues
from callstride.core.features import import_feature_modules
from callstride.core.models import SyncedModel
from callstride.core.schemas import ApiSchema, SyncedRecord
from callstride.organizations.models import Member

IdExpression = UUID | sa.ColumnElement[UUID]

# "member" is anyone who can see the record. "author" is its author or a manager.
Permission = Literal["member", "author", "manager", "nobody"]


@dataclass(slots=True)
class Op:
    """A validated sync op. `values` holds its payload, keyed by column name."""

    id: UUID
    entity: "SyncedEntity"
    record_id: UUID
    is_delete: bool
    values: RowValues
    updated_at: datetime


@dataclass(slots=True)
class Change:
    """A row before and after a write. `previous` is None for a created row."""

    previous: RowValues | None
    current: RowValues

    def has_changed(self, column_name: str) -> bool:
        return self.previous is None or self.previous[column_name] != self.current[column_name]


@dataclass(frozen=True)
class PushContext:
    member: Member
    sync_version: int
    now: datetime


class PushRules:
    """An entity's business rules. One instance serves the entity's ops in one batch."""

    def __init__(self, context: PushContext, ops: Sequence[Op]) -> None:
        self.context = context
        self.ops = ops

    def prepare_change(self, change: Change) -> None:
        """Set derived columns on `change.current`, or raise ApiError to reject the op."""

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        """Run after all rows of the batch are written, with one net change per record."""


@dataclass(frozen=True)
class Reference:
    """A column that holds the id of a record which the writer must be able to see."""

    entity_name: str
    allows_former_owner: bool = False
    is_valid_target: Callable[[RowValues], bool] = lambda _row: True


MEMBER_REFERENCE = Reference("member", is_valid_target=lambda row: row["status"] != "removed")


@dataclass(frozen=True, eq=False, kw_only=True)
class SyncedEntity:
    name: str
    model: type[SyncedModel]
    # Columns that a pull returns.
    record_schema: type[SyncedRecord]
    # Columns that an op may write. Those without a default are required on creation.
    fields_schema: type[ApiSchema]
    # Builds the condition for the rows a rep sees, from the rep's id. None means all rows.
    rep_filter: Callable[[IdExpression], sa.ColumnElement[bool]] | None = None
    # Restricts a pull to a subset of the visible rows.
    pull_filter: sa.ColumnElement[bool] | None = None
    # Defaults to the writer's id. Only a manager may write another id to it.
    author_column: str | None = None
    references: Mapping[str, Reference] = field(default_factory=dict)
    create_permission: Permission = "member"
    update_permission: Permission = "member"
    delete_permission: Permission = "member"
    immutable_columns: Collection[str] = ()
    # Whether upserts are accepted while the organization is read-only.
    is_exempt_from_read_only: bool = False
    rules: type[PushRules] = PushRules

    @property
    def table(self) -> sa.Table:
        return self.model.__table__


@cache
def get_entities() -> dict[str, SyncedEntity]:
    modules = import_feature_modules("entities")
    return {entity.name: entity for module in modules for entity in module.ENTITIES}
