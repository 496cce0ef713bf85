from datetime import date
from uuid import UUID

from pydantic import Field

from callstride.core.schemas import ApiSchema


class FinanceBucket(ApiSchema):
    """One day, week, month or year of the period, depending on the period's length."""

    start_date: date
    end_date: date
    invoiced_minor: int = 0
    paid_minor: int = 0
    outstanding_minor: int = 0
    invoice_count: int = 0


class OverdueInvoice(ApiSchema):
    id: UUID
    number: str
    contact_id: UUID
    customer_name: str
    due_at: date
    balance_minor: int
    payment_link_url: str


class FinanceReport(ApiSchema):
    invoiced_minor: int = Field(description="Invoices issued in the period, except void ones")
    invoice_count: int
    paid_minor: int = Field(description="Payments in the period, net of reversals and refunds")
    outstanding_minor: int = Field(description="The current balance of the period's invoices")
    buckets: list[FinanceBucket]
    overdue_minor: int = Field(description="The balance of overdue invoices of any period")
    overdue_count: int
    overdue_invoices: list[OverdueInvoice] = Field(description="The 25 with the earliest due dates")
