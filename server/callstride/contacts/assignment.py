"""Changes the owner of contacts, and moves their child records to the new owner's phone."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

import sqlalchemy as sa
from blinker import Signal

from callstride.contacts.models import Assignment, Contact
from callstride.core.bulk import insert_rows, match_ids
from callstride.core.clock import convert_to_epoch_ms
from callstride.core.database import db
from callstride.sync.entity import PushContext, SyncedEntity, get_entities
from callstride.sync.visibility import record_revocations

# Receivers are called with (context, reassignments=...) inside the writing transaction.
contacts_reassigned = Signal()


@dataclass(frozen=True)
class Reassignment:
    contact_id: UUID
    former_owner_id: UUID
    owner_id: UUID


def reassign_contacts(reassignments: Sequence[Reassignment], context: PushContext) -> None:
    """Apply `reassignments` outside a push, with the effects that an op on `owner_id` has."""
    contact_ids_by_owner = _group_contact_ids(reassignments, lambda entry: entry.owner_id)
    for owner_id, contact_ids in contact_ids_by_owner.items():
        is_assigned = match_ids(Contact.id, contact_ids)
        transfer_records(get_entities()["contact"], is_assigned, owner_id, context)
    record_reassignments(reassignments, context)


def transfer_records(
    entity: SyncedEntity, row_filter: sa.ColumnElement[bool], owner_id: UUID, context: PushContext
) -> None:
    """Set `owner_id` on the rows matching `row_filter`, and revoke them from the former owner."""
    table = entity.table
    record_revocations(entity, table.c.owner_id, row_filter, context.sync_version)
    edit_times = {"owner_id": convert_to_epoch_ms(context.now)}
    db.session.execute(
        sa.update(table)
        .where(row_filter)
        .values(
            owner_id=owner_id,
            sync_version=context.sync_version,
            updated_at=context.now,
            field_updated_at=table.c.field_updated_at.concat(edit_times),
        )
    )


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
    contact_ids_by_owner = _group_contact_ids(reassignments, lambda entry: entry.former_owner_id)
    for former_owner_id, contact_ids in contact_ids_by_owner.items():
        _restamp_children(contact_ids, former_owner_id, context.sync_version)
    contacts_reassigned.send(context, reassignments=reassignments)


def _group_contact_ids(
    reassignments: Sequence[Reassignment], get_member_id: Callable[[Reassignment], UUID]
) -> dict[UUID, list[UUID]]:
    contact_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for reassignment in reassignments:
        contact_ids[get_member_id(reassignment)].append(reassignment.contact_id)
    return contact_ids


def _restamp_children(contact_ids: list[UUID], former_owner_id: UUID, sync_version: int) -> None:
    for entity in get_entities().values():
        table = entity.table
        if "contact_id" in table.c and entity.rep_filter is not None:
            is_child = match_ids(table.c.contact_id, contact_ids)
            db.session.execute(sa.update(table).where(is_child).values(sync_version=sync_version))
            record_revocations(entity, sa.literal(former_owner_id), is_child, sync_version)
