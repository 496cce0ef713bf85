"""The interface of a card processor. Amounts are in ISO 4217 minor units."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Literal, Protocol

from callstride.core.errors import ApiError

CheckoutStatus = Literal["open", "paid", "expired"]
ProcessorErrorCode = Literal["processor_unavailable", "processor_refused"]


class ProcessorError(ApiError):
    def __init__(self, code: ProcessorErrorCode, message: str) -> None:
        super().__init__(HTTPStatus.FAILED_DEPENDENCY, code, message)


@dataclass(frozen=True, kw_only=True)
class CheckoutRequest:
    checkout_id: str
    description: str
    amount_minor: int
    currency: str
    success_url: str
    cancel_url: str


@dataclass(frozen=True)
class CheckoutSession:
    id: str
    url: str


@dataclass(frozen=True)
class Charge:
    id: str
    amount_minor: int
    refunded_minor: int


@dataclass(frozen=True)
class CheckoutState:
    status: CheckoutStatus
    charge: Charge | None = None


@dataclass(frozen=True)
class WebhookEvent:
    """Names what changed. The handler reads the current state from the processor."""

    kind: Literal["checkout_changed", "account_changed", "account_disconnected"]
    account_id: str
    checkout_id: str | None


class PaymentGateway(Protocol):
    """A method that calls the processor raises ProcessorError if the call fails."""

    def supports_currency(self, currency: str) -> bool: ...

    def create_account(self, *, name: str, email: str, country: str) -> str: ...

    def create_onboarding_url(self, account_id: str, return_url: str) -> str: ...

    def can_accept_cards(self, account_id: str) -> bool: ...

    def create_checkout(self, account_id: str, request: CheckoutRequest) -> CheckoutSession: ...

    def fetch_checkout(self, account_id: str, session_id: str) -> CheckoutState: ...

    def expire_checkout(self, account_id: str, session_id: str) -> None: ...

    def parse_webhook(self, body: bytes, headers: dict[str, str]) -> WebhookEvent | None:
        """Return None for an irrelevant event. Raise ApiError for an invalid signature."""
