"""Handles `POST /sync/ops`: validates each op, applies the batch and builds the results."""

import logging
from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import orjson
import sqlalchemy as sa
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import DataError, IntegrityError

from callstride.auth.tokens import require_membership
from callstride.core.bulk import RowValues, match_ids
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.organizations.models import Member
from callstride.organizations.read_only import require_writable
from callstride.organizations.versioning import allocate_sync_version
from callstride.sync.batch import APPLIED, Batch
from callstride.sync.entity import Op, PushContext, SyncedEntity, get_entities
from callstride.sync.recipients import notify_recipients
from callstride.sync.schemas import EntityOpBody, OpResult
from callstride.sync.serialization import build_record_json
from callstride.sync.visibility import build_visibility_filter

logger = logging.getLogger(__name__)
op_adapter = TypeAdapter(EntityOpBody)


def push_ops(member: Member, raw_ops: Sequence[object]) -> list[OpResult]:
    now = get_current_time()
    results: dict[int, OpResult] = {}
    ops: dict[int, Op] = {}
    for index, raw_op in enumerate(raw_ops):
        try:
            ops[index] = _parse_op(raw_op, now)
        except ValidationError as error:
            first_error = error.errors()[0]
            location = ".".join(map(ascii, first_error["loc"]))
            results[index] = _build_invalid_result(f"{location}: {first_error['type']}")
    if ops:
        results.update(zip(ops, _commit_ops(member, list(ops.values())), strict=True))
    return [results[index] for index in range(len(raw_ops))]


def _parse_op(raw_op: object, now: datetime) -> Op:
    body = op_adapter.validate_python(raw_op)
    is_delete = body.op == "delete"
    return Op(
        id=body.id,
        entity=get_entities()[body.entity],
        record_id=body.record_id,
        is_delete=is_delete,
        values={} if is_delete else body.payload.dump_column_values(),
        updated_at=min(body.updated_at, now),
    )


def begin_push(member: Member, *, notifies_organization: bool = True) -> PushContext:
    """Take the organization's write lock on behalf of `member`."""
    sync_version = allocate_sync_version(member.org_id, notifies_organization=notifies_organization)
    # The role or status can change while this transaction waits for the organization's lock.
    db.session.get(Member, member.id, populate_existing=True)
    require_membership(member)
    return PushContext(member, sync_version, get_current_time())


def _commit_ops(member: Member, ops: Sequence[Op]) -> list[OpResult]:
    has_shared_records = any(op.entity.rep_filter is None for op in ops)
    context = begin_push(member, notifies_organization=has_shared_records)
    if any(op.is_delete or not op.entity.is_exempt_from_read_only for op in ops):
        require_writable(member.organization)
    results = apply_ops(context, ops)
    op_results = list(zip(ops, results, strict=True))
    records = _load_records(member, [op for op, result in op_results if result is not APPLIED])
    if not has_shared_records:
        notify_recipients(context)
    db.session.commit()
    return [
        result
        if result is APPLIED
        else result.model_copy(update={"record": records.get((op.entity, op.record_id))})
        for op, result in op_results
    ]


def apply_ops(context: PushContext, ops: Sequence[Op]) -> list[OpResult]:
    """Apply `ops` as one batch. If PostgreSQL rejects it, bisect to isolate the invalid op."""
    try:
        with db.session.begin_nested():
            return Batch(context, ops).apply_ops()
    except (DataError, IntegrityError) as error:
        if len(ops) == 1:
            error_name = type(error.orig).__name__
            logger.warning("PostgreSQL rejected op_id=%s with %s", ops[0].id, error_name)
            return [_build_invalid_result(f"PostgreSQL rejected the op with {error_name}")]
    middle_index = len(ops) // 2
    return [
        *apply_ops(context, ops[:middle_index]),
        *apply_ops(context, ops[middle_index:]),
    ]


def _load_records(member: Member, ops: Sequence[Op]) -> dict[tuple[SyncedEntity, UUID], RowValues]:
    records = {}
    for entity in {op.entity for op in ops}:
        table = entity.table
        query = sa.select(table.c.id, build_record_json(entity)).where(
            match_ids(table.c.id, (op.record_id for op in ops if op.entity is entity)),
            build_visibility_filter(entity, member),
            ~table.c.deleted,
        )
        for record_id, record_json in db.session.execute(query):
            records[entity, record_id] = orjson.loads(record_json)
    return records


def _build_invalid_result(message: str) -> OpResult:
    return OpResult(status=HTTPStatus.UNPROCESSABLE_ENTITY, code="invalid_input", message=message)
