from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index
from callstride.core.translations import Language


class InvoiceEmail(SyncedModel):
    """A request to mail an invoice. It waits until the sender's phone has uploaded the PDF."""

    __tablename__ = "invoice_emails"
    __table_args__ = (build_sync_index(), sa.Index(None, "created_by", "created_at"))

    invoice_id: Mapped[UUID]
    contact_id: Mapped[UUID] = mapped_column(index=True)
    recipient: Mapped[str]
    language: Mapped[Language]
    media_id: Mapped[UUID | None] = mapped_column(index=True)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    # When the mail entered the outbox.
    sent_at: Mapped[datetime | None]
