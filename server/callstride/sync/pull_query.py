"""The statement that reads one page of changes across all synced tables."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Any
from uuid import UUID

import sqlalchemy as sa

from callstride.core.database import db, execute_with_cached_plan
from callstride.organizations.models import Member
from callstride.sync.cursor import Cursor
from callstride.sync.entity import SyncedEntity, get_entities
from callstride.sync.models import Revocation
from callstride.sync.serialization import build_record_json
from callstride.sync.visibility import Viewer, build_visibility_filter

PAGE_LIMIT = sa.bindparam("page_limit", type_=sa.Integer)
CURSOR_VERSION = sa.bindparam("cursor_version", type_=sa.BigInteger)
VIEWER_ID = sa.bindparam("viewer_id", type_=sa.Uuid())
VIEWER_ORG_ID = sa.bindparam("viewer_org_id", type_=sa.Uuid())

AnySelect = sa.Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class ViewerParameters:
    is_manager: bool
    id: sa.BindParameter[UUID] = VIEWER_ID
    org_id: sa.BindParameter[UUID] = VIEWER_ORG_ID


def build_viewer_parameters(member: Member) -> dict[str, object]:
    return {VIEWER_ID.key: member.id, VIEWER_ORG_ID.key: member.org_id}


def read_page(member: Member, cursor: Cursor, limit: int) -> Sequence[Sequence[Any]]:
    """Return (sync_version, table_name, id, entity, record_id, record_json) in cursor order.

    `record_json` is None for a record that the client must remove.
    """
    parameters = _build_page_parameters(member, cursor, limit)
    # Most pulls concern two or three tables, and each table makes the page query slower to start.
    versions = execute_with_cached_plan(_build_latest_versions_query(), parameters).mappings().one()
    table_names = frozenset(
        name
        for name, version in versions.items()
        if version is not None and version >= cursor.version
    )
    if not table_names:
        return []
    query = _build_page_query(member.is_manager, table_names)
    return db.session.connection().execute(query, parameters).all()


@cache
def _build_latest_versions_query() -> sa.Executable:
    tables = [entity.table for entity in get_entities().values()]
    filters = {table: table.c.org_id == VIEWER_ORG_ID for table in tables}
    filters[Revocation.__table__] = Revocation.member_id == VIEWER_ID
    return sa.select(
        *(
            sa.select(sa.func.max(table.c.sync_version)).where(row_filter).label(table.name)
            for table, row_filter in filters.items()
        )
    )


@lru_cache
def _build_page_query(is_manager: bool, table_names: frozenset[str]) -> sa.Executable:
    viewer = ViewerParameters(is_manager)
    entities = [entity for entity in get_entities().values() if entity.table.name in table_names]
    selects = [_select_records(entity, viewer) for entity in entities]
    if Revocation.__table__.name in table_names:
        selects.append(_select_revocations(viewer))
    return (
        sa.select(sa.union_all(*selects).subquery())
        .order_by("sync_version", "table_name", "id")
        .limit(PAGE_LIMIT)
    )


def _build_page_parameters(member: Member, cursor: Cursor, limit: int) -> dict[str, object]:
    tables = [Revocation.__table__, *(entity.table for entity in get_entities().values())]
    return {
        **build_viewer_parameters(member),
        "page_limit": limit,
        "cursor_version": cursor.version,
        **{f"{table.name}_after_id": cursor.get_lower_bound_id(table.name) for table in tables},
    }


def build_pull_filter(entity: SyncedEntity, viewer: Viewer) -> sa.ColumnElement[bool]:
    visibility_filter = build_visibility_filter(entity, viewer)
    if entity.pull_filter is None:
        return visibility_filter
    return visibility_filter & entity.pull_filter


def _select_records(entity: SyncedEntity, viewer: Viewer) -> AnySelect:
    table = entity.table
    record_json = sa.case((~table.c.deleted, build_record_json(entity)))
    return (
        _select_unread_keys(table)
        .add_columns(sa.literal(entity.name), table.c.id.label("record_id"), record_json)
        .where(build_pull_filter(entity, viewer))
    )


def _select_revocations(viewer: Viewer) -> AnySelect:
    is_visible_by_entity = {
        name: sa.exists().where(
            entity.table.c.id == Revocation.record_id, build_visibility_filter(entity, viewer)
        )
        for name, entity in get_entities().items()
        if entity.rep_filter is not None
    }
    return (
        _select_unread_keys(Revocation.__table__)
        .add_columns(Revocation.entity, Revocation.record_id, sa.null())
        .where(
            Revocation.member_id == viewer.id,
            ~sa.case(is_visible_by_entity, value=Revocation.entity),
        )
    )


def _select_unread_keys(table: sa.Table) -> AnySelect:
    after_id = sa.bindparam(f"{table.name}_after_id", type_=sa.Uuid())
    # The "C" collation orders table names as Python's string comparison does.
    table_name = sa.cast(table.name, sa.Text).collate("C").label("table_name")
    return (
        sa.select(table.c.sync_version, table_name, table.c.id)
        .where(sa.tuple_(table.c.sync_version, table.c.id) > sa.tuple_(CURSOR_VERSION, after_id))
        .order_by(table.c.sync_version, table.c.id)
        .limit(PAGE_LIMIT)
    )
