"""Records which phones must drop a record as a result of a push."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa

from callstride.core.bulk import match_ids
from callstride.sync.entity import Change, PushContext, SyncedEntity
from callstride.sync.visibility import build_visibility_filter, record_revocations


def revoke_hidden_records(
    entity: SyncedEntity, changes: Sequence[Change], context: PushContext
) -> None:
    if entity.rep_filter is None:
        return
    for owner_id, record_ids in _group_by_former_owner(entity, changes).items():
        row_filter = match_ids(entity.table.c.id, record_ids)
        record_revocations(entity, sa.literal(owner_id), row_filter, context.sync_version)
    if not context.member.is_manager:
        # A former owner can create a child record that only the current owner can see.
        is_written = match_ids(entity.table.c.id, (change.current["id"] for change in changes))
        is_hidden = build_visibility_filter(entity, context.member).is_not(True)
        writer_id = sa.literal(context.member.id)
        record_revocations(entity, writer_id, is_written & is_hidden, context.sync_version)


def _group_by_former_owner(
    entity: SyncedEntity, changes: Sequence[Change]
) -> dict[UUID, list[UUID]]:
    record_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for change in changes:
        if entity.author_column and change.previous and change.has_changed(entity.author_column):
            record_ids[change.previous[entity.author_column]].append(change.current["id"])
    return record_ids
