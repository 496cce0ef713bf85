"""Set-based statements that bind one parameter regardless of the row count."""

from collections.abc import Callable, Collection, Iterable, Mapping, Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

import orjson
import sqlalchemy as sa

from callstride.core.database import db

RowValues = dict[str, Any]

ROWS_JSON = sa.bindparam("rows_json", type_=sa.Text)


class IdArray(sa.types.UserDefinedType[Sequence[UUID]]):
    """Binds a uuid[] as one string, which is several times faster than psycopg's list adapter."""

    cache_ok = True
    render_bind_cast = True

    def get_col_spec(self, **_options: Any) -> str:
        return "UUID[]"

    def bind_processor(self, _dialect: sa.Dialect) -> Callable[[Any], str]:
        return lambda ids: "{" + ",".join(record_id.hex for record_id in ids) + "}"


def match_ids(column: sa.SQLColumnExpression[Any], ids: Iterable[UUID]) -> sa.ColumnElement[bool]:
    return sa.any_(sa.literal(list(ids), IdArray())) == column


def insert_rows(table: sa.Table, rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows`, which must all have the same keys."""
    if rows:
        _execute_with_rows(_build_insert(table, tuple(rows[0])), rows, rows[0].keys())


def update_rows(
    table: sa.Table, rows: Sequence[Mapping[str, Any]], column_names: Collection[str]
) -> None:
    """Write `column_names` of each of `rows` to the table row with the same `id`."""
    if rows:
        _execute_with_rows(_build_update(table, tuple(column_names)), rows, ["id", *column_names])


def _execute_with_rows(
    statement: sa.Executable, rows: Sequence[Mapping[str, Any]], column_names: Collection[str]
) -> None:
    document = orjson.dumps([{name: row[name] for name in column_names} for row in rows])
    db.session.execute(statement, {ROWS_JSON.key: document.decode()})


@lru_cache
def _build_insert(table: sa.Table, column_names: tuple[str, ...]) -> sa.Insert:
    source = _build_recordset(table, column_names)
    return sa.insert(table).from_select(column_names, sa.select(source))


@lru_cache
def _build_update(table: sa.Table, column_names: tuple[str, ...]) -> sa.Update:
    source = _build_recordset(table, ["id", *column_names])
    values = {name: source.c[name] for name in column_names}
    return sa.update(table).where(table.c.id == source.c.id).values(values)


def _build_recordset(table: sa.Table, column_names: Collection[str]) -> sa.TableValuedAlias:
    return (
        sa.func.json_to_recordset(sa.cast(ROWS_JSON, sa.JSON))
        .table_valued(*(sa.column(name, table.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
