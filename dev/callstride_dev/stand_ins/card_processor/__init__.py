"""The part of Stripe's API that the server calls, with hosted pages and signed webhooks."""

import requests
from flask import Flask

from callstride_dev.stand_ins import StandInContext
from callstride_dev.stand_ins.card_processor.api import create_api_blueprint
from callstride_dev.stand_ins.card_processor.pages import create_pages_blueprint
from callstride_dev.stand_ins.card_processor.processor import (
    SECRET_KEY,
    WEBHOOK_SECRET,
    Processor,
    Webhook,
)

URL_PREFIX = "/card-processor"


def register_processor(app: Flask, processor: Processor) -> None:
    app.register_blueprint(create_api_blueprint(processor), url_prefix=URL_PREFIX)
    app.register_blueprint(create_pages_blueprint(processor), url_prefix=URL_PREFIX)


def attach_stand_in(app: Flask, context: StandInContext) -> dict[str, str]:
    def post_webhook(webhook: Webhook) -> None:
        url = f"{context.api_url}/webhooks/card-payments"
        requests.post(url, webhook.body, headers=webhook.headers, timeout=30).raise_for_status()

    register_processor(app, Processor(post_webhook))
    return {
        "STRIPE_API_URL": context.base_url + URL_PREFIX,
        "STRIPE_SECRET_KEY": SECRET_KEY,
        "STRIPE_WEBHOOK_SECRET": WEBHOOK_SECRET,
    }
