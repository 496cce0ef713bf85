from http import HTTPStatus

import sqlalchemy as sa

from callstride.accounts.entities import MEMBER
from callstride.auth.codes import consume_code
from callstride.auth.service import find_member_by_email
from callstride.auth.tokens import issue_token, require_membership
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.dashboard.schemas import DashboardSession
from callstride.organizations.models import Member
from callstride.sync.visibility import build_visibility_filter


def issue_manager_token(email: str, code: str) -> str:
    """Verify `code` for a manager. Anyone else's code stays valid for the phone app."""
    consume_code(email, code)
    member = find_member_by_email(email)
    if member is None or not member.organization.is_onboarded:
        raise ApiError(HTTPStatus.FORBIDDEN, "no_organization", "email has no organization")
    require_membership(member)
    if not member.is_manager:
        raise ApiError(HTTPStatus.FORBIDDEN, "manager_required", f"role={member.role} is refused")
    token = issue_token(member)
    db.session.commit()
    return token


def describe_session(manager: Member) -> DashboardSession:
    members = db.session.scalars(
        sa.select(Member)
        .where(build_visibility_filter(MEMBER, manager), ~Member.deleted)
        .order_by(Member.name, Member.email)
    )
    return DashboardSession(
        member=manager,
        organization=manager.organization,
        members=members.all(),
        is_read_only=manager.organization.is_read_only,
        google_maps_key=get_settings().google_maps_browser_key,
    )
