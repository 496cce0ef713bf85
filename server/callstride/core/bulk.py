"""Set-based statements that bind one parameter regardless of the row count."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

import orjson
import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from callstride.core.database import db

RowValues = dict[str, Any]


def match_ids(column: sa.SQLColumnExpression[Any], ids: Iterable[UUID]) -> sa.ColumnElement[bool]:
    return sa.any_(sa.literal(list(ids), ARRAY(sa.Uuid))) == column


def insert_rows(table: sa.Table, rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows`, which must all have the same keys."""
    if rows:
        source = _build_recordset(table, rows, rows[0].keys())
        db.session.execute(sa.insert(table).from_select(list(rows[0]), sa.select(source)))


def update_rows(
    table: sa.Table, rows: Sequence[Mapping[str, Any]], column_names: Collection[str]
) -> None:
    """Write `column_names` of each of `rows` to the table row with the same `id`."""
    if rows:
        source = _build_recordset(table, rows, ["id", *column_names])
        values = {name: source.c[name] for name in column_names}
        db.session.execute(sa.update(table).where(table.c.id == source.c.id).values(values))


def _build_recordset(
    table: sa.Table, rows: Sequence[Mapping[str, Any]], column_names: Collection[str]
) -> sa.TableValuedAlias:
    document = orjson.dumps([{name: row[name] for name in column_names} for row in rows])
    return (
        sa.func.json_to_recordset(sa.cast(sa.literal(document.decode()), sa.JSON))
        .table_valued(*(sa.column(name, table.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
