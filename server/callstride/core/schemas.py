from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, EmailStr, Field
from pydantic.alias_generators import to_camel, to_snake

# PostgreSQL rejects NUL in text and jsonb values.
NO_NUL_PATTERN = r"^[^\x00]*$"
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)
MAX_LONG_TEXT_LENGTH = 32_000
MAX_SAFE_INTEGER = 2**53 - 1

_convert_to_column_name = cache(to_snake)


def _convert_to_utc(timestamp: datetime) -> datetime:
    # PostgreSQL rejects an offset of 16 hours or more.
    return timestamp.astimezone(UTC)


def _normalize_email(email: str) -> str:
    if not email.rpartition("@")[0].isascii():
        raise ValueError("the local part is not ASCII, which SMTP cannot carry without SMTPUTF8")
    return email.lower()


ShortText = Annotated[str, Field(max_length=255, pattern=NO_NUL_PATTERN)]
RequiredText = Annotated[str, Field(min_length=1, max_length=255, pattern=NO_NUL_PATTERN)]
LongText = Annotated[str, Field(max_length=MAX_LONG_TEXT_LENGTH, pattern=NO_NUL_PATTERN)]
Timestamp = Annotated[
    AwareDatetime, Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP), AfterValidator(_convert_to_utc)
]
NormalizedEmail = Annotated[EmailStr, Field(max_length=255), AfterValidator(_normalize_email)]
SafeInteger = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]


class ApiSchema(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        extra="forbid",
        allow_inf_nan=False,
    )

    def dump_column_values(self) -> dict[str, Any]:
        """Return the fields that were set, by column name. Nested objects keep camelCase keys."""
        values = self.model_dump(by_alias=True, include=self.model_fields_set)
        return {_convert_to_column_name(alias): value for alias, value in values.items()}


class SyncedRecord(ApiSchema):
    id: UUID
    updated_at: datetime
