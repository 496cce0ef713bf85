"""Applies validated ops in order, under the organization's write lock."""

from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from callstride.core.errors import ApiError
from callstride.sync.authorization import authorize_op
from callstride.sync.entity import Change, Op, PushContext
from callstride.sync.merge import build_created_row, build_updated_row, select_winning_values
from callstride.sync.processed_ops import find_processed_op_ids, record_processed_ops
from callstride.sync.revocations import revoke_hidden_records
from callstride.sync.row_cache import RowCache
from callstride.sync.schemas import OpResult

APPLIED = OpResult(status=HTTPStatus.OK, code="applied")
ALREADY_APPLIED = OpResult(status=HTTPStatus.OK, code="already_applied")
SUPERSEDED = OpResult(status=HTTPStatus.OK, code="superseded")


class Batch:
    def __init__(self, context: PushContext, ops: Sequence[Op]) -> None:
        self._context = context
        self._org_id = context.member.org_id
        self._ops = ops
        self._row_cache = RowCache(context.member, ops)
        self._rules = {
            entity: entity.rules(context, [op for op in ops if op.entity is entity])
            for entity in {op.entity for op in ops}
        }

    def apply_ops(self) -> list[OpResult]:
        previous_op_ids = find_processed_op_ids(self._org_id, [op.id for op in self._ops])
        new_op_ids: set[UUID] = set()
        results = []
        for op in self._ops:
            if op.id in previous_op_ids or op.id in new_op_ids:
                results.append(ALREADY_APPLIED)
                continue
            try:
                results.append(self._apply_op(op))
                new_op_ids.add(op.id)
            except ApiError as error:
                results.append(
                    OpResult(status=error.status_code, code=error.code, message=error.message)
                )
        self._write_effects(new_op_ids)
        return results

    def _apply_op(self, op: Op) -> OpResult:
        row = authorize_op(op, self._context.member, self._row_cache)
        if row is None:
            self._stage_change(op, Change(None, build_created_row(op, self._context)))
            return APPLIED
        if row["deleted"]:
            return SUPERSEDED
        values = select_winning_values(op, row)
        if values:
            updated_row = build_updated_row(op, row, values, self._context.sync_version)
            self._stage_change(op, Change(row, updated_row))
        return APPLIED if values.keys() >= op.values.keys() else SUPERSEDED

    def _stage_change(self, op: Op, change: Change) -> None:
        self._rules[op.entity].prepare_change(change)
        self._row_cache.stage_change(op.entity, change)

    def _write_effects(self, op_ids: set[UUID]) -> None:
        record_processed_ops(self._org_id, op_ids)
        for entity, changes in self._row_cache.write_changes().items():
            revoke_hidden_records(entity, changes, self._context)
            self._rules[entity].apply_side_effects(changes)
