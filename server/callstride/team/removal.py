from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.auth.models import AuthSession
from callstride.auth.sockets import disconnect_sockets
from callstride.campaigns.entities import CAMPAIGN
from callstride.campaigns.models import Campaign
from callstride.contacts.assignment import Reassignment, reassign_contacts, transfer_records
from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member
from callstride.organizations.versioning import update_record
from callstride.push.models import PushMessage
from callstride.sync.entity import PushContext
from callstride.sync.push import begin_push
from callstride.tasks.entities import TASK
from callstride.tasks.models import Task
from callstride.team.members import (
    find_other_manager,
    get_member,
    log_team_activity,
)


def remove_member(manager: Member, member_id: UUID) -> None:
    """End a membership and move its work to `manager`. Allowed in a read-only organization."""
    context = begin_push(manager)
    if member_id == manager.id:
        code = "cannot_remove_self" if find_other_manager(manager) else "last_manager"
        raise ApiError(HTTPStatus.CONFLICT, code, f"member_id={member_id} is the caller")
    member = get_member(manager.org_id, member_id)
    if member.status != "removed":
        end_membership(context, member, successor=manager)
        log_team_activity(context, "memberRemoved")
    db.session.commit()


def end_membership(context: PushContext, member: Member, successor: Member) -> None:
    """Move the contacts, open tasks and open campaigns of `member` to `successor`.

    The member's tokens are retained, so that their phones receive `access_removed`.
    """
    is_first_invitation = member.status == "invited" and member.joined_at is None
    update_record(member, context.sync_version, status="removed")
    disconnect_sockets(AuthSession.member_id == member.id)
    if is_first_invitation:
        # Without a membership on record, the email can create its own organization.
        erase_member(member, context.sync_version)
    db.session.execute(sa.delete(PushMessage).where(PushMessage.member_id == member.id))
    contact_ids = db.session.scalars(
        sa.select(Contact.id).where(Contact.owner_id == member.id, ~Contact.deleted)
    )
    reassign_contacts(
        [Reassignment(contact_id, member.id, successor.id) for contact_id in contact_ids], context
    )
    for entity, is_open in ((TASK, ~Task.done), (CAMPAIGN, Campaign.status != "completed")):
        is_owned = (entity.table.c.owner_id == member.id) & ~entity.table.c.deleted
        transfer_records(entity, is_owned & is_open, successor.id, context)


def erase_member(member: Member, sync_version: int) -> None:
    update_record(member, sync_version, status="removed", email="", name="", deleted=True)
