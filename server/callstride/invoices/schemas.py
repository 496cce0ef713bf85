from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from callstride.core.money import MAX_AMOUNT_MINOR, AmountMinor, Quantity, TaxRatePct
from callstride.core.schemas import (
    NO_NUL_PATTERN,
    ApiSchema,
    RequiredText,
    ShortText,
    SyncedRecord,
    Timestamp,
)
from callstride.invoices.models import InvoiceStatus, PaymentMethod

MAX_LINE_COUNT = 200

NoteText = Annotated[str, Field(max_length=2000, pattern=NO_NUL_PATTERN)]


class InvoiceLine(ApiSchema):
    item_id: UUID | None = None
    description: RequiredText
    qty: Quantity
    unit_price_minor: AmountMinor


class InvoiceFields(ApiSchema):
    contact_id: UUID
    lines: list[InvoiceLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    discount_minor: AmountMinor = 0
    tax_rate_pct: TaxRatePct = 0
    due_at: date
    note: NoteText = ""
    created_at: Timestamp
    issued_at: Timestamp | None = Field(default=None, description="Setting it ends the draft")
    voided_at: Timestamp | None = None


class InvoiceRecord(SyncedRecord, InvoiceFields):
    created_by: UUID
    number: str | None
    customer_name: str | None
    customer_address: str | None
    subtotal_minor: int
    tax_minor: int
    total_minor: int
    paid_minor: int
    status: InvoiceStatus
    payment_link_url: str | None


class PaymentBase(ApiSchema):
    invoice_id: UUID
    amount_minor: int = Field(ge=-MAX_AMOUNT_MINOR, le=MAX_AMOUNT_MINOR)
    reference: ShortText = ""
    at: Timestamp
    reversed_payment_id: UUID | None = None


class PaymentFields(PaymentBase):
    method: Literal["cash", "check"]


class PaymentRecord(SyncedRecord, PaymentBase):
    method: PaymentMethod
    rep_id: UUID
    external_id: str | None
