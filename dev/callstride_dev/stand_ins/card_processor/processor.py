import json
import secrets
from collections.abc import Callable
from dataclasses import dataclass, field

from stripe import WebhookSignature

SECRET_KEY = "sk_test_stand_in"
WEBHOOK_SECRET = "whsec_stand_in"

JsonObject = dict[str, object]


def create_id(prefix: str) -> str:
    return f"{prefix}_{secrets.token_hex(8)}"


@dataclass(frozen=True)
class Webhook:
    body: str
    headers: dict[str, str]


@dataclass(kw_only=True)
class Session:
    id: str = field(default_factory=lambda: create_id("cs"))
    account_id: str
    idempotency_key: str
    description: str
    amount: int
    currency: str
    metadata: dict[str, str]
    charge_metadata: dict[str, str]
    success_url: str
    cancel_url: str
    status: str = "open"
    refunded_amount: int = 0

    def serialize_charge(self) -> JsonObject:
        return {
            "object": "charge",
            "id": f"ch_{self.id}",
            "amount": self.amount,
            "amount_refunded": self.refunded_amount,
            "currency": self.currency,
            "metadata": self.charge_metadata,
        }

    def serialize_session(self, *, is_expanded: bool = False) -> JsonObject:
        is_paid = self.status == "complete"
        intent = {
            "object": "payment_intent",
            "id": f"pi_{self.id}",
            "latest_charge": self.serialize_charge(),
        }
        return {
            "object": "checkout.session",
            "id": self.id,
            "amount_total": self.amount,
            "currency": self.currency,
            "metadata": self.metadata,
            "status": self.status,
            "payment_status": "paid" if is_paid else "unpaid",
            "payment_intent": (intent if is_expanded else intent["id"]) if is_paid else None,
        }


@dataclass
class Processor:
    """In-memory state. After a restart, every account is active and every session has expired."""

    send_webhook: Callable[[Webhook], None]
    sessions: dict[str, Session] = field(default_factory=dict)
    pending_account_ids: set[str] = field(default_factory=set)
    is_unavailable: bool = False

    def activate_account(self, account_id: str) -> None:
        self.pending_account_ids.discard(account_id)
        self.emit_event("account.updated", account_id, {"object": "account", "id": account_id})

    def pay_session(self, session: Session) -> None:
        session.status = "complete"
        self.emit_event(
            "checkout.session.completed", session.account_id, session.serialize_session()
        )

    def refund_session(self, session: Session, amount: int) -> None:
        session.refunded_amount = min(session.refunded_amount + amount, session.amount)
        self.emit_event("charge.refunded", session.account_id, session.serialize_charge())

    def emit_event(self, event_type: str, account_id: str, event_object: JsonObject) -> None:
        event = {
            "object": "event",
            "id": create_id("evt"),
            "type": event_type,
            "account": account_id,
            "data": {"object": event_object},
        }
        body = json.dumps(event)
        signature = WebhookSignature.generate_signature_header(body, WEBHOOK_SECRET)
        self.send_webhook(Webhook(body, {"Stripe-Signature": signature}))
