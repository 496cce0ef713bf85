from collections.abc import Sequence

from callstride.messages.models import EmailMessage
from callstride.messages.queue import release_waiting_email, request_delivery, requeue_failed_email
from callstride.sync.entity import Change, PushRules


class EmailMessageRules(PushRules):
    def prepare_change(self, change: Change) -> None:
        change.current["next_attempt_at"] = self.context.now

    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        if changes:
            request_delivery(self.context.member.org_id)


class BulkSendRules(PushRules):
    def apply_side_effects(self, changes: Sequence[Change]) -> None:
        for change in changes:
            bulk_send = change.current
            if bulk_send["channel"] != "email":
                continue
            if bulk_send["status"] == "canceled":
                # Delivery skips each message when it is due.
                release_waiting_email(EmailMessage.bulk_send_id == bulk_send["id"])
            elif change.has_changed("retried_at"):
                requeue_failed_email(bulk_send["id"], self.context.sync_version)
            request_delivery(bulk_send["org_id"])
