"""Builds the response of `GET /sync`."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

import orjson
import sqlalchemy as sa

from callstride.auth.tokens import require_membership
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.organizations.models import Member
from callstride.sync.cursor import Cursor, decode_cursor, encode_cursor, get_epoch
from callstride.sync.entity import get_entities
from callstride.sync.pull_query import build_pull_filter, read_page

LAST_SYNCED_RESOLUTION = timedelta(minutes=1)


def pull_changes(member: Member, since: str, limit: int) -> bytes:
    """Return the JSON of a PullResponse with at most `limit` changes after the cursor `since`."""
    _record_sync_time(member)
    _begin_snapshot(member)
    head = Cursor(get_epoch(member), member.organization.sync_version)
    cursor = decode_cursor(since) if since else Cursor(epoch="")
    # A cursor beyond the head was issued before a database restore.
    is_reset = cursor.epoch != head.epoch or cursor.version > head.version
    if is_reset:
        cursor = Cursor(head.epoch)

    total_count = _count_records(member) if is_reset else None
    rows = [] if cursor == head else read_page(member, cursor, limit)
    db.session.commit()
    records: dict[str, list[orjson.Fragment]] = defaultdict(list)
    removed_ids: dict[str, list[UUID]] = defaultdict(list)
    for _, _, _, entity_name, record_id, record_json in rows:
        if record_json is None:
            removed_ids[entity_name].append(record_id)
        else:
            records[entity_name].append(orjson.Fragment(record_json))

    has_more = len(rows) == limit
    return orjson.dumps(
        {
            "records": records,
            "removedIds": removed_ids,
            "cursor": encode_cursor(Cursor(head.epoch, *rows[-1][:3]) if has_more else head),
            "epoch": member.organization.sync_epoch,
            "hasMore": has_more,
            "isReset": is_reset,
            "totalCount": total_count,
            "serverTime": get_current_time().isoformat(timespec="milliseconds"),
        }
    )


def _record_sync_time(member: Member) -> None:
    # last_synced_at is not part of MemberRecord, so it needs no sync version.
    now = get_current_time()
    if member.last_synced_at is None or now - member.last_synced_at > LAST_SYNCED_RESOLUTION:
        member.last_synced_at = now


def _begin_snapshot(member: Member) -> None:
    db.session.commit()
    # REPEATABLE READ: the role, the head version and the page must come from one snapshot.
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    db.session.get(Member, member.id, populate_existing=True)
    require_membership(member)


def _count_records(member: Member) -> int:
    counts = [
        sa.select(sa.func.count()).where(build_pull_filter(entity, member)).scalar_subquery()
        for entity in get_entities().values()
    ]
    return sum(db.session.execute(sa.select(*counts)).one())
