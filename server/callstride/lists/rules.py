from collections.abc import Sequence
from http import HTTPStatus

import sqlalchemy as sa

from callstride.core.bulk import match_ids
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.lists.models import ListMembership
from callstride.sync.entity import Change, PushRules


class ContactListRules(PushRules):
    def prepare_change(self, change: Change) -> None:
        kind = change.current["kind"]
        if (kind == "dynamic") != (change.current["criteria"] is not None):
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "invalid_input",
                f"criteria is required for kind=dynamic and refused otherwise; got kind={kind}",
            )

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        """Delete the memberships of deleted lists, including those that the writer cannot see."""
        list_ids = [change.current["id"] for change in changes if change.current["deleted"]]
        if not list_ids:
            return
        db.session.execute(
            sa.update(ListMembership.__table__)
            .where(match_ids(ListMembership.list_id, list_ids), ~ListMembership.deleted)
            .values(deleted=True, sync_version=self.context.sync_version)
        )
