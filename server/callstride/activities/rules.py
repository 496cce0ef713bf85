from collections.abc import Sequence

import sqlalchemy as sa

from callstride.activities.models import Activity
from callstride.contacts.models import Contact
from callstride.core.bulk import IdArray
from callstride.core.database import db
from callstride.sync.entity import Change, PushRules

LATEST_CALL = (
    sa.select(Activity)
    .where(Activity.contact_id == Contact.id, Activity.outcome.is_not(None))
    .order_by(Activity.at.desc(), Activity.updated_at.desc())
    .limit(1)
)
UPDATE_LAST_CALL = (
    sa.update(Contact.__table__)
    .where(Contact.id == sa.any_(sa.bindparam("contact_ids", type_=IdArray())))
    .values(
        last_outcome=LATEST_CALL.with_only_columns(Activity.outcome).scalar_subquery(),
        last_called_at=LATEST_CALL.with_only_columns(Activity.at).scalar_subquery(),
        sync_version=sa.bindparam("version"),
    )
)


class ActivityRules(PushRules):
    def prepare_change(self, change: Change) -> None:
        # A call dated in the future would remain the contact's latest one until that time.
        change.current["at"] = min(change.current["at"], self.context.now)

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        """Derive `last_outcome` and `last_called_at` of each called contact."""
        contact_ids = {
            change.current["contact_id"]
            for change in changes
            if change.current["type"] == "call" and change.current["contact_id"]
        }
        if contact_ids:
            parameters = {"contact_ids": list(contact_ids), "version": self.context.sync_version}
            db.session.execute(UPDATE_LAST_CALL, parameters)
