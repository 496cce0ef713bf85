from datetime import datetime
from uuid import UUID

from callstride.core.schemas import ApiSchema, NormalizedEmail, SyncedRecord, Timestamp
from callstride.core.translations import Language


class InvoiceEmailFields(ApiSchema):
    invoice_id: UUID
    contact_id: UUID
    recipient: NormalizedEmail
    language: Language
    media_id: UUID | None = None
    created_at: Timestamp


class InvoiceEmailRecord(SyncedRecord, InvoiceEmailFields):
    created_by: UUID
    sent_at: datetime | None
