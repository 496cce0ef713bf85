"""Notifies only the members whose phones have something to pull after a push."""

from functools import cache, partial
from uuid import UUID

import sqlalchemy as sa

from callstride.auth.models import AuthSession
from callstride.core.database import execute_with_cached_plan, run_after_commit
from callstride.core.realtime import emit_change_event_to_members
from callstride.organizations.models import Member, Organization
from callstride.sync.entity import PushContext, SyncedEntity, get_entities
from callstride.sync.models import Revocation

ORG_ID = sa.bindparam("org_id", type_=sa.Uuid())
SYNC_VERSION = sa.bindparam("sync_version", type_=sa.BigInteger)
WRITER_ID = sa.bindparam("writer_id", type_=sa.Uuid())
WRITER_SESSION_COUNT = sa.select(sa.func.count()).where(AuthSession.member_id == WRITER_ID)
RECIPIENTS = (
    sa.select(Member.id, Member.role)
    .where(
        Member.org_id == ORG_ID,
        # A phone pulls after each push, so a rep with a single session needs no event.
        (Member.id != WRITER_ID)
        | (Member.role == "manager")
        | (WRITER_SESSION_COUNT.scalar_subquery() > 1),
    )
    .cte("recipients")
)


def notify_recipients(context: PushContext) -> None:
    """Notify the managers, and the reps who see or lost a row of `context.sync_version`."""
    parameters = {
        "writer_id": context.member.id,
        "org_id": context.member.org_id,
        "sync_version": context.sync_version,
    }
    member_ids = execute_with_cached_plan(_build_recipient_query(), parameters).scalars().all()
    run_after_commit(partial(emit_change_event_to_members, member_ids))


@cache
def _build_recipient_query() -> sa.Executable:
    # The organization's row holds the version counter, so it matches every push.
    entities = [entity for entity in get_entities().values() if entity.model is not Organization]
    return sa.union(
        sa.select(RECIPIENTS.c.id).where(RECIPIENTS.c.role == "manager"),
        sa.select(RECIPIENTS.c.id).where(
            Revocation.member_id == RECIPIENTS.c.id, Revocation.sync_version == SYNC_VERSION
        ),
        *map(_select_viewers, entities),
    )


def _select_viewers(entity: SyncedEntity) -> sa.Select[UUID]:
    table = entity.table
    is_visible = entity.rep_filter(RECIPIENTS.c.id) if entity.rep_filter else sa.true()
    return (
        sa.select(RECIPIENTS.c.id)
        .join_from(table, RECIPIENTS, is_visible)
        .where(table.c.org_id == ORG_ID, table.c.sync_version == SYNC_VERSION)
    )
