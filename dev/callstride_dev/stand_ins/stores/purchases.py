import secrets
from datetime import datetime, timedelta
from pathlib import Path
from threading import Lock
from typing import Literal

from pydantic import Field, TypeAdapter

from callstride.billing.models import Store
from callstride.core.clock import get_current_time
from callstride.core.schemas import ApiSchema

APPLICATION_ID = "com.callstride.app"

PurchaseState = Literal["pending", "active", "in_grace_period", "canceled", "on_hold", "expired"]


class Purchase(ApiSchema):
    """A subscription in either store. "canceled" means that it runs until `expires_at`."""

    id: str = Field(default_factory=lambda: str(2 * 10**15 + secrets.randbelow(10**15)))
    store: Store
    product_id: str
    account_id: str
    state: PurchaseState = "active"
    expires_at: datetime = Field(default_factory=lambda: get_current_time() + timedelta(days=30))
    replaced_id: str | None = None
    is_acknowledged: bool = False
    is_family_shared: bool = False
    is_test: bool = False

    @property
    def will_renew(self) -> bool:
        return self.state not in ("canceled", "expired")


purchases_adapter = TypeAdapter(dict[str, Purchase])


class PurchaseRepository:
    def __init__(self, path: Path) -> None:
        self._path = path
        self._lock = Lock()
        self._purchases = purchases_adapter.validate_json(
            path.read_bytes() if path.exists() else "{}"
        )

    def find_purchase(self, purchase_id: str) -> Purchase | None:
        return self._purchases.get(purchase_id)

    def save_purchase(self, purchase: Purchase) -> None:
        with self._lock:
            self._purchases[purchase.id] = purchase
            self._path.write_bytes(purchases_adapter.dump_json(self._purchases))
