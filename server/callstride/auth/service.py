from datetime import timedelta

import sqlalchemy as sa

from callstride.auth.codes import consume_code
from callstride.auth.tokens import require_membership
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.core.translations import Language
from callstride.organizations.models import Member, Organization
from callstride.organizations.versioning import allocate_sync_version, update_record

TRIAL_DURATION = timedelta(days=7)


def authenticate_member(email: str, code: str, language: Language) -> Member:
    """Consume `code` and return the member, accepting an invitation or creating an organization."""
    consume_code(email, code)
    member = find_member_by_email(email)
    if member is None:
        return _create_first_manager(email, language)
    if member.status == "invited":
        _accept_invitation(member, language)
    require_membership(member)
    return member


def find_member_by_email(email: str) -> Member | None:
    """Return the current membership of `email`, or else a removed one."""
    return db.session.scalar(
        sa.select(Member)
        .where(Member.email == email, ~Member.deleted)
        .order_by(Member.status == "removed")
        .limit(1)
    )


def _accept_invitation(member: Member, language: Language) -> None:
    sync_version = allocate_sync_version(member.org_id)
    # The invitation can be revoked while this transaction waits for the organization's lock.
    db.session.refresh(member)
    require_membership(member)
    update_record(
        member, sync_version, status="active", joined_at=get_current_time(), locale=language
    )


def _create_first_manager(email: str, language: Language) -> Member:
    now = get_current_time()
    manager = Member(
        organization=Organization(trial_ends_at=now + TRIAL_DURATION),
        sync_version=1,
        email=email,
        role="manager",
        status="active",
        locale=language,
        joined_at=now,
    )
    db.session.add(manager)
    db.session.flush()
    return manager
