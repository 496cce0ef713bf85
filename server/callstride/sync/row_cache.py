"""Holds a batch's rows in memory: one SELECT per entity before the ops, one write after them."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

import sqlalchemy as sa

from callstride.core.bulk import IdArray, RowValues, insert_rows, update_rows
from callstride.core.database import db
from callstride.organizations.models import Member
from callstride.sync.entity import Change, Op, SyncedEntity, get_entities
from callstride.sync.models import Revocation
from callstride.sync.pull_query import ViewerParameters, build_viewer_parameters
from callstride.sync.visibility import build_visibility_filter

RECORD_IDS = sa.bindparam("record_ids", type_=IdArray())


@dataclass(slots=True)
class CachedRow:
    values: RowValues
    is_visible: bool = True
    was_visible: bool = False


class RowCache:
    def __init__(self, member: Member, ops: Sequence[Op]) -> None:
        self._rows: dict[tuple[str, UUID], CachedRow] = {}
        self._changes: dict[SyncedEntity, dict[UUID, Change]] = defaultdict(dict)
        for entity_name, record_ids in _collect_record_ids(ops).items():
            self._load_rows(get_entities()[entity_name], record_ids, member)

    def get_row(self, entity_name: str, record_id: UUID) -> CachedRow | None:
        return self._rows.get((entity_name, record_id))

    def stage_change(self, entity: SyncedEntity, change: Change) -> None:
        record_id = change.current["id"]
        first_change = self._changes[entity].get(record_id, change)
        self._changes[entity][record_id] = Change(first_change.previous, change.current)
        self._rows[entity.name, record_id] = CachedRow(change.current)

    def write_changes(self) -> dict[SyncedEntity, list[Change]]:
        """Write the staged rows and return one net change per record."""
        net_changes = {entity: list(changes.values()) for entity, changes in self._changes.items()}
        for entity, changes in net_changes.items():
            _write_table(entity.table, changes)
        return net_changes

    def _load_rows(self, entity: SyncedEntity, ids: Collection[UUID], member: Member) -> None:
        query = _build_row_query(entity, member.is_manager)
        parameters = build_viewer_parameters(member) | {RECORD_IDS.key: list(ids)}
        column_names = entity.table.c.keys()
        rows = db.session.connection().execute(query, parameters).all()
        for is_visible, was_visible, *columns in rows:
            values: RowValues = dict(zip(column_names, columns, strict=True))
            self._rows[entity.name, values["id"]] = CachedRow(values, bool(is_visible), was_visible)


@cache
def _build_row_query(entity: SyncedEntity, is_manager: bool) -> sa.Executable:
    table = entity.table
    viewer = ViewerParameters(is_manager)
    has_revocation = sa.exists().where(
        Revocation.member_id == viewer.id,
        Revocation.record_id == table.c.id,
        Revocation.entity == entity.name,
    )
    query = sa.select(build_visibility_filter(entity, viewer), has_revocation, *table.c)
    return query.where(table.c.id == sa.any_(RECORD_IDS))


def _collect_record_ids(ops: Sequence[Op]) -> dict[str, set[UUID]]:
    record_ids: dict[str, set[UUID]] = defaultdict(set)
    for op in ops:
        record_ids[op.entity.name].add(op.record_id)
        for column_name, reference in op.entity.references.items():
            if referenced_id := op.values.get(column_name):
                record_ids[reference.entity_name].add(referenced_id)
    return record_ids


def _write_table(table: sa.Table, changes: Sequence[Change]) -> None:
    assigned_columns = {
        name
        for change in changes
        for name, previous_value in (change.previous or {}).items()
        if change.current[name] is not previous_value
    }
    insert_rows(table, [change.current for change in changes if change.previous is None])
    if assigned_columns:
        updated_rows = [change.current for change in changes if change.previous]
        update_rows(table, updated_rows, sorted(assigned_columns))
