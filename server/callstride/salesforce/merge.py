"""Decides which of a record's edits apply to its contact: the latest edit wins, per field."""

from callstride.core.bulk import RowValues
from callstride.core.clock import convert_to_epoch_ms
from callstride.core.schemas import MAX_LONG_TEXT_LENGTH
from callstride.salesforce.mapping import assign_phones, convert_to_contact_values
from callstride.salesforce.models import SalesforceLink
from callstride.salesforce.objects import RemoteRecord


def merge_record(
    link: SalesforceLink, record: RemoteRecord, contact: RowValues, country: str
) -> RowValues:
    """Advance the snapshots of `link` to `record`, and return the values to write to `contact`."""
    # A field that has become hidden keeps its last value, so that it does not read as cleared.
    remote_fields = link.remote_fields | record.fields
    previous_values = convert_to_contact_values(link.remote_fields, country)
    edits = {
        column: value
        for column, value in convert_to_contact_values(remote_fields, country).items()
        if value != previous_values[column]
        and _is_winning_edit(column, value, link, record, contact)
    }
    values = edits | _retain_local_values(edits, link, record, contact, country)
    link.remote_fields = remote_fields
    link.local_values = link.local_values | edits
    link.contact_version = 0
    link.is_new_match = link.is_detached = False
    return values


def _is_winning_edit(
    column: str, value: object, link: SalesforceLink, record: RemoteRecord, contact: RowValues
) -> bool:
    if column == "dnc" or (link.is_new_match and (not value or column in ("phones", "notes"))):
        return bool(value)
    has_local_edit = contact[column] != link.local_values[column]
    local_edit_ms: int = contact["field_updated_at"].get(column, 0)
    return not has_local_edit or local_edit_ms <= convert_to_epoch_ms(record.modified_at)


def _retain_local_values(
    edits: RowValues, link: SalesforceLink, record: RemoteRecord, contact: RowValues, country: str
) -> RowValues:
    """Add the numbers and notes that the record never had, since its edit did not remove them."""
    values: RowValues = {}
    if "phones" in edits:
        previous_fields = dict.fromkeys(record.fields) | link.remote_fields
        known_fields = {} if link.is_new_match else previous_fields
        _, unsent_phones = assign_phones(contact["phones"], known_fields, country)
        values["phones"] = list(dict.fromkeys([*edits["phones"], *unsent_phones]))
    if link.is_new_match and "notes" in edits and contact["notes"] not in edits["notes"]:
        new_notes = "" if edits["notes"] in contact["notes"] else f"\n\n{edits['notes']}"
        values["notes"] = (contact["notes"] + new_notes)[:MAX_LONG_TEXT_LENGTH]
    return values
