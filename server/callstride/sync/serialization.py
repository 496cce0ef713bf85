"""Serializes records in PostgreSQL, which avoids constructing a Python object per column."""

from collections.abc import Sequence
from functools import cache
from typing import Any

import sqlalchemy as sa
from pydantic.alias_generators import to_camel

from callstride.sync.entity import SyncedEntity

# Equals JavaScript's Date.toISOString(), so the phone can compare timestamps as text.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


@cache
def build_record_json(entity: SyncedEntity) -> sa.ColumnElement[str]:
    """Build the expression for the JSON text of one row, in the shape of `record_schema`."""
    columns = [
        _format_column(column).label(to_camel(column.name)) for column in get_record_columns(entity)
    ]
    return build_row_json(entity.table, columns)


def get_record_columns(entity: SyncedEntity) -> list[sa.Column[Any]]:
    return [entity.table.c[name] for name in entity.record_schema.model_fields]


def build_row_json(table: sa.Table, columns: Sequence[sa.Label[Any]]) -> sa.ColumnElement[str]:
    record = sa.select(*columns).correlate(table).subquery()
    return sa.select(sa.cast(sa.func.row_to_json(record.table_valued()), sa.Text)).scalar_subquery()


def _format_column(column: sa.ColumnElement[Any]) -> sa.ColumnElement[Any]:
    if isinstance(column.type, sa.DateTime):
        return sa.func.to_char(column, TIMESTAMP_FORMAT)
    return column
