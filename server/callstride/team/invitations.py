from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.exc import IntegrityError

from callstride.auth.models import AuthSession
from callstride.auth.service import find_member_by_email
from callstride.billing.seats import require_available_seat
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.core.translations import load_translations
from callstride.mail.message import Mail
from callstride.mail.outbox import enqueue_mail
from callstride.organizations.models import Member, Organization
from callstride.organizations.read_only import require_writable
from callstride.organizations.versioning import update_record
from callstride.sync.entity import PushContext
from callstride.sync.push import begin_push
from callstride.team.members import find_member, get_member, log_team_activity
from callstride.team.removal import end_membership

# A resend within this interval is treated as a retry of the previous request.
MIN_RESEND_INTERVAL = timedelta(minutes=1)


def invite_member(manager: Member, email: str) -> Member:
    """Invite `email` as a rep. A pending invitation is returned unchanged."""
    context = begin_push(manager)
    require_writable(manager.organization)
    if not manager.organization.is_onboarded:
        raise ApiError(
            HTTPStatus.FORBIDDEN, "forbidden", f"org_id={manager.org_id} is not onboarded"
        )
    member = db.session.scalar(
        sa.select(Member).where(Member.org_id == manager.org_id, Member.email == email)
    )
    if member and member.status == "active":
        raise ApiError(
            HTTPStatus.CONFLICT, "already_member", f"email belongs to member_id={member.id}"
        )
    if member is None or member.status == "removed":
        require_available_seat(manager.organization)
        _delete_unused_organization(email)
        member = _save_invitation(context, email, member)
        _send_invitation(context, member)
        log_team_activity(context, "memberInvited")
    db.session.commit()
    return member


def resend_invitation(manager: Member, member_id: UUID) -> None:
    context = begin_push(manager)
    require_writable(manager.organization)
    member = get_member(manager.org_id, member_id)
    _require_pending(member)
    if member.invited_at is None or context.now - member.invited_at >= MIN_RESEND_INTERVAL:
        _send_invitation(context, member)
    db.session.commit()


def revoke_invitation(manager: Member, member_id: UUID) -> None:
    context = begin_push(manager)
    member = find_member(manager.org_id, member_id)
    if member is not None and member.status != "removed":
        _require_pending(member)
        end_membership(context, member, successor=manager)
        log_team_activity(context, "invitationRevoked")
    db.session.commit()


def _require_pending(member: Member) -> None:
    if member.status != "invited":
        raise ApiError(
            HTTPStatus.CONFLICT,
            "invitation_not_pending",
            f"member_id={member.id} has status={member.status}",
        )


def _delete_unused_organization(email: str) -> None:
    """Delete the organization that a sign-in of `email` created, unless it was onboarded."""
    member = find_member_by_email(email)
    if member is not None:
        db.session.execute(
            sa.delete(Organization.__table__).where(
                Organization.id == member.org_id, ~Organization.is_onboarded
            )
        )


def _save_invitation(context: PushContext, email: str, removed_member: Member | None) -> Member:
    manager = context.member
    member = removed_member or Member(
        org_id=manager.org_id, email=email, locale=manager.locale, field_updated_at={}
    )
    update_record(member, context.sync_version, role="rep", status="invited")
    db.session.add(member)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(
            HTTPStatus.CONFLICT, "email_in_use", "email belongs to another organization"
        ) from error
    # Tokens issued before a removal must not become valid again.
    db.session.execute(sa.delete(AuthSession).where(AuthSession.member_id == member.id))
    return member


def _send_invitation(context: PushContext, member: Member) -> None:
    manager = context.member
    translations = load_translations("team", member.locale)
    values = {"manager": manager.name, "company": manager.organization.name, "email": member.email}
    member.invited_at = context.now
    mail = Mail(
        recipient=member.email,
        subject=translations["invitation_subject"].format(**values),
        text=translations["invitation_body"].format(**values),
        reply_to=manager.email,
    )
    enqueue_mail(mail, org_id=manager.org_id)
