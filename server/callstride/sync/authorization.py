"""Checks one op against its entity's declared permissions and references."""

from http import HTTPStatus

from callstride.core.bulk import RowValues
from callstride.core.errors import ApiError
from callstride.organizations.models import Member
from callstride.sync.entity import Op, Permission, Reference
from callstride.sync.row_cache import CachedRow, RowCache


def authorize_op(op: Op, member: Member, row_cache: RowCache) -> RowValues | None:
    """Return the op's existing row, or None if it has none. Raise ApiError for a refused op."""
    cached_row = row_cache.get_row(op.entity.name, op.record_id)
    if cached_row is not None and not cached_row.is_visible:
        raise ApiError(
            HTTPStatus.NOT_FOUND, "record_not_found", f"record_id={op.record_id} was not found"
        )
    row = cached_row.values if cached_row else None
    if not _has_permission(op, member, row):
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "forbidden",
            f"role={member.role} may not apply this op to entity={op.entity.name}",
        )
    changed_values = {
        name: value for name, value in op.values.items() if row is None or row[name] != value
    }
    _check_author(op, member, changed_values)
    _check_references(op, changed_values, row_cache)
    if row is not None:
        _check_immutable_columns(op, changed_values)
    return row


def _get_required_permission(op: Op, row: RowValues | None) -> Permission:
    if op.is_delete:
        return op.entity.delete_permission
    return op.entity.create_permission if row is None else op.entity.update_permission


def _has_permission(op: Op, member: Member, row: RowValues | None) -> bool:
    author_column = op.entity.author_column
    match _get_required_permission(op, row):
        case "member":
            return True
        case "author":
            is_author = row is None or (author_column and row[author_column] == member.id)
            return bool(is_author) or member.is_manager
        case "manager":
            return member.is_manager
        case "nobody":
            return False


def _check_author(op: Op, member: Member, changed_values: RowValues) -> None:
    column_name = op.entity.author_column
    if column_name is None or column_name not in changed_values:
        return
    if changed_values[column_name] != member.id and not member.is_manager:
        raise ApiError(
            HTTPStatus.FORBIDDEN, "forbidden", f"role=rep may not set {column_name} to another id"
        )


def _check_immutable_columns(op: Op, changed_values: RowValues) -> None:
    for column_name in op.entity.immutable_columns:
        if column_name in changed_values:
            raise ApiError(HTTPStatus.FORBIDDEN, "forbidden", f"{column_name} is immutable")


def _check_references(op: Op, changed_values: RowValues, row_cache: RowCache) -> None:
    for column_name, reference in op.entity.references.items():
        referenced_id = changed_values.get(column_name)
        if referenced_id is None:
            continue
        row = row_cache.get_row(reference.entity_name, referenced_id)
        if row is None or not _can_reference(reference, row):
            raise ApiError(
                HTTPStatus.NOT_FOUND,
                "reference_not_found",
                f"{column_name}={referenced_id} was not found",
            )


def _can_reference(reference: Reference, row: CachedRow) -> bool:
    has_access = row.is_visible or (reference.allows_former_owner and row.was_visible)
    return has_access and reference.is_valid_target(row.values)
