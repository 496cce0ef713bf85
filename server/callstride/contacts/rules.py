from collections.abc import Sequence
from http import HTTPStatus

from blinker import Signal

from callstride.contacts.assignment import Reassignment, record_reassignments
from callstride.contacts.duplicates import find_contact_ids_by_key, get_duplicate_keys
from callstride.contacts.phone_numbers import build_stored_phones, get_time_zones
from callstride.contacts.pins import reconcile_pin
from callstride.core.bulk import RowValues
from callstride.core.errors import ApiError
from callstride.sync.entity import Change, Op, PushContext, PushRules

# Receivers are called with (context, changes=...) inside the push transaction.
contacts_written = Signal()


class ContactRules(PushRules):
    def __init__(self, context: PushContext, ops: Sequence[Op]) -> None:
        super().__init__(context, ops)
        country = context.member.organization.country
        imported_keys: set[str] = set()
        for op in ops:
            if "phones" in op.values:
                op.values["phones"] = build_stored_phones(op.values["phones"], country)
            if op.values.get("import_id"):
                imported_keys |= _get_row_keys(op.values)
        self._contact_ids_by_key = (
            find_contact_ids_by_key(context.member.org_id, imported_keys) if imported_keys else None
        )

    def prepare_change(self, change: Change) -> None:
        reconcile_pin(change)
        self._reject_imported_duplicate(change)
        if change.has_changed("phones"):
            change.current["time_zones"] = get_time_zones(change.current["phones"])

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        reassignments = [
            Reassignment(
                change.current["id"], change.previous["owner_id"], change.current["owner_id"]
            )
            for change in changes
            if change.previous and change.has_changed("owner_id")
        ]
        if reassignments:
            record_reassignments(reassignments, self.context)
        contacts_written.send(self.context, changes=changes)

    def _reject_imported_duplicate(self, change: Change) -> None:
        """Check an imported row, and keep the key index current for the batch's later ops."""
        key_index = self._contact_ids_by_key
        if key_index is None:
            return
        contact_id = change.current["id"]
        keys = _get_row_keys(change.current)
        is_imported = change.previous is None and change.current["import_id"] is not None
        if is_imported and any(key_index.get(key) for key in keys):
            raise ApiError(
                HTTPStatus.CONFLICT,
                "duplicate_contact",
                f"contact_id={contact_id} shares a phone or email with an existing contact",
            )
        for key in _get_row_keys(change.previous or {}):
            key_index.get(key, set()).discard(contact_id)
        for key in keys:
            key_index.setdefault(key, set()).add(contact_id)


def _get_row_keys(values: RowValues) -> set[str]:
    if values.get("deleted"):
        return set()
    return get_duplicate_keys(values.get("phones", []), values.get("email"))
