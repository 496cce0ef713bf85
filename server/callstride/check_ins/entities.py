import sqlalchemy as sa

from callstride.activities.entities import SYNC_WINDOW
from callstride.check_ins.models import CheckIn
from callstride.check_ins.rules import CheckInRules
from callstride.check_ins.schemas import CheckInFields, CheckInRecord
from callstride.contacts.entities import CONTACT_REFERENCE
from callstride.sync.entity import SyncedEntity

CHECK_IN = SyncedEntity(
    name="checkIn",
    model=CheckIn,
    record_schema=CheckInRecord,
    fields_schema=CheckInFields,
    rep_filter=lambda rep_id: CheckIn.rep_id == rep_id,
    pull_filter=CheckIn.at > sa.func.now() - SYNC_WINDOW,
    author_column="rep_id",
    references={"contact_id": CONTACT_REFERENCE},
    update_permission="nobody",
    delete_permission="nobody",
    rules=CheckInRules,
)

ENTITIES = [CHECK_IN]
