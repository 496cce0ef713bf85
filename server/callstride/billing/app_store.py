"""Client of the App Store Server API."""

from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated, Any

import jwt
import requests
from pydantic import BeforeValidator

from callstride.billing.models import SubscriptionStatus
from callstride.billing.schemas import PurchaseId
from callstride.billing.stores import (
    STORE_TIMEOUT_SECONDS,
    InvalidPurchaseError,
    StoreSchema,
    StoreSubscription,
    convert_store_errors,
)
from callstride.core.clock import get_current_time
from callstride.core.config import get_settings

TOKEN_ALGORITHM = "ES256"
TOKEN_LIFETIME = timedelta(minutes=5)
# 1 is active, 3 is billing retry and 4 is grace period. The others are expired and revoked.
STATUS_BY_CODE: dict[int, SubscriptionStatus] = {1: "active", 3: "past_due", 4: "active"}


def _decode_jws(signed_data: str) -> dict[str, Any]:
    # No signature check: an API response arrives over TLS, and a notification supplies only an id.
    try:
        return jwt.decode(signed_data, options={"verify_signature": False})
    except jwt.InvalidTokenError as error:
        raise ValueError("signed_data is not a JWS") from error


class Transaction(StoreSchema):
    original_transaction_id: PurchaseId
    product_id: str
    expires_date: datetime
    in_app_ownership_type: str
    app_account_token: str = ""


class RenewalInfo(StoreSchema):
    auto_renew_status: bool


SignedTransaction = Annotated[Transaction, BeforeValidator(_decode_jws)]


class LastTransaction(StoreSchema):
    status: int
    signed_transaction_info: SignedTransaction
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(_decode_jws)]


class SubscriptionGroup(StoreSchema):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreSchema):
    data: list[SubscriptionGroup]


class NotificationData(StoreSchema):
    signed_transaction_info: SignedTransaction | None = None


class NotificationPayload(StoreSchema):
    data: NotificationData = NotificationData()


def parse_notified_purchase_id(signed_payload: str) -> str | None:
    """Return None for a notification without a transaction. Raise ValueError if malformed."""
    payload = NotificationPayload.model_validate(_decode_jws(signed_payload))
    transaction = payload.data.signed_transaction_info
    return transaction.original_transaction_id if transaction else None


def fetch_subscription(transaction_id: str) -> StoreSubscription:
    with convert_store_errors("app_store"):
        groups = _fetch_statuses(transaction_id).data
    for item in (item for group in groups for item in group.last_transactions):
        transaction = item.signed_transaction_info
        if transaction.in_app_ownership_type == "PURCHASED":
            return StoreSubscription(
                purchase_id=transaction.original_transaction_id,
                account_id=transaction.app_account_token,
                product_id=transaction.product_id,
                status=STATUS_BY_CODE.get(item.status, "canceled"),
                expires_at=transaction.expires_date,
                will_renew=item.signed_renewal_info.auto_renew_status,
            )
    raise InvalidPurchaseError("no subscription has inAppOwnershipType=PURCHASED")


def _fetch_statuses(transaction_id: str) -> StatusResponse:
    settings = get_settings()
    base_urls = [settings.app_store_api_url]
    if settings.accept_test_purchases:
        base_urls.append(settings.app_store_sandbox_api_url)
    for base_url in base_urls:
        response = requests.get(
            f"{base_url}/inApps/v1/subscriptions/{transaction_id}",
            headers={"Authorization": f"Bearer {_create_token()}"},
            timeout=STORE_TIMEOUT_SECONDS,
        )
        if response.status_code not in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            response.raise_for_status()
            return StatusResponse.model_validate(response.json())
    raise InvalidPurchaseError("transaction_id is unknown to the App Store")


def _create_token() -> str:
    settings = get_settings()
    if settings.app_store_private_key is None:
        raise InvalidPurchaseError("APP_STORE_PRIVATE_KEY is not set", "store_not_configured")
    now = get_current_time()
    claims = {
        "iss": settings.app_store_issuer_id,
        "bid": settings.app_store_bundle_id,
        "aud": "appstoreconnect-v1",
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
    }
    key = jwt.Key.load(settings.app_store_private_key.get_secret_value(), TOKEN_ALGORITHM)
    return jwt.encode(claims, key, TOKEN_ALGORITHM, headers={"kid": settings.app_store_key_id})
