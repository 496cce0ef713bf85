from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

import sqlalchemy as sa

from callstride.core.bulk import match_ids
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.invoice_emails.models import InvoiceEmail
from callstride.invoice_emails.service import send_ready_emails
from callstride.sync.entity import Change, Op, PushContext, PushRules

# Invoices ignore opt-outs, so a limit keeps them from serving as bulk mail.
MAX_DAILY_EMAILS_PER_MEMBER = 200


class InvoiceEmailRules(PushRules):
    def __init__(self, context: PushContext, ops: Sequence[Op]) -> None:
        super().__init__(context, ops)
        self._daily_email_count = db.session.execute(
            sa.select(sa.func.count()).where(
                InvoiceEmail.created_by == context.member.id,
                InvoiceEmail.created_at > context.now - timedelta(days=1),
            )
        ).scalar_one()

    def prepare_change(self, change: Change) -> None:
        if change.previous is not None:
            return
        if self._daily_email_count >= MAX_DAILY_EMAILS_PER_MEMBER:
            raise ApiError(
                HTTPStatus.CONFLICT,
                "invoice_email_limit",
                f"MAX_DAILY_EMAILS_PER_MEMBER={MAX_DAILY_EMAILS_PER_MEMBER} was reached",
            )
        self._daily_email_count += 1
        change.current["created_at"] = self.context.now

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        is_changed = match_ids(InvoiceEmail.id, (change.current["id"] for change in changes))
        send_ready_emails(is_changed, self.context.sync_version)
