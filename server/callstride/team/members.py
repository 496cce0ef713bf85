"""Lookups and the activity log that the team's operations share, and promotion."""

from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.activities.models import Activity
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member
from callstride.organizations.read_only import require_writable
from callstride.organizations.versioning import update_record
from callstride.sync.entity import PushContext
from callstride.sync.push import begin_push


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
    context = begin_push(manager)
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
