"""Stripe Connect with direct charges, so each payment lands in the organization's own account."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import cast

import stripe

from callstride.card_payments.gateway import (
    Charge,
    CheckoutRequest,
    CheckoutSession,
    CheckoutState,
    ProcessorError,
    WebhookEvent,
)
from callstride.card_payments.stripe_amounts import (
    convert_from_stripe_amount,
    convert_to_stripe_amount,
)
from callstride.core.errors import ApiError
from callstride.core.money import DEFAULT_CURRENCY_DIGITS, get_currency_digits

REQUEST_TIMEOUT_SECONDS = 6

logger = logging.getLogger(__name__)


@contextmanager
def _convert_errors() -> Iterator[None]:
    try:
        yield
    except stripe.StripeError as error:
        message = f"Stripe raised {type(error).__name__} with code={error.code}"
        logger.warning("%s for request_id=%s", message, error.request_id)
        is_refusal = error.http_status in {HTTPStatus.BAD_REQUEST, HTTPStatus.FORBIDDEN}
        raise ProcessorError(
            "processor_refused" if is_refusal else "processor_unavailable", message
        ) from error


class StripeGateway:
    def __init__(self, secret_key: str, webhook_secret: str, api_url: str) -> None:
        self._webhook_secret = webhook_secret
        self._client = stripe.StripeClient(
            secret_key,
            base_addresses={"api": api_url},
            max_network_retries=1,
            http_client=stripe.RequestsClient(timeout=REQUEST_TIMEOUT_SECONDS),
        )

    def supports_currency(self, currency: str) -> bool:
        # Stripe requires a third decimal to be 0, so it could not charge an exact balance.
        return get_currency_digits(currency) <= DEFAULT_CURRENCY_DIGITS

    @_convert_errors()
    def create_account(self, *, name: str, email: str, country: str) -> str:
        account = self._client.v2.core.accounts.create(
            {
                "display_name": name,
                "contact_email": email,
                "dashboard": "full",
                "identity": {"country": country},
                "defaults": {
                    "responsibilities": {"fees_collector": "stripe", "losses_collector": "stripe"}
                },
                "configuration": {
                    "merchant": {"capabilities": {"card_payments": {"requested": True}}}
                },
            }
        )
        return account.id

    @_convert_errors()
    def create_onboarding_url(self, account_id: str, return_url: str) -> str:
        link = self._client.v2.core.account_links.create(
            {
                "account": account_id,
                "use_case": {
                    "type": "account_onboarding",
                    "account_onboarding": {"refresh_url": return_url, "return_url": return_url},
                },
            }
        )
        return link.url

    @_convert_errors()
    def can_accept_cards(self, account_id: str) -> bool:
        value = self._client.v2.core.accounts.retrieve(
            account_id, {"include": ["configuration.merchant"]}
        ).to_dict()
        for key in ("configuration", "merchant", "capabilities", "card_payments"):
            value = value.get(key) or {}
        return value.get("status") == "active"

    @_convert_errors()
    def create_checkout(self, account_id: str, request: CheckoutRequest) -> CheckoutSession:
        amount = convert_to_stripe_amount(request.amount_minor, request.currency)
        metadata = {"checkout_id": request.checkout_id}
        session = self._client.v1.checkout.sessions.create(
            {
                "mode": "payment",
                "allowed_payment_method_types": ["card"],
                "adaptive_pricing": {"enabled": False},
                "line_items": [
                    {
                        "quantity": 1,
                        "price_data": {
                            "currency": request.currency.lower(),
                            "unit_amount": amount,
                            "product_data": {"name": request.description},
                        },
                    }
                ],
                "metadata": metadata,
                # Stripe copies this metadata to the charge, which a refund event carries.
                "payment_intent_data": {"description": request.description, "metadata": metadata},
                "success_url": request.success_url,
                "cancel_url": request.cancel_url,
            },
            {"stripe_account": account_id, "idempotency_key": request.checkout_id},
        )
        return CheckoutSession(session.id, cast(str, session.url))

    @_convert_errors()
    def fetch_checkout(self, account_id: str, session_id: str) -> CheckoutState:
        session = self._client.v1.checkout.sessions.retrieve(
            session_id, {"expand": ["payment_intent.latest_charge"]}, {"stripe_account": account_id}
        )
        if session.payment_status != "paid":
            return CheckoutState("expired" if session.status == "expired" else "open")
        payment_intent = cast(stripe.PaymentIntent, session.payment_intent)
        charge = cast(stripe.Charge, payment_intent.latest_charge)
        amount_minor = convert_from_stripe_amount(charge.amount, charge.currency)
        refunded_minor = convert_from_stripe_amount(charge.amount_refunded, charge.currency)
        return CheckoutState("paid", Charge(payment_intent.id, amount_minor, refunded_minor))

    @_convert_errors()
    def expire_checkout(self, account_id: str, session_id: str) -> None:
        self._client.v1.checkout.sessions.expire(session_id, None, {"stripe_account": account_id})

    def parse_webhook(self, body: bytes, headers: dict[str, str]) -> WebhookEvent | None:
        signature = headers.get("Stripe-Signature", "")
        try:
            event = self._client.construct_event(body, signature, self._webhook_secret).to_dict()
        # The library raises TypeError for a signature that is not ASCII.
        except (stripe.SignatureVerificationError, TypeError, UnicodeDecodeError) as error:
            raise ApiError(
                HTTPStatus.BAD_REQUEST, "invalid_signature", "Stripe-Signature is not valid"
            ) from error
        account_id = event.get("account") or ""
        match event["type"]:
            case "checkout.session.completed" | "checkout.session.expired" | "charge.refunded":
                metadata = event["data"]["object"].get("metadata") or {}
                return WebhookEvent("checkout_changed", account_id, metadata.get("checkout_id"))
            case "account.updated":
                return WebhookEvent("account_changed", account_id, None)
            case "account.application.deauthorized":
                return WebhookEvent("account_disconnected", account_id, None)
            case _:
                return None
