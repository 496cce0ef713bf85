from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from callstride.core.schemas import ApiSchema, LongText, ShortText
from callstride.salesforce.models import Environment, ErrorCode


class SalesforceAuthorizationRequest(ApiSchema):
    environment: Environment


class SalesforceAuthorizationResponse(ApiSchema):
    url: str = Field(description="Salesforce's sign-in page, to be opened in a browser")


class SalesforceCallbackQuery(ApiSchema):
    # A refusal has `error` and `error_description` instead of `code`.
    model_config = ConfigDict(extra="ignore")

    state: ShortText = ""
    code: LongText = ""


class RecordError(ApiSchema):
    contact_id: UUID
    first_name: str
    last_name: str
    phones: list[str]
    error_code: str = Field(description="Salesforce's status code")
    error_message: str = Field(description="Salesforce's message, in its user's language")


class ConnectionStatus(ApiSchema):
    environment: Environment
    instance_host: str
    is_syncing: bool
    last_synced_at: datetime | None
    error_code: ErrorCode | None = Field(description="Why the latest sync did not finish")
    has_dnc_access: bool
    linked_count: int
    pulled_count: int = Field(description="Contacts that the last finished sync wrote")
    pushed_count: int = Field(description="Records that the last finished sync wrote")
    record_error_count: int
    record_errors: list[RecordError]


class SalesforceStatus(ApiSchema):
    is_configured: bool
    connection: ConnectionStatus | None
