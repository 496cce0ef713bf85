"""Lookups and the write context that the team's operations share."""

from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.activities.models import Activity
from callstride.auth.tokens import require_membership
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member
from callstride.organizations.read_only import require_writable
from callstride.organizations.versioning import allocate_sync_version, update_record
from callstride.sync.entity import PushContext


def begin_team_change(actor: Member) -> PushContext:
    """Lock the organization, and refuse an `actor` who was removed while waiting for the lock."""
    sync_version = allocate_sync_version(actor.org_id)
    db.session.expire_all()
    require_membership(actor)
    return PushContext(actor, sync_version, get_current_time())


def find_member(org_id: UUID, member_id: UUID) -> Member | None:
    return db.session.scalar(
        sa.select(Member).where(Member.id == member_id, Member.org_id == org_id, ~Member.deleted)
    )


def get_member(org_id: UUID, member_id: UUID) -> Member:
    member = find_member(org_id, member_id)
    if member is None:
        raise ApiError(
            HTTPStatus.NOT_FOUND, "member_not_found", f"member_id={member_id} was not found"
        )
    return member


def find_other_manager(member: Member) -> Member | None:
    """Return the earliest-joined active manager other than `member`."""
    return db.session.scalar(
        sa.select(Member)
        .where(Member.org_id == member.org_id, Member.id != member.id)
        .where(Member.role == "manager", Member.status == "active")
        .order_by(Member.joined_at)
        .limit(1)
    )


def log_team_activity(context: PushContext, event: str, **meta: str | int) -> None:
    db.session.add(
        Activity(
            org_id=context.member.org_id,
            sync_version=context.sync_version,
            rep_id=context.member.id,
            type="edit",
            at=context.now,
            meta={"event": event, **meta},
        )
    )


def promote_member(manager: Member, member_id: UUID) -> Member:
    context = begin_team_change(manager)
    require_writable(manager.organization)
    member = get_member(manager.org_id, member_id)
    if member.status != "active":
        raise ApiError(
            HTTPStatus.CONFLICT,
            "member_not_active",
            f"member_id={member_id} has status={member.status}",
        )
    if not member.is_manager:
        update_record(member, context.sync_version, role="manager")
        log_team_activity(context, "memberPromoted")
    db.session.commit()
    return member
