"""Request and response bodies, derived from the entity declarations."""

import operator
from functools import reduce
from types import GenericAlias
from typing import TYPE_CHECKING, Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, SkipValidation, create_model

from callstride.core.schemas import ApiSchema, ShortText, Timestamp
from callstride.sync.entity import SyncedEntity, get_entities

MAX_BATCH_SIZE = 1000
MAX_PAGE_SIZE = 5000


class OpBody(ApiSchema):
    id: UUID
    entity: str
    record_id: UUID
    op: Literal["upsert", "delete"]
    payload: ApiSchema
    updated_at: Timestamp


def _omit_default(field_schema: dict[str, Any]) -> None:
    """A field that a payload omits keeps its value, so the OpenAPI file states no default."""
    del field_schema["default"]


def _build_op_schema(entity: SyncedEntity) -> type[OpBody]:
    optional_fields: dict[str, Any] = {
        name: (field.rebuild_annotation(), Field(default=None, json_schema_extra=_omit_default))
        for name, field in entity.fields_schema.model_fields.items()
    }
    model_name = entity.model.__name__
    op_fields: dict[str, Any] = {
        "entity": Literal[entity.name],
        "payload": create_model(f"{model_name}Payload", __base__=ApiSchema, **optional_fields),
    }
    return create_model(f"{model_name}Op", __base__=OpBody, **op_fields)


def _build_records_schema() -> type[ApiSchema]:
    fields: dict[str, Any] = {
        name: (GenericAlias(list, entity.record_schema), Field(default_factory=list))
        for name, entity in get_entities().items()
    }
    return create_model("Records", __base__=ApiSchema, **fields)


# mypy cannot evaluate types built at run time, so it checks against their base classes.
if TYPE_CHECKING:
    EntityOpBody = OpBody
    Records = ApiSchema
else:
    EntityOpBody = Annotated[
        reduce(operator.or_, map(_build_op_schema, get_entities().values())),
        Field(discriminator="entity"),
    ]
    Records = _build_records_schema()


class SyncRequest(ApiSchema):
    epoch: UUID | None = Field(default=None, description="The epoch of the client's latest pull")


class PushRequest(SyncRequest):
    # Each op is validated separately, so that an invalid op does not reject its batch.
    ops: list[SkipValidation[EntityOpBody]] = Field(max_length=MAX_BATCH_SIZE)


class OpResult(ApiSchema):
    status: int = Field(description="200, or a 4xx status for a rejected op")
    code: str = Field(description="applied, superseded, already_applied, or an error code")
    message: str | None = None
    record: dict[str, Any] | None = Field(
        default=None, description="The current record, if visible and the op was not fully applied"
    )


class PushResponse(ApiSchema):
    results: list[OpResult] = Field(description="One result per op, in request order")


class PullQuery(SyncRequest):
    since: ShortText = ""
    limit: int = Field(default=2000, ge=1, le=MAX_PAGE_SIZE)


class PullResponse(ApiSchema):
    records: Records
    removed_ids: dict[str, list[UUID]]
    cursor: str
    epoch: UUID = Field(description="Changes when the database is restored from a backup")
    has_more: bool
    is_reset: bool = Field(description="True on the first page of a full download")
    total_count: int | None = Field(description="The size of a full download, on its first page")
    server_time: Timestamp
