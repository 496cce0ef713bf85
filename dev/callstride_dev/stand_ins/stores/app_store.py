from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from callstride.core.clock import convert_to_epoch_ms
from callstride_dev.stand_ins.stores.purchases import APPLICATION_ID, Purchase, PurchaseRepository

STATUS_CODES = {"active": 1, "canceled": 1, "expired": 2, "on_hold": 3, "in_grace_period": 4}
SIGNING_KEY = jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), "ES256")


def create_blueprint(
    purchases: PurchaseRepository, api_key: ec.EllipticCurvePublicKey
) -> Blueprint:
    blueprint = Blueprint("app_store", __name__, url_prefix="/app-store")

    @blueprint.get("/<environment>/inApps/v1/subscriptions/<transaction_id>")
    def get_statuses(environment: str, transaction_id: str) -> ResponseReturnValue:
        if not _is_authorized(api_key):
            return "Unauthenticated", 401
        purchase = purchases.find_purchase(transaction_id)
        if (
            purchase is None
            or (purchase.store, purchase.is_test) != ("app_store", environment == "sandbox")
            or purchase.state == "pending"
        ):
            return {"errorCode": 4040010, "errorMessage": "Transaction id not found."}, 404
        last_transaction = {
            "originalTransactionId": purchase.id,
            "status": STATUS_CODES[purchase.state],
            "signedTransactionInfo": _sign_transaction(purchase),
            "signedRenewalInfo": _sign_payload({"autoRenewStatus": int(purchase.will_renew)}),
        }
        return {
            "environment": environment.title(),
            "bundleId": APPLICATION_ID,
            "data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [last_transaction]}],
        }

    return blueprint


def build_notification(purchase: Purchase) -> dict[str, Any]:
    """Build a version 2 notification. The server ignores its type, so that is constant."""
    data = {"bundleId": APPLICATION_ID, "signedTransactionInfo": _sign_transaction(purchase)}
    return {"signedPayload": _sign_payload({"notificationType": "DID_RENEW", "data": data})}


def _is_authorized(api_key: ec.EllipticCurvePublicKey) -> bool:
    try:
        claims = jwt.decode(
            request.headers.get("Authorization", "").removeprefix("Bearer "),
            jwt.Key.load(api_key, "ES256"),
            ["ES256"],
            audience="appstoreconnect-v1",
            options={"require": ["iss", "iat", "exp"]},
        )
    except jwt.InvalidTokenError:
        return False
    return claims.get("bid") == APPLICATION_ID


def _sign_transaction(purchase: Purchase) -> str:
    return _sign_payload(
        {
            "transactionId": purchase.id,
            "originalTransactionId": purchase.id,
            "bundleId": APPLICATION_ID,
            "productId": purchase.product_id,
            "appAccountToken": purchase.account_id,
            "expiresDate": convert_to_epoch_ms(purchase.expires_at),
            "inAppOwnershipType": "FAMILY_SHARED" if purchase.is_family_shared else "PURCHASED",
        }
    )


def _sign_payload(payload: dict[str, Any]) -> str:
    return jwt.encode(payload, SIGNING_KEY, "ES256")
