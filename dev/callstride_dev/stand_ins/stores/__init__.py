"""Stand-ins for the App Store Server API and the Google Play Developer API."""

import json

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Flask

from callstride_dev.stand_ins import StandInContext
from callstride_dev.stand_ins.stores import app_store, controls, play_store
from callstride_dev.stand_ins.stores.purchases import APPLICATION_ID, PurchaseRepository


def attach_stand_in(app: Flask, context: StandInContext) -> dict[str, str]:
    purchases = PurchaseRepository(context.data_directory / "store-purchases.json")
    app_store_key = ec.generate_private_key(ec.SECP256R1())
    play_store_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    app.register_blueprint(app_store.create_blueprint(purchases, app_store_key.public_key()))
    app.register_blueprint(play_store.create_blueprint(purchases, play_store_key.public_key()))
    app.register_blueprint(controls.create_blueprint(purchases, context.api_url))
    service_account = {
        "client_email": "billing@callstride.example",
        "private_key": _encode_pem(play_store_key),
        "token_uri": f"{context.base_url}/play-store/token",
    }
    return {
        "APP_STORE_API_URL": f"{context.base_url}/app-store/production",
        "APP_STORE_SANDBOX_API_URL": f"{context.base_url}/app-store/sandbox",
        "APP_STORE_BUNDLE_ID": APPLICATION_ID,
        "APP_STORE_ISSUER_ID": "development-issuer",
        "APP_STORE_KEY_ID": "development-key",
        "APP_STORE_PRIVATE_KEY": _encode_pem(app_store_key),
        "PLAY_STORE_API_URL": f"{context.base_url}/play-store",
        "PLAY_STORE_PACKAGE_NAME": APPLICATION_ID,
        "PLAY_STORE_SERVICE_ACCOUNT_JSON": json.dumps(service_account),
    }


def _encode_pem(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
