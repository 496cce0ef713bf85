from callstride.contacts.entities import CONTACT_REFERENCE
from callstride.sync.entity import SyncedEntity
from callstride.tasks.models import Task
from callstride.tasks.rules import TaskRules
from callstride.tasks.schemas import TaskFields, TaskRecord

TASK = SyncedEntity(
    name="task",
    model=Task,
    record_schema=TaskRecord,
    fields_schema=TaskFields,
    rep_filter=lambda rep_id: Task.owner_id == rep_id,
    author_column="owner_id",
    references={"contact_id": CONTACT_REFERENCE},
    rules=TaskRules,
)

ENTITIES = [TASK]
