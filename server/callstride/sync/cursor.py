from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from callstride.core.errors import ApiError
from callstride.organizations.models import Member

MIN_ID = UUID(int=0)
MAX_ID = UUID(int=2**128 - 1)
# Sorts after every table name, so it marks a version as completely read.
END_OF_VERSION = "~"


@dataclass(frozen=True)
class Cursor:
    """The last row that a client has read, in (version, table_name, row_id) order."""

    epoch: str
    version: int = 0
    table_name: str = END_OF_VERSION
    row_id: UUID = MAX_ID

    def get_lower_bound_id(self, table_name: str) -> UUID:
        """Return the id above which rows of `table_name` at this cursor's version are unread."""
        if table_name == self.table_name:
            return self.row_id
        return MAX_ID if table_name < self.table_name else MIN_ID


def get_epoch(member: Member) -> str:
    return f"{member.organization.sync_epoch.hex}-{member.role}"


def require_current_epoch(member: Member, client_epoch: UUID | None) -> None:
    """Refuse a client that must first resend the ops that a database restore may have lost."""
    if client_epoch not in (None, member.organization.sync_epoch):
        raise ApiError(
            HTTPStatus.CONFLICT, "database_restored", f"epoch={client_epoch} precedes a restore"
        )


def encode_cursor(cursor: Cursor) -> str:
    return f"{cursor.epoch}.{cursor.version}.{cursor.table_name}.{cursor.row_id.hex}"


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        epoch, version, table_name, row_id = encoded_cursor.split(".")
        return Cursor(epoch, max(int(version), 0), table_name, UUID(row_id))
    except ValueError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", "since is not a valid cursor"
        ) from error
