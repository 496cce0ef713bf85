from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from callstride.contacts.models import Outcome, Stage
from callstride.core.schemas import ApiSchema, RequiredText, SyncedRecord, Timestamp
from callstride.lists.models import ListKind

MAX_CRITERION_VALUES = 100


class ListCriteria(ApiSchema):
    """A contact must match one value of each non-empty field. The phone evaluates this."""

    stages: list[Stage] = Field(max_length=MAX_CRITERION_VALUES)
    tags: list[RequiredText] = Field(max_length=MAX_CRITERION_VALUES)
    cities: list[RequiredText] = Field(max_length=MAX_CRITERION_VALUES)
    outcomes: list[Outcome | Literal["not_called"]] = Field(max_length=MAX_CRITERION_VALUES)
    owner_ids: list[UUID] = Field(max_length=MAX_CRITERION_VALUES)
    created_after: date | None


class ContactListFields(ApiSchema):
    name: RequiredText
    kind: ListKind
    criteria: ListCriteria | None = None
    created_at: Timestamp


class ContactListRecord(SyncedRecord, ContactListFields):
    created_by: UUID


class ListMembershipFields(ApiSchema):
    list_id: UUID
    contact_id: UUID


class ListMembershipRecord(SyncedRecord, ListMembershipFields):
    pass
