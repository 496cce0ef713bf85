from functools import cache
from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.card_payments.gateway import PaymentGateway
from callstride.card_payments.stripe_gateway import StripeGateway
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.errors import ApiError

# One instance per configuration reuses its HTTP connections.
_create_gateway = cache(StripeGateway)


def is_processor_configured() -> bool:
    return bool(get_settings().stripe_secret_key)


def get_gateway() -> PaymentGateway:
    if not is_processor_configured():
        raise ApiError(HTTPStatus.CONFLICT, "cards_unavailable", "STRIPE_SECRET_KEY is not set")
    settings = get_settings()
    return _create_gateway(
        settings.stripe_secret_key.get_secret_value(),
        settings.stripe_webhook_secret.get_secret_value(),
        settings.stripe_api_url,
    )


def lock_processor_calls(record_id: UUID) -> None:
    """Serialize the processor calls for one record until commit, without blocking sync.

    Take this lock before the organization's write lock, never under it.
    """
    lock_key = int.from_bytes(record_id.bytes[:8], signed=True)
    db.session.execute(sa.select(sa.func.pg_advisory_xact_lock(lock_key)))
    db.session.expire_all()
