import json
import secrets
from base64 import b64encode
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue

from callstride_dev.stand_ins.stores.purchases import APPLICATION_ID, Purchase, PurchaseRepository

PURCHASES_PATH = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
REQUIRED_SCOPE = "https://www.googleapis.com/auth/androidpublisher"


def create_blueprint(purchases: PurchaseRepository, account_key: rsa.RSAPublicKey) -> Blueprint:
    blueprint = Blueprint("play_store", __name__, url_prefix="/play-store")
    access_token = secrets.token_urlsafe()

    def get_purchase(purchase_token: str) -> Purchase:
        if request.headers.get("Authorization") != f"Bearer {access_token}":
            abort(401)
        purchase = purchases.find_purchase(purchase_token)
        if purchase is None or purchase.store != "play_store":
            abort(400)
        return purchase

    @blueprint.post("/token")
    def issue_access_token() -> ResponseReturnValue:
        key = jwt.Key.load(account_key, "RS256")
        claims = jwt.decode(request.form["assertion"], key, ["RS256"], {"verify_aud": False})
        if claims["scope"] != REQUIRED_SCOPE:
            return {"error": "invalid_scope"}, 400
        return {"access_token": access_token, "token_type": "Bearer", "expires_in": 3600}

    @blueprint.get(f"{PURCHASES_PATH}/subscriptionsv2/tokens/<purchase_token>")
    def get_subscription(purchase_token: str) -> ResponseReturnValue:
        return _build_subscription(get_purchase(purchase_token))

    @blueprint.post(f"{PURCHASES_PATH}/subscriptions/<product_id>/tokens/<token>:acknowledge")
    def acknowledge_subscription(product_id: str, token: str) -> ResponseReturnValue:
        purchase = get_purchase(token)
        if purchase.product_id != product_id:
            abort(400)
        purchases.save_purchase(purchase.model_copy(update={"is_acknowledged": True}))
        return "", 204

    return blueprint


def build_notification(purchase: Purchase) -> dict[str, Any]:
    """Build a Pub/Sub push request. The server ignores the notification type."""
    notification = {
        "packageName": APPLICATION_ID,
        "subscriptionNotification": {"notificationType": 2, "purchaseToken": purchase.id},
    }
    data = b64encode(json.dumps(notification).encode()).decode()
    return {"message": {"data": data, "messageId": secrets.token_hex(8)}}


def _build_subscription(purchase: Purchase) -> dict[str, Any]:
    acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
    line_item = {
        "productId": purchase.product_id,
        "expiryTime": purchase.expires_at.isoformat(),
        "autoRenewingPlan": {"autoRenewEnabled": True} if purchase.will_renew else {},
    }
    fields = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{purchase.state.upper()}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
        "lineItems": [line_item],
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": purchase.account_id},
        "linkedPurchaseToken": purchase.replaced_id,
        "testPurchase": {} if purchase.is_test else None,
    }
    return {name: value for name, value in fields.items() if value is not None}
