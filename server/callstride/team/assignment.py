"""Distributes contacts among reps, and notifies each new owner."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from http import HTTPStatus
from itertools import cycle
from uuid import UUID

import sqlalchemy as sa

from callstride.contacts.assignment import Reassignment, contacts_reassigned, reassign_contacts
from callstride.contacts.models import Contact
from callstride.contacts.rules import contacts_written
from callstride.core.bulk import match_ids
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member
from callstride.organizations.read_only import require_writable
from callstride.push.service import send_push_message
from callstride.sync.entity import Change, PushContext
from callstride.sync.push import begin_push
from callstride.team.members import log_team_activity
from callstride.team.schemas import AssignmentRequest, AssignmentResult


def assign_contacts(manager: Member, request: AssignmentRequest) -> AssignmentResult:
    """Distribute contacts round-robin. The order is deterministic, so a repeat changes nothing."""
    context = begin_push(manager)
    require_writable(manager.organization)
    rep_ids = list(dict.fromkeys(request.rep_ids))
    _require_assignable(manager.org_id, rep_ids)
    requested_ids = dict.fromkeys(request.contact_ids)
    owner_ids = _load_owner_ids(manager.org_id, requested_ids)
    contact_ids = [contact_id for contact_id in requested_ids if contact_id in owner_ids]
    reassignments = [
        Reassignment(contact_id, owner_ids[contact_id], rep_id)
        for contact_id, rep_id in zip(contact_ids, cycle(rep_ids))
        if owner_ids[contact_id] != rep_id
    ]
    if reassignments:
        reassign_contacts(reassignments, context)
        log_team_activity(context, "leadsAssigned", count=len(reassignments))
    db.session.commit()
    return AssignmentResult(
        assigned_count=len(contact_ids), skipped_count=len(requested_ids) - len(contact_ids)
    )


def _require_assignable(org_id: UUID, rep_ids: Sequence[UUID]) -> None:
    query = sa.select(Member.id).where(Member.org_id == org_id, Member.status != "removed")
    if unknown_ids := set(rep_ids) - set(db.session.scalars(query)):
        raise ApiError(
            HTTPStatus.NOT_FOUND, "member_not_found", f"rep_id={min(unknown_ids)} was not found"
        )


def _load_owner_ids(org_id: UUID, contact_ids: Iterable[UUID]) -> dict[UUID, UUID]:
    query = sa.select(Contact.id, Contact.owner_id).where(
        match_ids(Contact.id, contact_ids), Contact.org_id == org_id, ~Contact.deleted
    )
    return {row.id: row.owner_id for row in db.session.execute(query)}


@contacts_reassigned.connect
def _notify_of_reassigned_contacts(
    context: PushContext, reassignments: Sequence[Reassignment]
) -> None:
    _notify_owners(context, {entry.contact_id: entry.owner_id for entry in reassignments})


@contacts_written.connect
def _notify_of_created_contacts(context: PushContext, changes: Sequence[Change]) -> None:
    created_rows = [change.current for change in changes if change.previous is None]
    _notify_owners(context, {row["id"]: row["owner_id"] for row in created_rows})


def _notify_owners(context: PushContext, owner_ids_by_contact: dict[UUID, UUID]) -> None:
    contact_ids_by_owner: dict[UUID, list[UUID]] = defaultdict(list)
    for contact_id, owner_id in owner_ids_by_contact.items():
        contact_ids_by_owner[owner_id].append(contact_id)
    contact_ids_by_owner.pop(context.member.id, None)
    for owner_id, contact_ids in contact_ids_by_owner.items():
        send_push_message(
            owner_id,
            "leads_assigned",
            record_id=contact_ids[0] if len(contact_ids) == 1 else None,
            record_count=len(contact_ids),
        )
