"""Changes the owner of contacts, and moves their child records to the new owner's phone."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

import sqlalchemy as sa
from blinker import Signal

from callstride.contacts.models import Assignment, Contact
from callstride.core.bulk import IdArray, insert_rows, match_ids
from callstride.core.clock import convert_to_epoch_ms
from callstride.core.database import db
from callstride.sync.entity import PushContext, SyncedEntity, get_entities
from callstride.sync.models import Revocation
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
    contact_ids_by_owner: dict[UUID, list[UUID]] = defaultdict(list)
    for reassignment in reassignments:
        contact_ids_by_owner[reassignment.owner_id].append(reassignment.contact_id)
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
    _restamp_children(reassignments, context.sync_version)
    contacts_reassigned.send(context, reassignments=reassignments)


def _restamp_children(reassignments: Sequence[Reassignment], sync_version: int) -> None:
    """Restamp and revoke the rows of every child table in one statement, which binds ids once."""
    source = sa.func.unnest(
        sa.literal([entry.contact_id for entry in reassignments], IdArray()),
        sa.literal([entry.former_owner_id for entry in reassignments], IdArray()),
    )
    moved = sa.select(source.table_valued("contact_id", "former_owner_id").render_derived()).cte()
    updates = [
        sa.update(entity.table)
        .where(entity.table.c.contact_id == moved.c.contact_id)
        .values(sync_version=sa.literal(sync_version))
        .returning(
            moved.c.former_owner_id,
            sa.literal(entity.name).label("entity"),
            entity.table.c.id,
            entity.table.c.sync_version,
        )
        for entity in get_entities().values()
        if "contact_id" in entity.table.c and entity.rep_filter is not None
    ]
    db.session.execute(
        sa.insert(Revocation).from_select(
            ["member_id", "entity", "record_id", "sync_version"],
            sa.union_all(*(sa.select(update.cte()) for update in updates)),
        )
    )
