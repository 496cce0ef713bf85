from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.auth.models import AuthSession
from callstride.auth.sockets import disconnect_sockets
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.core.jobs import enqueue_after_commit
from callstride.core.models import Model
from callstride.media.storage import delete_organization_files
from callstride.organizations.models import Member, Organization
from callstride.organizations.versioning import update_record
from callstride.salesforce.connections import disconnect_organization
from callstride.sync.entity import PushContext
from callstride.sync.push import begin_push
from callstride.team.members import find_other_manager
from callstride.team.removal import end_membership, erase_member


def delete_account(member: Member, organization_name: str | None) -> None:
    """Erase `member`. For the last manager, `organization_name` confirms deleting everything."""
    context = begin_push(member)
    if successor := find_other_manager(member):
        end_membership(context, member, successor)
        erase_member(member, context.sync_version)
    else:
        _require_confirmation(member.organization, organization_name)
        _delete_organization(context)
    db.session.commit()


def purge_organization(org_id: UUID) -> None:
    """Delete the files and rows of a deleted organization.

    Its blank organization and member rows remain while a token refers to them, so that each phone
    receives `access_removed` and deletes its own copy.
    """
    disconnect_organization(db.session.get_one(Organization, org_id))
    delete_organization_files(org_id)
    for table in reversed(Model.metadata.sorted_tables):
        if "org_id" in table.c and table not in (Organization.__table__, Member.__table__):
            db.session.execute(sa.delete(table).where(table.c.org_id == org_id))
    has_tokens = sa.exists().where(AuthSession.member_id == Member.id, Member.org_id == org_id)
    db.session.execute(
        sa.delete(Organization.__table__).where(Organization.id == org_id, ~has_tokens)
    )
    db.session.commit()


def _require_confirmation(organization: Organization, organization_name: str | None) -> None:
    expected_name = organization.name.strip().casefold()
    if organization_name is None or organization_name.strip().casefold() != expected_name:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "confirmation_required",
            "organization_name must equal the name of the last manager's organization",
        )


def _delete_organization(context: PushContext) -> None:
    organization = context.member.organization
    for member in db.session.scalars(sa.select(Member).where(Member.org_id == organization.id)):
        erase_member(member, context.sync_version)
    disconnect_sockets(AuthSession.member.has(org_id=organization.id))
    update_record(
        organization,
        context.sync_version,
        deleted=True,
        name="",
        postal_address="",
        billing_status="canceled",
    )
    enqueue_after_commit("callstride.team.tasks.purge_deleted_organizations")
