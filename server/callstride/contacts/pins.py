"""Keeps a contact's map pin consistent with its address, whatever order the edits arrive in."""

from http import HTTPStatus

from callstride.core.errors import ApiError
from callstride.sync.entity import Change

ADDRESS_COLUMNS = ("address", "city")
PIN_COLUMNS = ("lat", "lng", "geocode_precision")


def reconcile_pin(change: Change) -> None:
    """Mark moved coordinates as exact, and clear a pin that predates an address change."""
    row = change.current
    if (row["lat"] is None) != (row["lng"] is None):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", "lat and lng must be set together"
        )
    previous_precision = change.previous["geocode_precision"] if change.previous else None
    has_moved = row["lat"] is not None and (change.has_changed("lat") or change.has_changed("lng"))
    # An op omits geocode_precision if the phone's copy was already exact.
    if has_moved and row["geocode_precision"] == previous_precision:
        row["geocode_precision"] = "exact"
    if change.previous is None or not any(map(change.has_changed, ADDRESS_COLUMNS)):
        return
    edit_times = row["field_updated_at"]
    address_time = max(edit_times.get(name, 0) for name in ADDRESS_COLUMNS)
    pin_time = max(edit_times.get(name, 0) for name in PIN_COLUMNS)
    if row["geocode_precision"] != "exact" or pin_time < address_time:
        row.update(dict.fromkeys(PIN_COLUMNS))
        row["field_updated_at"] = edit_times | dict.fromkeys(PIN_COLUMNS, address_time)
