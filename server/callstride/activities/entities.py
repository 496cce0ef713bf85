from datetime import timedelta

import sqlalchemy as sa

from callstride.activities.models import Activity
from callstride.activities.rules import ActivityRules
from callstride.activities.schemas import ActivityFields, ActivityRecord
from callstride.contacts.entities import CONTACT_REFERENCE, match_owned_contact
from callstride.sync.entity import SyncedEntity

SYNC_WINDOW = timedelta(days=90)

ACTIVITY = SyncedEntity(
    name="activity",
    model=Activity,
    record_schema=ActivityRecord,
    fields_schema=ActivityFields,
    rep_filter=lambda rep_id: (
        (Activity.rep_id == rep_id) | match_owned_contact(Activity.contact_id, rep_id)
    ),
    pull_filter=Activity.at > sa.func.now() - SYNC_WINDOW,
    author_column="rep_id",
    references={"contact_id": CONTACT_REFERENCE},
    update_permission="author",
    delete_permission="nobody",
    immutable_columns=("contact_id", "campaign_id", "type", "at"),
    rules=ActivityRules,
)

ENTITIES = [ACTIVITY]
