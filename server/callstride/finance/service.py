from zoneinfo import ZoneInfo

import sqlalchemy as sa

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.finance.buckets import build_bucket_index, build_buckets
from callstride.finance.schemas import FinanceBucket, FinanceReport
from callstride.invoices.entities import INVOICE, PAYMENT
from callstride.invoices.models import UNPAID_STATUSES, Invoice, Payment
from callstride.organizations.models import Member
from callstride.reports.periods import PeriodQuery
from callstride.sync.visibility import build_visibility_filter

MAX_OVERDUE_ROWS = 25

IS_UNPAID = Invoice.status.in_(UNPAID_STATUSES)
BALANCE_SUM = sa.func.coalesce(
    sa.func.sum(Invoice.total_minor - Invoice.paid_minor).filter(IS_UNPAID), 0
)


def build_finance_report(member: Member, period: PeriodQuery) -> FinanceReport:
    buckets = build_buckets(period)
    _add_invoice_sums(buckets, member, period)
    _add_payment_sums(buckets, member, period)
    today = get_current_time().astimezone(ZoneInfo(member.organization.time_zone)).date()
    is_overdue = build_visibility_filter(INVOICE, member) & IS_UNPAID & (Invoice.due_at < today)
    overdue_minor, overdue_count = db.session.execute(
        sa.select(BALANCE_SUM, sa.func.count()).where(is_overdue)
    ).one()
    overdue_invoices = db.session.scalars(
        sa.select(Invoice)
        .where(is_overdue)
        .order_by(Invoice.due_at, Invoice.sequence_number)
        .limit(MAX_OVERDUE_ROWS)
    ).all()
    return FinanceReport(
        invoiced_minor=sum(bucket.invoiced_minor for bucket in buckets),
        invoice_count=sum(bucket.invoice_count for bucket in buckets),
        paid_minor=sum(bucket.paid_minor for bucket in buckets),
        outstanding_minor=sum(bucket.outstanding_minor for bucket in buckets),
        buckets=buckets,
        overdue_minor=overdue_minor,
        overdue_count=overdue_count,
        overdue_invoices=overdue_invoices,
    )


def _add_invoice_sums(buckets: list[FinanceBucket], member: Member, period: PeriodQuery) -> None:
    time_zone = member.organization.time_zone
    bucket_index = build_bucket_index(Invoice.issued_at, buckets, time_zone)
    query = (
        sa.select(bucket_index, sa.func.sum(Invoice.total_minor), BALANCE_SUM, sa.func.count())
        .where(
            build_visibility_filter(INVOICE, member),
            period.build_time_filter(Invoice.issued_at, time_zone),
            Invoice.status != "void",
        )
        .group_by(bucket_index)
    )
    for index, invoiced_minor, outstanding_minor, invoice_count in db.session.execute(query):
        buckets[index].invoiced_minor = int(invoiced_minor)
        buckets[index].outstanding_minor = int(outstanding_minor)
        buckets[index].invoice_count = invoice_count


def _add_payment_sums(buckets: list[FinanceBucket], member: Member, period: PeriodQuery) -> None:
    time_zone = member.organization.time_zone
    bucket_index = build_bucket_index(Payment.at, buckets, time_zone)
    query = (
        sa.select(bucket_index, sa.func.sum(Payment.amount_minor))
        .where(
            build_visibility_filter(PAYMENT, member),
            period.build_time_filter(Payment.at, time_zone),
        )
        .group_by(bucket_index)
    )
    for index, paid_minor in db.session.execute(query):
        buckets[index].paid_minor = int(paid_minor)
