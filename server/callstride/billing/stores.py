"""What the clients of both stores return and raise."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from logging import getLogger

import jwt
from google.auth.exceptions import GoogleAuthError
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel
from requests import RequestException

from callstride.billing.models import Store, SubscriptionStatus
from callstride.core.errors import ApiError

# A verification makes up to three requests within the app's 15-second timeout.
STORE_TIMEOUT_SECONDS = 4

logger = getLogger(__name__)


class StoreSchema(BaseModel):
    """A store's JSON. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel)


@dataclass(frozen=True, kw_only=True)
class StoreSubscription:
    purchase_id: str
    # The organization id that the app attached to the purchase.
    account_id: str
    product_id: str
    status: SubscriptionStatus
    expires_at: datetime
    will_renew: bool
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class InvalidPurchaseError(ApiError):
    def __init__(self, message: str, code: str = "purchase_invalid") -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message)


class StoreUnavailableError(ApiError):
    def __init__(self, store: Store) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE, "store_unavailable", f"request to store={store} failed"
        )


@contextmanager
def convert_store_errors(store: Store) -> Iterator[None]:
    try:
        yield
    except (RequestException, GoogleAuthError, ValidationError, jwt.PyJWTError) as error:
        # The error's text can contain a purchase token, so only its type and status are logged.
        response = error.response if isinstance(error, RequestException) else None
        logger.warning(
            "Request to store=%s failed with %s, status_code=%s",
            store,
            type(error).__name__,
            None if response is None else response.status_code,
        )
        raise StoreUnavailableError(store) from None
