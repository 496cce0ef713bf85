"""Moves a contact's child records to its new owner's phone."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

import sqlalchemy as sa
from blinker import Signal

from callstride.contacts.models import Assignment
from callstride.core.bulk import insert_rows, match_ids
from callstride.core.database import db
from callstride.sync.entity import PushContext, get_entities
from callstride.sync.visibility import record_revocations

# Receivers are called with (context, reassignments=...) inside the writing transaction.
contacts_reassigned = Signal()


@dataclass(frozen=True)
class Reassignment:
    contact_id: UUID
    former_owner_id: UUID
    owner_id: UUID


def record_reassignments(reassignments: Sequence[Reassignment], context: PushContext) -> None:
    """Append the history and update the children of contacts whose `owner_id` has changed."""
    history_rows = [
        {
            "contact_id": reassignment.contact_id,
            "rep_id": reassignment.owner_id,
            "assigned_by": context.member.id,
            "assigned_at": context.now,
        }
        for reassignment in reassignments
    ]
    insert_rows(Assignment.__table__, history_rows)
    contact_ids_by_owner: dict[UUID, list[UUID]] = defaultdict(list)
    for reassignment in reassignments:
        contact_ids_by_owner[reassignment.former_owner_id].append(reassignment.contact_id)
    for former_owner_id, contact_ids in contact_ids_by_owner.items():
        _restamp_children(contact_ids, former_owner_id, context.sync_version)
    contacts_reassigned.send(context, reassignments=reassignments)


def _restamp_children(contact_ids: list[UUID], former_owner_id: UUID, sync_version: int) -> None:
    for entity in get_entities().values():
        table = entity.table
        if "contact_id" in table.c and entity.rep_filter is not None:
            is_child = match_ids(table.c.contact_id, contact_ids)
            db.session.execute(sa.update(table).where(is_child).values(sync_version=sync_version))
            record_revocations(entity, sa.literal(former_owner_id), is_child, sync_version)
