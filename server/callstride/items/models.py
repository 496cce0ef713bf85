from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import SyncedModel, build_sync_index


class Item(SyncedModel):
    __tablename__ = "items"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    sku: Mapped[str | None]
    unit_price_minor: Mapped[int]
    tax_rate_pct: Mapped[float] = mapped_column(default=0.0)
