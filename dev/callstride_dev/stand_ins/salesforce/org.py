"""One Salesforce org's records and the rules for writing them."""

import secrets
from datetime import UTC, datetime

from callstride_dev.stand_ins.salesforce.fields import (
    ADDRESS_LENGTHS,
    KEY_PREFIXES,
    PERSON_LENGTHS,
    READ_ONLY_FIELDS,
    WRITABLE_LENGTHS,
    Record,
    RuleError,
    normalize_value,
    validate_record,
)


def generate_id(key_prefix: str) -> str:
    return (key_prefix + secrets.token_hex(8))[:18]


class Org:
    def __init__(self) -> None:
        self.id = generate_id("00D")
        self.records: dict[str, Record] = {}
        # Field-level security hides DoNotCall in a new org.
        self.hidden_fields = {"DoNotCall"}
        self.api_call_limit = 15_000
        self.api_call_count = 0
        # The count of records that API calls have tried to write.
        self.api_write_count = 0
        self.page_size = 2000
        self.query_results: dict[str, list[Record]] = {}

    def describe_fields(self, object_type: str) -> list[Record]:
        if object_type not in KEY_PREFIXES:
            raise RuleError("NOT_FOUND", "The requested resource does not exist", status=404)
        lengths = WRITABLE_LENGTHS[object_type]
        return [
            {
                "name": name,
                "length": lengths.get(name, 0),
                "createable": name in lengths,
                "updateable": name in lengths,
            }
            for name in [*READ_ONLY_FIELDS[object_type], *lengths]
            if name not in self.hidden_fields
        ]

    def create_record(self, object_type: str, **fields: object) -> Record:
        record_id = generate_id(KEY_PREFIXES[object_type])
        flags = {"IsDeleted": False, "IsConverted": False, "DoNotCall": False}
        record: Record = {"type": object_type, "Id": record_id, **flags}
        self._write_fields(record, fields)
        self.records[record_id] = record
        return record

    def update_record(self, record_id: str, **fields: object) -> Record:
        record = self.records.get(record_id)
        if record is None:
            raise RuleError("INVALID_CROSS_REFERENCE_KEY", "invalid cross reference id")
        if record["IsDeleted"]:
            raise RuleError("ENTITY_IS_DELETED", "entity is deleted")
        if record["IsConverted"]:
            raise RuleError("CANNOT_UPDATE_CONVERTED_LEAD", "cannot reference converted lead")
        self._write_fields(record, fields)
        return record

    def delete_record(self, record_id: str, master_record_id: str | None = None) -> None:
        self.update_record(record_id, IsDeleted=True, MasterRecordId=master_record_id)

    def convert_lead(self, lead_id: str, contact_id: str | None = None) -> Record:
        """Convert into a new Contact, or fill the empty fields of the one with `contact_id`."""
        lead = self.records[lead_id]
        fields = {name: lead.get(name) for name in PERSON_LENGTHS}
        fields |= {f"Mailing{name}": lead.get(name) for name in ADDRESS_LENGTHS}
        fields |= {"AccountId": generate_id("001"), "Account": {"Name": lead["Company"]}}
        if contact_id:
            filled_fields = {
                name: value for name, value in self.records[contact_id].items() if value
            }
            contact = self.update_record(contact_id, **(fields | filled_fields))
        else:
            contact = self.create_record("Contact", **fields)
        self.update_record(lead_id, IsConverted=True, ConvertedContactId=contact["Id"])
        return contact

    def _write_fields(self, record: Record, fields: Record) -> None:
        values = {name: normalize_value(name, value) for name, value in fields.items()}
        validate_record(record["type"], record | values)
        # Salesforce's timestamps have a resolution of one second.
        timestamp = f"{datetime.now(UTC):%Y-%m-%dT%H:%M:%S}.000+0000"
        record.update(values, LastModifiedDate=timestamp, SystemModstamp=timestamp)
