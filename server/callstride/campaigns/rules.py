from http import HTTPStatus

from callstride.core.bulk import RowValues
from callstride.core.errors import ApiError
from callstride.sync.entity import Change, PushRules


class CampaignRules(PushRules):
    """Keeps `status`, `queue` and `cursor` consistent when several devices edit them offline."""

    def prepare_change(self, change: Change) -> None:
        row = change.current
        if change.previous and change.previous["status"] != "draft":
            _retain_progress(change.previous, row)
        row["queue"] = list(dict.fromkeys(row["queue"]))
        row["cursor"] = min(row["cursor"], len(row["queue"]))
        if row["status"] == "draft":
            return
        if row["cursor"] == len(row["queue"]):
            row["status"] = "completed"
        elif row["status"] == "completed":
            row["status"] = "active"


def _retain_progress(previous: RowValues, row: RowValues) -> None:
    """Prevent an outdated device from queueing a contact that is already behind the cursor."""
    if row["status"] == "draft":
        raise ApiError(
            HTTPStatus.CONFLICT,
            "campaign_started",
            f"campaign_id={row['id']} cannot change from status={previous['status']} to draft",
        )
    row["queue"] = [*previous["queue"][: previous["cursor"]], *row["queue"]]
    row["cursor"] = max(previous["cursor"], row["cursor"])
