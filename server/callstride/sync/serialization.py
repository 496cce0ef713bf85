"""Serializes records in PostgreSQL, which avoids constructing a Python object per column."""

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
        _format_column(entity.table.c[name]).label(to_camel(name))
        for name in entity.record_schema.model_fields
    ]
    record = sa.select(*columns).correlate(entity.table).subquery()
    return sa.select(sa.cast(sa.func.row_to_json(record.table_valued()), sa.Text)).scalar_subquery()


def _format_column(column: sa.ColumnElement[Any]) -> sa.ColumnElement[Any]:
    if isinstance(column.type, sa.DateTime):
        return sa.func.to_char(column, TIMESTAMP_FORMAT)
    return column
