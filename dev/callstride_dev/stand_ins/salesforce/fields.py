"""The standard Lead and Contact fields that the stand-in knows, and their validation."""

import re
from typing import Any

Record = dict[str, Any]

KEY_PREFIXES = {"Lead": "00Q", "Contact": "003"}
ADDRESS_LENGTHS = {"Street": 255, "City": 40, "State": 80, "PostalCode": 20, "Country": 80}
PERSON_LENGTHS = {
    "FirstName": 40,
    "LastName": 80,
    "Email": 80,
    "Phone": 40,
    "MobilePhone": 40,
    "Description": 32_000,
    "DoNotCall": 0,
}
WRITABLE_LENGTHS = {
    "Lead": PERSON_LENGTHS | {"Company": 255} | ADDRESS_LENGTHS,
    "Contact": PERSON_LENGTHS
    | {"HomePhone": 40, "OtherPhone": 40}
    | {f"Mailing{name}": length for name, length in ADDRESS_LENGTHS.items()},
}
SYSTEM_FIELDS = ["Id", "IsDeleted", "MasterRecordId", "LastModifiedDate", "SystemModstamp"]
READ_ONLY_FIELDS = {
    "Lead": [*SYSTEM_FIELDS, "IsConverted", "ConvertedContactId"],
    "Contact": [*SYSTEM_FIELDS, "AccountId"],
}
REQUIRED_FIELDS = {"Lead": ["LastName", "Company"], "Contact": ["LastName"]}
EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+\.[^@\s]+")


class RuleError(Exception):
    """A refusal of one record, or of a whole request with `status`."""

    def __init__(
        self, code: str, message: str, fields: list[str] | None = None, status: int = 400
    ) -> None:
        super().__init__(message)
        self.code, self.fields, self.status = code, fields or [], status


def normalize_value(name: str, value: Any) -> Any:
    if not isinstance(value, str):
        return value
    return (value.lower() if name == "Email" else value).strip() or None


def validate_record(object_type: str, record: Record) -> None:
    if missing_fields := [name for name in REQUIRED_FIELDS[object_type] if not record.get(name)]:
        message = f"Required fields are missing: [{', '.join(missing_fields)}]"
        raise RuleError("REQUIRED_FIELD_MISSING", message, missing_fields)
    for name, max_length in WRITABLE_LENGTHS[object_type].items():
        value = record.get(name)
        if isinstance(value, str) and len(value) > max_length:
            label = re.sub(r"\B(?=[A-Z])", " ", name)
            message = f"{label}: data value too large: {value} (max length={max_length})"
            raise RuleError("STRING_TOO_LONG", message, [name])
    if (email := record.get("Email")) and not EMAIL_PATTERN.fullmatch(email):
        raise RuleError(
            "INVALID_EMAIL_ADDRESS", f"Email: invalid email address: {email}", ["Email"]
        )
