"""Computes the row that results from an op: last writer wins, per field."""

from functools import cache
from http import HTTPStatus

from sqlalchemy.sql.schema import ScalarElementColumnDefault

from callstride.core.bulk import RowValues
from callstride.core.clock import convert_to_epoch_ms
from callstride.core.errors import ApiError
from callstride.sync.entity import Op, PushContext, SyncedEntity


def build_created_row(op: Op, context: PushContext) -> RowValues:
    author = {op.entity.author_column: context.member.id} if op.entity.author_column else {}
    values = author | op.values
    if missing_columns := _get_required_columns(op.entity) - values.keys():
        raise ApiError(
            HTTPStatus.NOT_FOUND,
            "record_not_found",
            f"record_id={op.record_id} was not found; creation requires {sorted(missing_columns)}",
        )
    return {
        **_get_column_defaults(op.entity),
        **values,
        "id": op.record_id,
        "org_id": context.member.org_id,
        "sync_version": context.sync_version,
        "updated_at": op.updated_at,
    }


def select_winning_values(op: Op, row: RowValues) -> RowValues:
    """Return the op's values for the columns that have no later edit. The op wins a tie."""
    if op.is_delete:
        return {"deleted": True}
    op_time_ms = convert_to_epoch_ms(op.updated_at)
    edit_times = row["field_updated_at"]
    return {
        name: value for name, value in op.values.items() if op_time_ms >= edit_times.get(name, 0)
    }


def build_updated_row(op: Op, row: RowValues, values: RowValues, sync_version: int) -> RowValues:
    edit_times = dict.fromkeys(values, convert_to_epoch_ms(op.updated_at))
    return {
        **row,
        **values,
        "sync_version": sync_version,
        "updated_at": max(row["updated_at"], op.updated_at),
        "field_updated_at": row["field_updated_at"] | edit_times,
    }


@cache
def _get_required_columns(entity: SyncedEntity) -> set[str]:
    fields = entity.fields_schema.model_fields
    return {name for name, field in fields.items() if field.is_required()}


@cache
def _get_column_defaults(entity: SyncedEntity) -> RowValues:
    defaults: RowValues = {
        str(column.name): None for column in entity.table.c if not column.computed
    }
    for column in entity.table.c:
        if isinstance(column.default, ScalarElementColumnDefault):
            defaults[column.name] = column.default.arg
    return defaults
