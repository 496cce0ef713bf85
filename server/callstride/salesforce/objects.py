"""The fields of Lead and Contact that the connected user can access.

The rest of the package uses Lead's field names for both objects.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from callstride.salesforce.client import JsonObject
from callstride.salesforce.mapping import ADDRESS_FIELDS, SYNCED_FIELDS, RemoteFields
from callstride.salesforce.models import ObjectType

SYSTEM_FIELDS = (
    "Id",
    "IsDeleted",
    "MasterRecordId",
    "IsConverted",
    "ConvertedContactId",
    "LastModifiedDate",
    "SystemModstamp",
)
ACCOUNT_NAME = "Account.Name"
CONTACT_API_NAMES = {"Company": ACCOUNT_NAME} | {name: f"Mailing{name}" for name in ADDRESS_FIELDS}


@dataclass(frozen=True, slots=True)
class RemoteRecord:
    id: str
    object_type: ObjectType
    fields: RemoteFields
    modified_at: datetime
    # False for a deleted, merged or converted record.
    is_active: bool
    # The record that this one was merged or converted into.
    successor_id: str | None


class ObjectSchema:
    def __init__(self, object_type: ObjectType, described_fields: Sequence[JsonObject]) -> None:
        # Field-level security omits a field from describe, and querying it fails the whole query.
        descriptions = {field["name"]: field for field in described_fields}
        if "AccountId" in descriptions:
            descriptions[ACCOUNT_NAME] = {"updateable": False}
        aliases = CONTACT_API_NAMES if object_type == "Contact" else {}
        self.object_type: ObjectType = object_type
        self._api_names = {
            name: api_name
            for name in SYNCED_FIELDS
            if (api_name := aliases.get(name, name)) in descriptions
        }
        self.selected_fields = [
            *(name for name in SYSTEM_FIELDS if name in descriptions),
            *self._api_names.values(),
        ]
        self.writable_fields = {
            name
            for name, api_name in self._api_names.items()
            if descriptions[api_name]["updateable"]
        }

    def build_query(self, since: datetime | None) -> str:
        query = f"SELECT {', '.join(self.selected_fields)} FROM {self.object_type}"
        if since:
            query += f" WHERE SystemModstamp >= {since.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
        return f"{query} ORDER BY SystemModstamp"

    def parse_record(self, record: JsonObject) -> RemoteRecord:
        values = record | {ACCOUNT_NAME: (record.get("Account") or {}).get("Name")}
        return RemoteRecord(
            id=record["Id"],
            object_type=self.object_type,
            fields={name: _remove_nul(values[api]) for name, api in self._api_names.items()},
            modified_at=datetime.fromisoformat(record["LastModifiedDate"]),
            is_active=not (record["IsDeleted"] or record.get("IsConverted")),
            successor_id=record.get("ConvertedContactId") or record.get("MasterRecordId"),
        )

    def build_payload(self, salesforce_id: str | None, fields: RemoteFields) -> JsonObject:
        return {
            "attributes": {"type": self.object_type},
            **({"Id": salesforce_id} if salesforce_id else {}),
            **{self._api_names[name]: value for name, value in fields.items()},
        }


def get_object_type(salesforce_id: str) -> ObjectType:
    return "Lead" if salesforce_id.startswith("00Q") else "Contact"


def _remove_nul(value: Any) -> Any:
    # PostgreSQL rejects NUL in text and jsonb values.
    return value.replace("\0", "") if isinstance(value, str) else value
