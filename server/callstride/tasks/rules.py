"""An open task follows its contact to a new owner."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa

from callstride.contacts.assignment import Reassignment, contacts_reassigned
from callstride.contacts.models import Contact
from callstride.core.bulk import match_ids
from callstride.core.database import db
from callstride.sync.entity import Change, PushContext, PushRules, get_entities
from callstride.sync.visibility import record_revocations
from callstride.tasks.models import Task


class TaskRules(PushRules):
    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        """Transfer the tasks that a rep wrote offline for contacts reassigned since then."""
        member = self.context.member
        if not member.is_manager:
            is_written = match_ids(Task.id, (change.current["id"] for change in changes))
            _transfer_open_tasks(is_written, member.id, self.context.sync_version)


@contacts_reassigned.connect
def transfer_reassigned_tasks(context: PushContext, reassignments: Sequence[Reassignment]) -> None:
    contact_ids_by_owner: dict[UUID, list[UUID]] = defaultdict(list)
    for reassignment in reassignments:
        contact_ids_by_owner[reassignment.former_owner_id].append(reassignment.contact_id)
    for former_owner_id, contact_ids in contact_ids_by_owner.items():
        is_reassigned = match_ids(Task.contact_id, contact_ids)
        _transfer_open_tasks(is_reassigned, former_owner_id, context.sync_version)


def _transfer_open_tasks(
    task_filter: sa.ColumnElement[bool], former_owner_id: UUID, sync_version: int
) -> None:
    task_ids = db.session.scalars(
        sa.update(Task.__table__)
        .where(
            task_filter,
            Task.owner_id == former_owner_id,
            ~Task.done,
            ~Task.deleted,
            Contact.id == Task.contact_id,
            Contact.owner_id != former_owner_id,
        )
        .values(owner_id=Contact.owner_id, sync_version=sync_version)
        .returning(Task.id)
    ).all()
    if task_ids:
        record_revocations(
            get_entities()["task"],
            sa.literal(former_owner_id),
            match_ids(Task.id, task_ids),
            sync_version,
        )
