"""Client of the Google Play Developer API."""

import json
from base64 import b64decode
from datetime import datetime
from functools import cache
from http import HTTPStatus

from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import Field
from requests import Response, Session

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

SCOPES = ["https://www.googleapis.com/auth/androidpublisher"]
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
CANCELED_STATE = "SUBSCRIPTION_STATE_CANCELED"
# The remaining states belong to purchases that were never paid.
STATUS_BY_STATE: dict[str, SubscriptionStatus] = {
    "SUBSCRIPTION_STATE_ACTIVE": "active",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": "active",
    CANCELED_STATE: "active",
    "SUBSCRIPTION_STATE_ON_HOLD": "past_due",
    "SUBSCRIPTION_STATE_PAUSED": "past_due",
    "SUBSCRIPTION_STATE_EXPIRED": "canceled",
}


class AutoRenewingPlan(StoreSchema):
    auto_renew_enabled: bool = False


class LineItem(StoreSchema):
    product_id: str
    # Absent from the incoming product of a deferred tier change.
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(StoreSchema):
    obfuscated_external_account_id: str = ""


class SubscriptionPurchase(StoreSchema):
    subscription_state: str
    acknowledgement_state: str = ""
    line_items: list[LineItem] = Field(default=[])
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    linked_purchase_token: str | None = None
    test_purchase: object = None


class PurchaseReference(StoreSchema):
    purchase_token: PurchaseId


class DeveloperNotification(StoreSchema):
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


def parse_notified_purchase_id(message_data: str) -> str | None:
    """Return None for a notification without a purchase. Raise ValueError if malformed."""
    notification = DeveloperNotification.model_validate_json(b64decode(message_data))
    reference = notification.subscription_notification or notification.voided_purchase_notification
    return reference.purchase_token if reference else None


def fetch_subscription(purchase_token: str) -> StoreSubscription:
    with convert_store_errors("play_store"):
        response = _send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidPurchaseError("purchase_token is unknown to Google Play")
        response.raise_for_status()
        purchase = SubscriptionPurchase.model_validate(response.json())
    if purchase.test_purchase is not None and not get_settings().accept_test_purchases:
        raise InvalidPurchaseError("test purchases require ACCEPT_TEST_PURCHASES=true")
    return _convert_purchase(purchase_token, purchase)


def acknowledge_subscription(subscription: StoreSubscription) -> None:
    """Google refunds a purchase that is not acknowledged within three days."""
    path = f"subscriptions/{subscription.product_id}/tokens/{subscription.purchase_id}:acknowledge"
    with convert_store_errors("play_store"):
        _send_request("POST", path).raise_for_status()


def _convert_purchase(purchase_token: str, purchase: SubscriptionPurchase) -> StoreSubscription:
    state, items = purchase.subscription_state, purchase.line_items
    owned_items = [(item.expiry_time, item.product_id) for item in items if item.expiry_time]
    if state not in STATUS_BY_STATE or not owned_items:
        raise InvalidPurchaseError(f"subscriptionState={state} is unpaid", "purchase_pending")
    expires_at, product_id = max(owned_items)
    has_lapsed = state == CANCELED_STATE and expires_at <= get_current_time()
    return StoreSubscription(
        purchase_id=purchase_token,
        account_id=purchase.external_account_identifiers.obfuscated_external_account_id,
        product_id=product_id,
        status="canceled" if has_lapsed else STATUS_BY_STATE[state],
        expires_at=expires_at,
        will_renew=any(item.auto_renewing_plan.auto_renew_enabled for item in items),
        replaced_purchase_id=purchase.linked_purchase_token,
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )


def _send_request(method: str, path: str) -> Response:
    settings = get_settings()
    if settings.play_store_service_account_json is None:
        raise InvalidPurchaseError(
            "PLAY_STORE_SERVICE_ACCOUNT_JSON is not set", "store_not_configured"
        )
    session = _create_session(settings.play_store_service_account_json.get_secret_value())
    application_path = f"androidpublisher/v3/applications/{settings.play_store_package_name}"
    url = f"{settings.play_store_api_url}/{application_path}/purchases/{path}"
    return session.request(method, url, timeout=STORE_TIMEOUT_SECONDS)


@cache
def _create_session(service_account_json: str) -> Session:
    """Cached, so that requests share one access token."""
    account_info = json.loads(service_account_json)
    credentials = Credentials.from_service_account_info(account_info, scopes=SCOPES)  # type: ignore[no-untyped-call]  # google-auth lacks annotations.
    return AuthorizedSession(credentials)  # type: ignore[no-untyped-call]  # As above.
