from uuid import UUID

from callstride.core.schemas import (
    ApiSchema,
    LongText,
    RequiredText,
    ShortText,
    SyncedRecord,
    Timestamp,
)
from callstride.mail.models import DeliveryStatus
from callstride.messages.models import BulkSendStatus, Channel


class TemplateFields(ApiSchema):
    name: RequiredText
    channel: Channel
    subject: ShortText | None = None
    body: LongText
    media_id: UUID | None = None


class TemplateRecord(SyncedRecord, TemplateFields):
    created_by: UUID


class BulkSendFields(ApiSchema):
    channel: Channel
    list_name: ShortText
    template_name: ShortText
    status: BulkSendStatus = "active"
    retried_at: Timestamp | None = None
    created_at: Timestamp


class BulkSendRecord(SyncedRecord, BulkSendFields):
    created_by: UUID


class EmailEnvelope(ApiSchema):
    contact_id: UUID
    bulk_send_id: UUID | None = None
    # Validated at delivery, so that an invalid address becomes that recipient's status.
    recipient: RequiredText
    created_at: Timestamp


class EmailMessageFields(EmailEnvelope):
    activity_id: UUID | None = None
    subject: LongText
    body: LongText
    media_id: UUID | None = None


class EmailMessageRecord(SyncedRecord, EmailEnvelope):
    """Omits the content, which a phone would otherwise download with every status change."""

    sender_id: UUID
    status: DeliveryStatus
    reason: str | None


class EmailOptOutFields(ApiSchema):
    email: RequiredText


class EmailOptOutRecord(SyncedRecord, EmailOptOutFields):
    pass


class EmailQuota(ApiSchema):
    daily_limit: int
    remaining_count: int
