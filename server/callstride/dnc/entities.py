from callstride.contacts.rules import contacts_written
from callstride.dnc.models import DncEntry
from callstride.dnc.schemas import DncEntryFields, DncEntryRecord
from callstride.dnc.service import record_opt_outs
from callstride.sync.entity import SyncedEntity

DNC_ENTRY = SyncedEntity(
    name="dncEntry",
    model=DncEntry,
    record_schema=DncEntryRecord,
    fields_schema=DncEntryFields,
    author_column="added_by",
    update_permission="nobody",
    delete_permission="author",
    is_exempt_from_read_only=True,
)

ENTITIES = [DNC_ENTRY]

contacts_written.connect(record_opt_outs)
