"""Routes through which the fake BillingGateway, the dev panel and tests act as the customer."""

import os
from uuid import UUID

import requests
import sqlalchemy as sa
from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue

from callstride.core.database import parse_database_url
from callstride.organizations.models import Organization
from callstride_dev.stand_ins.stores import app_store, play_store
from callstride_dev.stand_ins.stores.purchases import Purchase, PurchaseRepository

WEBHOOKS = {
    "app_store": ("/webhooks/app-store", app_store.build_notification),
    "play_store": ("/webhooks/play-store", play_store.build_notification),
}


def create_blueprint(purchases: PurchaseRepository, api_url: str) -> Blueprint:
    blueprint = Blueprint("stores", __name__, url_prefix="/stores")

    @blueprint.post("/purchases")
    def save_purchase() -> ResponseReturnValue:
        """Create a purchase, or update the one that has the body's `id`."""
        fields = request.get_json()
        previous = purchases.find_purchase(fields.get("id", ""))
        previous_fields = previous.model_dump(by_alias=True) if previous else {}
        purchase = Purchase.model_validate(previous_fields | fields)
        purchases.save_purchase(purchase)
        return purchase.model_dump(mode="json", by_alias=True)

    @blueprint.post("/purchases/<purchase_id>/notify")
    def send_notification(purchase_id: str) -> ResponseReturnValue:
        purchase = purchases.find_purchase(purchase_id) or abort(404)
        path, build_notification = WEBHOOKS[purchase.store]
        response = requests.post(api_url + path, json=build_notification(purchase), timeout=15)
        return "", response.status_code

    @blueprint.post("/trials/<uuid:org_id>/end")
    def end_trial(org_id: UUID) -> ResponseReturnValue:
        database_url = parse_database_url(os.environ["DATABASE_URL"])
        with sa.create_engine(database_url, poolclass=sa.NullPool).begin() as connection:
            connection.execute(
                sa.update(Organization)
                .where(Organization.id == org_id)
                .values(trial_ends_at=sa.func.now(), sync_version=Organization.sync_version + 1)
            )
        return "", 204

    return blueprint
