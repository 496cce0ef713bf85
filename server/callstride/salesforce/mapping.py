"""Converts between a contact's columns and a Salesforce record's fields."""

import re
from collections.abc import Collection, Sequence
from typing import Any

from callstride.contacts.phone_numbers import build_stored_phones
from callstride.core.bulk import RowValues

RemoteFields = dict[str, Any]

PHONE_FIELDS = ("Phone", "MobilePhone", "HomePhone", "OtherPhone")
ADDRESS_FIELDS = ("Street", "City", "State", "PostalCode", "Country")
TEXT_FIELDS_BY_COLUMN = {
    "first_name": "FirstName",
    "last_name": "LastName",
    "email": "Email",
    "company": "Company",
    "notes": "Description",
    "city": "City",
}
SYNCED_COLUMNS = (*TEXT_FIELDS_BY_COLUMN, "address", "phones", "dnc")
SYNCED_FIELDS = (*TEXT_FIELDS_BY_COLUMN.values(), *PHONE_FIELDS, *ADDRESS_FIELDS, "DoNotCall")
# Fill the required fields that a contact has no value for.
PLACEHOLDERS = dict.fromkeys(("LastName", "Company"), "[not provided]")


def convert_to_contact_values(fields: RemoteFields, country: str) -> RowValues:
    return {
        "first_name": _get_text(fields, "FirstName"),
        "last_name": _get_text(fields, "LastName"),
        "email": _get_text(fields, "Email") or None,
        "company": _get_text(fields, "Company") or None,
        "notes": _get_text(fields, "Description"),
        "city": _get_text(fields, "City") or None,
        "address": _join_address(fields) or None,
        "phones": build_stored_phones(filter(None, map(fields.get, PHONE_FIELDS)), country),
        "dnc": bool(fields.get("DoNotCall")),
    }


def build_field_changes(
    values: RowValues, fields: RemoteFields, writable_fields: Collection[str], country: str
) -> RemoteFields:
    """Return the writes that apply the changed contact `values` to a record with `fields`."""
    changes: RemoteFields = {
        name: _normalize_text(name, values[column]) or PLACEHOLDERS.get(name)
        for column, name in TEXT_FIELDS_BY_COLUMN.items()
        if column in values
    }
    if "address" in values:
        changes |= _split_address(values["address"] or "", fields | changes)
    if "phones" in values:
        phone_fields = {name: fields.get(name) for name in PHONE_FIELDS if name in writable_fields}
        changes |= assign_phones(values["phones"], phone_fields, country)[0]
    if values.get("dnc"):
        changes["DoNotCall"] = True
    return {
        name: value
        for name, value in changes.items()
        if name in writable_fields and value != fields.get(name)
    }


def assign_phones(
    phones: Sequence[str], fields: RemoteFields, country: str
) -> tuple[RemoteFields, list[str]]:
    """Distribute `phones` over the phone fields in `fields`, and also return those left over.

    A number that is already present keeps its field and its spelling.
    """
    assigned_fields: RemoteFields = {}
    remaining_phones = list(phones)
    field_names = [name for name in PHONE_FIELDS if name in fields]
    for name in field_names:
        stored_phones = build_stored_phones([fields[name] or ""], country)
        if stored_phones and stored_phones[0] in phones:
            assigned_fields[name] = fields[name]
            remaining_phones = [phone for phone in remaining_phones if phone != stored_phones[0]]
    for name in field_names:
        if name not in assigned_fields:
            assigned_fields[name] = remaining_phones.pop(0) if remaining_phones else None
    return assigned_fields, remaining_phones


def _get_text(fields: RemoteFields, name: str) -> str:
    text = _normalize_text(name, fields.get(name))
    return "" if text == PLACEHOLDERS.get(name) else text


def _normalize_text(field_name: str, value: str | None) -> str:
    """Apply the changes that Salesforce makes on saving, which must not count as edits."""
    text = (value or "").replace("\r\n", "\n").strip()
    return text.lower() if field_name == "Email" else text


def _join_address(fields: RemoteFields) -> str:
    street, city, state, postal_code, country = (_get_text(fields, name) for name in ADDRESS_FIELDS)
    area = [f"{state} {postal_code}".strip(), country]
    # The city has its own column, so the line needs it only between a street and a wider area.
    return ", ".join(filter(None, [*street.splitlines(), city if any(area) else "", *area]))


def _split_address(address: str, fields: RemoteFields) -> RemoteFields:
    """Retain the structured fields that `address` still ends with. The rest becomes the street."""
    changes: RemoteFields = {}
    for name in ("Country", "PostalCode", "State", "City"):
        part = _get_text(fields, name)
        address, match_count = re.subn(rf"(?:^|[, ]+){re.escape(part)}$", "", address)
        if not match_count and name != "City":
            changes[name] = None
    return changes | {"Street": address or None}
