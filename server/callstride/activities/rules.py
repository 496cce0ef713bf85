from collections.abc import Sequence

import sqlalchemy as sa

from callstride.activities.models import Activity
from callstride.contacts.models import Contact
from callstride.core.bulk import match_ids
from callstride.core.database import db
from callstride.sync.entity import Change, PushRules


class ActivityRules(PushRules):
    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        """Derive `last_outcome` and `last_called_at` of each called contact."""
        contact_ids = {
            change.current["contact_id"]
            for change in changes
            if change.current["type"] == "call" and change.current["contact_id"]
        }
        if not contact_ids:
            return
        latest_call = (
            sa.select(Activity)
            .where(Activity.contact_id == Contact.id, Activity.outcome.is_not(None))
            .order_by(Activity.at.desc(), Activity.updated_at.desc())
            .limit(1)
        )
        db.session.execute(
            sa.update(Contact.__table__)
            .where(match_ids(Contact.id, contact_ids))
            .values(
                last_outcome=latest_call.with_only_columns(Activity.outcome).scalar_subquery(),
                last_called_at=latest_call.with_only_columns(Activity.at).scalar_subquery(),
                sync_version=self.context.sync_version,
            )
        )
